import { beforeEach, expect, it } from 'vitest';

import { seedTrips } from '../dev/seed/trips.js';
import { createTestServer } from './support/test-server.js';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function listSeededTrips() {
  seedTrips(server.services, server.clock, server.users);
  return (await server.signInAs('driver').get('/trips')).body.items;
}

it('seeds one trip with a closed crash', async () => {
  const crashes = (await listSeededTrips()).flatMap(({ crash }) => crash ?? []);
  expect(crashes).toMatchObject([{ status: 'closed' }]);
});

it("keeps the seeded crash out of the agents' queue", () => {
  seedTrips(server.services, server.clock, server.users);
  expect(server.services.incidents.listQueuedIncidents()).toEqual([]);
});

it('seeds no trip that ends in the future', async () => {
  server.clock.setTime('2027-01-08T06:00:00+02:00');
  const [newestTrip] = await listSeededTrips();
  expect(newestTrip.endedAt).toMatch(/^2027-01-07/);
});
