import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioSettings } from '@/adapters/voice-call';

export interface Call {
  incidentId: string;
  /** Empty while the other party is unknown or has no name. */
  remoteName: string;
  /**
   * A call that this device places is `preparing`, then `outgoing` while it rings. One that it
   * receives is `incoming` while it rings, then `answering`.
   */
  status: 'preparing' | 'outgoing' | 'incoming' | 'answering' | 'connected';
  audio: AudioSettings;
  connectedAtMs: number | null;
  /** The driver has left the call screen to see the app. */
  isMinimized: boolean;
}

export interface CallState {
  /** The in-app call. A call over the phone line is not known to the app. */
  call: Call | null;
  /** The incident whose latest call was passed to the phone line. */
  phoneLineIncidentId: string | null;
  /** The incident whose latest call lost its connection after it was answered. */
  droppedIncidentId: string | null;
}

/** This device placed the call, and nobody has answered yet. */
export function isAwaitingAnswer(call: Call | null): boolean {
  return call?.status === 'preparing' || call?.status === 'outgoing';
}

export function createCallStore(): StoreApi<CallState> {
  return createStore<CallState>(() => ({
    call: null,
    phoneLineIncidentId: null,
    droppedIncidentId: null,
  }));
}
