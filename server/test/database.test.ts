import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { openDatabase } from '../src/database.js';

let databasePath;
beforeEach(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'siyeza-database-'));
  databasePath = path.join(directory, 'siyeza.sqlite');
  return () => rmSync(directory, { recursive: true });
});

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['secure_delete', 1],
])('sets %s on an existing database', (pragma, expected) => {
  openDatabase(databasePath).close();
  expect(openDatabase(databasePath).pragma(pragma, { simple: true })).toBe(expected);
});

it('keeps the rows of a migrated database on reopening', () => {
  openDatabase(databasePath).exec("INSERT INTO providers VALUES ('1', 'Rescue', '+27')").close();
  const names = openDatabase(databasePath).prepare('SELECT name FROM providers').pluck().all();
  expect(names).toEqual(['Rescue']);
});

it('refuses a database from a newer server', () => {
  openDatabase(databasePath).exec('PRAGMA user_version = 999').close();
  expect(() => openDatabase(databasePath)).toThrow('schema version 999 is newer');
});
