import { createDetector } from '@/lib/detection/detector';
import { METRES_PER_DEGREE } from '@/lib/geo';

export const START_LAT = -26;
export const IMPACT_MS = 20_200;

function interpolateSpeedKmh(speeds, timeMs) {
  const nextIndex = speeds.findIndex(([second]) => second * 1000 > timeMs);
  if (nextIndex === -1) {
    return speeds.at(-1)[1];
  }
  const [[fromSecond, fromKmh], [toSecond, toKmh]] = speeds.slice(nextIndex - 1, nextIndex + 1);
  return fromKmh + ((toKmh - fromKmh) * (timeMs / 1000 - fromSecond)) / (toSecond - fromSecond);
}

function buildFixes(speeds, durationMs) {
  const fixes = [];
  let distanceM = 0;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 100) {
    const speedMps = interpolateSpeedKmh(speeds, timeMs) / 3.6;
    if (timeMs % 1000 === 0) {
      const lat = START_LAT + distanceM / METRES_PER_DEGREE;
      fixes.push({ timeMs, lat, lng: 28, speedMps, accuracyM: 5 });
    }
    distanceM += speedMps / 10;
  }
  return fixes;
}

/** A segment that reads `magnitudeG` on the horizontal x axis. The default has little delta-v. */
export function buildPulse({ startMs = IMPACT_MS, durationMs = 30, magnitudeG = 5 } = {}) {
  return { startMs, durationMs, getAxes: () => ({ xG: magnitudeG, zG: 0 }) };
}

/** A segment in which the magnitude alternates around 1 g. */
export function buildVibration(startMs, durationMs, amplitudeG = 0.3) {
  return { startMs, durationMs, getAxes: (index) => ({ zG: 1 + amplitudeG * (-1) ** index }) };
}

/**
 * One batch that holds a whole drive due north, with fixes at 1 Hz.
 * `speeds` are [second, km/h] keyframes. `segments` replace the resting acceleration of 1 g on z.
 * `changeFix` returns the fields to override in a fix, or null to remove it.
 */
export function buildTrace({
  durationSeconds,
  speeds,
  segments = [],
  activities = [[0, 'automotive']],
  changeFix = () => ({}),
  sampleIntervalMs = 10,
  accelerometerRangeG = null,
}) {
  const durationMs = durationSeconds * 1000;
  const sampleCount = segments.length > 0 ? durationMs / sampleIntervalMs : 0;
  return {
    timeMs: durationMs,
    accelerometerRangeG,
    activities: activities.map(([second, activity]) => ({ timeMs: second * 1000, activity })),
    locations: buildFixes(speeds, durationMs).flatMap((fix) => {
      const changes = changeFix(fix);
      return changes === null ? [] : { ...fix, ...changes };
    }),
    accelerations: Array.from({ length: sampleCount }, (_, index) => {
      const timeMs = index * sampleIntervalMs;
      const segment = segments.find(
        (candidate) =>
          timeMs >= candidate.startMs && timeMs < candidate.startMs + candidate.durationMs,
      );
      return { timeMs, xG: 0, yG: 0, zG: 1, ...segment?.getAxes(index) };
    }),
  };
}

/** 60 km/h, a 5 g spike at IMPACT_MS, and an immediate stop. */
export function buildCrashTrace(overrides = {}) {
  return buildTrace({
    durationSeconds: 45,
    speeds: buildSpeedFall(60, 0),
    segments: [buildPulse()],
    ...overrides,
  });
}

/** Keyframes for a constant speed that falls linearly, by default at IMPACT_MS. */
export function buildSpeedFall(fromKmh, toKmh, { startSecond = 20.2, fallSeconds = 0.1 } = {}) {
  return [
    [0, fromKmh],
    [startSecond, fromKmh],
    [startSecond + fallSeconds, toKmh],
  ];
}

/** A changeFix that applies `changes` to the fixes after `fromMs`. */
export function changeFixesAfter(fromMs, changes) {
  return ({ timeMs }) => (timeMs > fromMs ? changes : {});
}

export function detectEvents(type, trace, sensitivity = 'standard') {
  return createDetector()
    .processBatch(trace, sensitivity)
    .filter((event) => event.type === type);
}
