import { type NextStep, selectNextStep } from '@/lib/console/next-step';
import type { Schemas } from '@/models';
import { isAwaitingAnswer } from '@/stores/call';

import { useStoreState } from './use-store-state';

export function useNextStep(incident: Schemas['Incident']): NextStep {
  const call = useStoreState('call', (state) =>
    state.call?.incidentId === incident.id ? state.call : null,
  );
  // The call connects a moment before the server has recorded the answer.
  const callStatus = call?.status === 'connected' ? 'answered' : incident.callStatus;
  return selectNextStep({ ...incident, callStatus }, isAwaitingAnswer(call));
}
