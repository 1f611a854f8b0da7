import { randomUUID } from 'node:crypto';

import { createOperatorBilling } from '@/adapters/billing';
import { createBrowserTokenStorage } from '@/adapters/browser-token-storage';
import { unavailableVoiceCall } from '@/adapters/voice-call';
import { createServices } from '@/services';
import { createSessionStore } from '@/stores/session';

import { createSimulatedAdapters, createSimulatedPhoneAdapters } from '../../dev/fakes';
import { createSimulator } from '../../dev/simulator/simulator';
import { buildEntitlement, buildIncident, buildUser } from './builders';
import { createStubClaimAdapters } from './claim-adapters';
import { API_URL, createStubServer } from './stub-server';

export const FALLBACK_NUMBER = '+27825550911';

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/**
 * Starts the real services on the simulator's fakes and a stub server, under Jest's fake timers.
 * `user: null` starts signed out, `device` overrides SimulatorState, and `adapters` and
 * `phoneAdapters` replace single adapters.
 */
export async function createTestApp({
  user = buildUser(),
  entitlement = buildEntitlement(),
  routes = {},
  device = {},
  adapters: adapterOverrides = {},
  phoneAdapters: phoneAdapterOverrides = {},
} = {}) {
  const storage = createMemoryStorage();
  const tokenStorage = createBrowserTokenStorage(storage);
  if (user) {
    createSessionStore(storage).setState({ user, entitlement });
    await tokenStorage.writeToken('test-token');
  }
  const server = createStubServer({
    'GET /me': user,
    'GET /me/entitlement': entitlement,
    'GET /me/incidents': [],
    'GET /claims': [],
    'GET /trips': { items: [], nextCursor: null },
    'GET /family': { memberLimit: 5, sentInvites: [], receivedInvites: [] },
    'PUT /auth/sessions/current/push-token': () => undefined,
    'PUT /incidents/{id}': ({ id }) => buildIncident({ id }),
    'PUT /trips/{id}': ({ id, body }) => ({ ...body, id, crash: null }),
    ...routes,
  });
  const simulator = createSimulator(createMemoryStorage());
  simulator.store.setState(device);
  const sentSms = [];
  const simulatedAdapters = createSimulatedAdapters(simulator, server.fetch);
  const adapters = {
    ...simulatedAdapters,
    config: { apiUrl: API_URL, fallbackNumber: FALLBACK_NUMBER },
    storage,
    tokenStorage,
    voiceCall: unavailableVoiceCall,
    soundPlayer: {
      playSound: jest.fn(async () => undefined),
      stopSound: jest.fn(),
      isBlocked: jest.fn(() => false),
    },
    phone: {
      ...createSimulatedPhoneAdapters(simulator, async (to, body) => sentSms.push({ to, body })),
      ...createStubClaimAdapters(simulator.store, simulatedAdapters.fetch),
      createBilling: createOperatorBilling,
      generateId: randomUUID,
      ...phoneAdapterOverrides,
    },
    ...adapterOverrides,
  };

  const app = {
    server,
    simulator,
    adapters,
    sentSms,
    services: createServices(adapters),
    getDevice: simulator.store.getState,
    async setDevice(state) {
      simulator.store.setState(state);
      await advanceTime();
    },
    /** Ends the process, waits, and starts a new one on the same storage. */
    async restartProcess(downtimeMs = 0) {
      app.services.stop();
      await advanceTime(downtimeMs);
      app.services = createServices(adapters);
      await advanceTime();
    },
  };
  await advanceTime();
  return app;
}
