import { Router } from 'express';

import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import type { DocumentService } from './document-service.js';

export function createDocumentRoutes(documents: DocumentService): Router {
  const router = Router();

  router.post(
    '/claims/:id/documents',
    async (
      { params, files }: ApiRequest<'uploadClaimDocument'>,
      response: ApiResponse<'uploadClaimDocument'>,
    ) => {
      // The validator has required exactly one file.
      const [{ buffer }] = files as [Express.Multer.File];
      const { user } = response.locals;
      response.status(201).json(await documents.addDocument(user, params.id, buffer));
    },
  );

  router.get(
    '/claims/:id/documents/:documentId',
    async (request: ApiRequest<'getClaimDocument'>, response: ApiResponse<'getClaimDocument'>) => {
      const { id, documentId } = request.params;
      const { user } = response.locals;
      const { contentType, content } = await documents.readDocument(user, id, documentId);
      response.type(contentType).end(content);
    },
  );

  router.delete(
    '/claims/:id/documents/:documentId',
    async (
      { params }: ApiRequest<'deleteClaimDocument'>,
      response: ApiResponse<'deleteClaimDocument'>,
    ) => {
      await documents.deleteDocument(response.locals.user, params.id, params.documentId);
      response.status(204).end();
    },
  );

  return router;
}
