import { buildUser } from '@test/support/builders';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { advanceTime, createTestApp } from '@test/support/test-app';
import { addPendingTrip, createTripRoutes } from '@test/support/trips';

import { RETRY_INTERVAL_MS } from '@/services/trip-upload';
import { deletePendingTrip } from '@/stores/trips';

const PUT_TRIP = 'PUT /trips/{id}';
const DELETE_TRIP = 'DELETE /trips/{id}';

let app;
beforeEach(async () => {
  app = await createTestApp({ routes: createTripRoutes() });
});

const getPendingState = () => app.services.stores.pendingTrips.getState();
const listRequestIds = (route) => app.server.listRequests(route).map(({ id }) => id);

async function endTrip() {
  const trip = addPendingTrip(app);
  await advanceTime();
  return trip;
}

async function driveForOneMinute() {
  app.simulator.startDriving();
  await advanceTime(60_000);
}

async function signIn(user, token) {
  Object.assign(app.server.routes, { 'POST /auth/sessions': { token, user }, 'GET /me': user });
  await app.services.session.signIn(user.phone, '123456');
  await advanceTime();
}

describe('online', () => {
  it('uploads a simulated drive with its distance and top speed', async () => {
    await driveForOneMinute();
    app.simulator.vehicle.setMotion(0, 'stationary');
    await advanceTime(330_000);
    const [{ body }] = app.server.listRequests(PUT_TRIP);
    expect(body).toMatchObject({
      distanceKm: expect.closeTo(1.5, 0),
      maxSpeedKmh: expect.closeTo(90, -1),
    });
  });

  it('uploads a trip once, also across a restart', async () => {
    const { id } = await endTrip();
    await advanceTime(RETRY_INTERVAL_MS);
    await app.restartProcess();
    expect(listRequestIds(PUT_TRIP)).toEqual([id]);
  });

  it('starts no second request while one is in flight', async () => {
    app.server.routes[PUT_TRIP] = hangRequest;
    const { id } = await endTrip();
    await endTrip();
    expect(listRequestIds(PUT_TRIP)).toEqual([id]);
  });

  it('repeats an upload with the same ID after a timeout', async () => {
    app.server.routes[PUT_TRIP] = hangRequest;
    const { id } = await endTrip();
    await advanceTime(RETRY_INTERVAL_MS);
    expect(listRequestIds(PUT_TRIP)).toEqual([id, id]);
  });

  it('keeps a trip after a 200 from a captive portal', async () => {
    app.server.routes[PUT_TRIP] = () => new Response('<html>Sign in to Wi-Fi</html>');
    const trip = await endTrip();
    expect(getPendingState().trips).toEqual([trip]);
  });

  it('delivers an incident while a trip upload hangs', async () => {
    app.server.routes[PUT_TRIP] = hangRequest;
    await endTrip();
    const incidentId = app.services.phone.delivery.reportEmergency();
    await advanceTime();
    expect(listRequestIds('PUT /incidents/{id}')).toContain(incidentId);
  });
});

describe('offline', () => {
  beforeEach(() => app.setDevice({ isOnline: false }));

  it('keeps a trip across a restart', async () => {
    const trip = await endTrip();
    await app.restartProcess(RETRY_INTERVAL_MS);
    expect(getPendingState().trips).toEqual([trip]);
  });

  it('uploads the trips on reconnection, oldest first', async () => {
    const trips = [await endTrip(), await endTrip()];
    await app.setDevice({ isOnline: true });
    expect(listRequestIds(PUT_TRIP)).toEqual(trips.map(({ id }) => id));
  });

  it('uploads the next trip when the server refuses one', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const refusedTrip = await endTrip();
    await endTrip();
    app.server.routes[PUT_TRIP] = ({ id }) =>
      id === refusedTrip.id ? buildProblem(400, 'invalidRequest') : { id };
    await app.setDevice({ isOnline: true });
    expect(getPendingState().trips).toEqual([refusedTrip]);
    warn.mockRestore();
  });
});

describe('deletion of a pending trip', () => {
  async function deleteWhileOffline() {
    await app.setDevice({ isOnline: false });
    deletePendingTrip(app.services.stores.pendingTrips, (await endTrip()).id);
    await app.setDevice({ isOnline: true });
  }

  it('prevents the upload', async () => {
    await deleteWhileOffline();
    expect(listRequestIds(PUT_TRIP)).toEqual([]);
  });

  it('is complete when the server answers 404', async () => {
    await deleteWhileOffline();
    expect(getPendingState().deletedIds).toEqual([]);
  });

  it('is sent after an upload in flight has ended', async () => {
    app.server.routes[PUT_TRIP] = ({ id }) =>
      new Promise((resolve) => setTimeout(resolve, 2000, { id }));
    const { id } = await endTrip();
    deletePendingTrip(app.services.stores.pendingTrips, id);
    await advanceTime(1000);
    expect(listRequestIds(DELETE_TRIP)).toEqual([]);
    await advanceTime(1000);
    expect(listRequestIds(DELETE_TRIP)).toEqual([id]);
  });
});

describe('expired session', () => {
  const OTHER_USER = buildUser({ id: '22222222-2222-4222-8222-222222222222' });

  beforeEach(() => app.services.session.handleUnauthenticated());

  it('uploads a pending trip when the same user signs in again', async () => {
    await endTrip();
    await signIn(buildUser(), 'new-token');
    expect(app.server.listRequests(PUT_TRIP)).toMatchObject([
      { headers: { Authorization: 'Bearer new-token' } },
    ]);
  });

  it('does not upload a pending trip under another account', async () => {
    await endTrip();
    await signIn(OTHER_USER, 'other-token');
    await advanceTime(RETRY_INTERVAL_MS);
    expect(listRequestIds(PUT_TRIP)).toEqual([]);
  });

  it('does not upload the active trip under another account', async () => {
    await driveForOneMinute();
    await signIn(OTHER_USER, 'other-token');
    expect(app.server.listRequests(PUT_TRIP)).toEqual([]);
  });
});
