import { Router } from 'express';
export function createMedicalIdRoutes({ medicalIds }) {
    const router = Router();
    router.get('/me/medical-id', (_request, response) => {
        response.json(medicalIds.getOwnMedicalId(response.locals.user.id));
    });
    router.put('/me/medical-id', ({ body }, response) => {
        response.json(medicalIds.saveOwnMedicalId(response.locals.user.id, body));
    });
    router.get('/incidents/:id/medical-id', ({ params }, response) => {
        response.json(medicalIds.readIncidentMedicalId(response.locals.user.id, params.id));
    });
    return router;
}
