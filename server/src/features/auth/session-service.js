import { randomBytes } from 'node:crypto';
import { differenceInHours, differenceInMinutes } from 'date-fns';
import { hashToken } from '../../lib/secrets.js';
import { createSessionRepository } from './session-repository.js';
const TOKEN_BYTES = 32;
const STAFF_IDLE_TIMEOUT_HOURS = 12;
function isStaff(user) {
    return user.role === 'agent' || user.role === 'claimsHandler';
}
export function createSessionService({ database, clock }, users) {
    const sessions = createSessionRepository(database);
    // A driver's session has no timeout, so that an incident upload never meets an expired token.
    function findValidSession(tokenHash) {
        const session = sessions.findSession(tokenHash);
        if (!session) {
            return undefined;
        }
        const user = users.getUser(session.userId);
        const idleHours = differenceInHours(clock.now(), session.lastUsedAt);
        const isExpired = isStaff(user) && idleHours >= STAFF_IDLE_TIMEOUT_HOURS;
        return isExpired ? undefined : { user, lastUsedAt: session.lastUsedAt };
    }
    return {
        createSession(phone) {
            const user = users.findUserByPhone(phone) ?? users.createUser({ phone, fullName: '', role: 'driver' });
            const token = randomBytes(TOKEN_BYTES).toString('base64url');
            sessions.insertSession(hashToken(token), user.id, clock.now());
            return { token, user };
        },
        authenticateRequest(tokenHash) {
            const session = findValidSession(tokenHash);
            if (!session) {
                return undefined;
            }
            // Each write syncs the disk, so lastUsedAt is written at most once a minute.
            if (isStaff(session.user) && differenceInMinutes(clock.now(), session.lastUsedAt) >= 1) {
                sessions.setLastUsedAt(tokenHash, clock.now());
            }
            return session.user;
        },
        isSessionValid: (tokenHash) => findValidSession(tokenHash) !== undefined,
        deleteSession: sessions.deleteSession,
    };
}
