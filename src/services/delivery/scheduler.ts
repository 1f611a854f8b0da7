import {
  COUNTDOWN_MS,
  isCountingDown,
  isInProgress,
  isUploadDue,
  needsUpload,
  type QueuedIncident,
} from '@/lib/incidents/queued-incident';
import { combineSubscriptions } from '@/lib/subscription';
import { removeEntries, updateEntry } from '@/stores/upload-queue';

import type { PhoneContext, RunningService } from '../context';
import type { SmsFallback } from './sms-fallback';
import { createUploader } from './uploader';

const CHECK_INTERVAL_MS = 250;
/** How long an entry keeps the app running if undelivered, and stays on the phone if delivered. */
export const ENTRY_LIFETIME_MS = 2 * 3_600_000;

export interface Scheduler extends RunningService {
  /** Does whatever the stored deadlines say is due. Safe to call at any time. */
  processQueue(): void;
}

export function createScheduler(context: PhoneContext, smsFallback: SmsFallback): Scheduler {
  const { stores, clock, sensorSource, network, lifecycle } = context;
  const uploader = createUploader(context);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function listEntries(predicate: (entry: QueuedIncident) => boolean): QueuedIncident[] {
    return stores.uploadQueue.getState().entries.filter(predicate);
  }

  function advanceCountdown({ id, countdownEndsAtMs, revision }: QueuedIncident): void {
    const remainingMs = countdownEndsAtMs - clock.now();
    if (remainingMs <= 0) {
      updateEntry(stores.uploadQueue, id, {
        queuedAtMs: countdownEndsAtMs,
        revision: revision + 1,
      });
    } else if (remainingMs > COUNTDOWN_MS) {
      // The phone's clock was set back.
      updateEntry(stores.uploadQueue, id, { countdownEndsAtMs: clock.now() + COUNTDOWN_MS });
    }
  }

  function isExpired(entry: QueuedIncident): boolean {
    return !isInProgress(entry) && clock.now() - entry.occurredAtMs > ENTRY_LIFETIME_MS;
  }

  function processQueue(): void {
    uploader.abortExpiredAttempts();
    listEntries(isCountingDown).forEach(advanceCountdown);
    listEntries((entry) => isUploadDue(entry, clock.now())).forEach(uploader.uploadEntry);
    listEntries(smsFallback.isSmsDue).forEach(smsFallback.sendSms);
    removeEntries(stores.uploadQueue, isExpired);
    clearTimeout(timer);
    if (listEntries(isInProgress).length > 0) {
      timer = setTimeout(processQueue, CHECK_INTERVAL_MS);
    }
  }

  function retryUploads(): void {
    listEntries(needsUpload).forEach(uploader.uploadEntry);
  }

  processQueue();
  const stop = combineSubscriptions(
    () => clearTimeout(timer),
    uploader.stop,
    // Timers can stop in the background, where batches still arrive.
    sensorSource.onBatch(processQueue),
    lifecycle.onChange(processQueue),
    network.onReconnect(retryUploads),
    stores.session.subscribe((state, previous) => {
      if (previous.needsSignIn && !state.needsSignIn) {
        retryUploads();
      }
    }),
  );

  return { processQueue, stop };
}
