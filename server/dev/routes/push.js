import { Router } from 'express';
export function createPushInboxRoutes({ pushSender }) {
    const router = Router();
    // The messages sent so far, oldest first. The dev app's fake delivers those for its token.
    router.get('/push', (_request, response) => {
        response.json(pushSender.messages);
    });
    return router;
}
