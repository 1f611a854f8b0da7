import { Router } from 'express';

import type { Database } from '../../database.js';
import type { ApiResponse } from '../../http/operation.js';

export function createHealthRoutes(database: Database): Router {
  const router = Router();
  const probeStatement = database.prepare('SELECT 1 FROM users LIMIT 1');

  router.get('/health', (_request, response: ApiResponse<'getHealth'>) => {
    probeStatement.get();
    response.json({ status: 'ok' });
  });

  return router;
}
