import type { Coordinates } from '../geo';

// Every timeMs in this directory is on the sensor source's monotonic clock.

export type Sensitivity = 'standard' | 'high';
export type Activity = 'automotive' | 'walking' | 'cycling' | 'stationary' | 'unknown';
export type ImpactRule = 'speedDrop' | 'deltaV';

/** Includes gravity. */
export interface AccelerationSample {
  timeMs: number;
  xG: number;
  yG: number;
  zG: number;
}

export interface LocationFix extends Coordinates {
  timeMs: number;
  /** Null when the fix carries no speed; 0 is a measured value. */
  speedMps: number | null;
  accuracyM: number | null;
}

export interface ActivitySample {
  timeMs: number;
  activity: Activity;
}

export interface SensorBatch {
  /** When the batch was emitted. An empty batch still advances the detector's time. */
  timeMs: number;
  accelerations: AccelerationSample[];
  locations: LocationFix[];
  activities: ActivitySample[];
  /** The clipping limit per axis, or null when the platform does not report it. */
  accelerometerRangeG: number | null;
}

export interface TripTotals {
  distanceM: number;
  maxSpeedKmh: number;
  route: Coordinates[];
}

export interface Crash {
  impactMs: number;
  rule: ImpactRule;
  peakG: number;
  speedBeforeKmh: number | null;
  headingDeg: number | null;
  fix: LocationFix | null;
}

/** `timeMs` is when the detector emitted the event. */
export type DetectionEvent =
  | { type: 'tripStarted'; timeMs: number; startedAtMs: number }
  | { type: 'tripEnded'; timeMs: number; endedAtMs: number; totals: TripTotals }
  | { type: 'crashDetected'; timeMs: number; crash: Crash };
