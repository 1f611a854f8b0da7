import { buildUser } from '@test/support/builders';
import { CLAIM_ID } from '@test/support/claims';
import { advanceTime, createTestApp } from '@test/support/test-app';

const TOKEN_ROUTE = 'PUT /auth/sessions/current/push-token';

it("registers a signed-in driver's device", async () => {
  const { server, getDevice } = await createTestApp();
  expect(server.listRequests(TOKEN_ROUTE)).toMatchObject([
    { body: { token: getDevice().pushToken } },
  ]);
});

it('registers after a sign-in', async () => {
  const user = buildUser();
  const routes = { 'POST /auth/sessions': { token: 'new-token', user }, 'GET /me': user };
  const app = await createTestApp({ user: null, routes });
  await app.services.session.signIn(user.phone, '123456');
  await advanceTime();
  expect(app.server.listRequests(TOKEN_ROUTE)).toMatchObject([
    { headers: { Authorization: 'Bearer new-token' } },
  ]);
});

it('registers once the connection returns', async () => {
  const { server, setDevice } = await createTestApp({ device: { isOnline: false } });
  await setDevice({ isOnline: true });
  expect(server.listRequests(TOKEN_ROUTE)).toHaveLength(1);
});

it("does not register a claims handler's device", async () => {
  const { server } = await createTestApp({ user: buildUser({ role: 'claimsHandler' }) });
  expect(server.listRequests(TOKEN_ROUTE)).toEqual([]);
});

it('ignores a tap while no driver is signed in', async () => {
  const { services } = await createTestApp({ user: null, device: { tappedClaimId: CLAIM_ID } });
  expect(services.phone.pushMessages.store.getState().tappedClaimId).toBeNull();
});
