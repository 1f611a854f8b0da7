import { z } from 'zod';

import { createPlanRepository } from '../features/plans/repository.js';
import { createUserRepository } from '../features/users/repository.js';
import { isStaff } from '../lib/roles.js';
import { defineCommand, mobilePhoneOption } from './command.js';

export const grantPlan = defineCommand(
  {
    phone: mobilePhoneOption,
    plan: z.enum(['individual', 'family']).describe('individual|family'),
    until: z.iso.date().describe('YYYY-MM-DD'),
  },
  (context, { phone, plan, until }) => {
    const user = createUserRepository(context).findUserByPhone(phone);
    if (!user || isStaff(user)) {
      throw new Error(`No driver account has phone ${phone}`);
    }
    const now = context.clock.now();
    // The end of that day in South Africa, which has no daylight saving time.
    const expiresAt = new Date(`${until}T23:59:59.999+02:00`);
    const subscription = { planId: plan, expiresAt: expiresAt.toISOString() };
    createPlanRepository(context.database).insertSubscription(user.id, subscription, now);
    return expiresAt > now
      ? `Granted the ${plan} plan to ${phone} until the end of ${until}`
      : `${until} has passed, so the plan of ${phone} has lapsed`;
  },
);
