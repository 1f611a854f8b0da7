import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { normalizeLine } from '../../lib/text.js';
import type { Services } from '../../services.js';

export function createUserRoutes({ users }: Services): Router {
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

  return router;
}
