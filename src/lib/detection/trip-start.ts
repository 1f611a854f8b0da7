import { computeDistanceM } from '../geo';
import { computeSpeedKmh, KMH_PER_MPS, MAX_PLAUSIBLE_SPEED_KMH } from './speed';
import { computeMinimumSpeedKmh, computePositionErrorM, isAccurateFix } from './track';
import type { LocationFix } from './types';

const START_SPEED_KMH = 15;
export const START_DURATION_MS = 60_000;
/** A reported speed says nothing about a longer gap between fixes. */
const MAX_FIX_GAP_MS = 45_000;
/** An average speed over a longer time says nothing about the present. */
const MAX_BASELINE_MS = 5 * 60_000;

export interface StartSpeedMonitor {
  /** Returns since when the speed has stayed above START_SPEED_KMH, or null if unproven. */
  addFix(fix: LocationFix): number | null;
}

/** Works on low-power fixes too, which are sparse, inaccurate and often carry no speed. */
export function createStartSpeedMonitor(): StartSpeedMonitor {
  let baseline: LocationFix | null = null;
  let fastSinceMs: number | null = null;

  function addReportedSpeed(fix: LocationFix, speedMps: number): number | null {
    if (baseline && fix.timeMs - baseline.timeMs > MAX_FIX_GAP_MS) {
      fastSinceMs = null;
    }
    fastSinceMs = speedMps > START_SPEED_KMH / KMH_PER_MPS ? (fastSinceMs ?? fix.timeMs) : null;
    baseline = fix;
    return fastSinceMs;
  }

  function addPosition(from: LocationFix, fix: LocationFix): number | null {
    const minSpeedKmh = computeMinimumSpeedKmh(from, fix);
    const maxDistanceM = computeDistanceM(from, fix) + computePositionErrorM(from, fix);
    const maxSpeedKmh = computeSpeedKmh(maxDistanceM, fix.timeMs - from.timeMs);
    // The baseline stays until the bounds are both on one side of the threshold.
    if (minSpeedKmh <= START_SPEED_KMH && maxSpeedKmh > START_SPEED_KMH) {
      return null;
    }
    const isFast = minSpeedKmh > START_SPEED_KMH && minSpeedKmh <= MAX_PLAUSIBLE_SPEED_KMH;
    fastSinceMs = isFast ? (fastSinceMs ?? from.timeMs) : null;
    baseline = fix;
    return fastSinceMs;
  }

  function addFix(fix: LocationFix): number | null {
    // Some phones report speed 0 while moving, so 0 is checked by position like an unknown speed.
    if (fix.speedMps && isAccurateFix(fix)) {
      return addReportedSpeed(fix, fix.speedMps);
    }
    if (baseline && fix.timeMs - baseline.timeMs <= MAX_BASELINE_MS) {
      return addPosition(baseline, fix);
    }
    baseline = fix;
    fastSinceMs = null;
    return null;
  }

  return { addFix };
}
