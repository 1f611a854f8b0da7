import type { Pulse } from './pulse';
import { DROP_START_SPEED_KMH, findSpeedDrops } from './speed-drop';
import type { TrackPoint } from './track';
import type { ImpactRule } from './types';

const MAX_DROP_DURATION_MS = 3000;
/** A car that leaves the impact at 60 km/h is still sliding 3 s later. */
const MAX_DROP_DELAY_MS = 10_000;
/** Allows for the offset between GPS and accelerometer timestamps. */
const MAX_DROP_LEAD_MS = 500;

/** The size of the speedDrop rule's fall, from 25 to 5 km/h. */
const MIN_DELTA_V_KMH = 20;
/** Applies when the car was fast, or when clipping hid part of the pulse. */
const MIN_CORROBORATED_DELTA_V_KMH = 8;
/** A fall of 14 cm. A phone thrown by a crash hits the interior sooner. */
const DROPPED_PHONE_FREE_FALL_MS = 170;

/** A pulse with the car's motion just before it. */
export interface Impact extends Pulse {
  speedBeforeKmh: number | null;
  headingDeg: number | null;
}

function matchesSpeedDropRule({ timeMs }: Impact, points: readonly TrackPoint[]): boolean {
  return findSpeedDrops(points, timeMs).some(
    ({ durationMs, endMs }) =>
      durationMs <= MAX_DROP_DURATION_MS &&
      endMs >= timeMs - MAX_DROP_LEAD_MS &&
      endMs <= timeMs + MAX_DROP_DELAY_MS,
  );
}

function matchesDeltaVRule({ deltaVKmh, freeFallMs, isClipped, speedBeforeKmh }: Impact): boolean {
  const isCorroborated = isClipped || (speedBeforeKmh ?? 0) > DROP_START_SPEED_KMH;
  const minDeltaVKmh = isCorroborated ? MIN_CORROBORATED_DELTA_V_KMH : MIN_DELTA_V_KMH;
  return freeFallMs < DROPPED_PHONE_FREE_FALL_MS && deltaVKmh >= minDeltaVKmh;
}

export function findMatchingRule(impact: Impact, points: readonly TrackPoint[]): ImpactRule | null {
  if (matchesSpeedDropRule(impact, points)) return 'speedDrop';
  if (matchesDeltaVRule(impact)) return 'deltaV';
  return null;
}
