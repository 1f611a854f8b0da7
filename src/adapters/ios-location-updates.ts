import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { SensorMode } from './sensor-source';

const TASK_NAME = 'locationUpdates';
/** kCLErrorDenied. After any other error, such as no signal, Core Location keeps trying. */
const DENIED_ERROR_CODE = 1;

// iOS may suspend an app whose updates are coarse and filtered, unless the indicator is shown.
const MODE_OPTIONS: Record<Exclude<SensorMode, 'off'>, Location.LocationTaskOptions> = {
  idle: { accuracy: Location.Accuracy.Low, distanceInterval: 100 },
  delivery: { accuracy: Location.Accuracy.Balanced, showsBackgroundLocationIndicator: true },
  trip: {
    accuracy: Location.Accuracy.Highest,
    // AutomotiveNavigation snaps fixes to the road, which a crashed car may have left.
    activityType: Location.ActivityType.OtherNavigation,
    showsBackgroundLocationIndicator: true,
  },
};

/** The one background location task. It also keeps the accelerometer and the timers running. */
export interface LocationUpdates {
  setMode(mode: SensorMode): Promise<void>;
}

/** The registration outlives the process. */
export function hasLocationTask(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export function createLocationUpdates(
  onLocations: (locations: Location.LocationObject[]) => void,
  onFailure: (error: Error) => void,
): LocationUpdates {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (!error) {
      onLocations(data.locations);
    } else if (error.code === DENIED_ERROR_CODE) {
      onFailure(new Error(error.message));
    }
  });

  return {
    async setMode(mode) {
      if (mode !== 'off') {
        // This updates a running task in place. A stop would let iOS suspend the app.
        await Location.startLocationUpdatesAsync(TASK_NAME, {
          ...MODE_OPTIONS[mode],
          // The native default is true, although the documented one is false.
          pausesUpdatesAutomatically: false,
        });
      } else if (await hasLocationTask()) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
