import { mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The content of claim documents. Each file is named by its document's ID. */
export interface DocumentFiles {
  readContent(documentId: string): Promise<Buffer>;
  writeContent(documentId: string, content: Buffer): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteContent(documentId: string): Promise<void>;
}

export function createDocumentFiles(uploadDirectory: string): DocumentFiles {
  mkdirSync(uploadDirectory, { recursive: true });
  const getFilePath = (documentId: string): string => path.join(uploadDirectory, documentId);

  return {
    readContent: (documentId) => readFile(getFilePath(documentId)),
    writeContent: (documentId, content) =>
      writeFile(getFilePath(documentId), content, { flush: true }),
    deleteContent: (documentId) => rm(getFilePath(documentId), { force: true }),
  };
}
