import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';

export function createMedicalIdRoutes({ medicalIds }: Services): Router {
  const router = Router();

  router.get('/me/medical-id', (_request, response: ApiResponse<'getOwnMedicalId'>) => {
    response.json(medicalIds.getOwnMedicalId(response.locals.user.id));
  });

  router.put(
    '/me/medical-id',
    ({ body }: ApiRequest<'putOwnMedicalId'>, response: ApiResponse<'putOwnMedicalId'>) => {
      response.json(medicalIds.saveOwnMedicalId(response.locals.user.id, body));
    },
  );

  router.get(
    '/incidents/:id/medical-id',
    (
      { params }: ApiRequest<'getIncidentMedicalId'>,
      response: ApiResponse<'getIncidentMedicalId'>,
    ) => {
      response.json(medicalIds.readIncidentMedicalId(response.locals.user.id, params.id));
    },
  );

  return router;
}
