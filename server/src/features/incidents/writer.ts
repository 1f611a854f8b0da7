import { runInTransaction } from '../../database.js';
import type { Dependencies } from '../../dependencies.js';
import type { EventService } from '../events/service.js';
import type { IncidentRecord, IncidentRepository, TimelineEntry } from './repository.js';
import { toIncidentSummary } from './views.js';

export interface IncidentChange {
  incident: IncidentRecord;
  timelineEntries: TimelineEntry[];
}

/** Commits the changes in one transaction, then publishes them to the user and the agents. */
export type CommitChanges = (...changes: IncidentChange[]) => void;

/**
 * Callers read, decide and commit within one synchronous call. Only the server process writes
 * incidents, so no other change can come between the read and the commit.
 */
export function createIncidentWriter(
  { database, clock }: Dependencies,
  incidents: IncidentRepository,
  events: EventService,
): CommitChanges {
  function saveChange({ incident, timelineEntries }: IncidentChange): void {
    incidents.saveIncident(incident);
    for (const entry of timelineEntries) {
      incidents.appendTimelineEntry(incident.id, entry, clock.now());
    }
  }

  function publishChange({ incident }: IncidentChange): void {
    const event = { type: 'incidentChanged', incident: toIncidentSummary(incident) } as const;
    if (incident.openedAt !== null) {
      events.publishToRole('agent', event);
    }
    if (incident.userId !== null) {
      events.publishToUser(incident.userId, event);
    }
  }

  return (...changes) => {
    runInTransaction(database, () => changes.forEach(saveChange));
    changes.forEach(publishChange);
  };
}
