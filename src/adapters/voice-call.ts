import type { Unsubscribe } from '@/lib/subscription';

/**
 * - `ended`: the other party hung up, declined or cancelled, or another agent answered.
 * - `failed`: the connection to the other party was lost.
 */
export interface CallEvent {
  type: 'incoming' | 'connected' | 'ended' | 'failed';
  incidentId: string;
  /** Empty while the other party is unknown or has no name. */
  remoteName: string;
}

export interface AudioSettings {
  isMuted: boolean;
  isSpeakerOn: boolean;
}

/** In-app calls between an incident's user and the agents. A device has one call at a time. */
export interface VoiceCall {
  isAvailable(): boolean;
  /** Makes this device reachable as the signed-in user, until unsubscribed. */
  registerDevice(listener: (event: CallEvent) => void): Unsubscribe;
  /**
   * From an agent, rings the incident's user. From the user, rings every connected agent who is
   * not on a call. Rejects if the call cannot be placed.
   */
  startCall(incidentId: string): Promise<void>;
  /** Rejects if the call has ended or another agent answered first. */
  answerCall(): Promise<void>;
  /** Hangs up, cancels or declines, and emits no event on this device. */
  endCall(): void;
  setAudio(settings: AudioSettings): void;
}

function rejectCall(): Promise<void> {
  return Promise.reject(new Error('In-app calls require a voice vendor'));
}

/** With no voice vendor, both sides use the phone line. */
export const unavailableVoiceCall: VoiceCall = {
  isAvailable: () => false,
  registerDevice: () => () => undefined,
  startCall: rejectCall,
  answerCall: rejectCall,
  endCall: () => undefined,
  setAudio: () => undefined,
};
