import * as Location from 'expo-location';
import { Accelerometer, type AccelerometerMeasurement } from 'expo-sensors';

import type { Activity, LocationFix, SensorBatch } from '@/lib/detection/types';
import { logFailure, runDetached } from '@/lib/logging';
import { addListener, startInterval, type Unsubscribe } from '@/lib/subscription';

import type { IosDeviceModule } from '../../modules/siyeza-device';
import { createGeofence } from './ios-geofence';
import { createLocationUpdates } from './ios-location-updates';
import { toAccelerationSample, toActivity, toLocationFix } from './ios-samples';
import type { SensorMode, SensorSource } from './sensor-source';

const ACCELEROMETER_INTERVAL_MS = 10;
const BATCH_INTERVAL_MS = 1000;
/** Two batches' worth. Reaching it means that the batch timer has stalled. */
const MAX_MEASUREMENT_COUNT = 200;

/** Call it while the entry file loads: expo-task-manager unregisters a task that is undefined. */
export function createIosSensorSource(deviceModule: IosDeviceModule): SensorSource {
  const batchListeners = new Set<(batch: SensorBatch) => void>();
  const failureListeners = new Set<(error: Error) => void>();
  const measurements: AccelerometerMeasurement[] = [];
  const fixes: LocationFix[] = [];
  let currentMode: SensorMode = 'off';
  let stopAccelerometer: Unsubscribe | null = null;
  let stopBatchTimer: Unsubscribe | null = null;

  const geofence = createGeofence(locatePhone);
  const locationUpdates = createLocationUpdates(handleLocations, (error) =>
    failureListeners.forEach((listener) => listener(error)),
  );
  deviceModule.addListener('onMotionActivity', (motion) => emitBatch(toActivity(motion)));

  function emitBatch(activity?: Activity): void {
    const { monotonicMs, uptimeMs } = deviceModule.readClocks();
    // expo-sensors emits from a concurrent queue, and the detector drops a late sample.
    measurements.sort((first, second) => first.timestamp - second.timestamp);
    const batch: SensorBatch = {
      timeMs: monotonicMs,
      accelerations: measurements
        .splice(0)
        .map((measurement) => toAccelerationSample(measurement, monotonicMs - uptimeMs)),
      locations: fixes.splice(0),
      activities: activity ? [{ timeMs: monotonicMs, activity }] : [],
      accelerometerRangeG: null,
    };
    batchListeners.forEach((listener) => listener(batch));
  }

  function handleLocations(locations: Location.LocationObject[]): void {
    const { monotonicMs } = deviceModule.readClocks();
    fixes.push(...locations.map((location) => toLocationFix(location, monotonicMs)));
    const lastFix = fixes.at(-1);
    if (lastFix && currentMode === 'idle') {
      runDetached('Geofence update', () => geofence.followFix(lastFix));
    }
    if (!stopBatchTimer) {
      emitBatch();
    }
  }

  /** The fixes of `idle` can be a kilometre off, which is too coarse to centre the geofence. */
  async function locatePhone(): Promise<void> {
    if (currentMode === 'idle') {
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).then(
        (location) => handleLocations([location]),
        (error: unknown) => logFailure('Geofence position', error),
      );
    }
  }

  function handleMeasurement(measurement: AccelerometerMeasurement): void {
    measurements.push(measurement);
    if (measurements.length >= MAX_MEASUREMENT_COUNT) {
      emitBatch();
    }
  }

  function startAccelerometer(): Unsubscribe {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    const subscription = Accelerometer.addListener(handleMeasurement);
    return () => {
      subscription.remove();
      measurements.length = 0;
    };
  }

  function updateSampling(mode: SensorMode): void {
    if (mode === 'trip') {
      stopAccelerometer ??= startAccelerometer();
    } else {
      stopAccelerometer?.();
      stopAccelerometer = null;
    }
    if (mode === 'trip' || mode === 'delivery') {
      stopBatchTimer ??= startInterval(() => emitBatch(), BATCH_INTERVAL_MS);
    } else {
      stopBatchTimer?.();
      stopBatchTimer = null;
    }
  }

  async function setMode(mode: SensorMode): Promise<void> {
    currentMode = mode;
    updateSampling(mode);
    await deviceModule.setActivityUpdatesEnabled(mode !== 'off');
    await locationUpdates.setMode(mode);
    if (mode === 'off') {
      await geofence.removeRegion();
    }
    // Not awaited: a position can take seconds, and a change to `trip` must not wait for it.
    void locatePhone();
  }

  return {
    setMode,
    onBatch: (listener) => addListener(batchListeners, listener),
    onFailure: (listener) => addListener(failureListeners, listener),
  };
}
