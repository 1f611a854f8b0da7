import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { createDetector } from '@/lib/detection/detector';
import type { DetectionEvent, Sensitivity, SensorBatch } from '@/lib/detection/types';

const BATCH_INTERVAL_MS = 1000;

const value = z.number();
const traceSchema = z.object({
  id: z.string(),
  expectedCrashMs: value.nullish(),
  restStartMs: value.nullish(),
  tags: z.looseObject({ deltaVKmh: value.nullish() }).default({}),
  accelerometerRangeG: value.nullable().default(null),
  accelerometer: z.array(z.tuple([value, value, value, value])),
  locations: z.array(z.tuple([value, value, value, value.nullable(), value.nullable()])),
  activities: z.array(
    z.tuple([value, z.enum(['automotive', 'walking', 'cycling', 'stationary', 'unknown'])]),
  ),
});

export type Trace = z.infer<typeof traceSchema>;

/** Reads a gzipped JSON trace. The error names the file and the first invalid field. */
export function readTrace(filePath: string): Trace {
  try {
    return traceSchema.parse(JSON.parse(gunzipSync(readFileSync(filePath)).toString()));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const reason = issue ? `${issue.path.join('.')}: ${issue.message}` : (error as Error).message;
    throw new Error(`Cannot read ${filePath} as a gzipped JSON trace: ${reason}`);
  }
}

/** Groups the samples into one batch per second, as a SensorSource emits them. */
function splitIntoBatches(trace: Trace): SensorBatch[] {
  const { accelerometerRangeG } = trace;
  const batchesByTime = new Map<number, SensorBatch>();

  function getBatch(sampleTimeMs: number): SensorBatch {
    const timeMs = Math.ceil(sampleTimeMs / BATCH_INTERVAL_MS) * BATCH_INTERVAL_MS;
    const batch = batchesByTime.get(timeMs) ?? {
      timeMs,
      accelerometerRangeG,
      accelerations: [],
      locations: [],
      activities: [],
    };
    batchesByTime.set(timeMs, batch);
    return batch;
  }

  for (const [timeMs, xG, yG, zG] of trace.accelerometer) {
    getBatch(timeMs).accelerations.push({ timeMs, xG, yG, zG });
  }
  for (const [timeMs, lat, lng, speedMps, accuracyM] of trace.locations) {
    getBatch(timeMs).locations.push({ timeMs, lat, lng, speedMps, accuracyM });
  }
  for (const [timeMs, activity] of trace.activities) {
    getBatch(timeMs).activities.push({ timeMs, activity });
  }
  return [...batchesByTime.values()].sort((left, right) => left.timeMs - right.timeMs);
}

export function replayTrace(trace: Trace, sensitivity: Sensitivity): DetectionEvent[] {
  const detector = createDetector();
  return splitIntoBatches(trace).flatMap((batch) => detector.processBatch(batch, sensitivity));
}
