import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';
import { toIncident, toIncidentSummary } from './views.js';

export function createIncidentRoutes({ incidents, intake, handling }: Services): Router {
  const router = Router();

  router.put(
    '/incidents/:id',
    async ({ params, body }: ApiRequest<'putIncident'>, response: ApiResponse<'putIncident'>) => {
      const { user } = response.locals;
      const incident = await intake.receiveUpload({ user, id: params.id, upload: body });
      response.json(toIncident(incident, user));
    },
  );

  router.post(
    '/sms/inbound',
    (request: ApiRequest<'receiveSms'>, response: ApiResponse<'receiveSms'>) => {
      intake.receiveSms(request.body.body);
      response.status(204).end();
    },
  );

  router.get('/incidents', (_request, response: ApiResponse<'getIncidentQueue'>) => {
    response.json(incidents.listQueuedIncidents().map(toIncidentSummary));
  });

  router.get('/me/incidents', (_request, response: ApiResponse<'listOwnIncidents'>) => {
    response.json(incidents.listUserIncidents(response.locals.user.id).map(toIncidentSummary));
  });

  router.get(
    '/incidents/:id',
    ({ params }: ApiRequest<'getIncident'>, response: ApiResponse<'getIncident'>) => {
      const { user } = response.locals;
      response.json(toIncident(handling.getVisibleIncident(user, params.id), user));
    },
  );

  router.get(
    '/incidents/:id/timeline',
    (request: ApiRequest<'getIncidentTimeline'>, response: ApiResponse<'getIncidentTimeline'>) => {
      const { id } = handling.getVisibleIncident(response.locals.user, request.params.id);
      response.json(incidents.listTimeline(id));
    },
  );

  router.put(
    '/incidents/:id/address',
    (request: ApiRequest<'putIncidentAddress'>, response: ApiResponse<'putIncidentAddress'>) => {
      const { user } = response.locals;
      const incident = handling.setAddress(user, request.params.id, request.body.address);
      response.json(toIncident(incident, user));
    },
  );

  router.post(
    '/incidents/:id/assignment',
    ({ params }: ApiRequest<'assignIncident'>, response: ApiResponse<'assignIncident'>) => {
      const { user } = response.locals;
      response.json(toIncident(handling.assignIncident(user, params.id), user));
    },
  );

  router.delete(
    '/incidents/:id/assignment',
    ({ params }: ApiRequest<'releaseIncident'>, response: ApiResponse<'releaseIncident'>) => {
      const { user } = response.locals;
      response.json(toIncident(handling.releaseIncident(user, params.id), user));
    },
  );

  router.post(
    '/incidents/:id/takeover',
    ({ params }: ApiRequest<'takeOverIncident'>, response: ApiResponse<'takeOverIncident'>) => {
      const { user } = response.locals;
      response.json(toIncident(handling.takeOverIncident(user, params.id), user));
    },
  );

  router.post(
    '/incidents/:id/actions',
    (request: ApiRequest<'applyIncidentAction'>, response: ApiResponse<'applyIncidentAction'>) => {
      const { user } = response.locals;
      response.json(toIncident(handling.applyAction(user, request.params.id, request.body), user));
    },
  );

  return router;
}
