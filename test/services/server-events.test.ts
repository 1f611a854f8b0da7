import { buildEntitlement, buildInactiveEntitlement, buildUser } from '@test/support/builders';
import { advanceTime, createTestApp } from '@test/support/test-app';

const AGENT = { user: buildUser({ role: 'agent' }) };

function getConnectionStatus({ services }) {
  return services.stores.connection.getState().status;
}

it('counts a stream that is silent for 12 s as lost', async () => {
  const app = await createTestApp(AGENT);
  app.server.stopHeartbeats();
  await advanceTime(12_000);
  expect(getConnectionStatus(app)).toBe('disconnected');
});

it('reconnects an agent 1 s after the stream is lost', async () => {
  const app = await createTestApp(AGENT);
  app.server.stopHeartbeats();
  await advanceTime(13_000);
  expect(getConnectionStatus(app)).toBe('connected');
});

it('keeps an agent connected in the background', async () => {
  const app = await createTestApp({ ...AGENT, device: { isLocked: true } });
  expect(getConnectionStatus(app)).toBe('connected');
});

it("opens no stream on a driver's locked phone", async () => {
  const app = await createTestApp({ device: { isLocked: true } });
  expect(getConnectionStatus(app)).not.toBe('connected');
});

it('reloads the entitlement on accountChanged', async () => {
  const { server, services } = await createTestApp();
  server.routes['GET /me/entitlement'] = buildInactiveEntitlement('planLapsed');
  server.sendEvent({ type: 'accountChanged' });
  await advanceTime();
  expect(services.stores.session.getState().entitlement.active).toBe(false);
});

it("reloads the entitlement once the server's time passes expiresAt", async () => {
  const entitlement = buildEntitlement({ expiresAt: new Date(Date.now() + 3000).toISOString() });
  const { server, services } = await createTestApp({ entitlement });
  server.routes['GET /me/entitlement'] = buildInactiveEntitlement('planLapsed');
  await advanceTime(5000);
  expect(services.stores.session.getState().entitlement.active).toBe(false);
});
