import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

const TRIP = {
  startedAt: '2027-01-08T05:11:00.000Z',
  endedAt: '2027-01-08T05:42:00.000Z',
  distanceKm: 23.4,
  maxSpeedKmh: 112,
  route: [
    { lat: -26.1, lng: 28.05 },
    { lat: -25.99, lng: 28.12 },
  ],
  incidentId: null,
};

const LONG_ROUTE = Array.from({ length: 500 }, (_, index) => ({ lat: -26, lng: 28 + index / 1e3 }));

let driver, otherDriver;
beforeEach(async () => {
  const server = await createTestServer();
  [driver, otherDriver] = ['driver', 'member'].map(server.signInAs);
});

async function uploadTrip({ id = randomUUID(), ...overrides } = {}, client = driver) {
  return (await client.put(`/trips/${id}`).send({ ...TRIP, ...overrides })).body;
}

it('stores one trip for a repeated upload', async () => {
  const { id } = await uploadTrip();
  await uploadTrip({ id });
  expect((await driver.get('/trips')).body.items).toEqual([{ ...TRIP, id, crash: null }]);
});

it('lists the newest trip first', async () => {
  const newerTrip = await uploadTrip();
  const olderTrip = await uploadTrip({ startedAt: '2027-01-08T07:00:00+02:00' });
  const { items } = (await driver.get('/trips')).body;
  expect(items.map(({ id }) => id)).toEqual([newerTrip.id, olderTrip.id]);
});

it('pages through trips that have the same start time', async () => {
  const trips = await Promise.all(Array.from({ length: 25 }, () => uploadTrip()));
  const firstPage = (await driver.get('/trips')).body;
  const lastPage = (await driver.get('/trips').query({ cursor: firstPage.nextCursor })).body;
  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(trips.map(({ id }) => id).sort());
});

it('lists at most 40 points of a route', async () => {
  await uploadTrip({ route: LONG_ROUTE });
  expect((await driver.get('/trips')).body.items[0].route).toHaveLength(40);
});

it('lists the first and the last point of a route', async () => {
  await uploadTrip({ route: LONG_ROUTE });
  const [{ route }] = (await driver.get('/trips')).body.items;
  expect([route.at(0), route.at(-1)]).toEqual([LONG_ROUTE.at(0), LONG_ROUTE.at(-1)]);
});

it('returns the whole route of a single trip', async () => {
  const { id } = await uploadTrip({ route: LONG_ROUTE });
  expect((await driver.get(`/trips/${id}`)).body.route).toEqual(LONG_ROUTE);
});

it('refuses a trip that ends before it starts', async () => {
  expect((await uploadTrip({ endedAt: '2027-01-08T05:00:00Z' })).code).toBe('invalidRequest');
});

it('links an incident that arrives after its trip', async () => {
  const { id, incidentId } = await uploadTrip({ incidentId: randomUUID() });
  await uploadIncident(driver, { id: incidentId });
  expect((await driver.get(`/trips/${id}`)).body.crash).toMatchObject({ lat: -25.99471 });
});

it("does not link another user's incident", async () => {
  const incident = await uploadIncident(otherDriver);
  expect((await uploadTrip({ incidentId: incident.id })).crash).toBeNull();
});

it('keeps the incident of a deleted trip', async () => {
  const incident = await uploadIncident(driver);
  const { id } = await uploadTrip({ incidentId: incident.id });
  await driver.delete(`/trips/${id}`).expect(204);
  expect((await driver.get(`/incidents/${incident.id}`)).status).toBe(200);
});

it("does not list another user's trips", async () => {
  await uploadTrip();
  expect((await otherDriver.get('/trips')).body).toEqual({ items: [], nextCursor: null });
});

it("does not overwrite another user's trip", async () => {
  const { id } = await uploadTrip();
  await uploadTrip({ id, distanceKm: 1 }, otherDriver);
  expect((await driver.get(`/trips/${id}`)).body.distanceKm).toBe(TRIP.distanceKm);
});

it.each(['get', 'delete'])("returns 404 for a %s of another user's trip", async (method) => {
  const { id } = await uploadTrip();
  expect((await otherDriver[method](`/trips/${id}`)).status).toBe(404);
});
