import { Router } from 'express';

import type { ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';

export function createProviderRoutes({ providers }: Services): Router {
  const router = Router();

  router.get('/providers', (_request, response: ApiResponse<'listProviders'>) => {
    response.json(providers.listProviders());
  });

  return router;
}
