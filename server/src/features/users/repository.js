import { randomBytes, randomUUID } from 'node:crypto';
const SMS_TOKEN_BYTES = 6;
const SELECT_USER = `
  SELECT users.id, phone, full_name AS fullName, sms_token AS smsToken, created_at AS createdAt,
    iif(owner_id IS NULL, role, 'family') AS role, owner_id AS planOwnerId
  FROM users
  LEFT JOIN family_memberships ON member_id = users.id AND ended_at IS NULL`;
export function createUserRepository({ database, clock, }) {
    const selectById = database.prepare(`${SELECT_USER} WHERE users.id = ?`);
    const selectByPhone = database.prepare(`${SELECT_USER} WHERE phone = ?`);
    const selectBySmsToken = database.prepare(`${SELECT_USER} WHERE sms_token = ?`);
    const insertUser = database.prepare(`
    INSERT INTO users (id, phone, full_name, role, sms_token, created_at)
    VALUES (@id, @phone, @fullName, @role, @smsToken, @createdAt)`);
    const updateFullName = database.prepare('UPDATE users SET full_name = ? WHERE id = ?');
    function getUser(id) {
        const user = selectById.get(id);
        if (!user) {
            throw new Error(`No user has id ${id}`);
        }
        return user;
    }
    return {
        getUser,
        findUserByPhone: (phone) => selectByPhone.get(phone),
        findUserBySmsToken: (smsToken) => selectBySmsToken.get(smsToken),
        createUser(user) {
            const id = randomUUID();
            const smsToken = randomBytes(SMS_TOKEN_BYTES).toString('hex');
            insertUser.run({ ...user, id, smsToken, createdAt: clock.now().toISOString() });
            return getUser(id);
        },
        setFullName: (id, fullName) => updateFullName.run(fullName, id),
    };
}
