import { KMH_PER_MPS } from '@/lib/detection/speed';
import type { AccelerationSample, Activity, SensorBatch } from '@/lib/detection/types';
import type { Coordinates } from '@/lib/geo';

import { getRoutePosition } from './route';

const SAMPLE_INTERVAL_MS = 10;
const SAMPLES_PER_SECOND = 100;
const IDLE_VIBRATION_G = 0.01;
const ROAD_VIBRATION_G = 0.12;
export const FIX_ACCURACY_M = 8;

export type Shock = 'crash' | 'phoneDrop' | 'pothole';

function getHalfSine(offsetMs: number, startMs: number, durationMs: number): number {
  const phase = (offsetMs - startMs) / durationMs;
  return phase >= 0 && phase <= 1 ? Math.sin(Math.PI * phase) : 0;
}

/** The forward (x) and vertical (z) acceleration at `offsetMs` into the shock's second. */
const SHOCK_PROFILES: Record<Shock, (offsetMs: number) => { xG: number; zG: number }> = {
  crash: (offsetMs) => ({ xG: -4.9 * getHalfSine(offsetMs, 400, 160), zG: 1 }),
  phoneDrop: (offsetMs) => ({
    xG: 3 * getHalfSine(offsetMs, 500, 20),
    zG: offsetMs > 200 && offsetMs <= 500 ? 0 : 1 + 9 * getHalfSine(offsetMs, 500, 20),
  }),
  pothole: (offsetMs) => ({
    xG: 0,
    zG: 1 - 4 * getHalfSine(offsetMs, 400, 40) + 4 * getHalfSine(offsetMs, 440, 40),
  }),
};

/** A car with a phone in it, which produces raw sensor samples. */
export interface Vehicle {
  /** Without `activity`, the motion sensor reports no transition. */
  setMotion(speedKmh: number, activity?: Activity): void;
  /** Applies during the next second. A crash also stops the car. */
  applyShock(shock: Shock): void;
  isMoving(): boolean;
  getPosition(): Coordinates;
  /** Advances by one second and returns its samples, the last of them at `timeMs`. */
  advanceSecond(timeMs: number): SensorBatch;
}

export function createVehicle(): Vehicle {
  let speedMps = 0;
  let distanceM = 0;
  let nextActivity: Activity | undefined;
  let nextShock: Shock | undefined;

  function buildAccelerations(endMs: number): AccelerationSample[] {
    const vibrationG = speedMps > 0 ? ROAD_VIBRATION_G : IDLE_VIBRATION_G;
    return Array.from({ length: SAMPLES_PER_SECOND }, (_, index) => {
      const offsetMs = (index + 1) * SAMPLE_INTERVAL_MS;
      const { xG, zG } = nextShock ? SHOCK_PROFILES[nextShock](offsetMs) : { xG: 0, zG: 1 };
      return { timeMs: endMs - 1000 + offsetMs, xG, yG: 0, zG: zG + vibrationG * Math.sin(index) };
    });
  }

  function advanceSecond(timeMs: number): SensorBatch {
    distanceM += speedMps;
    const batch = {
      timeMs,
      accelerations: buildAccelerations(timeMs),
      locations: [{ timeMs, ...getRoutePosition(distanceM), speedMps, accuracyM: FIX_ACCURACY_M }],
      activities: nextActivity ? [{ timeMs, activity: nextActivity }] : [],
      accelerometerRangeG: 16,
    };
    nextActivity = undefined;
    nextShock = undefined;
    return batch;
  }

  return {
    advanceSecond,
    setMotion(speedKmh, activity) {
      speedMps = speedKmh / KMH_PER_MPS;
      nextActivity = activity;
    },
    applyShock(shock) {
      nextShock = shock;
      speedMps = shock === 'crash' ? 0 : speedMps;
    },
    isMoving: () => speedMps > 0,
    getPosition: () => getRoutePosition(distanceM),
  };
}
