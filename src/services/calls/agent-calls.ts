import { assignIncident, cacheIncident, postIncidentAction } from '@/api/incident-handling';
import { runDetached } from '@/lib/logging';
import type { Schemas } from '@/models';
import type { Call } from '@/stores/call';

import type { ServiceContext } from '../context';
import type { CallController, CallResult } from './call-controller';
import { dialPhoneLine } from './phone-line';

type IncidentSummary = Schemas['IncidentSummary'];

export interface AgentCalls {
  /** Records the attempt, then calls in the app or on the phone line. Rejects with an ApiError. */
  callUser(incident: IncidentSummary): Promise<void>;
  handleResult(call: Call, result: CallResult): void;
}

export function createAgentCalls(context: ServiceContext, controller: CallController): AgentCalls {
  const { voiceCall, api, stores, queryClient } = context;
  let calledIncident: IncidentSummary | undefined;

  async function recordAction(id: string, action: Schemas['IncidentAction']): Promise<void> {
    cacheIncident(queryClient, await postIncidentAction(api, id, { action }));
  }

  async function recordAnswer({ incidentId, status }: Call): Promise<void> {
    if (status === 'answering') {
      await assignIncident(api, incidentId);
    }
    await recordAction(incidentId, 'markAnswered');
  }

  function dialUser({ id, userPhone }: IncidentSummary): void {
    if (userPhone) {
      dialPhoneLine(context, id, userPhone);
    }
  }

  async function ringUser(incident: IncidentSummary): Promise<void> {
    calledIncident = incident;
    controller.prepareCall(incident.id, incident.userName ?? '');
    try {
      await recordAction(incident.id, 'call');
    } catch (error) {
      controller.endCall();
      throw error;
    }
    controller.startRinging(incident.id);
  }

  return {
    async callUser(incident) {
      if (stores.call.getState().call?.incidentId === incident.id) {
        // The user is already ringing the centre.
        controller.answerCall();
      } else if (voiceCall.isAvailable()) {
        await ringUser(incident);
      } else {
        await recordAction(incident.id, 'call');
        dialUser(incident);
      }
    },
    // If a result is not recorded, the console asks the agent for it, as on the phone line.
    handleResult(call, result) {
      if (result === 'answered') {
        runDetached('Record of an answered call', () => recordAnswer(call));
      } else if (result === 'unanswered') {
        runDetached('Record of an unanswered call', () =>
          recordAction(call.incidentId, 'markNoAnswer'),
        );
      } else if (call.status === 'outgoing' && calledIncident) {
        dialUser(calledIncident);
      } else if (call.status === 'connected') {
        // The user's phone dials the centre, so dialling it now would find it engaged.
        stores.call.setState({ droppedIncidentId: call.incidentId });
      }
    },
  };
}
