import { addMonths } from 'date-fns/addMonths';
import { Router } from 'express';
import { z } from 'zod';

import type { Clock } from '../../src/adapters/clock.js';
import type { Services } from '../../src/services.js';
import { getCaller } from './caller.js';

const grantSchema = z.object({ planId: z.enum(['individual', 'family']), active: z.boolean() });

export function createBillingRoutes(services: Services, clock: Clock): Router {
  const router = Router();

  // Grants the caller a plan for one month, or makes it lapse now.
  router.put('/entitlement', (request, response) => {
    const { id } = getCaller(services, request);
    const { planId, active } = grantSchema.parse(request.body);
    services.plans.grantPlan(id, planId, addMonths(clock.now(), active ? 1 : 0));
    response.json(services.plans.getEntitlement(id));
  });

  return router;
}
