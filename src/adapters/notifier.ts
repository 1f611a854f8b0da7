import type { UserResponse } from '@/lib/incidents/queued-incident';
import type { Unsubscribe } from '@/lib/subscription';

/**
 * A notification replaces the previous one of its kind.
 * - `crashAlert`: sounds the alarm and offers "I'm OK" and "Get help", also on the lock screen.
 * - `deliveryStatus`: urgent news of an incident.
 * - `detectionStatus`: detection has stopped.
 */
export type NotificationKind = 'crashAlert' | 'deliveryStatus' | 'detectionStatus';

export interface NotificationContent {
  title: string;
  body: string;
  /** Passed to the onCrashResponse listener. */
  incidentId?: string;
}

/** Local notifications. */
export interface Notifier {
  showNotification(kind: NotificationKind, content: NotificationContent): Promise<void>;
  dismissNotification(kind: NotificationKind): Promise<void>;
  onCrashResponse(listener: (incidentId: string, response: UserResponse) => void): Unsubscribe;
}
