import type { Schemas } from '@/models';

import { isCancelled, isUnsent, needsUpload, type QueuedIncident } from './queued-incident';

/** Where an incident stands, from its user's point of view. */
export type DeliveryStatus =
  | 'sending'
  | 'retrying'
  | 'cancelUndelivered'
  | 'cancelledLate'
  | 'cancelled'
  | 'received'
  | 'calling'
  | 'answered'
  | 'dispatching'
  | 'guidanceOnly'
  | 'dispatched'
  | 'closed';

const STATUS_BY_INCIDENT_STATUS: Record<Schemas['IncidentStatus'], DeliveryStatus> = {
  pending: 'received',
  open: 'received',
  calling: 'calling',
  confirmed: 'dispatching',
  noAnswer: 'dispatching',
  dispatched: 'dispatched',
  falseAlarm: 'cancelled',
  closed: 'closed',
};

/** Combines the phone's queue entry with the server's incident. Either may be missing. */
export function deriveDeliveryStatus(
  entry: QueuedIncident | undefined,
  incident: Schemas['IncidentSummary'] | undefined,
): DeliveryStatus {
  if (entry && isCancelled(entry) && incident?.userResponse !== 'ok') {
    return needsUpload(entry) ? 'cancelUndelivered' : 'cancelled';
  }
  if (!incident) {
    const unsentStatus = entry?.hasFailedAttempt ? 'retrying' : 'sending';
    return entry && !isUnsent(entry) ? 'received' : unsentStatus;
  }
  const status = STATUS_BY_INCIDENT_STATUS[incident.status];
  if (status === 'received' && incident.userResponse === 'ok') {
    return 'cancelledLate';
  }
  if (status === 'calling' && incident.callStatus === 'answered') {
    return 'answered';
  }
  return status === 'dispatching' && incident.planId === null ? 'guidanceOnly' : status;
}
