import { Router } from 'express';

import type { ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';
import { PLAN_CATALOGUE } from './catalogue.js';

export function createPlanRoutes({ plans }: Services): Router {
  const router = Router();

  router.get('/plans', (_request, response: ApiResponse<'listPlans'>) => {
    response.json(Object.values(PLAN_CATALOGUE));
  });

  router.get('/me/entitlement', (_request, response: ApiResponse<'getEntitlement'>) => {
    response.json(plans.getEntitlement(response.locals.user.id));
  });

  return router;
}
