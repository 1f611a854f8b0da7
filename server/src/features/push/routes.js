import { Router } from 'express';
export function createPushRoutes({ push }) {
    const router = Router();
    router.put('/auth/sessions/current/push-token', ({ body }, response) => {
        push.registerDevice(response.locals.tokenHash, body);
        response.status(204).end();
    });
    return router;
}
