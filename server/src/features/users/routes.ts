import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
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
      users.setFullName(id, request.body.fullName.normalize().trim().replace(/\s+/g, ' '));
      response.json(users.getUser(id));
    },
  );

  return router;
}
