function toDocument(claimId, row) {
    return { ...row, url: `/claims/${claimId}/documents/${row.id}` };
}
export function createDocumentRepository(database) {
    const selectByClaim = database.prepare(`
    SELECT id, content_type AS contentType, size_bytes AS sizeBytes
    FROM claim_documents WHERE claim_id = ? ORDER BY rowid`);
    const insertRow = database.prepare(`
    INSERT INTO claim_documents (id, claim_id, content_type, size_bytes, created_at)
    VALUES (@id, @claimId, @contentType, @sizeBytes, @createdAt)`);
    const deleteRow = database.prepare('DELETE FROM claim_documents WHERE id = ?');
    return {
        listDocuments: (claimId) => selectByClaim.all(claimId).map((row) => toDocument(claimId, row)),
        insertDocument(claimId, row, time) {
            insertRow.run({ ...row, claimId, createdAt: time.toISOString() });
            return toDocument(claimId, row);
        },
        deleteDocument: (id) => deleteRow.run(id),
    };
}
