import type { Schemas } from '@/models';

import type { Position } from '../geo';

export const COUNTDOWN_MS = 30_000;
export const RETRY_INTERVAL_MS = 10_000;
const SMS_DELAY_MS = 30_000;

export type UserResponse = NonNullable<Schemas['UserResponse']>;

export type ImpactDetails = Pick<
  Schemas['IncidentUpload'],
  'peakG' | 'speedBeforeKmh' | 'headingDeg' | 'impactRule'
>;

/**
 * - `sent`: the platform confirmed it.
 * - `unconfirmed`: the composer closed, and the platform does not report the result.
 * - `dismissed`: the user closed the composer without sending.
 * - `needsForeground`: only the composer can send, and the app is in the background.
 */
export type SmsResult = 'sent' | 'unconfirmed' | 'dismissed' | 'needsForeground' | 'failed';

/** An entry of the upload queue. Times are epoch milliseconds. */
export interface QueuedIncident {
  id: string;
  userId: string;
  smsToken: string;
  type: Schemas['IncidentType'];
  occurredAtMs: number;
  position: Position | null;
  impact: ImpactDetails;
  countdownEndsAtMs: number;
  /** When the countdown ended or the user responded. Null during the countdown. */
  queuedAtMs: number | null;
  userResponse: UserResponse | null;
  /** Increases with each change that the server must receive. */
  revision: number;
  /** The highest revision that the server has acknowledged, or 0. */
  acknowledgedRevision: number;
  lastAttempt: { revision: number; startedAtMs: number } | null;
  /** Whether an attempt has failed or stalled since the last acknowledgement. */
  hasFailedAttempt: boolean;
  sms: { result: SmsResult; finishedAtMs: number } | null;
}

/** Also true when `sinceMs` is in the future, so a clock that is set back delays nothing. */
export function hasElapsed(durationMs: number, sinceMs: number, nowMs: number): boolean {
  return nowMs < sinceMs || nowMs - sinceMs >= durationMs;
}

export function isCountingDown({ queuedAtMs }: QueuedIncident): boolean {
  return queuedAtMs === null;
}

export function getCountdownRemainingMs(entry: QueuedIncident, nowMs: number): number {
  const remainingMs = isCountingDown(entry) ? entry.countdownEndsAtMs - nowMs : 0;
  return Math.min(Math.max(remainingMs, 0), COUNTDOWN_MS);
}

export function isCancelled({ userResponse }: QueuedIncident): boolean {
  return userResponse === 'ok';
}

/** The server has acknowledged no upload of the incident. */
export function isUnsent({ acknowledgedRevision }: QueuedIncident): boolean {
  return acknowledgedRevision === 0;
}

/** The server has not acknowledged the latest state. */
export function needsUpload({ revision, acknowledgedRevision }: QueuedIncident): boolean {
  return acknowledgedRevision < revision;
}

/** The entry still has a countdown or an upload ahead of it. */
export function isInProgress(entry: QueuedIncident): boolean {
  return isCountingDown(entry) || needsUpload(entry);
}

export function isUploadDue(entry: QueuedIncident, nowMs: number): boolean {
  const { lastAttempt, revision } = entry;
  return (
    needsUpload(entry) &&
    (lastAttempt?.revision !== revision ||
      hasElapsed(RETRY_INTERVAL_MS, lastAttempt.startedAtMs, nowMs))
  );
}

/** The incident is uncancelled and still unsent SMS_DELAY_MS after it was queued. */
export function needsFallback(entry: QueuedIncident, nowMs: number): boolean {
  return (
    isUnsent(entry) &&
    !isCancelled(entry) &&
    entry.queuedAtMs !== null &&
    hasElapsed(SMS_DELAY_MS, entry.queuedAtMs, nowMs)
  );
}

export function shouldOfferEmergencyCall(entry: QueuedIncident, nowMs: number): boolean {
  const hasAskedForHelp = entry.userResponse === 'help' || entry.type === 'button';
  return needsFallback(entry, nowMs) || (hasAskedForHelp && entry.hasFailedAttempt);
}

export function buildUpload(entry: QueuedIncident, nowMs: number): Schemas['IncidentUpload'] {
  const { position } = entry;
  return {
    type: entry.type,
    occurredAt: new Date(entry.occurredAtMs).toISOString(),
    sentAt: new Date(nowMs).toISOString(),
    countdownRemainingMs: getCountdownRemainingMs(entry, nowMs),
    userResponse: entry.userResponse,
    lat: position?.lat,
    lng: position?.lng,
    accuracyM: position?.accuracyM,
    locatedAt: position && new Date(position.locatedAtMs).toISOString(),
    ...entry.impact,
  };
}
