import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/test-logins';
import { getButton, listSms } from './actions';

/** Signs in as that label of TEST_LOGINS with no browser tab. Resolves with an upload function. */
export async function createIncidentUploader(server, login) {
  async function sendRequest(method, path, body, token) {
    const response = await fetch(`${server.url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    expect(response.ok, `${method} ${path}`).toBe(true);
    return response;
  }

  const phone = TEST_LOGINS[login];
  await sendRequest('POST', '/auth/codes', { phone });
  const code = (await listSms(server)).at(-1).body.slice(0, 6);
  const { token } = await (await sendRequest('POST', '/auth/sessions', { phone, code })).json();
  return (fields) => {
    const upload = { occurredAt: new Date().toISOString(), countdownRemainingMs: 0, ...fields };
    return sendRequest('PUT', `/incidents/${fields.id ?? randomUUID()}`, upload, token);
  };
}

export function buildCrashUpload(overrides = {}) {
  const occurredAt = new Date(Date.now() - 43_000).toISOString();
  return {
    type: 'crash',
    occurredAt,
    lat: -25.99471,
    lng: 28.12634,
    accuracyM: 8,
    locatedAt: occurredAt,
    headingDeg: 5,
    speedBeforeKmh: 87,
    peakG: 14.2,
    ...overrides,
  };
}

/** `type` is Crash or Button. */
export function getQueueRow(agent, type) {
  return getButton(agent, new RegExp(`^${type} `));
}

export async function recordUnansweredCall(agent) {
  await getButton(agent, 'Call user').click();
  await getButton(agent, 'Mark no answer').click();
  await expect(agent.getByText(/went unanswered/)).toBeVisible();
}

export async function dispatchProvider(agent) {
  await getButton(agent, 'Dispatch').click();
  await agent.getByRole('radio', { name: /Highveld Medical Rescue/ }).click();
  await agent.getByLabel('Notes for the responders').fill('Two vehicles, left shoulder');
  await getButton(agent, 'Dispatch now').click();
  await expect(agent.getByRole('heading', { name: 'Handover summary' })).toBeVisible();
}

export async function closeIncident(agent) {
  await getButton(agent, 'Close').click();
  await getButton(agent, 'Close incident').click();
  await expect(agent.getByText(/^Ended at/)).toBeVisible();
}
