import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { defineCommand } from './command.js';

/** Uses SQLite's online backup, so the server keeps running. */
export const createBackup = defineCommand(
  { output: z.string().min(1).describe('new directory') },
  async ({ database, uploadDirectory }, { output }) => {
    const outputDirectory = path.resolve(output);
    // Fails if outputDirectory exists, so that an earlier backup is never overwritten.
    await mkdir(outputDirectory);
    await database.backup(path.join(outputDirectory, 'siyeza.sqlite'));
    // Copied second, because a document's file is written before its row.
    await cp(uploadDirectory, path.join(outputDirectory, 'uploads'), { recursive: true });
    return `Wrote the backup to ${outputDirectory}`;
  },
);
