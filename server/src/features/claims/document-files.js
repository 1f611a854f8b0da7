import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
export function createDocumentFiles(uploadDirectory) {
    const getFilePath = (documentId) => path.join(uploadDirectory, documentId);
    return {
        readContent: (documentId) => readFile(getFilePath(documentId)),
        async writeContent(documentId, content) {
            await mkdir(uploadDirectory, { recursive: true });
            await writeFile(getFilePath(documentId), content, { flush: true });
        },
        deleteContent: (documentId) => rm(getFilePath(documentId), { force: true }),
    };
}
