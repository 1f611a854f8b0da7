import { STOP_SPEED_KMH } from './speed';
import { computeMinimumSpeedKmh, type TrackPoint } from './track';
import type { Activity } from './types';

const STOP_DURATION_MS = 5 * 60_000;
/** Applies with no usable fix while the activity is automotive, as in a tunnel. */
export const NO_FIX_TIMEOUT_MS = 30 * 60_000;
export const SPEED_EXPIRY_MS = 10_000;

export interface TripEndMonitor {
  addPoint(point: TrackPoint): void;
  /** Returns when the car stopped if the trip is over at `nowMs`, and otherwise null. */
  findEndMs(nowMs: number, activity: Activity): number | null;
}

export function createTripEndMonitor(startMs: number): TripEndMonitor {
  let lastFixMs = startMs;
  let stopPoint: TrackPoint | null = null;

  function addPoint(point: TrackPoint): void {
    lastFixMs = point.timeMs;
    if (point.speedKmh !== null && point.speedKmh >= STOP_SPEED_KMH) {
      stopPoint = null;
    } else if (!stopPoint || computeMinimumSpeedKmh(stopPoint, point) >= STOP_SPEED_KMH) {
      // A stop restarts when the positions contradict a zero or unknown speed.
      stopPoint = point;
    }
  }

  function findEndMs(nowMs: number, activity: Activity): number | null {
    const hasCurrentFix = nowMs - lastFixMs <= SPEED_EXPIRY_MS;
    const timeoutMs =
      hasCurrentFix || activity !== 'automotive' ? STOP_DURATION_MS : NO_FIX_TIMEOUT_MS;
    const stoppedAtMs = stopPoint?.timeMs ?? lastFixMs;
    return nowMs - stoppedAtMs >= timeoutMs ? stoppedAtMs : null;
  }

  return { addPoint, findEndMs };
}
