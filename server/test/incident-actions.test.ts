import { beforeEach, describe, expect, it } from 'vitest';

import { INCIDENT_ACTIONS } from '../src/features/incidents/transitions.js';
import {
  applyActions,
  postAction,
  uploadAssignedIncident,
  uploadIncident,
} from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

const CONFIRMED = ['call', 'markConfirmed'];
const NO_ANSWER = ['call', 'markNoAnswer', 'call', 'markNoAnswer'];

let server, driver, agent;
beforeEach(async () => {
  server = await createTestServer();
  driver = server.signInAs('driver');
  agent = server.signInAs('agent');
});

async function prepareIncident(actions, overrides = {}, user = driver) {
  const { id } = await uploadAssignedIncident(user, agent, overrides);
  return applyActions(agent, id, actions);
}

// Each row: the state, the actions that reach it, and the next status of each allowed action.
describe.each([
  ['open', [], { call: 'calling' }],
  [
    'calling, ringing',
    ['call'],
    {
      call: 'calling',
      markAnswered: 'calling',
      markConfirmed: 'confirmed',
      markNoAnswer: 'calling',
    },
  ],
  ['calling, unanswered', ['call', 'markNoAnswer'], { call: 'calling', markAnswered: 'calling' }],
  [
    'calling, answered',
    ['call', 'markAnswered'],
    { call: 'calling', markConfirmed: 'confirmed', markFalseAlarm: 'falseAlarm' },
  ],
  [
    'confirmed',
    CONFIRMED,
    { call: 'confirmed', markFalseAlarm: 'falseAlarm', dispatch: 'dispatched' },
  ],
  ['noAnswer', NO_ANSWER, { call: 'noAnswer', markAnswered: 'noAnswer', dispatch: 'dispatched' }],
  [
    'noAnswer, then answered',
    [...NO_ANSWER, 'call', 'markAnswered'],
    {
      call: 'noAnswer',
      markConfirmed: 'confirmed',
      markFalseAlarm: 'falseAlarm',
      dispatch: 'dispatched',
    },
  ],
  [
    'dispatched, unanswered',
    [...NO_ANSWER, 'dispatch'],
    { call: 'dispatched', markAnswered: 'dispatched', dispatch: 'dispatched', close: 'closed' },
  ],
  [
    'dispatched, answered',
    [...CONFIRMED, 'dispatch'],
    { call: 'dispatched', markFalseAlarm: 'falseAlarm', dispatch: 'dispatched', close: 'closed' },
  ],
  ['falseAlarm', ['call', 'markAnswered', 'markFalseAlarm'], {}],
  ['closed', [...CONFIRMED, 'dispatch', 'close'], {}],
])('state %s', (_state, setupActions, nextStatuses) => {
  it.each(INCIDENT_ACTIONS.map((action) => [action, nextStatuses[action] ?? 409]))(
    '%s gives status %s',
    async (action, expected) => {
      const { id } = await prepareIncident(setupActions);
      expect((await postAction(agent, id, action)).body.status).toBe(expected);
    },
  );

  it('lists the allowed actions', async () => {
    const { allowedActions } = await prepareIncident(setupActions);
    expect(allowedActions).toEqual(Object.keys(nextStatuses));
  });
});

it.each(INCIDENT_ACTIONS)('returns 404 for %s on a pending incident', async (action) => {
  const { id } = await uploadIncident(driver, { countdownRemainingMs: 30_000 });
  expect((await postAction(agent, id, action)).status).toBe(404);
});

it('allows markAnswered on a button incident with no outgoing call', async () => {
  const incident = await prepareIncident(['markAnswered'], { type: 'button' });
  expect(incident).toMatchObject({ status: 'calling', callStatus: 'answered' });
});

it('gives dispatchRequired as the reason that close is blocked after noAnswer', async () => {
  const { blockedActions } = await prepareIncident(NO_ANSWER);
  expect(blockedActions).toContainEqual({ action: 'close', reason: 'dispatchRequired' });
});

it('keeps the outcome after close', async () => {
  expect((await prepareIncident([...NO_ANSWER, 'dispatch', 'close'])).outcome).toBe('noAnswer');
});

describe('dispatch', () => {
  it('requires a provider', async () => {
    const { id } = await prepareIncident(CONFIRMED);
    expect((await postAction(agent, id, 'dispatch', { providerId: undefined })).status).toBe(400);
  });

  it('replaces the provider when repeated', async () => {
    const { id } = await prepareIncident([...CONFIRMED, 'dispatch']);
    const provider = server.services.providers.listProviders()[1];
    const response = await postAction(agent, id, 'dispatch', { providerId: provider.id });
    expect(response.body.providerName).toBe(provider.name);
  });

  it('hides its notes from the user', async () => {
    const { id } = await prepareIncident([...CONFIRMED, 'dispatch']);
    expect((await driver.get(`/incidents/${id}`)).body.dispatchNotes).toBeNull();
  });

  it('is refused without an entitlement', async () => {
    const { id } = await prepareIncident(CONFIRMED, {}, server.signInAs('driverWithoutPlan'));
    expect((await postAction(agent, id, 'dispatch')).body.detail).toContain('entitlementRequired');
  });

  it('is refused with neither coordinates nor an address', async () => {
    const { id } = await prepareIncident(CONFIRMED, { lat: null });
    expect((await postAction(agent, id, 'dispatch')).body.detail).toContain('locationRequired');
  });

  it('is allowed with an address alone', async () => {
    const { id } = await prepareIncident(CONFIRMED, { lat: null });
    await agent.put(`/incidents/${id}/address`).send({ address: 'N1 at New Road' });
    expect((await postAction(agent, id, 'dispatch')).body.status).toBe('dispatched');
  });
});

describe('closeWithoutDispatch', () => {
  it('closes a guidance-only incident', async () => {
    const actions = [...CONFIRMED, 'closeWithoutDispatch'];
    const incident = await prepareIncident(actions, {}, server.signInAs('driverWithoutPlan'));
    expect(incident.status).toBe('closed');
  });

  it('records the reason in the timeline', async () => {
    const { id } = await prepareIncident(NO_ANSWER, { lat: null });
    await postAction(agent, id, 'closeWithoutDispatch', { notes: 'No location' });
    const [newestEvent] = (await agent.get(`/incidents/${id}/timeline`)).body;
    expect(newestEvent).toMatchObject({ type: 'closeWithoutDispatch', detail: 'No location' });
  });

  it('requires a reason', async () => {
    const { id } = await prepareIncident(NO_ANSWER, { lat: null });
    expect((await postAction(agent, id, 'closeWithoutDispatch', { notes: ' ' })).status).toBe(400);
  });
});
