import { randomUUID } from 'node:crypto';

import { START_TIME } from './test-server.js';

export function buildUpload(overrides = {}) {
  return {
    type: 'crash',
    occurredAt: START_TIME,
    countdownRemainingMs: 0,
    lat: -25.99471,
    lng: 28.12634,
    accuracyM: 8,
    ...overrides,
  };
}

/** Uploads a crash whose countdown has ended, unless overridden, and returns the incident. */
export async function uploadIncident(client, { id = randomUUID(), ...overrides } = {}) {
  const response = await client.put(`/incidents/${id}`).send(buildUpload(overrides)).expect(200);
  return response.body;
}

export async function uploadAssignedIncident(driver, agent, overrides = {}) {
  const { id } = await uploadIncident(driver, overrides);
  return (await agent.post(`/incidents/${id}/assignment`).expect(200)).body;
}

/** Sends one action with the provider and notes that it may require. */
export async function postAction(agent, id, action, overrides = {}) {
  const [provider] = (await agent.get('/providers')).body;
  return agent
    .post(`/incidents/${id}/actions`)
    .send({ action, providerId: provider.id, notes: 'Agent notes', ...overrides });
}

/** Applies the actions in order and returns the resulting incident. */
export async function applyActions(agent, id, actions) {
  for (const action of actions) {
    const response = await postAction(agent, id, action);
    if (response.status !== 200) {
      throw new Error(`Action ${action} failed: ${response.body.detail}`);
    }
  }
  return (await agent.get(`/incidents/${id}`)).body;
}
