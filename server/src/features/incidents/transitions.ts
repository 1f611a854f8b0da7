import type { Schemas } from '../../models.js';
import type { IncidentRecord } from './repository.js';

type Action = Schemas['IncidentAction'];
type Status = Schemas['IncidentStatus'];
type BlockReason = Schemas['BlockReason'];

interface Requirement {
  isMet(incident: IncidentRecord): boolean;
  reason: BlockReason;
}

interface Transition {
  /** Checked in order. The first unmet requirement blocks the action. */
  requirements: Requirement[];
  /** The next status by current status. An unlisted status is kept. */
  nextStatus: Partial<Record<Status, Status>>;
  fields?: Partial<IncidentRecord>;
}

const UNANSWERED_CALL_LIMIT = 2;

function requireStatus(statuses: Status[], reason: BlockReason): Requirement {
  return { isMet: ({ status }) => statuses.includes(status), reason };
}

function requireCallStatus(
  callStatuses: IncidentRecord['callStatus'][],
  reason: BlockReason,
): Requirement {
  return { isMet: ({ callStatus }) => callStatuses.includes(callStatus), reason };
}

const OUTCOME = requireStatus(['confirmed', 'noAnswer', 'dispatched'], 'outcomeRequired');
const ENTITLEMENT: Requirement = {
  isMet: ({ planId }) => planId !== null,
  reason: 'entitlementRequired',
};
const LOCATION: Requirement = {
  isMet: ({ lat, address }) => lat !== null || address !== null,
  reason: 'locationRequired',
};

/** Every action also requires an incident that has not ended and a caller who is its assignee. */
const TRANSITIONS: Record<Action, Transition> = {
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

export const INCIDENT_ACTIONS = Object.keys(TRANSITIONS) as Action[];

/** Returns why `agentId` may not apply `action`, or undefined if the action is allowed. */
export function findBlockReason(
  incident: IncidentRecord,
  action: Action,
  agentId: string,
): BlockReason | undefined {
  if (incident.closedAt !== null) {
    return 'incidentEnded';
  }
  if (incident.agentId !== agentId) {
    return 'notAssignee';
  }
  return TRANSITIONS[action].requirements.find(({ isMet }) => !isMet(incident))?.reason;
}

function countUnansweredCall(incident: IncidentRecord): IncidentRecord {
  const unansweredCallCount = incident.unansweredCallCount + 1;
  return incident.status === 'calling' && unansweredCallCount >= UNANSWERED_CALL_LIMIT
    ? { ...incident, unansweredCallCount, status: 'noAnswer', outcome: 'noAnswer' }
    : { ...incident, unansweredCallCount };
}

/** Returns the incident after `action`, which findBlockReason must have allowed. */
export function applyTransition(
  incident: IncidentRecord,
  action: Action,
  now: Date,
): IncidentRecord {
  const { nextStatus, fields } = TRANSITIONS[action];
  const status = nextStatus[incident.status] ?? incident.status;
  const closedAt = status === 'closed' || status === 'falseAlarm' ? now.toISOString() : null;
  const nextIncident = { ...incident, ...fields, status, closedAt };
  return action === 'markNoAnswer' ? countUnansweredCall(nextIncident) : nextIncident;
}
