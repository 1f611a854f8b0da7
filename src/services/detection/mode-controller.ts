import type { SensorMode } from '@/adapters/sensor-source';
import { logFailure } from '@/lib/logging';

import type { PhoneContext, RunningService } from '../context';

const RETRY_INTERVAL_MS = 30_000;

/** Applies one mode change at a time, so overlapping requests never start two GPS sessions. */
export interface ModeController extends RunningService {
  /** The latest request wins. A mode that failed is retried at most every RETRY_INTERVAL_MS. */
  requestMode(mode: SensorMode): void;
  retryFailedMode(): void;
}

export function createModeController({
  sensorSource,
  stores,
  clock,
}: PhoneContext): ModeController {
  let requestedMode: SensorMode | null = null;
  let attemptedMode: SensorMode | null = null;
  let failedAtMs: number | null = null;
  let isApplying = false;

  function setFailedAt(timeMs: number | null): void {
    failedAtMs = timeMs;
    const hasSensorFailure = timeMs !== null;
    if (stores.device.getState().hasSensorFailure !== hasSensorFailure) {
      stores.device.setState({ hasSensorFailure });
    }
  }

  function handleFailure(error: unknown): void {
    logFailure(`Sensor mode ${attemptedMode}`, error);
    setFailedAt(clock.now());
  }

  async function applyRequestedMode(): Promise<void> {
    if (isApplying) {
      return;
    }
    isApplying = true;
    while (requestedMode !== null && attemptedMode !== requestedMode) {
      attemptedMode = requestedMode;
      await sensorSource.setMode(attemptedMode).then(() => setFailedAt(null), handleFailure);
    }
    isApplying = false;
  }

  function retryFailedMode(): void {
    if (failedAtMs !== null && !isApplying) {
      attemptedMode = null;
      void applyRequestedMode();
    }
  }

  function requestMode(mode: SensorMode): void {
    requestedMode = mode;
    if (failedAtMs !== null && Math.abs(clock.now() - failedAtMs) >= RETRY_INTERVAL_MS) {
      retryFailedMode();
    }
    void applyRequestedMode();
  }

  return { requestMode, retryFailedMode, stop: sensorSource.onFailure(handleFailure) };
}
