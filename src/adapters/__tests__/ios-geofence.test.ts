import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createGeofence } from '../ios-geofence';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const METRES_PER_DEGREE = 111_195;

function buildFix({ northM = 0, accuracyM = 20 } = {}) {
  return { timeMs: 0, lat: -26 + northM / METRES_PER_DEGREE, lng: 28, speedMps: null, accuracyM };
}

async function followFixes(...fixes) {
  const geofence = createGeofence(jest.fn());
  for (const fix of fixes) {
    await geofence.followFix(fix);
  }
  return geofence;
}

async function emitRegionEvent(name) {
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask({ data: { eventType: Location.GeofencingEventType[name] }, error: null });
}

function listRadiiM() {
  return Location.startGeofencingAsync.mock.calls.map(([, [region]]) => region.radius);
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [20, 150],
  [null, 150],
  [900, 900],
])('gives a fix with accuracyM %s a radius of %i m', async (accuracyM, expectedRadiusM) => {
  await followFixes(buildFix({ accuracyM }));
  expect(listRadiiM()).toEqual([expectedRadiusM]);
});

it('ignores a fix that iOS marks as invalid', async () => {
  await followFixes(buildFix({ accuracyM: -1 }));
  expect(listRadiiM()).toEqual([]);
});

it('moves the region with the phone', async () => {
  await followFixes(buildFix(), buildFix({ northM: 100 }));
  expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(2);
});

it("keeps the region when the distance is within the fix's error", async () => {
  await followFixes(buildFix(), buildFix({ northM: 500, accuracyM: 900 }));
  expect(listRadiiM()).toEqual([150]);
});

it('shrinks the region when a more accurate fix arrives', async () => {
  await followFixes(buildFix({ accuracyM: 900 }), buildFix());
  expect(listRadiiM()).toEqual([900, 150]);
});

it('replaces a region that the phone has left, even with an inaccurate fix', async () => {
  const geofence = await followFixes(buildFix());
  await emitRegionEvent('Enter');
  await emitRegionEvent('Exit');
  await geofence.followFix(buildFix({ accuracyM: 900 }));
  expect(listRadiiM()).toEqual([150, 900]);
});

it('keeps a region whose initial state is outside, so exits cannot repeat for ever', async () => {
  const geofence = await followFixes(buildFix());
  await emitRegionEvent('Exit');
  await geofence.followFix(buildFix());
  expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(1);
});

it('registers the region again after a failure', async () => {
  Location.startGeofencingAsync.mockRejectedValueOnce(new Error('Permission denied'));
  const geofence = createGeofence(jest.fn());
  await expect(geofence.followFix(buildFix())).rejects.toThrow('Permission denied');
  await geofence.followFix(buildFix());
  expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(2);
});

it('registers the region again after a removal that overlapped its registration', async () => {
  const geofence = createGeofence(jest.fn());
  await Promise.all([geofence.followFix(buildFix()), geofence.removeRegion()]);
  await geofence.followFix(buildFix());
  expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(2);
});

it('does not stop an unregistered task, which expo-location rejects', async () => {
  Location.hasStartedGeofencingAsync.mockResolvedValue(false);
  await createGeofence(jest.fn()).removeRegion();
  expect(Location.stopGeofencingAsync).not.toHaveBeenCalled();
});
