import { buildCrashReport, buildUser } from '@test/support/builders';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { advanceTime, createTestApp } from '@test/support/test-app';

import { queryKeys } from '@/api/query-keys';

const REQUEST_TIMEOUT_MS = 10_000;

let app;
beforeEach(async () => {
  app = await createTestApp({
    routes: { 'DELETE /auth/sessions/current': () => undefined, 'DELETE /me': () => undefined },
  });
});

function getUser() {
  return app.services.stores.session.getState().user;
}

/** The values of KeyValueStorage and TokenStorage. */
function readStorage() {
  return [...app.adapters.storage.values.values()].join('\n');
}

async function startTrip() {
  app.simulator.startDriving();
  await advanceTime(30_000);
}

describe.each(['signOut', 'deleteAccount'])('%s', (methodName) => {
  async function endSession() {
    await app.services.session[methodName]();
    await advanceTime();
  }

  it('turns the sensors off during a trip', async () => {
    await startTrip();
    await endSession();
    expect(app.getDevice().sensorMode).toBe('off');
  });

  it('keeps the sensors off after a restart', async () => {
    await endSession();
    await app.restartProcess();
    await startTrip();
    expect(app.getDevice().sensorMode).toBe('off');
  });

  it.each([
    ['user ID', buildUser().id],
    ['name', buildUser().fullName],
    ['phone number', buildUser().phone],
    ['SMS token', buildUser().smsToken],
    ['session token', 'test-token'],
    ['positions', '"lat"'],
  ])('removes the stored %s', async (_description, storedText) => {
    await startTrip();
    app.services.phone.delivery.reportCrash(buildCrashReport());
    expect(readStorage()).toContain(storedText);
    await endSession();
    expect(readStorage()).not.toContain(storedText);
  });

  it('empties the query cache', async () => {
    const { queryClient } = app.services;
    queryClient.setQueryData(queryKeys.ownMedicalId, { bloodType: 'O+' });
    await endSession();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('passes no pause to the next user', async () => {
    const { settings } = app.services.stores;
    settings.setState({ isPaused: true });
    await endSession();
    expect(settings.getState().isPaused).toBe(false);
  });
});

describe('signOut', () => {
  it('revokes the session on the server', async () => {
    await app.services.session.signOut();
    expect(app.server.listRequests('DELETE /auth/sessions/current')).toHaveLength(1);
  });

  it('succeeds offline', async () => {
    await app.setDevice({ isOnline: false });
    await app.services.session.signOut();
    expect(getUser()).toBeNull();
  });

  it('sends no fallback SMS for a discarded incident', async () => {
    await app.setDevice({ isOnline: false });
    app.services.phone.delivery.reportEmergency();
    await app.services.session.signOut();
    await advanceTime(60_000);
    expect(app.sentSms).toEqual([]);
  });
});

describe('failed deleteAccount', () => {
  async function failDeletion(handleRequest) {
    app.server.routes['DELETE /me'] = handleRequest;
    await Promise.allSettled([
      app.services.session.deleteAccount(),
      advanceTime(REQUEST_TIMEOUT_MS),
    ]);
  }

  async function refuseToken() {
    app.server.routes['GET /me'] = () => buildProblem(401, 'unauthenticated');
    await app.services.api.GET('/me');
  }

  it('keeps the user after a timeout', async () => {
    await failDeletion(hangRequest);
    expect(getUser()).toEqual(buildUser());
  });

  it('signs out when a 401 follows a timeout', async () => {
    await failDeletion(hangRequest);
    await refuseToken();
    expect(getUser()).toBeNull();
  });

  it('keeps the user when a 401 follows a refusal', async () => {
    await failDeletion(() => buildProblem(409, 'incidentOpen'));
    await refuseToken();
    expect(getUser()).toEqual(buildUser());
  });
});
