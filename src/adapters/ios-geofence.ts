import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '@/lib/detection/types';
import { computeDistanceM, type Coordinates } from '@/lib/geo';

const TASK_NAME = 'geofence';
/** iOS reports an exit from a smaller region unreliably. */
const MIN_RADIUS_M = 150;

/** One region around the phone. Leaving it wakes a suspended app and launches a terminated one. */
export interface Geofence {
  followFix(fix: LocationFix): Promise<void>;
  removeRegion(): Promise<void>;
}

export function createGeofence(onExit: () => Promise<void>): Geofence {
  let centre: Coordinates | null = null;

  defineTask<{ eventType?: Location.GeofencingEventType }>(TASK_NAME, async ({ data }) => {
    if (data.eventType === Location.GeofencingEventType.Exit) {
      await onExit();
    }
  });

  return {
    async followFix(fix) {
      const accuracyM = fix.accuracyM ?? 0;
      // A new region reports its state at once, so one for every fix could cause endless exits.
      const hasMoved =
        !centre || computeDistanceM(centre, fix) > Math.max(accuracyM, MIN_RADIUS_M / 2);
      // A negative accuracy marks an invalid position.
      if (hasMoved && accuracyM >= 0) {
        const radius = Math.max(accuracyM, MIN_RADIUS_M);
        await Location.startGeofencingAsync(TASK_NAME, [
          { identifier: 'lastPosition', latitude: fix.lat, longitude: fix.lng, radius },
        ]);
        centre = fix;
      }
    },
    async removeRegion() {
      centre = null;
      if (await Location.hasStartedGeofencingAsync(TASK_NAME)) {
        await Location.stopGeofencingAsync(TASK_NAME);
      }
    },
  };
}
