import { beforeEach, expect, it } from 'vitest';

import { createPushService } from '../src/features/push/service.js';
import { createSubmittedClaim, putStatus } from './support/claims.js';
import { createTestServer } from './support/test-server.js';

let server, driver, handler, claim;
beforeEach(async () => {
  server = await createTestServer();
  [driver, handler] = ['driver', 'claimsHandler'].map(server.signInAs);
  await registerDevice(driver, 'phone-token');
  claim = await createSubmittedClaim(driver);
});

function registerDevice(client, token) {
  const device = { platform: 'android', token };
  return client.put('/auth/sessions/current/push-token').send(device).expect(204);
}

it("sends a status change to each of the claimant's devices", async () => {
  await registerDevice(server.signInAs('driver'), 'tablet-token');
  await putStatus(handler, claim, 'inReview');
  expect(server.pushSender.messages).toMatchObject([
    { token: 'phone-token', data: { claimId: claim.id } },
    { token: 'tablet-token', data: { claimId: claim.id } },
  ]);
});

it('omits the injuries and the note', async () => {
  await putStatus(handler, claim, 'rejected', 'The wrist was broken before the accident');
  const [message] = server.pushSender.messages;
  expect(JSON.stringify(message)).not.toContain('wrist');
});

it('sends nothing for a refused change', async () => {
  await putStatus(handler, claim, 'settled');
  expect(server.pushSender.messages).toEqual([]);
});

it('sends nothing to a device that has signed out', async () => {
  await driver.delete('/auth/sessions/current');
  await putStatus(handler, claim, 'inReview');
  expect(server.pushSender.messages).toEqual([]);
});

it('sends nothing to a device that another user has since registered', async () => {
  await registerDevice(server.signInAs('member'), 'phone-token');
  await putStatus(handler, claim, 'inReview');
  expect(server.pushSender.messages).toEqual([]);
});

it('changes the status when the push fails', async () => {
  server.pushSender.sendPush = () => Promise.reject(new Error('The gateway is unavailable'));
  await putStatus(handler, claim, 'inReview').expect(200);
  expect((await driver.get(`/claims/${claim.id}`)).body.status).toBe('inReview');
});

it('does not require a push gateway', () => {
  const push = createPushService({ ...server, pushSender: null });
  const content = { title: 'Title', body: 'Body', data: { claimId: claim.id } };
  expect(() => push.notifyUser(driver.user.id, content)).not.toThrow();
});
