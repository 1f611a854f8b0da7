// Run by benchmark.ts in a separate process, under `node --jitless --expose-gc`.

import { createDetector, type Detector } from '@/lib/detection/detector';
import type { SensorBatch } from '@/lib/detection/types';

const SECONDS_PER_HOUR = 3600;
const SAMPLE_RATE_HZ = 100;

/** One second of a winding drive at about 90 km/h, with road vibration. */
function buildBatch(second: number): SensorBatch {
  const timeMs = second * 1000;
  const accelerations = [];
  for (let index = 1 - SAMPLE_RATE_HZ; index <= 0; index += 1) {
    const noiseG = (Math.random() - 0.5) * 0.3;
    const sampleTimeMs = timeMs + (index * 1000) / SAMPLE_RATE_HZ;
    accelerations.push({ timeMs: sampleTimeMs, xG: noiseG, yG: -noiseG, zG: 1 + noiseG });
  }
  const position = { lat: -34 + second * 0.0002, lng: 22 + 0.01 * Math.sin(second / 60) };
  return {
    timeMs,
    accelerations,
    locations: [{ timeMs, ...position, speedMps: 25, accuracyM: 6 }],
    activities: second === 0 ? [{ timeMs, activity: 'automotive' }] : [],
    accelerometerRangeG: 8,
  };
}

function measureHeapBytes(): number {
  globalThis.gc?.();
  globalThis.gc?.();
  return process.memoryUsage().heapUsed;
}

/** Returns the mean processing time of a batch. */
function simulateDrive(detectors: Detector[], durationSeconds: number): number {
  const detector = createDetector();
  detectors.push(detector);
  let totalMs = 0;
  for (let second = 0; second < durationSeconds; second += 1) {
    const batch = buildBatch(second);
    const startMs = performance.now();
    detector.processBatch(batch, 'standard');
    detector.getTripProgress();
    totalMs += performance.now() - startMs;
  }
  return totalMs / durationSeconds;
}

/** The detector's memory is what the heap loses when the last reference to it is removed. */
function printCost(hours: number): void {
  const detectors: Detector[] = [];
  const meanMs = simulateDrive(detectors, hours * SECONDS_PER_HOUR);
  const heapWithDetectorBytes = measureHeapBytes();
  detectors.length = 0;
  const retainedKb = (heapWithDetectorBytes - measureHeapBytes()) / 1000;
  console.log(
    `  ${hours} h drive: ${meanMs.toFixed(3)} ms per second of samples, ` +
      `${retainedKb.toFixed(0)} kB retained`,
  );
}

console.log(`Cost at ${SAMPLE_RATE_HZ} Hz under node --jitless`);
[1, 10].forEach(printCost);
