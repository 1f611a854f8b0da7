import { Router } from 'express';
export function createDocumentRoutes(documents) {
    const router = Router();
    router.post('/claims/:id/documents', async ({ params, files }, response) => {
        // The validator has required exactly one file.
        const [{ buffer }] = files;
        const { user } = response.locals;
        response.status(201).json(await documents.addDocument(user, params.id, buffer));
    });
    router.get('/claims/:id/documents/:documentId', async (request, response) => {
        const { id, documentId } = request.params;
        const { user } = response.locals;
        const { contentType, content } = await documents.readDocument(user, id, documentId);
        response.type(contentType).end(content);
    });
    router.delete('/claims/:id/documents/:documentId', async ({ params }, response) => {
        await documents.deleteDocument(response.locals.user, params.id, params.documentId);
        response.status(204).end();
    });
    return router;
}
