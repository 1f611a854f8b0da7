import { Router } from 'express';
import { toIncident, toIncidentSummary } from './views.js';
export function createIncidentRoutes({ incidents, intake, handling }) {
    const router = Router();
    router.put('/incidents/:id', ({ params, body }, response) => {
        const { user } = response.locals;
        response.json(toIncident(intake.receiveUpload(user, params.id, body), user));
    });
    router.post('/sms/inbound', (request, response) => {
        intake.receiveSms(request.body.body);
        response.status(204).end();
    });
    router.get('/incidents', (_request, response) => {
        response.json(incidents.listQueuedIncidents().map(toIncidentSummary));
    });
    router.get('/me/incidents', (_request, response) => {
        response.json(incidents.listUserIncidents(response.locals.user.id).map(toIncidentSummary));
    });
    router.get('/incidents/:id', ({ params }, response) => {
        const { user } = response.locals;
        response.json(toIncident(handling.getVisibleIncident(user, params.id), user));
    });
    router.get('/incidents/:id/timeline', (request, response) => {
        const { id } = handling.getVisibleIncident(response.locals.user, request.params.id);
        response.json(incidents.listTimeline(id));
    });
    router.put('/incidents/:id/address', (request, response) => {
        const { user } = response.locals;
        const incident = handling.setAddress(user, request.params.id, request.body.address);
        response.json(toIncident(incident, user));
    });
    router.post('/incidents/:id/assignment', ({ params }, response) => {
        const { user } = response.locals;
        response.json(toIncident(handling.assignIncident(user, params.id), user));
    });
    router.delete('/incidents/:id/assignment', ({ params }, response) => {
        const { user } = response.locals;
        response.json(toIncident(handling.releaseIncident(user, params.id), user));
    });
    router.post('/incidents/:id/takeover', ({ params }, response) => {
        const { user } = response.locals;
        response.json(toIncident(handling.takeOverIncident(user, params.id), user));
    });
    router.post('/incidents/:id/actions', (request, response) => {
        const { user } = response.locals;
        response.json(toIncident(handling.applyAction(user, request.params.id, request.body), user));
    });
    return router;
}
