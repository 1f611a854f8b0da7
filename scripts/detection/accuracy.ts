import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Crash, Sensitivity } from '@/lib/detection/types';

import { readTrace, replayTrace, type Trace } from './trace';

const SERIOUS_DELTA_V_KMH = 25;
const STATIONARY_DURATION_MS = 10_000;

interface Result {
  trace: Trace;
  detection: { timeMs: number; crash: Crash } | undefined;
}

function readTraces(directory: string): Trace[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json.gz'))
    .map((fileName) => readTrace(path.join(directory, fileName)));
}

/** In a crash trace, an alert before the contact does not count as a detection. */
function replayTraces(traces: Trace[], sensitivity: Sensitivity): Result[] {
  return traces.map((trace) => ({
    trace,
    detection: replayTrace(trace, sensitivity)
      .filter((event) => event.type === 'crashDetected')
      .find(({ timeMs }) => timeMs >= (trace.expectedCrashMs ?? 0)),
  }));
}

function printAlertRate(label: string, results: Result[]): void {
  const rules = results.flatMap(({ detection }) => detection?.crash.rule ?? []);
  const speedDropCount = rules.filter((rule) => rule === 'speedDrop').length;
  const percentage = ((100 * rules.length) / results.length).toFixed(1);
  console.log(
    `  ${label}: ${rules.length} of ${results.length} (${percentage}%); ` +
      `speedDrop ${speedDropCount}, deltaV ${rules.length - speedDropCount}`,
  );
}

function printTraces(label: string, results: Result[]): void {
  for (const { trace } of results) {
    console.log(`    ${label} ${trace.id} ${JSON.stringify(trace.tags)}`);
  }
}

/** The phone receives an event with the batch that follows it, so times are rounded up to 1 s. */
function printLatency(results: Result[]): void {
  const delaysMs = results
    .flatMap(({ trace: { restStartMs }, detection }) =>
      detection && restStartMs
        ? (Math.floor(detection.timeMs / 1000) + 1) * 1000 - restStartMs - STATIONARY_DURATION_MS
        : [],
    )
    .sort((left, right) => left - right);
  const getPercentile = (fraction: number): string | undefined =>
    delaysMs[Math.ceil(fraction * delaysMs.length) - 1]?.toFixed(0);
  console.log(
    `  Countdown start after the stationary period: median ${getPercentile(0.5)} ms, ` +
      `p95 ${getPercentile(0.95)} ms, maximum ${getPercentile(1)} ms`,
  );
}

function isSerious({ trace }: Result): boolean {
  return (trace.tags.deltaVKmh ?? 0) >= SERIOUS_DELTA_V_KMH;
}

export function printAccuracy(traceDirectory: string): void {
  const crashTraces = readTraces(path.join(traceDirectory, 'crash'));
  const otherGroups = ['no-crash', 'recorded', 'spec-alert'].map((name) => ({
    name,
    traces: readTraces(path.join(traceDirectory, name)),
  }));

  for (const sensitivity of ['standard', 'high'] as const) {
    console.log(`Sensitivity: ${sensitivity}`);
    const crashResults = replayTraces(crashTraces, sensitivity);
    const seriousResults = crashResults.filter(isSerious);
    const missedResults = seriousResults.filter(({ detection }) => !detection);
    const minorResults = crashResults.filter((result) => !isSerious(result));
    printAlertRate(`Crashes with delta-v of ${SERIOUS_DELTA_V_KMH} km/h or more`, seriousResults);
    printTraces('missed', missedResults);
    printAlertRate('Other crashes', minorResults);
    printLatency(crashResults);
    for (const { name, traces } of otherGroups) {
      printAlertRate(`Alerts in ${name}/`, replayTraces(traces, sensitivity));
    }
  }
}
