import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../http/problem.js';
const MAX_DOCUMENTS_PER_CLAIM = 10;
const CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];
/** Reads the file's signature. The type and the name that the client declares are ignored. */
async function detectContentType(content) {
    const contentType = (await fileTypeFromBuffer(content))?.mime;
    if (!contentType || !CONTENT_TYPES.includes(contentType)) {
        const detail = `file must be one of ${CONTENT_TYPES.join(', ')}`;
        throw new ApiError(415, 'unsupportedDocumentType', detail);
    }
    return contentType;
}
function getDocument(claim, documentId) {
    const document = claim.documents.find(({ id }) => id === documentId);
    if (!document) {
        throw new ApiError(404, 'notFound', `Claim ${claim.id} has no document ${documentId}`);
    }
    return document;
}
export function createDocumentService(context) {
    const { clock, documents, files, reader, writer } = context;
    function getDraftBelowLimit(owner, claimId) {
        const draft = reader.getDraft(owner, claimId);
        if (draft.documents.length >= MAX_DOCUMENTS_PER_CLAIM) {
            const detail = `Claim ${claimId} already has ${MAX_DOCUMENTS_PER_CLAIM} documents`;
            throw new ApiError(409, 'documentLimitReached', detail);
        }
        return draft;
    }
    return {
        async addDocument(owner, claimId, content) {
            getDraftBelowLimit(owner, claimId);
            const contentType = await detectContentType(content);
            const row = { id: randomUUID(), contentType, sizeBytes: content.length };
            try {
                await files.writeContent(row.id, content);
                // Another request may have filled, submitted or deleted the draft during the write.
                const draft = getDraftBelowLimit(owner, claimId);
                const document = documents.insertDocument(claimId, row, clock.now());
                writer.publishChange(draft);
                return document;
            }
            catch (error) {
                await files.deleteContent(row.id);
                throw error;
            }
        },
        async readDocument(viewer, claimId, documentId) {
            const { id, contentType } = getDocument(reader.getClaim(viewer, claimId), documentId);
            return { contentType, content: await files.readContent(id) };
        },
        async deleteDocument(owner, claimId, documentId) {
            const draft = reader.getDraft(owner, claimId);
            const { id } = getDocument(draft, documentId);
            documents.deleteDocument(id);
            await files.deleteContent(id);
            writer.publishChange(draft);
        },
    };
}
