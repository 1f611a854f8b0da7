export const KMH_PER_MPS = 3.6;

/** Below this speed the car has stopped, for the trip end and the impact rules alike. */
export const STOP_SPEED_KMH = 5;

/** No road vehicle is faster, so a higher speed marks a faulty fix. */
export const MAX_PLAUSIBLE_SPEED_KMH = 300;

export function computeSpeedKmh(distanceM: number, durationMs: number): number {
  return (distanceM / (durationMs / 1000)) * KMH_PER_MPS;
}
