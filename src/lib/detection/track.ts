import { computeDistanceM } from '../geo';
import { computeSpeedKmh, KMH_PER_MPS, MAX_PLAUSIBLE_SPEED_KMH } from './speed';
import type { LocationFix } from './types';

const MAX_ACCURACY_M = 50;
/** A standing phone's fixes wander this far, whatever accuracy they claim. */
const MIN_POSITION_ERROR_M = 12;
/** This many consecutive fixes that contradict the track show that the track was wrong. */
const JUMP_CONFIRMATION_COUNT = 3;
/** Covers an impact's 60 s lifetime and the approach before it. */
const HISTORY_MS = 80_000;
/** After this long, an inaccurate fix locates the phone better than the last accurate one. */
const POSITION_EXPIRY_MS = 60_000;

export interface TrackPoint extends LocationFix {
  /** The reported speed, or null when it is unknown or implausible. */
  speedKmh: number | null;
  /** The speed by the change in position. Null for the first point and after a jump. */
  positionSpeedKmh: number | null;
}

/** The recent accurate and plausible fixes. */
export interface Track {
  /** Oldest first. */
  points: readonly TrackPoint[];
  /** Returns null when the fix is left out. */
  addFix(fix: LocationFix): TrackPoint | null;
  getBestFix(): LocationFix | null;
}

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}

/** The distance between two fixes that their inaccuracy alone can explain. */
export function computePositionErrorM(from: LocationFix, to: LocationFix): number {
  return Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0, MIN_POSITION_ERROR_M);
}

/** The lowest average speed that explains two fixes. Zero or less means no proven travel. */
export function computeMinimumSpeedKmh(from: LocationFix, to: LocationFix): number {
  const distanceM = computeDistanceM(from, to) - computePositionErrorM(from, to);
  return computeSpeedKmh(distanceM, to.timeMs - from.timeMs);
}

/** Whether the positions prove travel from `fromMs` to `toMs`. False when there are none. */
export function hasTravelled(points: readonly TrackPoint[], fromMs: number, toMs: number): boolean {
  const pointsInRange = points.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs);
  const [first, last] = [pointsInRange[0], pointsInRange.at(-1)];
  return !!first && !!last && computeDistanceM(first, last) > computePositionErrorM(first, last);
}

function toTrackPoint(fix: LocationFix, previous: TrackPoint | undefined): TrackPoint {
  const speedKmh = fix.speedMps === null ? null : fix.speedMps * KMH_PER_MPS;
  return {
    ...fix,
    speedKmh: speedKmh !== null && speedKmh <= MAX_PLAUSIBLE_SPEED_KMH ? speedKmh : null,
    positionSpeedKmh: previous
      ? computeSpeedKmh(computeDistanceM(previous, fix), fix.timeMs - previous.timeMs)
      : null,
  };
}

export function createTrack(): Track {
  const points: TrackPoint[] = [];
  let lastFix: LocationFix | null = null;
  let jumpCount = 0;

  function addFix(fix: LocationFix): TrackPoint | null {
    lastFix = fix;
    if (!isAccurateFix(fix)) {
      return null;
    }
    const previous = points.at(-1);
    const isJump = !!previous && computeMinimumSpeedKmh(previous, fix) > MAX_PLAUSIBLE_SPEED_KMH;
    jumpCount = isJump ? jumpCount + 1 : 0;
    if (isJump && jumpCount < JUMP_CONFIRMATION_COUNT) {
      return null;
    }
    const point = toTrackPoint(fix, isJump ? undefined : previous);
    points.push(point);
    const expiredCount = points.findIndex(({ timeMs }) => timeMs >= fix.timeMs - HISTORY_MS);
    points.splice(0, expiredCount);
    return point;
  }

  function getBestFix(): LocationFix | null {
    const point = points.at(-1);
    return point && lastFix && lastFix.timeMs - point.timeMs < POSITION_EXPIRY_MS ? point : lastFix;
  }

  return { points, addFix, getBestFix };
}
