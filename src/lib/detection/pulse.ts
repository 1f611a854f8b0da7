import { KMH_PER_MPS } from './speed';
import type { AccelerationSample } from './types';

const MPS2_PER_G = 9.80665;
/** A pulse is measured from this long before its first peak sample to PULSE_TAIL_MS after it. */
const PULSE_LEAD_MS = 100;
export const PULSE_TAIL_MS = 300;
/** Tyres and a tilted phone each give at most about 1 g sideways. More comes from a collision. */
const MIN_COLLISION_G = 1.2;
/** A sample stands for at most this long, so that a gap in the data adds no speed change. */
const MAX_SAMPLE_DURATION_MS = 40;
const MAX_FREE_FALL_G = 0.5;
/** Covers a fall and the bounce after a first, softer contact. */
const FREE_FALL_LOOKBACK_MS = 600;
/** A saturated sensor reads slightly less than its nominal range. */
const CLIPPING_RATIO = 0.99;

/** One acceleration peak and the measurements around it. */
export interface Pulse {
  timeMs: number;
  peakG: number;
  /** The horizontal speed change. */
  deltaVKmh: number;
  /** The longest free fall just before the peak. */
  freeFallMs: number;
  isClipped: boolean;
}

type Vector = Omit<AccelerationSample, 'timeMs'>;
type WeightedSample = AccelerationSample & { durationMs: number };

const ZERO_VECTOR: Vector = { xG: 0, yG: 0, zG: 0 };

export function computeMagnitudeG({ xG, yG, zG }: Vector): number {
  return Math.sqrt(xG * xG + yG * yG + zG * zG);
}

export function isClippedSample({ xG, yG, zG }: Vector, rangeG: number | null): boolean {
  const largestAxisG = Math.max(Math.abs(xG), Math.abs(yG), Math.abs(zG));
  return rangeG !== null && largestAxisG >= rangeG * CLIPPING_RATIO;
}

function addVector(sum: Vector, { xG, yG, zG }: Vector, scale: number): Vector {
  return { xG: sum.xG + xG * scale, yG: sum.yG + yG * scale, zG: sum.zG + zG * scale };
}

/** The unit vector of gravity, from the mean of `samples`. Zero when there are none. */
function estimateVertical(samples: Vector[]): Vector {
  const sum = samples.reduce((total, sample) => addVector(total, sample, 1), ZERO_VECTOR);
  return addVector(ZERO_VECTOR, sum, 1 / (computeMagnitudeG(sum) || 1));
}

function computeDeltaVKmh(samples: WeightedSample[], vertical: Vector): number {
  let integral = ZERO_VECTOR;
  for (const sample of samples) {
    const verticalG = sample.xG * vertical.xG + sample.yG * vertical.yG + sample.zG * vertical.zG;
    const horizontal = addVector(sample, vertical, -verticalG);
    if (computeMagnitudeG(horizontal) >= MIN_COLLISION_G) {
      integral = addVector(integral, horizontal, sample.durationMs / 1000);
    }
  }
  return computeMagnitudeG(integral) * MPS2_PER_G * KMH_PER_MPS;
}

function findLongestFreeFallMs(samples: WeightedSample[]): number {
  let longestMs = 0;
  let currentMs = 0;
  for (const sample of samples) {
    currentMs = computeMagnitudeG(sample) <= MAX_FREE_FALL_G ? currentMs + sample.durationMs : 0;
    longestMs = Math.max(longestMs, currentMs);
  }
  return longestMs;
}

/** Measures the pulse whose first peak sample is at `timeMs`, from the samples around it. */
export function measurePulse(
  history: AccelerationSample[],
  timeMs: number,
  rangeG: number | null,
): Pulse {
  const samples = history.map((sample, index) => {
    const intervalMs = sample.timeMs - (history[index - 1] ?? sample).timeMs;
    return { ...sample, durationMs: Math.min(intervalMs, MAX_SAMPLE_DURATION_MS) };
  });
  const selectRange = (fromMs: number, toMs: number): WeightedSample[] =>
    samples.filter((sample) => sample.timeMs >= fromMs && sample.timeMs < toMs);
  const pulseSamples = selectRange(timeMs - PULSE_LEAD_MS, timeMs + PULSE_TAIL_MS);
  const vertical = estimateVertical(selectRange(-Infinity, timeMs - PULSE_LEAD_MS));
  return {
    timeMs,
    peakG: Math.max(...pulseSamples.map(computeMagnitudeG)),
    deltaVKmh: computeDeltaVKmh(pulseSamples, vertical),
    freeFallMs: findLongestFreeFallMs(selectRange(timeMs - FREE_FALL_LOOKBACK_MS, timeMs)),
    isClipped: pulseSamples.some((sample) => isClippedSample(sample, rangeG)),
  };
}
