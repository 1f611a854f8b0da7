import { EventEmitter } from 'expo';
import * as Location from 'expo-location';
import { Accelerometer } from 'expo-sensors';
import { defineTask } from 'expo-task-manager';

import { createIosSensorSource } from '../ios-sensor-source';
import { buildLocation, buildMotionActivity } from './fixtures';

jest.mock('expo-location');
jest.mock('expo-sensors');
jest.mock('expo-task-manager');

/** The phone has slept for 500 s since boot. */
const CLOCKS = { monotonicMs: 600_000, uptimeMs: 100_000 };

async function startSource(mode) {
  const deviceModule = Object.assign(new EventEmitter(), {
    setActivityUpdatesEnabled: jest.fn(),
    readClocks: () => CLOCKS,
  });
  const source = createIosSensorSource(deviceModule);
  const batches = [];
  source.onBatch((batch) => batches.push(batch));
  if (mode) {
    await source.setMode(mode);
  }
  return { source, deviceModule, batches };
}

async function executeTask(taskName, data, error = null) {
  const [, executor] = defineTask.mock.calls.find(([name]) => name === taskName);
  await executor({ data, error });
}

function emitMeasurement(timestamp) {
  const [listener] = Accelerometer.addListener.mock.lastCall;
  listener({ x: 0, y: 0, z: -1, timestamp });
}

const removeAccelerometerListener = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Accelerometer.addListener.mockReturnValue({ remove: removeAccelerometerListener });
  // No position arrives unless a test provides one.
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

describe('at a background launch, before setMode', () => {
  it('has defined both tasks, which expo-task-manager would otherwise unregister', async () => {
    await startSource();
    expect(defineTask.mock.calls.map(([name]) => name)).toEqual(['geofence', 'locationUpdates']);
  });

  it('emits the fix that launched the app', async () => {
    const { batches } = await startSource();
    await executeTask('locationUpdates', { locations: [buildLocation()] });
    expect(batches).toMatchObject([{ locations: [{ lat: -26, lng: 28 }] }]);
  });
});

describe('idle', () => {
  it('emits an activity at once, because the app may be suspended within seconds', async () => {
    const { deviceModule, batches } = await startSource('idle');
    deviceModule.emit('onMotionActivity', buildMotionActivity({ isAutomotive: true }));
    expect(batches).toMatchObject([{ activities: [{ timeMs: 600_000, activity: 'automotive' }] }]);
  });

  it("centres the geofence on the phone's position", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation({ latitude: -33.9 }));
    await startSource('idle');
    expect(Location.startGeofencingAsync.mock.lastCall[1]).toMatchObject([{ latitude: -33.9 }]);
  });

  it('moves the geofence after an exit', async () => {
    await startSource('idle');
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation({ latitude: -26.01 }));
    await executeTask('geofence', { eventType: Location.GeofencingEventType.Exit });
    expect(Location.startGeofencingAsync.mock.lastCall[1]).toMatchObject([{ latitude: -26.01 }]);
  });
});

describe('trip', () => {
  it('requests the accelerometer at 100 Hz', async () => {
    await startSource('trip');
    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(10);
  });

  it('subscribes to the accelerometer once when the mode is set again', async () => {
    const { source } = await startSource('trip');
    await source.setMode('trip');
    expect(Accelerometer.addListener).toHaveBeenCalledTimes(1);
  });

  it('gives a simultaneous fix and acceleration the same time', async () => {
    const { batches } = await startSource('trip');
    emitMeasurement(99.5);
    await executeTask('locationUpdates', { locations: [buildLocation({}, Date.now() - 500)] });
    jest.advanceTimersByTime(1000);
    expect(batches).toMatchObject([
      { accelerations: [{ timeMs: 599_500 }], locations: [{ timeMs: 599_500 }] },
    ]);
  });

  it('sorts accelerations that arrive out of order', async () => {
    const { batches } = await startSource('trip');
    [99.5, 99.25].forEach(emitMeasurement);
    jest.advanceTimersByTime(1000);
    expect(batches[0].accelerations).toMatchObject([{ timeMs: 599_250 }, { timeMs: 599_500 }]);
  });

  it('emits each acceleration once', async () => {
    const { batches } = await startSource('trip');
    emitMeasurement(99.5);
    jest.advanceTimersByTime(2000);
    expect(batches.map(({ accelerations }) => accelerations.length)).toEqual([1, 0]);
  });

  it('emits a batch after 2 s of samples if the timer has stalled', async () => {
    const { batches } = await startSource('trip');
    Array.from({ length: 200 }, (_, index) => 98 + index / 100).forEach(emitMeasurement);
    expect(batches).toHaveLength(1);
  });

  it('starts no second location session on a geofence exit', async () => {
    await startSource('trip');
    await executeTask('geofence', { eventType: Location.GeofencingEventType.Exit });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('reports a revoked location permission as a failure', async () => {
    const { source } = await startSource('trip');
    const listener = jest.fn();
    source.onFailure(listener);
    await executeTask('locationUpdates', {}, { code: 1, message: 'kCLErrorDenied' });
    expect(listener).toHaveBeenCalledWith(new Error('kCLErrorDenied'));
  });

  it('rejects when the location updates cannot start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Services are disabled'));
    await expect(startSource('trip')).rejects.toThrow('Services are disabled');
  });
});

describe('a change of mode', () => {
  it.each([
    ['trip', 3],
    ['delivery', 3],
    ['idle', 0],
    ['off', 0],
  ])('from trip to %s gives %i empty batches in 3 s', async (mode, expectedCount) => {
    const { source, batches } = await startSource('trip');
    await source.setMode(mode);
    jest.advanceTimersByTime(3000);
    expect(batches).toHaveLength(expectedCount);
  });

  it.each(['delivery', 'idle', 'off'])('from trip to %s stops the accelerometer', async (mode) => {
    const { source } = await startSource('trip');
    await source.setMode(mode);
    expect(removeAccelerometerListener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['idle', true],
    ['off', false],
  ])('to %s sets the activity updates to %s', async (mode, expected) => {
    const { deviceModule } = await startSource(mode);
    expect(deviceModule.setActivityUpdatesEnabled).toHaveBeenLastCalledWith(expected);
  });

  it('to off removes the geofence', async () => {
    Location.hasStartedGeofencingAsync.mockResolvedValue(true);
    await startSource('off');
    expect(Location.stopGeofencingAsync).toHaveBeenCalled();
  });
});
