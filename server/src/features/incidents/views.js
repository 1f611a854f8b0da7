import { findBlockReason, INCIDENT_ACTIONS } from './transitions.js';
/** Omits the agent's free-text notes, so that queues and events never carry them. */
export function toIncidentSummary(incident) {
    const { dispatchNotes, ...summary } = incident;
    return summary;
}
export function toIncident(incident, viewer) {
    if (viewer.role !== 'agent') {
        return { ...incident, dispatchNotes: null, allowedActions: [], blockedActions: [] };
    }
    const view = { ...incident, allowedActions: [], blockedActions: [] };
    for (const action of INCIDENT_ACTIONS) {
        const reason = findBlockReason(incident, action, viewer.id);
        if (reason) {
            view.blockedActions.push({ action, reason });
        }
        else {
            view.allowedActions.push(action);
        }
    }
    return view;
}
