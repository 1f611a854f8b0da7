import { Router } from 'express';
import { createDocumentRoutes } from './document-routes.js';
export function createClaimRoutes({ claims }) {
    const { reader, drafts, documents, review } = claims;
    const router = Router();
    router.use(createDocumentRoutes(documents));
    router.get('/claims', (_request, response) => {
        response.json(reader.listOwnClaims(response.locals.user));
    });
    router.post('/claims', ({ body }, response) => {
        response.status(201).json(drafts.createDraft(response.locals.user, body));
    });
    router.get('/claims/:id', ({ params }, response) => {
        response.json(reader.getClaim(response.locals.user, params.id));
    });
    router.put('/claims/:id', ({ params, body }, response) => {
        response.json(drafts.updateDraft(response.locals.user, params.id, body));
    });
    router.delete('/claims/:id', async ({ params }, response) => {
        await drafts.deleteDraft(response.locals.user, params.id);
        response.status(204).end();
    });
    router.post('/claims/:id/submission', ({ params }, response) => {
        response.json(drafts.submitDraft(response.locals.user, params.id));
    });
    router.put('/claims/:id/status', ({ params, body }, response) => {
        response.json(review.changeStatus(response.locals.user, params.id, body));
    });
    router.post('/claims/:id/notes', ({ params, body }, response) => {
        response.status(201).json(review.addNote(response.locals.user, params.id, body.note));
    });
    router.get('/claims-board/:status', (request, response) => {
        response.json(reader.listColumn(request.params.status, request.query.cursor));
    });
    return router;
}
