export function createCodeRepository(database) {
    const selectByPhone = database.prepare(`
    SELECT id, code_hash AS codeHash, attempt_count AS attemptCount, created_at AS createdAt
    FROM sign_in_codes WHERE phone = ? ORDER BY id DESC`);
    const insertRow = database.prepare('INSERT INTO sign_in_codes (phone, code_hash, created_at) VALUES (?, ?, ?)');
    const updateAttemptCount = database.prepare('UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE id = ?');
    const deleteById = database.prepare('DELETE FROM sign_in_codes WHERE id = ?');
    const deleteByPhone = database.prepare('DELETE FROM sign_in_codes WHERE phone = ?');
    const deleteByAge = database.prepare('DELETE FROM sign_in_codes WHERE created_at <= ?');
    return {
        listCodes: (phone) => selectByPhone.all(phone),
        insertCode: (phone, codeHash, createdAt) => Number(insertRow.run(phone, codeHash, createdAt.toISOString()).lastInsertRowid),
        incrementAttemptCount: (id) => updateAttemptCount.run(id),
        deleteCode: (id) => deleteById.run(id),
        deleteCodesForPhone: (phone) => deleteByPhone.run(phone),
        deleteCodesBefore: (time) => deleteByAge.run(time.toISOString()),
    };
}
