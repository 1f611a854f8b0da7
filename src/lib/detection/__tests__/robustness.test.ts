import { buildCrashTrace, buildPulse, buildSpeedFall } from '@test/support/traces';
import * as fc from 'fast-check';

import { createDetector } from '../detector';

const SETTINGS = { seed: 20270108, numRuns: 200 };
const STREAMS = ['accelerations', 'locations', 'activities'];

const traceArbitrary = fc
  .record({
    speedKmh: fc.integer({ min: 0, max: 120 }),
    magnitudeG: fc.integer({ min: 2, max: 16 }),
    durationMs: fc.integer({ min: 40, max: 200 }),
  })
  .map(({ speedKmh, ...pulse }) =>
    buildCrashTrace({
      speeds: buildSpeedFall(speedKmh, 0),
      segments: [buildPulse(pulse)],
      sampleIntervalMs: 40,
    }),
  );

const faultArbitrary = fc.record({
  kind: fc.constantFrom('duplicate', 'late', 'missing', 'nonFinite'),
  stream: fc.constantFrom(...STREAMS),
  offset: fc.nat(),
  value: fc.constantFrom(NaN, Infinity, -Infinity),
});

function applyFault(trace, { kind, stream, offset, value }) {
  const samples = [...trace[stream]];
  const index = offset % samples.length;
  const sample = samples[index];
  if (!sample) return trace;
  const keys = Object.keys(sample);
  if (kind === 'duplicate') samples.splice(index, 0, sample);
  if (kind === 'late') samples.push(...samples.splice(index, 1));
  if (kind === 'missing') samples.splice(index, 20);
  if (kind === 'nonFinite') samples[index] = { ...sample, [keys[offset % keys.length]]: value };
  return { ...trace, [stream]: samples };
}

function splitTrace(trace, boundariesMs) {
  const endsMs = [...boundariesMs, trace.timeMs].sort((left, right) => left - right);
  return endsMs.map((endMs, index) => {
    const isInBatch = ({ timeMs }) => timeMs > (endsMs[index - 1] ?? -1) && timeMs <= endMs;
    const streams = STREAMS.map((stream) => [stream, trace[stream].filter(isInBatch)]);
    return { ...trace, ...Object.fromEntries(streams), timeMs: endMs };
  });
}

function processBatches(batches) {
  const detector = createDetector();
  return batches.flatMap((batch) => detector.processBatch(batch, 'standard'));
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

it('emits only finite values for duplicate, late, non-finite or missing samples', () => {
  const property = fc.property(
    traceArbitrary,
    fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
    (trace, faults) => {
      const events = processBatches([faults.reduce(applyFault, trace)]);
      expect(listNumbers(events).filter((value) => !Number.isFinite(value))).toEqual([]);
    },
  );
  fc.assert(property, SETTINGS);
});

it('emits the same events however the samples are split into batches', () => {
  const property = fc.property(
    traceArbitrary,
    fc.array(fc.nat(45_000), { maxLength: 60, size: 'max' }),
    (trace, boundariesMs) => {
      expect(processBatches(splitTrace(trace, boundariesMs))).toEqual(processBatches([trace]));
    },
  );
  fc.assert(property, SETTINGS);
});

it('ignores a batch that is delivered twice', () => {
  const trace = buildCrashTrace();
  expect(processBatches([trace, trace])).toEqual(processBatches([trace]));
});
