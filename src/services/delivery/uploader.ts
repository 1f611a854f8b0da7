import { createApiClient } from '@/api/client';
import { putIncident } from '@/api/own-incidents';
import { reloadQueries } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { buildUpload, type QueuedIncident } from '@/lib/incidents/queued-incident';
import { combineSubscriptions } from '@/lib/subscription';
import { findEntry, updateEntry } from '@/stores/upload-queue';

import type { PhoneContext, RunningService } from '../context';

/** Longer than the retry interval, so a slow request on a poor signal can still complete. */
const ATTEMPT_TIMEOUT_MS = 30_000;

export interface Uploader extends RunningService {
  /** Starts one attempt. Attempts may overlap, because the PUT is idempotent. */
  uploadEntry(entry: QueuedIncident): Promise<void>;
  /** Enforces the timeout where timers have stopped. */
  abortExpiredAttempts(): void;
}

export function createUploader({ transport, stores, clock, queryClient }: PhoneContext): Uploader {
  const api = createApiClient(transport, ATTEMPT_TIMEOUT_MS);
  const attempts = new Set<{ controller: AbortController; startedAtMs: number }>();

  function recordResult({ id, revision }: QueuedIncident, isAcknowledged: boolean): void {
    const currentEntry = findEntry(stores.uploadQueue, id);
    if (!currentEntry || currentEntry.acknowledgedRevision >= revision) {
      return;
    }
    if (isAcknowledged) {
      updateEntry(stores.uploadQueue, id, {
        acknowledgedRevision: revision,
        hasFailedAttempt: false,
      });
      void reloadQueries(queryClient, queryKeys.ownIncidents);
    } else {
      updateEntry(stores.uploadQueue, id, { hasFailedAttempt: true });
    }
  }

  async function uploadEntry(entry: QueuedIncident): Promise<void> {
    if (entry.userId !== stores.session.getState().user?.id) {
      return;
    }
    const { id, revision } = entry;
    const startedAtMs = clock.now();
    const isRetry = entry.lastAttempt?.revision === revision;
    updateEntry(stores.uploadQueue, id, {
      lastAttempt: { revision, startedAtMs },
      hasFailedAttempt: entry.hasFailedAttempt || isRetry,
    });
    const attempt = { controller: new AbortController(), startedAtMs };
    attempts.add(attempt);
    try {
      await putIncident(api, id, buildUpload(entry, startedAtMs), attempt.controller.signal);
      recordResult(entry, true);
    } catch {
      recordResult(entry, false);
    } finally {
      attempts.delete(attempt);
    }
  }

  function abortExpiredAttempts(): void {
    for (const { controller, startedAtMs } of attempts) {
      if (clock.now() - startedAtMs >= ATTEMPT_TIMEOUT_MS) {
        controller.abort();
      }
    }
  }

  function abortAllAttempts(): void {
    attempts.forEach(({ controller }) => controller.abort());
  }

  const stop = combineSubscriptions(
    abortAllAttempts,
    // An attempt that has not read the token yet must not pick up the next account's.
    stores.session.subscribe((state, previous) => {
      if (state.user?.id !== previous.user?.id) {
        abortAllAttempts();
      }
    }),
  );

  return { uploadEntry, abortExpiredAttempts, stop };
}
