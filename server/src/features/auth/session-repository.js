export function createSessionRepository(database) {
    const selectRow = database.prepare('SELECT user_id AS userId, last_used_at AS lastUsedAt FROM sessions WHERE token_hash = ?');
    const insertRow = database.prepare('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (?, ?, ?)');
    const updateRow = database.prepare('UPDATE sessions SET last_used_at = ? WHERE token_hash = ?');
    const deleteRow = database.prepare('DELETE FROM sessions WHERE token_hash = ?');
    return {
        findSession: (tokenHash) => selectRow.get(tokenHash),
        insertSession: (tokenHash, userId, createdAt) => insertRow.run(tokenHash, userId, createdAt.toISOString()),
        setLastUsedAt: (tokenHash, time) => updateRow.run(time.toISOString(), tokenHash),
        deleteSession: (tokenHash) => deleteRow.run(tokenHash),
    };
}
