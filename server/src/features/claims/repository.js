const PAGE_SIZE = 20;
const SELECT_CLAIM = `
  SELECT claims.id, user_id AS userId, full_name AS userName, phone AS userPhone,
    incident_id AS incidentId, accident_date AS accidentDate, place, injuries, status,
    updated_at AS updatedAt
  FROM claims LEFT JOIN users ON users.id = user_id`;
const COLUMN_CONDITION = 'status = ? AND user_id IS NOT NULL';
export function createClaimRepository(database) {
    const selectById = database.prepare(`${SELECT_CLAIM} WHERE claims.id = ?`);
    const selectByUser = database.prepare(`${SELECT_CLAIM} WHERE user_id = ? ORDER BY claims.created_at DESC`);
    const selectPage = database.prepare(`${SELECT_CLAIM}
    WHERE ${COLUMN_CONDITION} AND (accident_date, claims.id) > (?, ?)
    ORDER BY accident_date, claims.id LIMIT ${PAGE_SIZE + 1}`);
    const countColumn = database
        .prepare(`SELECT count(*) FROM claims WHERE ${COLUMN_CONDITION}`)
        .pluck();
    const upsertClaim = database.prepare(`
    INSERT INTO claims (
      id, user_id, incident_id, accident_date, place, injuries, status, created_at, updated_at
    ) VALUES (
      @id, @userId, @incidentId, @accidentDate, @place, @injuries, @status, @time, @time
    ) ON CONFLICT (id) DO UPDATE SET
      incident_id = @incidentId, accident_date = @accidentDate, place = @place,
      injuries = @injuries, status = @status, updated_at = @time`);
    const deleteRow = database.prepare('DELETE FROM claims WHERE id = ?');
    const selectEvents = database.prepare(`
    SELECT id, status, note, created_at AS createdAt
    FROM claim_events WHERE claim_id = ? ORDER BY id`);
    const insertEvent = database.prepare(`
    INSERT INTO claim_events (claim_id, status, note, handler_id, created_at)
    VALUES (?, ?, ?, ?, ?)`);
    return {
        findClaim: (id) => selectById.get(id),
        listUserClaims: (userId) => selectByUser.all(userId),
        // A cursor is `<accidentDate>_<id>` of the last claim on the previous page.
        listColumn(status, cursor = '') {
            const [accidentDate = '', id = ''] = cursor.split('_');
            const rows = selectPage.all(status, accidentDate, id);
            const items = rows.slice(0, PAGE_SIZE);
            const lastClaim = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
            return {
                items,
                totalCount: countColumn.get(status) ?? 0,
                nextCursor: lastClaim ? `${lastClaim.accidentDate}_${lastClaim.id}` : null,
            };
        },
        saveClaim: (claim, time) => upsertClaim.run({ ...claim, time: time.toISOString() }),
        deleteClaim: (id) => deleteRow.run(id),
        listTimeline: (claimId) => selectEvents.all(claimId),
        appendTimelineEntry: (claimId, { status = null, note = null, handlerId = null }, time) => insertEvent.run(claimId, status, note, handlerId, time.toISOString()),
    };
}
