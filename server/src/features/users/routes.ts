import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { normalizeLine } from '../../lib/text.js';
import type { Services } from '../../services.js';

export function createUserRoutes({ users, deletion }: Services): Router {
  const router = Router();

  router.get('/me', (_request, response: ApiResponse<'getCurrentUser'>) => {
    response.json(response.locals.user);
  });

  router.patch(
    '/me',
    (request: ApiRequest<'updateCurrentUser'>, response: ApiResponse<'updateCurrentUser'>) => {
      const { id } = response.locals.user;
      users.setFullName(id, normalizeLine(request.body.fullName));
      response.json(users.getUser(id));
    },
  );

  router.delete('/me', async (_request, response: ApiResponse<'deleteAccount'>) => {
    await deletion.deleteAccount(response.locals.user);
    response.status(204).end();
  });

  return router;
}
