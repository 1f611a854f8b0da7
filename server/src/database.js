import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '..', 'migrations');
/** Opens the database at `databasePath` and applies its outstanding migrations. */
export function openDatabase(databasePath) {
    const database = new Sqlite(databasePath);
    database.pragma('journal_mode = WAL');
    // FULL syncs the log on every commit, so an acknowledged incident survives a power failure.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    runInTransaction(database, () => applyMigrations(database));
    return database;
}
/** Takes the write lock first, so another process cannot write between a read and its write. */
export function runInTransaction(database, operation) {
    return database.transaction(operation).immediate();
}
/** `PRAGMA user_version` is the count of applied migration files, in name order. */
function applyMigrations(database) {
    const fileNames = readdirSync(MIGRATIONS_DIRECTORY)
        .filter((fileName) => fileName.endsWith('.sql'))
        .sort();
    const appliedCount = database.pragma('user_version', { simple: true });
    if (appliedCount > fileNames.length) {
        throw new Error(`Database schema version ${appliedCount} is newer than this server's ${fileNames.length}`);
    }
    for (const fileName of fileNames.slice(appliedCount)) {
        database.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
    }
    database.pragma(`user_version = ${fileNames.length}`);
}
