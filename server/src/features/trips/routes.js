import { Router } from 'express';
import { ApiError } from '../../http/problem.js';
export function createTripRoutes({ trips }) {
    const router = Router();
    function getOwnTrip(userId, id) {
        const trip = trips.findTrip(userId, id);
        if (!trip) {
            throw new ApiError(404, 'notFound', `Trip ${id} was not found`);
        }
        return trip;
    }
    router.get('/trips', (request, response) => {
        response.json(trips.listTrips(response.locals.user.id, request.query.cursor));
    });
    router.get('/trips/:id', (request, response) => {
        response.json(getOwnTrip(response.locals.user.id, request.params.id));
    });
    router.put('/trips/:id', ({ params, body }, response) => {
        const isOrdered = Date.parse(body.startedAt) <= Date.parse(body.endedAt);
        if (!isOrdered) {
            throw new ApiError(400, 'invalidRequest', 'endedAt must not be before startedAt');
        }
        const userId = response.locals.user.id;
        trips.insertTrip(userId, params.id, body);
        response.json(getOwnTrip(userId, params.id));
    });
    router.delete('/trips/:id', ({ params }, response) => {
        const userId = response.locals.user.id;
        trips.deleteTrip(userId, getOwnTrip(userId, params.id).id);
        response.status(204).end();
    });
    return router;
}
