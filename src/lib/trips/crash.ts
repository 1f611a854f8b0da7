import type { Schemas } from '@/models';

import { type Coordinates, getCoordinates } from '../geo';
import { isCancelled, type QueuedIncident } from '../incidents/queued-incident';

type Trip = Schemas['Trip'];

export type CrashOutcome = 'crash' | 'falseAlarm';

/** Null for a trip with no incident. An incident counts as a crash until it is known not to be. */
export function getCrashOutcome({ incidentId, crash }: Trip): CrashOutcome | null {
  if (incidentId === null) {
    return null;
  }
  return crash?.status === 'falseAlarm' ? 'falseAlarm' : 'crash';
}

/** Null for a false alarm, and for a crash with no position. */
export function getCrashPoint({ crash }: Trip): Coordinates | null {
  return crash && crash.status !== 'falseAlarm' ? getCoordinates(crash) : null;
}

/** What the upload queue knows about the crash of a trip that is not uploaded yet. */
export function findQueuedCrash(
  entries: QueuedIncident[],
  incidentId: string | null,
): Trip['crash'] {
  const entry = entries.find(({ id }) => id === incidentId);
  if (!entry) {
    return null;
  }
  return {
    occurredAt: new Date(entry.occurredAtMs).toISOString(),
    status: isCancelled(entry) ? 'falseAlarm' : 'open',
    lat: entry.position?.lat ?? null,
    lng: entry.position?.lng ?? null,
  };
}
