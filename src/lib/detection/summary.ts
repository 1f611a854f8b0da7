import type { DetectionStatus, DisabledReason, Limitation } from './status';

export interface DetectionProblem {
  cause: Exclude<DisabledReason, 'signedOut'> | Limitation;
  /** `error` where the user expects protection and a crash would probably be missed. */
  tone: 'error' | 'warning';
}

/** What Home says about detection: its state and the most important problem. */
export interface DetectionSummary {
  state: 'idle' | 'driving' | 'paused' | 'off';
  problem: DetectionProblem | null;
}

/** Returns null while signed out. */
export function summarizeDetection(
  { disabledReasons: [reason], limitations: [limitation] }: DetectionStatus,
  isDriving: boolean,
): DetectionSummary | null {
  if (reason === 'signedOut') {
    return null;
  }
  if (reason === 'paused' || reason === 'lowBattery') {
    return { state: 'paused', problem: { cause: reason, tone: 'warning' } };
  }
  if (reason) {
    return { state: 'off', problem: { cause: reason, tone: 'error' } };
  }
  if (limitation === 'sensorFailure') {
    return { state: 'off', problem: { cause: limitation, tone: 'error' } };
  }
  const tone = limitation === 'motionPermission' ? 'error' : 'warning';
  return {
    state: isDriving ? 'driving' : 'idle',
    problem: limitation ? { cause: limitation, tone } : null,
  };
}
