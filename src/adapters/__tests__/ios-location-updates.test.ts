import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createLocationUpdates } from '../ios-location-updates';

jest.mock('expo-location');
jest.mock('expo-task-manager');

async function setModes(...modes) {
  const updates = createLocationUpdates(jest.fn(), jest.fn());
  for (const mode of modes) {
    await updates.setMode(mode);
  }
}

function getTaskOptions() {
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

beforeEach(() => jest.resetAllMocks());

it('requests only kilometre accuracy in idle', async () => {
  await setModes('idle');
  expect(getTaskOptions().accuracy).toBe(Location.Accuracy.Low);
});

it('requests the best accuracy in a trip', async () => {
  await setModes('trip');
  expect(getTaskOptions().accuracy).toBe(Location.Accuracy.Highest);
});

it('sets no distance filter in a trip, so a stopped car still gets fixes', async () => {
  await setModes('idle', 'trip');
  expect(getTaskOptions()).not.toHaveProperty('distanceInterval');
});

it.each(['trip', 'delivery'])('shows the background indicator in %s', async (mode) => {
  await setModes(mode);
  expect(getTaskOptions().showsBackgroundLocationIndicator).toBe(true);
});

it.each(['idle', 'trip', 'delivery'])('disables automatic pausing in %s', async (mode) => {
  await setModes(mode);
  expect(getTaskOptions().pausesUpdatesAutomatically).toBe(false);
});

it('changes the mode without a stop, after which iOS could suspend the app', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await setModes('idle', 'trip', 'delivery', 'idle');
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('stops a task from an earlier process in off', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await setModes('off');
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('locationUpdates');
});

it('does not stop an unregistered task, which expo-location rejects', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await setModes('off');
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('does not report a lost signal as a failure', async () => {
  const onFailure = jest.fn();
  createLocationUpdates(jest.fn(), onFailure);
  const [, executeTask] = defineTask.mock.lastCall;
  await executeTask({ data: {}, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  expect(onFailure).not.toHaveBeenCalled();
});
