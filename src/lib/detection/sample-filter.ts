import type { LocationFix, SensorBatch } from './types';

/** A sample further ahead of its batch has a corrupt timestamp and would block later samples. */
const MAX_CLOCK_SKEW_MS = 2000;

/** Returns a filter that passes only valid samples that are newer than those it has passed. */
function createStreamFilter<Sample extends { timeMs: number }>(
  isValid: (sample: Sample) => boolean,
): (samples: Sample[], batchTimeMs: number) => Sample[] {
  let lastTimeMs = -Infinity;
  return (samples, batchTimeMs) =>
    samples.filter((sample) => {
      const { timeMs } = sample;
      const isAccepted =
        timeMs > lastTimeMs && timeMs <= batchTimeMs + MAX_CLOCK_SKEW_MS && isValid(sample);
      if (isAccepted) {
        lastTimeMs = timeMs;
      }
      return isAccepted;
    });
}

/** iOS reports an unknown speed as a negative number. */
function toMeasuredValue(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

/** iOS marks an invalid position with a negative accuracy. */
function isValidFix({ lat, lng, accuracyM }: LocationFix): boolean {
  const hasValidAccuracy = accuracyM === toMeasuredValue(accuracyM);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && hasValidAccuracy;
}

/** Returns a function that removes duplicate, late and non-finite samples from each batch. */
export function createSampleFilter(): (batch: SensorBatch) => SensorBatch {
  const filterAccelerations = createStreamFilter<SensorBatch['accelerations'][number]>(
    ({ xG, yG, zG }) => Number.isFinite(xG + yG + zG),
  );
  const filterLocations = createStreamFilter(isValidFix);
  // `unknown` is the absence of a reading, so it does not replace the last known activity.
  const filterActivities = createStreamFilter<SensorBatch['activities'][number]>(
    ({ activity }) => activity !== 'unknown',
  );

  return (batch) => ({
    ...batch,
    accelerations: filterAccelerations(batch.accelerations, batch.timeMs),
    activities: filterActivities(batch.activities, batch.timeMs),
    locations: filterLocations(batch.locations, batch.timeMs).map((fix) => ({
      ...fix,
      speedMps: toMeasuredValue(fix.speedMps),
    })),
  });
}
