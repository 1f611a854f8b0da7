import { beforeEach, expect, it } from 'vitest';

import { uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

const id = '0b0e7c1e-5a52-4d5c-9d55-0c5f4c9a7e11';
const DESCRIPTION = 'SIYEZA CRASH at -33.91802,18.42331 within 12m, 2027-01-08 13:58:10 SAST.';

let server, driver;
beforeEach(async () => {
  server = await createTestServer();
  driver = server.signInAs('driver');
});

function buildSmsBody(description = DESCRIPTION, smsToken = driver.user.smsToken) {
  return `${description} Ref ${id} Key ${smsToken}`;
}

function postSms(body, secret = server.config.smsWebhookSecret) {
  return server.anonymous
    .post('/sms/inbound')
    .set('X-Webhook-Secret', secret)
    .send({ from: '+27719990000', body });
}

async function getQueue() {
  return (await server.signInAs('agent').get('/incidents')).body;
}

it('opens an incident for the account of the SMS token', async () => {
  await postSms(buildSmsBody()).expect(204);
  expect(await getQueue()).toMatchObject([
    {
      id,
      userId: driver.user.id,
      type: 'crash',
      status: 'open',
      receivedBySms: true,
      lat: -33.91802,
      lng: 18.42331,
      accuracyM: 12,
      occurredAt: '2027-01-08T11:58:10.000Z',
    },
  ]);
});

it('opens a button incident with no position', async () => {
  await postSms(buildSmsBody('SIYEZA EMERGENCY location unknown, 2027-01-08 13:58:10 SAST.'));
  expect(await getQueue()).toMatchObject([{ type: 'button', lat: null }]);
});

it('parses an SMS with added text, line breaks and upper case', async () => {
  await postSms(`Please hurry\n${buildSmsBody().toUpperCase().replaceAll(' ', '\r\n')} thanks`);
  expect(await getQueue()).toMatchObject([{ id, lat: -33.91802 }]);
});

it('uses the arrival time when the time in the SMS is invalid', async () => {
  await postSms(buildSmsBody('SIYEZA CRASH location unknown, 2027-19-45 13:58:10 SAST.'));
  expect(await getQueue()).toMatchObject([{ occurredAt: server.clock.now().toISOString() }]);
});

it('fills in the same incident from the later upload', async () => {
  await postSms(buildSmsBody());
  await uploadIncident(driver, { id, peakG: 14.2 });
  expect(await getQueue()).toMatchObject([{ id, receivedBySms: true, peakG: 14.2 }]);
});

it('does not reopen a false alarm', async () => {
  await uploadIncident(driver, { id, userResponse: 'ok' });
  await postSms(buildSmsBody()).expect(204);
  expect(await getQueue()).toEqual([]);
});

it('returns 401 for an incorrect webhook secret', async () => {
  expect((await postSms(buildSmsBody(), 'incorrect')).status).toBe(401);
});

it('returns unrecognizedSms for an unknown SMS token', async () => {
  const response = await postSms(buildSmsBody(DESCRIPTION, '000000000000'));
  expect(response.body.code).toBe('unrecognizedSms');
});

it("returns 403 for the id of another user's incident", async () => {
  await uploadIncident(server.signInAs('member'), { id });
  expect((await postSms(buildSmsBody())).status).toBe(403);
});
