import type { Schemas } from '@/models';

type Incident = Schemas['Incident'];

/** What the assignee of an open incident should do now. */
export type NextStep =
  | 'call'
  | 'callBack'
  | 'awaitAnswer'
  | 'recordOutcome'
  | 'callAgain'
  | 'assess'
  | 'dispatchConfirmed'
  | 'dispatchUnanswered'
  | 'findLocation'
  | 'giveGuidance'
  | 'handOver';

export function findBlockReason(
  { blockedActions }: Incident,
  action: Schemas['IncidentAction'],
): Schemas['BlockReason'] | undefined {
  return blockedActions.find((blockedAction) => blockedAction.action === action)?.reason;
}

function selectDispatchStep(incident: Incident): NextStep {
  switch (findBlockReason(incident, 'dispatch')) {
    case 'entitlementRequired':
      return 'giveGuidance';
    case 'locationRequired':
      return 'findLocation';
    default:
      return incident.status === 'confirmed' ? 'dispatchConfirmed' : 'dispatchUnanswered';
  }
}

/** `isRingingInApp`: the app will record the outcome of the current attempt by itself. */
export function selectNextStep(incident: Incident, isRingingInApp: boolean): NextStep {
  const { status, callStatus, type } = incident;
  if (status === 'noAnswer' && callStatus === 'answered') return 'assess';
  if (status === 'confirmed' || status === 'noAnswer') return selectDispatchStep(incident);
  if (isRingingInApp) return 'awaitAnswer';
  if (callStatus === 'ringing') return 'recordOutcome';
  if (status === 'dispatched') return 'handOver';
  if (callStatus === 'answered') return 'assess';
  if (callStatus === 'unanswered') return 'callAgain';
  return type === 'button' ? 'callBack' : 'call';
}
