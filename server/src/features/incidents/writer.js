import { runInTransaction } from '../../database.js';
import { toIncidentSummary } from './views.js';
/**
 * Callers read, decide and commit within one synchronous call. Only the server process writes
 * incidents, so no other change can come between the read and the commit.
 */
export function createIncidentWriter({ database, clock }, incidents, events) {
    function saveChange({ incident, timelineEntries }) {
        incidents.saveIncident(incident);
        for (const entry of timelineEntries) {
            incidents.appendTimelineEntry(incident.id, entry, clock.now());
        }
    }
    function publishChange({ incident }) {
        const event = { type: 'incidentChanged', incident: toIncidentSummary(incident) };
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
