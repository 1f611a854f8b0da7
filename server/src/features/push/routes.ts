import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';

export function createPushRoutes({ push }: Services): Router {
  const router = Router();

  router.put(
    '/auth/sessions/current/push-token',
    ({ body }: ApiRequest<'putPushToken'>, response: ApiResponse<'putPushToken'>) => {
      push.registerDevice(response.locals.tokenHash, body);
      response.status(204).end();
    },
  );

  return router;
}
