import { beforeEach, expect, it } from 'vitest';

import { openEventStream } from './support/event-stream.js';
import { uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

let server, driver, agent;
beforeEach(async () => {
  server = await createTestServer();
  [driver, agent] = ['driver', 'agent'].map(server.signInAs);
});

it('sends an open incident to a connected agent', async () => {
  const stream = await openEventStream(server, agent);
  const { id } = await uploadIncident(driver);
  expect(await stream.readEvent()).toMatchObject({ type: 'incidentChanged', incident: { id } });
});

it('does not send a pending incident to an agent', async () => {
  const stream = await openEventStream(server, agent);
  await uploadIncident(driver, { countdownRemainingMs: 30_000 });
  const openIncident = await uploadIncident(driver);
  expect((await stream.readEvent()).incident.id).toBe(openIncident.id);
});

it("does not send a driver another user's incident", async () => {
  const stream = await openEventStream(server, driver);
  await uploadIncident(server.signInAs('member'));
  const ownIncident = await uploadIncident(driver);
  expect((await stream.readEvent()).incident.id).toBe(ownIncident.id);
});

it('ends the stream of a signed-out agent without sending the event', async () => {
  const stream = await openEventStream(server, agent);
  await agent.delete('/auth/sessions/current');
  await uploadIncident(driver);
  await expect(stream.readEvent()).rejects.toThrow('terminated');
});
