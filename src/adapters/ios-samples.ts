import type { LocationObject } from 'expo-location';
import type { AccelerometerMeasurement } from 'expo-sensors';

import type { AccelerationSample, Activity, LocationFix } from '@/lib/detection/types';

import type { MotionActivity } from '../../modules/siyeza-device';

/** `sleepMs` is how far the monotonic clock is ahead of the uptime that `timestamp` carries. */
export function toAccelerationSample(
  { x, y, z, timestamp }: AccelerometerMeasurement,
  sleepMs: number,
): AccelerationSample {
  return { timeMs: timestamp * 1000 + sleepMs, xG: x, yG: y, zG: z };
}

/** A location carries epoch time, so its age on receipt places it on the monotonic clock. */
export function toLocationFix(
  { coords, timestamp }: LocationObject,
  receivedAtMs: number,
): LocationFix {
  return {
    timeMs: receivedAtMs - Math.max(Date.now() - timestamp, 0),
    lat: coords.latitude,
    lng: coords.longitude,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    accuracyM: coords.accuracy,
  };
}

export function toActivity(motion: MotionActivity): Activity {
  if (motion.hasLowConfidence) return 'unknown';
  // A standing vehicle may be in a queue or parked. `automotive` would restart a parked car's
  // trip, and `stationary` would end a trip in a tunnel. Moving off sends a new update.
  if (motion.isAutomotive) return motion.isStationary ? 'unknown' : 'automotive';
  if (motion.isCycling) return 'cycling';
  if (motion.isOnFoot) return 'walking';
  return motion.isStationary ? 'stationary' : 'unknown';
}
