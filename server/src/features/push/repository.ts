import { type Database, runInTransaction } from '../../database.js';
import type { Schemas } from '../../models.js';

type PushDevice = Schemas['PushDevice'];

/** A device is stored on its session, so a sign-out unregisters it. */
export interface PushDeviceRepository {
  listDevices(userId: string): PushDevice[];
  /** Moves the device's token from any other session to the session with `tokenHash`. */
  saveDevice(tokenHash: string, device: PushDevice): void;
}

export function createPushDeviceRepository(database: Database): PushDeviceRepository {
  const selectByUser = database.prepare<[string], PushDevice>(`
    SELECT push_platform AS platform, push_token AS token
    FROM sessions WHERE user_id = ? AND push_token IS NOT NULL`);
  const clearToken = database.prepare(
    'UPDATE sessions SET push_platform = NULL, push_token = NULL WHERE push_token = ?',
  );
  const setToken = database.prepare(
    'UPDATE sessions SET push_platform = ?, push_token = ? WHERE token_hash = ?',
  );

  return {
    listDevices: (userId) => selectByUser.all(userId),
    saveDevice: (tokenHash, { platform, token }) =>
      runInTransaction(database, () => {
        clearToken.run(token);
        setToken.run(platform, token, tokenHash);
      }),
  };
}
