import { addMonths } from 'date-fns/addMonths';

import type { Clock } from '../../src/adapters/clock.js';
import type { NewUser } from '../../src/features/users/repository.js';
import type { User } from '../../src/models.js';
import type { Services } from '../../src/services.js';

export const SEED_ACCOUNTS = {
  driver: { phone: '+27825550101', fullName: 'Thandi Mokoena', role: 'driver' },
  member: { phone: '+27825550103', fullName: 'Lerato Mokoena', role: 'driver' },
  driverWithoutPlan: { phone: '+27825550105', fullName: 'Pieter van Wyk', role: 'driver' },
  agent: { phone: '+27825550201', fullName: 'Naledi Dlamini', role: 'agent' },
  secondAgent: { phone: '+27825550202', fullName: 'Yusuf Adams', role: 'agent' },
  claimsHandler: { phone: '+27825550301', fullName: 'Priya Naidoo', role: 'claimsHandler' },
} satisfies Record<string, NewUser>;

export type SeedUsers = Record<keyof typeof SEED_ACCOUNTS, User>;

export function seedAccounts({ users, plans }: Services, clock: Clock): SeedUsers {
  const seedUsers = Object.fromEntries(
    Object.entries(SEED_ACCOUNTS).map(([key, account]) => [key, users.createUser(account)]),
  ) as SeedUsers;
  plans.grantPlan(seedUsers.driver.id, 'family', addMonths(clock.now(), 1));
  return seedUsers;
}
