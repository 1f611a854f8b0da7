import { computeBearingDeg, computeDistanceM } from '../geo';
import type { AccelerationWindow } from './acceleration-monitor';
import { findMatchingRule, type Impact } from './impact-rules';
import type { Pulse } from './pulse';
import { computePositionErrorM, hasTravelled, type Track, type TrackPoint } from './track';
import type { Crash, ImpactRule } from './types';

const STATIONARY_DURATION_MS = 10_000;
const IMPACT_EXPIRY_MS = 60_000;
/** GPS trails the car by up to this long. */
const GPS_LAG_MS = 2000;
/** A peak this long before the matching one is part of the same crash. */
const CRASH_SPAN_MS = 10_000;

/** Holds each impact until the phone has been stationary for 10 s, then applies the rules. */
export interface ImpactEvaluator {
  evaluateWindow(window: AccelerationWindow, nowMs: number): Crash | null;
  hasImpact(): boolean;
}

function describeImpact(pulse: Pulse, points: readonly TrackPoint[]): Impact {
  const approach = points.filter(({ timeMs }) => timeMs <= pulse.timeMs);
  const speedsKmh = approach
    .filter(({ timeMs }) => timeMs >= pulse.timeMs - GPS_LAG_MS)
    .flatMap(({ speedKmh, positionSpeedKmh }) => speedKmh ?? positionSpeedKmh ?? []);
  const to = approach.at(-1);
  const from =
    to &&
    approach.findLast((point) => computeDistanceM(point, to) > computePositionErrorM(point, to));
  return {
    ...pulse,
    speedBeforeKmh: speedsKmh.length > 0 ? Math.max(...speedsKmh) : null,
    headingDeg: from ? computeBearingDeg(from, to) : null,
  };
}

export function createImpactEvaluator(track: Track): ImpactEvaluator {
  let pulses: Pulse[] = [];
  let stillSinceMs = -Infinity;

  function isStationary(nowMs: number): boolean {
    const startMs = nowMs - STATIONARY_DURATION_MS;
    return stillSinceMs <= startMs && !hasTravelled(track.points, startMs + GPS_LAG_MS, nowMs);
  }

  function describeCrash(matchingPulse: Pulse, rule: ImpactRule): Crash {
    const crashPulses = pulses.filter(
      ({ timeMs }) => timeMs >= matchingPulse.timeMs - CRASH_SPAN_MS,
    );
    const firstImpact = describeImpact(crashPulses[0] ?? matchingPulse, track.points);
    return {
      impactMs: firstImpact.timeMs,
      rule,
      peakG: Math.max(...crashPulses.map(({ peakG }) => peakG)),
      speedBeforeKmh: firstImpact.speedBeforeKmh,
      headingDeg: firstImpact.headingDeg,
      fix: track.getBestFix(),
    };
  }

  function evaluateWindow(window: AccelerationWindow, nowMs: number): Crash | null {
    if (!window.isStill) {
      stillSinceMs = nowMs;
    }
    pulses = [...pulses, ...window.pulses].filter(
      ({ timeMs }) => nowMs - timeMs <= IMPACT_EXPIRY_MS,
    );
    if (pulses.length === 0 || !isStationary(nowMs)) {
      return null;
    }
    for (const pulse of pulses) {
      const rule = findMatchingRule(describeImpact(pulse, track.points), track.points);
      if (rule) {
        const crash = describeCrash(pulse, rule);
        pulses = [];
        return crash;
      }
    }
    return null;
  }

  return { evaluateWindow, hasImpact: () => pulses.length > 0 };
}
