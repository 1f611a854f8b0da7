import type { Position } from '@/lib/geo';
import {
  COUNTDOWN_MS,
  isCancelled,
  isCountingDown,
  isInProgress,
  type QueuedIncident,
  type UserResponse,
} from '@/lib/incidents/queued-incident';
import { runDetached } from '@/lib/logging';
import { combineSubscriptions } from '@/lib/subscription';
import { addEntry, findEntry, updateEntry } from '@/stores/upload-queue';

import type { PhoneContext, RunningService } from '../context';
import { startAlerts } from './alerts';
import { createScheduler, ENTRY_LIFETIME_MS } from './scheduler';
import { createSmsFallback } from './sms-fallback';

/** A further impact this soon after an uncancelled crash belongs to the same incident. */
const SAME_CRASH_WINDOW_MS = 2 * 60_000;

export type CrashReport = Pick<QueuedIncident, 'occurredAtMs' | 'position' | 'impact'>;

/** Takes an incident from its creation to the server's acknowledgement. */
export interface DeliveryService extends RunningService {
  /** Starts the countdown and returns the incident's id. */
  reportCrash(report: CrashReport): string;
  /** Queues a `button` incident at once and returns its id. The position follows. */
  reportEmergency(): string;
  /** Has no effect once the countdown has ended or the user has responded. */
  respondToAlert(id: string, response: UserResponse): void;
  resendSms(id: string): void;
  needsBackgroundExecution(): boolean;
}

export function createDeliveryService(context: PhoneContext): DeliveryService {
  const { stores, clock, notifier, positionSource, generateId } = context;
  const smsFallback = createSmsFallback(context);
  const scheduler = createScheduler(context, smsFallback);

  function reviseEntry(entry: QueuedIncident, changes: Partial<QueuedIncident>): void {
    updateEntry(stores.uploadQueue, entry.id, { ...changes, revision: entry.revision + 1 });
    scheduler.processQueue();
  }

  function attachPosition(id: string, position: Position | null): void {
    const entry = findEntry(stores.uploadQueue, id);
    if (entry && position && position.locatedAtMs > (entry.position?.locatedAtMs ?? 0)) {
      reviseEntry(entry, { position });
    }
  }

  function locateIncident(id: string): void {
    runDetached('Last known position', async () =>
      attachPosition(id, await positionSource.getLastKnownPosition()),
    );
    // During a trip the last known position is current, and a request would be a second session.
    if (!stores.activeTrip.getState().trip) {
      runDetached('Current position', async () =>
        attachPosition(id, await positionSource.getCurrentPosition()),
      );
    }
  }

  function enqueueIncident(type: QueuedIncident['type'], report: CrashReport): string {
    const { user } = stores.session.getState();
    if (!user) {
      throw new Error(`Cannot queue a ${type} incident with no signed-in user`);
    }
    const id = generateId();
    const nowMs = clock.now();
    const hasCountdown = type === 'crash';
    addEntry(stores.uploadQueue, {
      ...report,
      id,
      type,
      userId: user.id,
      smsToken: user.smsToken,
      countdownEndsAtMs: hasCountdown ? nowMs + COUNTDOWN_MS : nowMs,
      queuedAtMs: hasCountdown ? null : nowMs,
      userResponse: null,
      revision: 1,
      acknowledgedRevision: 0,
      lastAttempt: null,
      hasFailedAttempt: false,
      sms: null,
    });
    scheduler.processQueue();
    if (!report.position) {
      locateIncident(id);
    }
    return id;
  }

  function reportCrash(report: CrashReport): string {
    const isSameCrash = (entry: QueuedIncident): boolean =>
      entry.type === 'crash' &&
      entry.userId === stores.session.getState().user?.id &&
      !isCancelled(entry) &&
      Math.abs(report.occurredAtMs - entry.occurredAtMs) < SAME_CRASH_WINDOW_MS;
    const existingEntry = stores.uploadQueue.getState().entries.find(isSameCrash);
    return existingEntry?.id ?? enqueueIncident('crash', report);
  }

  function respondToAlert(id: string, userResponse: UserResponse): void {
    // Ends a countdown whose deadline passed while the timers were stopped.
    scheduler.processQueue();
    const entry = findEntry(stores.uploadQueue, id);
    if (entry && isCountingDown(entry)) {
      reviseEntry(entry, { userResponse, queuedAtMs: clock.now() });
    }
  }

  return {
    reportCrash,
    respondToAlert,
    reportEmergency: () =>
      enqueueIncident('button', { occurredAtMs: clock.now(), position: null, impact: {} }),
    resendSms(id) {
      const entry = findEntry(stores.uploadQueue, id);
      if (entry) {
        void smsFallback.sendSms(entry);
      }
    },
    needsBackgroundExecution() {
      const { entries } = stores.uploadQueue.getState();
      return entries.some(
        (entry) => isInProgress(entry) && clock.now() - entry.occurredAtMs < ENTRY_LIFETIME_MS,
      );
    },
    stop: combineSubscriptions(
      scheduler.stop,
      startAlerts(context),
      notifier.onCrashResponse(respondToAlert),
    ),
  };
}
