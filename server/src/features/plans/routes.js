import { Router } from 'express';
import { PLAN_CATALOGUE } from './catalogue.js';
export function createPlanRoutes({ plans }) {
    const router = Router();
    router.get('/plans', (_request, response) => {
        response.json(Object.values(PLAN_CATALOGUE));
    });
    router.get('/me/entitlement', (_request, response) => {
        response.json(plans.getEntitlement(response.locals.user.id));
    });
    return router;
}
