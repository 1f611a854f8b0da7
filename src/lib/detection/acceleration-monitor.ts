import {
  computeMagnitudeG,
  isClippedSample,
  measurePulse,
  type Pulse,
  PULSE_TAIL_MS,
} from './pulse';
import type { AccelerationSample, Sensitivity } from './types';

export const PEAK_THRESHOLD_G: Record<Sensitivity, number> = { standard: 4, high: 3 };
/** An idling car's magnitude has a standard deviation under 0.02 g. */
const MAX_STILL_DEVIATION_G = 0.05;
/** The samples before a pulse give the direction of gravity. */
const HISTORY_MS = 5000;

export interface PeakLimits {
  thresholdG: number;
  rangeG: number | null;
}

export interface AccelerationWindow {
  isStill: boolean;
  /** The pulses that ended in the window. */
  pulses: Pulse[];
}

export interface AccelerationMonitor {
  addSample(sample: AccelerationSample, limits: PeakLimits): void;
  /** Summarises the samples since the previous call. */
  closeWindow(nowMs: number): AccelerationWindow;
  hasUnreportedPulse(): boolean;
}

export function createAccelerationMonitor(): AccelerationMonitor {
  const history: AccelerationSample[] = [];
  let pulses: Pulse[] = [];
  let openPulse: { timeMs: number; rangeG: number | null } | null = null;
  let sampleCount = 0;
  let magnitudeSum = 0;
  let squareSum = 0;

  function closeEndedPulse(nowMs: number): void {
    if (openPulse && nowMs >= openPulse.timeMs + PULSE_TAIL_MS) {
      pulses.push(measurePulse(history, openPulse.timeMs, openPulse.rangeG));
      openPulse = null;
    }
  }

  function addSample(sample: AccelerationSample, { thresholdG, rangeG }: PeakLimits): void {
    closeEndedPulse(sample.timeMs);
    history.push(sample);
    const magnitudeG = computeMagnitudeG(sample);
    sampleCount += 1;
    magnitudeSum += magnitudeG;
    squareSum += magnitudeG * magnitudeG;
    if (!openPulse && (magnitudeG >= thresholdG || isClippedSample(sample, rangeG))) {
      openPulse = { timeMs: sample.timeMs, rangeG };
    }
  }

  function closeWindow(nowMs: number): AccelerationWindow {
    closeEndedPulse(nowMs);
    const variance =
      sampleCount === 0 ? 0 : squareSum / sampleCount - (magnitudeSum / sampleCount) ** 2;
    const window = { isStill: variance <= MAX_STILL_DEVIATION_G ** 2, pulses };
    pulses = [];
    sampleCount = magnitudeSum = squareSum = 0;
    const firstKeptIndex = history.findIndex(({ timeMs }) => timeMs >= nowMs - HISTORY_MS);
    history.splice(0, firstKeptIndex === -1 ? history.length : firstKeptIndex);
    return window;
  }

  return {
    addSample,
    closeWindow,
    hasUnreportedPulse: () => openPulse !== null || pulses.length > 0,
  };
}
