const UNANSWERED_CALL_LIMIT = 2;
function requireStatus(statuses, reason) {
    return { isMet: ({ status }) => statuses.includes(status), reason };
}
function requireCallStatus(callStatuses, reason) {
    return { isMet: ({ callStatus }) => callStatuses.includes(callStatus), reason };
}
const OUTCOME = requireStatus(['confirmed', 'noAnswer', 'dispatched'], 'outcomeRequired');
const ENTITLEMENT = {
    isMet: ({ planId }) => planId !== null,
    reason: 'entitlementRequired',
};
const LOCATION = {
    isMet: ({ lat, address }) => lat !== null || address !== null,
    reason: 'locationRequired',
};
/** Every action also requires an incident that has not ended and a caller who is its assignee. */
const TRANSITIONS = {
    call: {
        requirements: [],
        nextStatus: { open: 'calling' },
        fields: { callStatus: 'ringing' },
    },
    markAnswered: {
        requirements: [
            requireCallStatus(['none', 'ringing', 'unanswered'], 'callAlreadyAnswered'),
            // In a button incident the user calls the centre, so no outgoing call precedes the answer.
            {
                isMet: ({ type, callStatus }) => type === 'button' || callStatus !== 'none',
                reason: 'callRequired',
            },
        ],
        nextStatus: { open: 'calling' },
        fields: { callStatus: 'answered' },
    },
    markConfirmed: {
        requirements: [
            { isMet: ({ outcome }) => outcome !== 'confirmed', reason: 'alreadyConfirmed' },
            requireCallStatus(['ringing', 'answered'], 'callRequired'),
        ],
        nextStatus: { calling: 'confirmed', noAnswer: 'confirmed' },
        fields: { callStatus: 'answered', outcome: 'confirmed' },
    },
    // countUnansweredCall sets noAnswer at UNANSWERED_CALL_LIMIT.
    markNoAnswer: {
        requirements: [requireCallStatus(['ringing'], 'callRequired')],
        nextStatus: {},
        fields: { callStatus: 'unanswered' },
    },
    markFalseAlarm: {
        requirements: [requireCallStatus(['answered'], 'answeredCallRequired')],
        nextStatus: {
            calling: 'falseAlarm',
            confirmed: 'falseAlarm',
            noAnswer: 'falseAlarm',
            dispatched: 'falseAlarm',
        },
        fields: { outcome: 'falseAlarm' },
    },
    dispatch: {
        requirements: [ENTITLEMENT, OUTCOME, LOCATION],
        nextStatus: { confirmed: 'dispatched', noAnswer: 'dispatched' },
    },
    close: {
        requirements: [OUTCOME, requireStatus(['dispatched'], 'dispatchRequired')],
        nextStatus: { dispatched: 'closed' },
    },
    closeWithoutDispatch: {
        requirements: [
            OUTCOME,
            requireStatus(['confirmed', 'noAnswer'], 'alreadyDispatched'),
            {
                isMet: (incident) => !ENTITLEMENT.isMet(incident) || !LOCATION.isMet(incident),
                reason: 'dispatchRequired',
            },
        ],
        nextStatus: { confirmed: 'closed', noAnswer: 'closed' },
    },
};
export const INCIDENT_ACTIONS = Object.keys(TRANSITIONS);
/** Returns why `agentId` may not apply `action`, or undefined if the action is allowed. */
export function findBlockReason(incident, action, agentId) {
    if (incident.closedAt !== null) {
        return 'incidentEnded';
    }
    if (incident.agentId !== agentId) {
        return 'notAssignee';
    }
    return TRANSITIONS[action].requirements.find(({ isMet }) => !isMet(incident))?.reason;
}
function countUnansweredCall(incident) {
    const unansweredCallCount = incident.unansweredCallCount + 1;
    return incident.status === 'calling' && unansweredCallCount >= UNANSWERED_CALL_LIMIT
        ? { ...incident, unansweredCallCount, status: 'noAnswer', outcome: 'noAnswer' }
        : { ...incident, unansweredCallCount };
}
/** Returns the incident after `action`, which findBlockReason must have allowed. */
export function applyTransition(incident, action, now) {
    const { nextStatus, fields } = TRANSITIONS[action];
    const status = nextStatus[incident.status] ?? incident.status;
    const closedAt = status === 'closed' || status === 'falseAlarm' ? now.toISOString() : null;
    const nextIncident = { ...incident, ...fields, status, closedAt };
    return action === 'markNoAnswer' ? countUnansweredCall(nextIncident) : nextIncident;
}
