import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { normalizeMobilePhone } from '../../lib/phone.js';
import type { Services } from '../../services.js';

export function createFamilyRoutes({ family, invites }: Services): Router {
  const router = Router();

  router.get('/family', (_request, response: ApiResponse<'getFamily'>) => {
    response.json(family.getFamily(response.locals.user));
  });

  router.post(
    '/family/invites',
    async ({ body }: ApiRequest<'createInvite'>, response: ApiResponse<'createInvite'>) => {
      const invite = invites.createInvite(response.locals.user, normalizeMobilePhone(body.phone));
      await invites.sendInviteSms(invite);
      response.status(201).json(invite);
    },
  );

  router.delete(
    '/family/invites/:id',
    ({ params }: ApiRequest<'removeInvite'>, response: ApiResponse<'removeInvite'>) => {
      family.removeInvite(response.locals.user, params.id);
      response.status(204).end();
    },
  );

  router.post(
    '/family/invites/:id/response',
    ({ params, body }: ApiRequest<'respondToInvite'>, response: ApiResponse<'respondToInvite'>) => {
      response.json(family.respondToInvite(response.locals.user, params.id, body.status));
    },
  );

  return router;
}
