import { randomUUID } from 'node:crypto';
// The invitee's name is joined only after acceptance, so an invite does not reveal an account.
const SELECT_INVITE = `
  SELECT invites.id, owner_id AS ownerId, owners.full_name AS ownerName, invites.phone,
    members.full_name AS memberName, status, invites.created_at AS createdAt
  FROM family_invites AS invites
  JOIN users AS owners ON owners.id = owner_id
  LEFT JOIN users AS members ON members.phone = invites.phone AND status = 'accepted'
  WHERE status <> 'removed'`;
export function createFamilyRepository(database) {
    const selectById = database.prepare(`${SELECT_INVITE} AND invites.id = ?`);
    const selectByOwner = database.prepare(`${SELECT_INVITE} AND owner_id = ? ORDER BY invites.rowid`);
    const selectByPhone = database.prepare(`${SELECT_INVITE} AND invites.phone = ? ORDER BY invites.rowid`);
    const countByOwner = database
        .prepare('SELECT count(*) FROM family_invites WHERE owner_id = ? AND created_at > ?')
        .pluck();
    const countByPhone = database
        .prepare('SELECT count(*) FROM family_invites WHERE phone = ? AND created_at > ?')
        .pluck();
    const insertInviteRow = database.prepare(`
    INSERT INTO family_invites (id, owner_id, phone, status, created_at)
    VALUES (?, ?, ?, 'pending', ?)`);
    const updateStatus = database.prepare('UPDATE family_invites SET status = ? WHERE id = ?');
    const setSmsFlag = database.prepare('UPDATE family_invites SET has_sms_failed = 1 WHERE id = ?');
    const clearSmsFlag = database.prepare('UPDATE family_invites SET has_sms_failed = 0 WHERE id = ? AND has_sms_failed = 1');
    const insertMembership = database.prepare('INSERT INTO family_memberships (member_id, owner_id, started_at) VALUES (?, ?, ?)');
    const updateMembershipEnd = database.prepare(`
    UPDATE family_memberships SET ended_at = ?
    WHERE member_id = (SELECT id FROM users WHERE phone = ?) AND ended_at IS NULL`);
    return {
        findInvite: (id) => selectById.get(id),
        listInvitesByOwner: (ownerId) => selectByOwner.all(ownerId),
        listInvitesByPhone: (phone) => selectByPhone.all(phone),
        countInvitesByOwner: (ownerId, since) => Number(countByOwner.get(ownerId, since.toISOString())),
        countInvitesByPhone: (phone, since) => Number(countByPhone.get(phone, since.toISOString())),
        insertInvite(ownerId, phone, createdAt) {
            const id = randomUUID();
            insertInviteRow.run(id, ownerId, phone, createdAt.toISOString());
            return id;
        },
        setInviteStatus: (id, status) => updateStatus.run(status, id),
        markSmsFailure: (id) => setSmsFlag.run(id),
        clearSmsFailure: (id) => clearSmsFlag.run(id).changes > 0,
        startMembership: (memberId, ownerId, startedAt) => insertMembership.run(memberId, ownerId, startedAt.toISOString()),
        endMembership: (memberPhone, endedAt) => updateMembershipEnd.run(endedAt.toISOString(), memberPhone),
    };
}
