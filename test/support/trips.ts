import { randomUUID } from 'node:crypto';

import { INCIDENT_ID } from './builders';
import { buildProblem } from './stub-server';

/** 07:11 to 07:42 on the day of the fake clock, from Randburg to Midrand. */
export function buildPendingTrip(overrides = {}) {
  return {
    id: randomUUID(),
    startedAt: '2027-01-08T05:11:00.000Z',
    endedAt: '2027-01-08T05:42:00.000Z',
    distanceKm: 23.42,
    maxSpeedKmh: 111.6,
    route: [
      { lat: -26.1, lng: 27.98 },
      { lat: -26.04, lng: 28.1 },
      { lat: -25.97, lng: 28.13 },
    ],
    incidentId: null,
    ...overrides,
  };
}

export function buildTrip(overrides = {}) {
  return buildPendingTrip({ crash: null, ...overrides });
}

export function buildCrashTrip(crashOverrides = {}) {
  const crash = {
    occurredAt: '2027-01-08T05:37:00.000Z',
    status: 'closed',
    lat: -26.04,
    lng: 28.1,
  };
  return buildTrip({ incidentId: INCIDENT_ID, crash: { ...crash, ...crashOverrides } });
}

/** Queues `trip` for upload, as the end of a drive does. */
export function addPendingTrip(app, trip = buildPendingTrip()) {
  app.services.stores.pendingTrips.setState(({ trips }) => ({ trips: [...trips, trip] }));
  return trip;
}

/** Stub server routes that list, store and delete trips. */
export function createTripRoutes(initialTrips = []) {
  const trips = new Map(initialTrips.map((trip) => [trip.id, trip]));
  return {
    'GET /trips': () => ({ items: [...trips.values()], nextCursor: null }),
    'GET /trips/{id}': ({ id }) => trips.get(id) ?? buildProblem(404, 'notFound'),
    'PUT /trips/{id}': ({ id, body }) => trips.set(id, { ...body, id, crash: null }).get(id),
    'DELETE /trips/{id}': ({ id }) =>
      trips.delete(id) ? undefined : buildProblem(404, 'notFound'),
  };
}
