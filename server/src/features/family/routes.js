import { Router } from 'express';
import { normalizeMobilePhone } from '../../lib/phone.js';
export function createFamilyRoutes({ family, invites }) {
    const router = Router();
    router.get('/family', (_request, response) => {
        response.json(family.getFamily(response.locals.user));
    });
    router.post('/family/invites', async ({ body }, response) => {
        const invite = invites.createInvite(response.locals.user, normalizeMobilePhone(body.phone));
        await invites.sendInviteSms(invite);
        response.status(201).json(invite);
    });
    router.delete('/family/invites/:id', ({ params }, response) => {
        family.removeInvite(response.locals.user, params.id);
        response.status(204).end();
    });
    router.post('/family/invites/:id/response', ({ params, body }, response) => {
        response.json(family.respondToInvite(response.locals.user, params.id, body.status));
    });
    return router;
}
