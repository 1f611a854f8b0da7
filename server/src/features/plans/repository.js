export function createPlanRepository(database) {
    const selectSubscription = database.prepare(`
    SELECT plan_id AS planId, expires_at AS expiresAt FROM subscriptions
    WHERE user_id = ? AND granted_at <= ? ORDER BY id DESC LIMIT 1`);
    const selectMembership = database.prepare(`
    SELECT owner_id AS ownerId, ended_at AS endedAt FROM family_memberships
    WHERE member_id = ? AND started_at <= ? ORDER BY id DESC LIMIT 1`);
    const selectMemberIds = database
        .prepare('SELECT member_id FROM family_memberships WHERE owner_id = ? AND ended_at IS NULL')
        .pluck();
    const insertRow = database.prepare('INSERT INTO subscriptions (user_id, plan_id, granted_at, expires_at) VALUES (?, ?, ?, ?)');
    return {
        findSubscription: (userId, time) => selectSubscription.get(userId, time.toISOString()),
        findMembership: (userId, time) => selectMembership.get(userId, time.toISOString()),
        listMemberIds: (ownerId) => selectMemberIds.all(ownerId),
        insertSubscription: (userId, { planId, expiresAt }, grantedAt) => insertRow.run(userId, planId, grantedAt.toISOString(), expiresAt),
    };
}
