import {
  type AccelerationMonitor,
  createAccelerationMonitor,
  PEAK_THRESHOLD_G,
  type PeakLimits,
} from './acceleration-monitor';
import { createImpactEvaluator, type ImpactEvaluator } from './impact-evaluator';
import { createSampleFilter } from './sample-filter';
import { createTrack } from './track';
import { createTripEndMonitor, SPEED_EXPIRY_MS, type TripEndMonitor } from './trip-end';
import { createTripRecorder, EMPTY_TOTALS, type TripRecorder } from './trip-recorder';
import { createStartSpeedMonitor, START_DURATION_MS } from './trip-start';
import type {
  AccelerationSample,
  Activity,
  ActivitySample,
  DetectionEvent,
  LocationFix,
  Sensitivity,
  SensorBatch,
  TripTotals,
} from './types';

/** Timed rules run at the end of each window, so batch boundaries do not affect the events. */
const WINDOW_MS = 500;

export interface TripProgress {
  totals: TripTotals;
  /** Null when unknown or expired. */
  speedKmh: number | null;
  isEvaluatingImpact: boolean;
}

/** Turns sensor samples into trip and crash events. It reads no clock and starts no timer. */
export interface Detector {
  processBatch(batch: SensorBatch, sensitivity: Sensitivity): DetectionEvent[];
  /** Continues a trip from before a process restart, with no tripStarted event. */
  resumeTrip(totals: TripTotals, timeMs: number): void;
  /** Null between trips. */
  getTripProgress(): TripProgress | null;
}

interface ActiveTrip {
  recorder: TripRecorder;
  endMonitor: TripEndMonitor;
  accelerationMonitor: AccelerationMonitor;
  impactEvaluator: ImpactEvaluator;
  windowEndMs: number;
}

export function createDetector(): Detector {
  const filterSamples = createSampleFilter();
  const track = createTrack();
  const startSpeedMonitor = createStartSpeedMonitor();
  const events: DetectionEvent[] = [];
  let trip: ActiveTrip | null = null;
  let activity: Activity = 'unknown';
  let lastBatchMs = -Infinity;

  function createTrip(totals: TripTotals, timeMs: number): ActiveTrip {
    return {
      recorder: createTripRecorder(totals),
      endMonitor: createTripEndMonitor(timeMs),
      accelerationMonitor: createAccelerationMonitor(),
      impactEvaluator: createImpactEvaluator(track),
      windowEndMs: timeMs + WINDOW_MS,
    };
  }

  function startTrip(timeMs: number, startedAtMs: number): void {
    trip = createTrip(EMPTY_TOTALS, timeMs);
    track.points.filter((point) => point.timeMs >= startedAtMs).forEach(trip.recorder.addPoint);
    events.push({ type: 'tripStarted', timeMs, startedAtMs });
  }

  function isEvaluatingImpact({ impactEvaluator, accelerationMonitor }: ActiveTrip): boolean {
    return impactEvaluator.hasImpact() || accelerationMonitor.hasUnreportedPulse();
  }

  function closeWindow(activeTrip: ActiveTrip): void {
    const timeMs = activeTrip.windowEndMs;
    activeTrip.windowEndMs += WINDOW_MS;
    const window = activeTrip.accelerationMonitor.closeWindow(timeMs);
    const crash = activeTrip.impactEvaluator.evaluateWindow(window, timeMs);
    if (crash) {
      events.push({ type: 'crashDetected', timeMs, crash });
    }
    const endedAtMs = activeTrip.endMonitor.findEndMs(timeMs, activity);
    if (endedAtMs !== null && !isEvaluatingImpact(activeTrip)) {
      const totals = activeTrip.recorder.getTotals();
      events.push({ type: 'tripEnded', timeMs, endedAtMs, totals });
      trip = null;
    }
  }

  function advanceTime(timeMs: number): void {
    while (trip && trip.windowEndMs < timeMs) {
      closeWindow(trip);
    }
  }

  function addFix(fix: LocationFix): void {
    const point = track.addFix(fix);
    const fastSinceMs = startSpeedMonitor.addFix(fix);
    if (trip && point) {
      trip.recorder.addPoint(point);
      trip.endMonitor.addPoint(point);
    } else if (!trip && fastSinceMs !== null) {
      // After a standing queue the activity is still automotive and no transition arrives.
      if (activity === 'automotive' || fix.timeMs - fastSinceMs >= START_DURATION_MS) {
        startTrip(fix.timeMs, fastSinceMs);
      }
    }
  }

  function addActivity(sample: ActivitySample): void {
    activity = sample.activity;
    if (!trip && activity === 'automotive') {
      startTrip(sample.timeMs, sample.timeMs);
    }
  }

  function addSample(
    sample: AccelerationSample | LocationFix | ActivitySample,
    limits: PeakLimits,
  ): void {
    advanceTime(sample.timeMs);
    if ('xG' in sample) {
      trip?.accelerationMonitor.addSample(sample, limits);
    } else if ('lat' in sample) {
      addFix(sample);
    } else {
      addActivity(sample);
    }
  }

  function processBatch(batch: SensorBatch, sensitivity: Sensitivity): DetectionEvent[] {
    if (!Number.isFinite(batch.timeMs)) {
      return [];
    }
    const { activities, locations, accelerations } = filterSamples(batch);
    const limits = { thresholdG: PEAK_THRESHOLD_G[sensitivity], rangeG: batch.accelerometerRangeG };
    const samples = [...activities, ...locations, ...accelerations];
    for (const sample of samples.sort((left, right) => left.timeMs - right.timeMs)) {
      addSample(sample, limits);
    }
    advanceTime(batch.timeMs);
    lastBatchMs = batch.timeMs;
    return events.splice(0);
  }

  function getTripProgress(): TripProgress | null {
    if (!trip) {
      return null;
    }
    const point = track.points.at(-1);
    return {
      totals: trip.recorder.getTotals(),
      speedKmh: point && lastBatchMs - point.timeMs <= SPEED_EXPIRY_MS ? point.speedKmh : null,
      isEvaluatingImpact: isEvaluatingImpact(trip),
    };
  }

  return {
    processBatch,
    getTripProgress,
    resumeTrip(totals, timeMs) {
      trip = createTrip(totals, timeMs);
    },
  };
}
