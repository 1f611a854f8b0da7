import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '@/lib/detection/types';
import { computeDistanceM } from '@/lib/geo';

const TASK_NAME = 'geofence';
/** iOS reports an exit from a smaller region unreliably. */
const MIN_RADIUS_M = 150;

/** One region around the phone. Leaving it wakes a suspended app and launches a terminated one. */
export interface Geofence {
  followFix(fix: LocationFix): Promise<void>;
  removeRegion(): Promise<void>;
}

function computeRadiusM({ accuracyM }: LocationFix): number {
  return Math.max(accuracyM ?? 0, MIN_RADIUS_M);
}

/** Whether `fix` proves a move from `centre`, or gives a much smaller region. */
function isBetterCentre(fix: LocationFix, centre: LocationFix): boolean {
  const hasMoved = computeDistanceM(centre, fix) > Math.max(fix.accuracyM ?? 0, MIN_RADIUS_M / 2);
  return hasMoved || computeRadiusM(fix) < computeRadiusM(centre) / 2;
}

export function createGeofence(onExit: () => Promise<void>): Geofence {
  let centre: LocationFix | null = null;
  let isInside = false;

  defineTask<{ eventType?: Location.GeofencingEventType }>(TASK_NAME, async ({ data }) => {
    if (data.eventType === Location.GeofencingEventType.Enter) {
      isInside = true;
    } else if (data.eventType === Location.GeofencingEventType.Exit) {
      // A new region reports its state at once. Replacing one that the phone was never inside
      // could repeat without end.
      centre = isInside ? null : centre;
      isInside = false;
      await onExit();
    }
  });

  return {
    async followFix(fix) {
      // A negative accuracy marks an invalid position.
      if ((fix.accuracyM ?? 0) < 0 || (centre && !isBetterCentre(fix, centre))) {
        return;
      }
      const region = { latitude: fix.lat, longitude: fix.lng, radius: computeRadiusM(fix) };
      // Set before the await, so that it cannot overwrite the reset by an exit or removeRegion.
      centre = fix;
      try {
        await Location.startGeofencingAsync(TASK_NAME, [{ ...region, identifier: 'lastPosition' }]);
      } catch (error) {
        centre = null;
        throw error;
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
