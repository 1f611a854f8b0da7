import { STOP_SPEED_KMH } from './speed';
import { hasTravelled, type TrackPoint } from './track';

export const DROP_START_SPEED_KMH = 25;
/** A reported stop is false if the positions travel on during this time. */
const STOP_CHECK_MS = 4000;

/** A fall from over DROP_START_SPEED_KMH to under STOP_SPEED_KMH. */
export interface SpeedDrop {
  /** The time of the first fix that shows the stop. */
  endMs: number;
  durationMs: number;
}

interface SpeedSample {
  timeMs: number;
  speedKmh: number;
}

/**
 * Takes each speed from the positions where the reported one is unknown, or frozen: after
 * `impactMs` and exactly the same non-zero value as before.
 */
function toSpeedSamples(points: readonly TrackPoint[], impactMs: number): SpeedSample[] {
  return points.flatMap(({ timeMs, speedKmh, positionSpeedKmh }, index) => {
    const isFrozen = timeMs > impactMs && !!speedKmh && speedKmh === points[index - 1]?.speedKmh;
    const trustedSpeedKmh = speedKmh === null || isFrozen ? positionSpeedKmh : speedKmh;
    return trustedSpeedKmh === null ? [] : [{ timeMs, speedKmh: trustedSpeedKmh }];
  });
}

/** Fixes are about 1 s apart, so the moment that a threshold is crossed is interpolated. */
function interpolateCrossingMs(from: SpeedSample, to: SpeedSample, speedKmh: number): number {
  const fraction = (from.speedKmh - speedKmh) / (from.speedKmh - to.speedKmh);
  return from.timeMs + fraction * (to.timeMs - from.timeMs);
}

export function findSpeedDrops(points: readonly TrackPoint[], impactMs: number): SpeedDrop[] {
  const samples = toSpeedSamples(points, impactMs);
  const drops: SpeedDrop[] = [];
  let startMs: number | null = null;
  for (const [index, sample] of samples.entries()) {
    const previous = samples[index - 1] ?? sample;
    if (previous.speedKmh > DROP_START_SPEED_KMH && sample.speedKmh <= DROP_START_SPEED_KMH) {
      startMs = interpolateCrossingMs(previous, sample, DROP_START_SPEED_KMH);
    }
    if (startMs !== null && sample.speedKmh < STOP_SPEED_KMH) {
      const durationMs = interpolateCrossingMs(previous, sample, STOP_SPEED_KMH) - startMs;
      drops.push({ endMs: sample.timeMs, durationMs });
      startMs = null;
    }
  }
  return drops.filter(({ endMs }) => !hasTravelled(points, endMs, endMs + STOP_CHECK_MS));
}
