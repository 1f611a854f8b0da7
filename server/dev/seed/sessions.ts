import { systemClock } from '../../src/adapters/clock.js';
import type { Database } from '../../src/database.js';
import { createSessionService } from '../../src/features/auth/session-service.js';
import { createUserRepository, type NewUser } from '../../src/features/users/repository.js';

/** Creates an account with a session, for a server in another process. Returns the token. */
export function seedSession(database: Database, account: NewUser): string {
  const dependencies = { database, clock: systemClock };
  const users = createUserRepository(dependencies);
  users.createUser(account);
  return createSessionService(dependencies, users).createSession(account.phone).token;
}
