import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallEvent, VoiceCall } from '@/adapters/voice-call';
import { addListener, combineSubscriptions, startInterval } from '@/lib/subscription';

import type { DevServer } from '../dev-server';
import type { SimulatorStore } from '../simulator/state';

const POLL_INTERVAL_MS = 500;

/** The response of the dev server's call routes. */
interface DeviceCall {
  id: string;
  incidentId: string;
  status: 'incoming' | 'outgoing' | 'connected' | 'failed';
  remoteName: string;
}

export interface FakeVoiceCall extends VoiceCall {
  store: StoreApi<{ isAvailable: boolean }>;
}

/** Rings, connects and ends calls through the dev server. It carries no audio. */
export function createFakeVoiceCall(
  simulatorStore: SimulatorStore,
  devServer: Pick<DevServer, 'sendRequest'>,
  deviceId: string,
): FakeVoiceCall {
  const store = createStore(() => ({ isAvailable: true }));
  const listeners = new Set<(event: CallEvent) => void>();
  const endedCallIds = new Set<string>();
  let currentCall: DeviceCall | null = null;
  let lastTask = Promise.resolve();

  function emitEvent(type: CallEvent['type'], { incidentId, remoteName }: DeviceCall): void {
    listeners.forEach((listener) => listener({ type, incidentId, remoteName }));
  }

  function sendRequest(method: string, path: string, body?: object): Promise<DeviceCall | null> {
    return simulatorStore.getState().isOnline && store.getState().isAvailable
      ? devServer.sendRequest(method, `/devices/${deviceId}/calls${path}`, body)
      : Promise.reject(new Error('The simulated voice vendor is unreachable'));
  }

  /** Runs the tasks in order, so that a slow poll cannot undo a later request. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function applyCall(call: DeviceCall | null): void {
    const previousCall = currentCall;
    if (previousCall && previousCall.id !== call?.id) {
      // The next poll reports a call that is waiting.
      currentCall = null;
      emitEvent('ended', previousCall);
      return;
    }
    currentCall = call;
    if (call && call.status !== 'outgoing' && call.status !== previousCall?.status) {
      emitEvent(call.status, call);
    }
  }

  async function pollCall(): Promise<void> {
    try {
      const call = await sendRequest('GET', '/current');
      if (call && endedCallIds.has(call.id)) {
        // This device ended the call while it was offline.
        await sendRequest('DELETE', `/${call.id}`);
      } else {
        applyCall(call);
      }
    } catch {
      applyCall(currentCall && { ...currentCall, status: 'failed' });
    }
  }

  async function leaveCall(): Promise<void> {
    const callId = currentCall?.id;
    currentCall = null;
    if (callId) {
      endedCallIds.add(callId);
      await sendRequest('DELETE', `/${callId}`);
    }
  }

  return {
    store,
    isAvailable: () => store.getState().isAvailable,
    registerDevice: (listener) =>
      combineSubscriptions(
        addListener(listeners, listener),
        startInterval(() => void enqueueTask(pollCall), POLL_INTERVAL_MS),
      ),
    startCall: (incidentId) =>
      enqueueTask(async () => {
        currentCall = await sendRequest('POST', '', { incidentId });
      }),
    answerCall: () =>
      enqueueTask(async () => applyCall(await sendRequest('POST', `/${currentCall?.id}/answer`))),
    endCall: () => void enqueueTask(leaveCall),
    setAudio: () => undefined,
  };
}
