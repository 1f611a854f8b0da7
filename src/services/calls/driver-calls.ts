import { isUnsent } from '@/lib/incidents/queued-incident';
import type { Call } from '@/stores/call';
import { findEntry } from '@/stores/upload-queue';

import type { RunningService, ServiceContext } from '../context';
import type { CallController, CallResult } from './call-controller';
import { dialPhoneLine } from './phone-line';

export interface DriverCalls extends RunningService {
  /** Connects the driver to an agent about a queued incident, in the app or on the phone line. */
  callCentre(incidentId: string): void;
  handleResult(call: Call, result: CallResult): void;
}

export function createDriverCalls(
  context: ServiceContext,
  controller: CallController,
): DriverCalls {
  const { voiceCall, stores, config } = context;

  // The agents ring only once the server has the incident, because answering assigns it.
  function handleUploadChange(): void {
    const { call } = stores.call.getState();
    const entry = call?.status === 'preparing' && findEntry(stores.uploadQueue, call.incidentId);
    if (!entry) {
      return;
    }
    if (!isUnsent(entry)) {
      controller.startRinging(entry.id);
    } else if (entry.hasFailedAttempt) {
      controller.failCall(entry.id);
    }
  }

  return {
    callCentre(incidentId) {
      if (stores.call.getState().call) {
        controller.setMinimized(false);
      } else if (voiceCall.isAvailable()) {
        controller.prepareCall(incidentId, '');
      } else {
        dialPhoneLine(context, incidentId, config.fallbackNumber);
      }
    },
    handleResult({ incidentId }, result) {
      if (result !== 'answered') {
        dialPhoneLine(context, incidentId, config.fallbackNumber);
      }
    },
    stop: stores.uploadQueue.subscribe(handleUploadChange),
  };
}
