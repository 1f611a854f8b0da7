import { Router } from 'express';
import { normalizeLine } from '../../lib/text.js';
export function createUserRoutes({ users, deletion }) {
    const router = Router();
    router.get('/me', (_request, response) => {
        response.json(response.locals.user);
    });
    router.patch('/me', (request, response) => {
        const { id } = response.locals.user;
        users.setFullName(id, normalizeLine(request.body.fullName));
        response.json(users.getUser(id));
    });
    router.delete('/me', async (_request, response) => {
        await deletion.deleteAccount(response.locals.user);
        response.status(204).end();
    });
    return router;
}
