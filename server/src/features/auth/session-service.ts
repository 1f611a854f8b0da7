import { randomBytes } from 'node:crypto';

import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Dependencies } from '../../dependencies.js';
import { isStaff } from '../../lib/roles.js';
import { hashToken } from '../../lib/secrets.js';
import type { User } from '../../models.js';
import type { UserRepository } from '../users/repository.js';
import { createSessionRepository } from './session-repository.js';

const TOKEN_BYTES = 32;
const STAFF_IDLE_TIMEOUT_HOURS = 12;

export interface SessionService {
  /** Starts a session for a verified `phone`, creating a driver account if it has none. */
  createSession(phone: string): { token: string; user: User };
  /** Returns the user of a valid session and restarts its idle timeout. */
  authenticateRequest(tokenHash: string): User | undefined;
  isSessionValid(tokenHash: string): boolean;
  deleteSession(tokenHash: string): void;
}

export function createSessionService(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  users: UserRepository,
): SessionService {
  const sessions = createSessionRepository(database);

  // A driver's session has no timeout, so that an incident upload never meets an expired token.
  function findValidSession(tokenHash: string): { user: User; lastUsedAt: string } | undefined {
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
      const user =
        users.findUserByPhone(phone) ?? users.createUser({ phone, fullName: '', role: 'driver' });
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
