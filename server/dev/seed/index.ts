import type { Clock } from '../../src/adapters/clock.js';
import type { Services } from '../../src/services.js';
import { SEED_ACCOUNTS, seedAccounts } from './accounts.js';
import { seedClaims } from './claims.js';
import { seedFamily } from './family.js';
import { seedMedicalIds } from './medical-ids.js';
import { seedProviders } from './providers.js';
import { seedTrips } from './trips.js';

/** Adds the test logins and their data, unless the database already has them. */
export async function seedDatabase(services: Services, clock: Clock): Promise<void> {
  if (services.users.findUserByPhone(SEED_ACCOUNTS.agent.phone)) {
    return;
  }
  const users = seedAccounts(services, clock);
  seedFamily(services, users);
  seedMedicalIds(services, users);
  seedProviders(services);
  seedTrips(services, clock, users);
  await seedClaims(services, clock, users);
}
