import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { ApiError } from '../../http/problem.js';
import type { Schemas } from '../../models.js';
import type { Services } from '../../services.js';

export function createTripRoutes({ trips }: Services): Router {
  const router = Router();

  function getOwnTrip(userId: string, id: string): Schemas['Trip'] {
    const trip = trips.findTrip(userId, id);
    if (!trip) {
      throw new ApiError(404, 'notFound', `Trip ${id} was not found`);
    }
    return trip;
  }

  router.get('/trips', (request: ApiRequest<'listTrips'>, response: ApiResponse<'listTrips'>) => {
    response.json(trips.listTrips(response.locals.user.id, request.query.cursor));
  });

  router.get('/trips/:id', (request: ApiRequest<'getTrip'>, response: ApiResponse<'getTrip'>) => {
    response.json(getOwnTrip(response.locals.user.id, request.params.id));
  });

  router.put(
    '/trips/:id',
    ({ params, body }: ApiRequest<'putTrip'>, response: ApiResponse<'putTrip'>) => {
      const isOrdered = Date.parse(body.startedAt) <= Date.parse(body.endedAt);
      if (!isOrdered) {
        throw new ApiError(400, 'invalidRequest', 'endedAt must not be before startedAt');
      }
      const userId = response.locals.user.id;
      trips.insertTrip(userId, params.id, body);
      response.json(getOwnTrip(userId, params.id));
    },
  );

  router.delete(
    '/trips/:id',
    ({ params }: ApiRequest<'deleteTrip'>, response: ApiResponse<'deleteTrip'>) => {
      const userId = response.locals.user.id;
      trips.deleteTrip(userId, getOwnTrip(userId, params.id).id);
      response.status(204).end();
    },
  );

  return router;
}
