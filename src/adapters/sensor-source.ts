import type { SensorBatch } from '@/lib/detection/types';
import type { Unsubscribe } from '@/lib/subscription';

/**
 * - `off`: nothing runs.
 * - `idle`: motion activity, and only those fixes that do not power the GPS.
 * - `trip`: adds GPS at 1 Hz and the accelerometer at 100 Hz, and emits one batch per second.
 * - `delivery`: `idle` plus one batch per second, which keeps the retries running.
 */
export type SensorMode = 'off' | 'idle' | 'trip' | 'delivery';

/** All timestamps are on one monotonic clock that also advances while the phone sleeps. */
export interface SensorSource {
  /** Rejects when the mode cannot start. Calls never overlap, and a mode may be set again. */
  setMode(mode: SensorMode): Promise<void>;
  onBatch(listener: (batch: SensorBatch) => void): Unsubscribe;
  /** Reports a session that failed after setMode resolved. */
  onFailure(listener: (error: Error) => void): Unsubscribe;
}
