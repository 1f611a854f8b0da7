import { beforeEach, describe, expect, it } from 'vitest';

import {
  applyActions,
  buildUpload,
  uploadAssignedIncident,
  uploadIncident,
} from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

const PENDING = { countdownRemainingMs: 30_000 };

let server, driver, agent;
beforeEach(async () => {
  server = await createTestServer();
  driver = server.signInAs('driver');
  agent = server.signInAs('agent');
});

async function listQueuedIds() {
  server.services.intake.openDueIncidents();
  return (await agent.get('/incidents')).body.map(({ id }) => id);
}

describe('pending incident', () => {
  it('is absent from the queue 1 s before its deadline', async () => {
    await uploadIncident(driver, PENDING);
    server.clock.advanceTime({ seconds: 29 });
    expect(await listQueuedIds()).toEqual([]);
  });

  it('cannot be read by an agent', async () => {
    const { id } = await uploadIncident(driver, PENDING);
    expect((await agent.get(`/incidents/${id}`)).status).toBe(404);
  });

  it('opens at its deadline with no further upload', async () => {
    const { id } = await uploadIncident(driver, PENDING);
    server.clock.advanceTime({ seconds: 30 });
    const getStatus = async () => (await driver.get(`/incidents/${id}`)).body.status;
    await expect.poll(getStatus, { timeout: 30_000 }).toBe('open');
  });

  it('opens after 30 s when countdownRemainingMs is larger', async () => {
    const { id } = await uploadIncident(driver, { countdownRemainingMs: 3_600_000 });
    server.clock.advanceTime({ seconds: 30 });
    expect(await listQueuedIds()).toEqual([id]);
  });

  it('keeps its deadline when the first upload is repeated later', async () => {
    const { id } = await uploadIncident(driver, PENDING);
    server.clock.advanceTime({ seconds: 20 });
    await uploadIncident(driver, { id, ...PENDING });
    server.clock.advanceTime({ seconds: 10 });
    expect(await listQueuedIds()).toEqual([id]);
  });
});

describe('user response', () => {
  it.each([
    ['ok', 'falseAlarm'],
    ['help', 'open'],
  ])('%s during the countdown sets %s', async (userResponse, expected) => {
    const { id } = await uploadIncident(driver, PENDING);
    expect((await uploadIncident(driver, { id, ...PENDING, userResponse })).status).toBe(expected);
  });

  it('keeps help when ok follows it', async () => {
    const { id } = await uploadIncident(driver, { userResponse: 'help' });
    const incident = await uploadIncident(driver, { id, userResponse: 'ok' });
    expect(incident).toMatchObject({ status: 'open', userResponse: 'help' });
  });

  it('keeps falseAlarm when the first upload arrives after ok', async () => {
    const { id } = await uploadIncident(driver, { userResponse: 'ok' });
    expect((await uploadIncident(driver, { id })).status).toBe('falseAlarm');
  });

  it('sets falseAlarm for a late ok on an unassigned incident', async () => {
    const { id } = await uploadIncident(driver);
    expect((await uploadIncident(driver, { id, userResponse: 'ok' })).status).toBe('falseAlarm');
  });

  it('shows a late ok to the assignee and keeps the incident open', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await uploadIncident(driver, { id, userResponse: 'ok' });
    const response = await agent.get(`/incidents/${id}`);
    expect(response.body).toMatchObject({ status: 'open', userResponse: 'ok' });
  });

  it('keeps noAnswer for a late ok on a released incident', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await applyActions(agent, id, ['call', 'markNoAnswer', 'call', 'markNoAnswer']);
    await agent.delete(`/incidents/${id}/assignment`).expect(200);
    expect((await uploadIncident(driver, { id, userResponse: 'ok' })).status).toBe('noAnswer');
  });
});

describe('PUT /incidents/{id}', () => {
  it('stores one incident for a repeated upload', async () => {
    const { id } = await uploadIncident(driver);
    await uploadIncident(driver, { id });
    expect(await listQueuedIds()).toEqual([id]);
  });

  it('keeps the status that the agent set', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await applyActions(agent, id, ['call']);
    expect((await uploadIncident(driver, { id, ...PENDING })).status).toBe('calling');
  });

  it("returns 403 for another user's incident id", async () => {
    const { id } = await uploadIncident(driver);
    const response = await server.signInAs('member').put(`/incidents/${id}`).send(buildUpload());
    expect(response.status).toBe(403);
  });

  it('opens a button incident with no countdown', async () => {
    expect((await uploadIncident(driver, { type: 'button', ...PENDING })).status).toBe('open');
  });

  it('accepts an incident with no position', async () => {
    const incident = await uploadIncident(driver, { lat: undefined, lng: undefined });
    expect(incident).toMatchObject({ status: 'open', lat: null, lng: null });
  });

  it('accepts an incident from a user with no plan as guidance only', async () => {
    const incident = await uploadIncident(server.signInAs('driverWithoutPlan'));
    expect(incident).toMatchObject({ status: 'open', planId: null });
  });

  it('counts a plan that lapsed between occurrence and arrival', async () => {
    server.clock.advanceTime({ months: 2 });
    expect((await uploadIncident(driver)).planId).toBe('family');
  });

  it('counts a plan that started between occurrence and arrival', async () => {
    const incident = await uploadIncident(driver, { occurredAt: '2027-01-01T00:00:00Z' });
    expect(incident.planId).toBe('family');
  });

  it("corrects occurredAt by the offset of the phone's clock", async () => {
    const incident = await uploadIncident(driver, {
      occurredAt: '2020-05-05T10:00:00Z',
      sentAt: '2020-05-05T10:00:40Z',
    });
    expect(incident.occurredAt).toBe('2027-01-08T11:59:20.000Z');
  });

  it('adds a position that arrives in a later upload', async () => {
    const { id } = await uploadIncident(driver, { lat: null, lng: null });
    expect((await uploadIncident(driver, { id })).lat).toBe(-25.99471);
  });

  it('keeps the newer position when uploads arrive out of order', async () => {
    const { id } = await uploadIncident(driver, { lat: -26, locatedAt: '2027-01-08T11:59:50Z' });
    const incident = await uploadIncident(driver, { id, locatedAt: '2027-01-08T11:59:00Z' });
    expect(incident.lat).toBe(-26);
  });
});

describe('GET /incidents', () => {
  it('lists the oldest incident first', async () => {
    const olderIncident = await uploadIncident(driver);
    server.clock.advanceTime({ seconds: 1 });
    const newerIncident = await uploadIncident(driver);
    expect(await listQueuedIds()).toEqual([olderIncident.id, newerIncident.id]);
  });

  it('omits a false alarm', async () => {
    const { id } = await uploadIncident(driver);
    await uploadIncident(driver, { id, userResponse: 'ok' });
    expect(await listQueuedIds()).toEqual([]);
  });
});
