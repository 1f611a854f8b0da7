import { runInTransaction } from '../../database.js';
export function createPushDeviceRepository(database) {
    const selectByUser = database.prepare(`
    SELECT push_platform AS platform, push_token AS token
    FROM sessions WHERE user_id = ? AND push_token IS NOT NULL`);
    const clearToken = database.prepare('UPDATE sessions SET push_platform = NULL, push_token = NULL WHERE push_token = ?');
    const setToken = database.prepare('UPDATE sessions SET push_platform = ?, push_token = ? WHERE token_hash = ?');
    return {
        listDevices: (userId) => selectByUser.all(userId),
        saveDevice: (tokenHash, { platform, token }) => runInTransaction(database, () => {
            clearToken.run(token);
            setToken.run(platform, token, tokenHash);
        }),
    };
}
