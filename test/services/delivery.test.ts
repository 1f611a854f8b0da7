import { buildCrashReport, buildIncident, buildUser } from '@test/support/builders';
import { startCountdown, UPLOAD_ROUTE } from '@test/support/crash';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { advanceTime, createTestApp, FALLBACK_NUMBER } from '@test/support/test-app';

const OFFLINE = { device: { isOnline: false } };
const UNAUTHENTICATED = { routes: { [UPLOAD_ROUTE]: () => buildProblem(401, 'unauthenticated') } };

function listEntries({ services }) {
  return services.stores.uploadQueue.getState().entries;
}

async function signInAs(app, user) {
  Object.assign(app.server.routes, {
    'POST /auth/sessions': { token: 'new-token', user },
    'GET /me': user,
    [UPLOAD_ROUTE]: ({ id }) => buildIncident({ id }),
  });
  await app.services.session.signIn(user.phone, '123456');
  await advanceTime();
}

function listUploadTokens({ server }) {
  return server.listRequests(UPLOAD_ROUTE).map(({ headers }) => headers.Authorization);
}

describe('retries', () => {
  it.each([
    ['a hanging request', hangRequest],
    ['a 503', () => buildProblem(503, 'internalError')],
    ['a 401', () => buildProblem(401, 'unauthenticated')],
    ["a captive portal's page", () => new Response('<html>Log in to Wi-Fi</html>')],
    ["a captive portal's JSON", () => ({ success: true })],
    ['an empty 204', () => undefined],
  ])('follow %s every 10 s', async (_description, handler) => {
    const app = await startCountdown({ routes: { [UPLOAD_ROUTE]: handler } });
    await advanceTime(25_000);
    const remaindersMs = app.listUploads().map(({ countdownRemainingMs }) => countdownRemainingMs);
    expect(remaindersMs).toEqual([30_000, 20_000, 10_000]);
  });

  it('start at once when the network returns', async () => {
    const app = await startCountdown(OFFLINE);
    await app.setDevice({ isOnline: true });
    expect(app.listUploads()).toHaveLength(1);
  });

  it('end when the latest state is acknowledged', async () => {
    const app = await startCountdown();
    await advanceTime(120_000);
    expect(app.listUploads()).toHaveLength(2);
  });

  it('let a request that takes 15 s complete', async () => {
    const respondSlowly = ({ id }) =>
      new Promise((resolve) => setTimeout(resolve, 15_000, buildIncident({ id })));
    const app = await startCountdown({ routes: { [UPLOAD_ROUTE]: respondSlowly } });
    await advanceTime(16_000);
    expect(listEntries(app)[0].acknowledgedRevision).toBe(1);
  });

  it('of one entry do not block the next', async () => {
    const handler = ({ id, body }) =>
      body.type === 'crash' ? hangRequest() : buildIncident({ id });
    const app = await startCountdown({ routes: { [UPLOAD_ROUTE]: handler } });
    app.services.phone.delivery.reportEmergency();
    await advanceTime();
    expect(listEntries(app)[1].acknowledgedRevision).toBeGreaterThan(0);
  });
});

describe('device faults', () => {
  it('uploads when the storage is full', async () => {
    const app = await createTestApp();
    jest.spyOn(app.adapters.storage, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    app.services.phone.delivery.reportCrash(buildCrashReport());
    await advanceTime();
    expect(app.server.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  it('uploads when the alarm cannot play', async () => {
    const soundPlayer = {
      playSound: jest.fn().mockRejectedValue(new Error('No audio focus')),
      stopSound: jest.fn(),
    };
    expect((await startCountdown({ adapters: { soundPlayer } })).listUploads()).toHaveLength(1);
  });

  it('uploads once an unreadable token can be read again', async () => {
    const app = await startCountdown(OFFLINE);
    const readToken = jest
      .spyOn(app.adapters.tokenStorage, 'readToken')
      .mockRejectedValue(new Error('Locked'));
    await app.restartProcess();
    await app.setDevice({ isOnline: true });
    readToken.mockRestore();
    await advanceTime(10_000);
    expect(listUploadTokens(app)).toEqual(['Bearer test-token']);
  });
});

describe('accounts', () => {
  it('asks for sign-in after a 401', async () => {
    const { services } = await startCountdown(UNAUTHENTICATED);
    expect(services.stores.session.getState().needsSignIn).toBe(true);
  });

  it('uploads at once when the same user signs in again', async () => {
    const app = await startCountdown(UNAUTHENTICATED);
    await signInAs(app, buildUser());
    expect(listUploadTokens(app)).toContain('Bearer new-token');
  });

  it("never uploads an entry with another user's token", async () => {
    const app = await startCountdown(UNAUTHENTICATED);
    await signInAs(app, buildUser({ id: '22222222-2222-4222-8222-222222222222' }));
    await advanceTime(60_000);
    expect(listUploadTokens(app)).toEqual(['Bearer test-token']);
  });

  it('discards the entry on sign-out', async () => {
    const app = await startCountdown(OFFLINE);
    await app.services.session.signOut();
    expect(listEntries(app)).toEqual([]);
  });
});

describe('fallback SMS', () => {
  it.each([
    [59_700, 0],
    [60_000, 1],
    [600_000, 1],
  ])('%i ms after an offline countdown starts, %i have been sent', async (durationMs, expected) => {
    const app = await startCountdown(OFFLINE);
    await advanceTime(durationMs);
    expect(app.sentSms).toHaveLength(expected);
  });

  it("goes to the centre's fallback number 30 s after help", async () => {
    const app = await startCountdown(OFFLINE);
    await app.respondToAlert('help');
    await advanceTime(30_000);
    expect(app.sentSms).toEqual([
      { to: FALLBACK_NUMBER, body: expect.stringContaining(app.incidentId) },
    ]);
  });

  it('is not sent once the server has acknowledged the pending incident', async () => {
    const app = await startCountdown();
    await app.setDevice({ isOnline: false });
    await advanceTime(120_000);
    expect(app.sentSms).toEqual([]);
  });

  it('is retried after a failure', async () => {
    const app = await startCountdown({ device: { isOnline: false, smsResult: 'failed' } });
    await advanceTime(60_000);
    await app.setDevice({ smsResult: 'sent' });
    await advanceTime(10_000);
    expect(app.sentSms).toHaveLength(1);
  });

  it('is retried on unlock when it needs the composer', async () => {
    const app = await startCountdown({
      device: { isOnline: false, isLocked: true, smsResult: 'needsForeground' },
    });
    await advanceTime(60_000);
    await app.setDevice({ smsResult: 'sent', isLocked: false });
    expect(app.sentSms).toHaveLength(1);
  });

  it('does not hold up uploads while the composer is open', async () => {
    const app = await startCountdown({
      ...OFFLINE,
      phoneAdapters: { smsSender: { sendSms: hangRequest } },
    });
    await advanceTime(65_000);
    await app.setDevice({ isOnline: true });
    expect(app.listUploads()).toHaveLength(1);
  });
});

describe('background execution', () => {
  it.each([
    [119, 'delivery'],
    [121, 'off'],
  ])(
    'with detection paused, an incident unsent for %i minutes gives mode %s',
    async (minutes, expected) => {
      const app = await startCountdown(OFFLINE);
      app.services.stores.settings.setState({ isPaused: true });
      await app.simulator.skipTime(minutes * 60);
      expect(app.getDevice().sensorMode).toBe(expected);
    },
  );
});
