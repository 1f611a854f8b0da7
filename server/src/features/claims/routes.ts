import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { Services } from '../../services.js';
import { createDocumentRoutes } from './document-routes.js';

export function createClaimRoutes({ claims }: Services): Router {
  const { reader, drafts, documents, review } = claims;
  const router = Router();

  router.use(createDocumentRoutes(documents));

  router.get('/claims', (_request, response: ApiResponse<'listOwnClaims'>) => {
    response.json(reader.listOwnClaims(response.locals.user));
  });

  router.post(
    '/claims',
    ({ body }: ApiRequest<'createClaim'>, response: ApiResponse<'createClaim'>) => {
      response.status(201).json(drafts.createDraft(response.locals.user, body));
    },
  );

  router.get(
    '/claims/:id',
    ({ params }: ApiRequest<'getClaim'>, response: ApiResponse<'getClaim'>) => {
      response.json(reader.getClaim(response.locals.user, params.id));
    },
  );

  router.put(
    '/claims/:id',
    ({ params, body }: ApiRequest<'updateClaim'>, response: ApiResponse<'updateClaim'>) => {
      response.json(drafts.updateDraft(response.locals.user, params.id, body));
    },
  );

  router.delete(
    '/claims/:id',
    async ({ params }: ApiRequest<'deleteClaim'>, response: ApiResponse<'deleteClaim'>) => {
      await drafts.deleteDraft(response.locals.user, params.id);
      response.status(204).end();
    },
  );

  router.post(
    '/claims/:id/submission',
    ({ params }: ApiRequest<'submitClaim'>, response: ApiResponse<'submitClaim'>) => {
      response.json(drafts.submitDraft(response.locals.user, params.id));
    },
  );

  router.put(
    '/claims/:id/status',
    ({ params, body }: ApiRequest<'putClaimStatus'>, response: ApiResponse<'putClaimStatus'>) => {
      response.json(review.changeStatus(response.locals.user, params.id, body));
    },
  );

  router.post(
    '/claims/:id/notes',
    ({ params, body }: ApiRequest<'addClaimNote'>, response: ApiResponse<'addClaimNote'>) => {
      response.status(201).json(review.addNote(response.locals.user, params.id, body.note));
    },
  );

  router.get(
    '/claims-board/:status',
    (request: ApiRequest<'getClaimsColumn'>, response: ApiResponse<'getClaimsColumn'>) => {
      response.json(reader.listColumn(request.params.status, request.query.cursor));
    },
  );

  return router;
}
