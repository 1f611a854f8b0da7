import { parseArgs } from 'node:util';

import type { DetectionEvent } from '@/lib/detection/types';

import { readTrace, replayTrace } from './trace';

const USAGE = 'Usage: npm run replay -- [--json] [--sensitivity standard|high] <trace files>';

function describeEvent(event: DetectionEvent): string {
  const prefix = `${(event.timeMs / 1000).toFixed(1).padStart(10)} s  ${event.type}`;
  switch (event.type) {
    case 'tripStarted':
      return prefix;
    case 'tripEnded':
      return `${prefix}  ${(event.totals.distanceM / 1000).toFixed(1)} km`;
    case 'crashDetected': {
      const { rule, peakG, speedBeforeKmh } = event.crash;
      const speed = speedBeforeKmh === null ? 'unknown speed' : `${speedBeforeKmh.toFixed(0)} km/h`;
      return `${prefix}  ${rule}, ${peakG.toFixed(1)} g, ${speed}`;
    }
  }
}

function formatAsJson(id: string, events: DetectionEvent[]): string {
  return JSON.stringify({ id, events: events.map(({ type, timeMs }) => ({ type, timeMs })) });
}

function formatAsText(id: string, events: DetectionEvent[]): string {
  return [id, ...(events.length > 0 ? events.map(describeEvent) : ['  no events'])].join('\n');
}

function reportError(error: unknown): void {
  console.error((error as Error).message);
  process.exitCode = 1;
}

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, sensitivity: { type: 'string', default: 'standard' } },
  });
  const sensitivity = values.sensitivity.toLowerCase();
  if (positionals.length === 0 || (sensitivity !== 'standard' && sensitivity !== 'high')) {
    throw new Error(USAGE);
  }
  const formatEvents = values.json ? formatAsJson : formatAsText;
  for (const filePath of positionals) {
    try {
      const trace = readTrace(filePath);
      console.log(formatEvents(trace.id, replayTrace(trace, sensitivity)));
    } catch (error) {
      reportError(error);
    }
  }
}

try {
  main();
} catch (error) {
  reportError(error);
}
