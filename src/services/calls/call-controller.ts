import type { AudioSettings, CallEvent } from '@/adapters/voice-call';
import { type Call, isAwaitingAnswer } from '@/stores/call';

import type { ServiceContext } from '../context';

/** Counted from prepareCall, so a slow upload cannot delay the fallback to the phone line. */
const RING_TIMEOUT_MS = 20_000;
/** The speaker starts on, because an injured driver may be unable to hold the phone. */
const INITIAL_AUDIO: AudioSettings = { isMuted: false, isSpeakerOn: true };

export type CallResult = 'answered' | 'unanswered' | 'failed';

/** The state machine of the one in-app call. */
export interface CallController {
  /** Shows an outgoing call, in place of any other, and starts the ring timeout. */
  prepareCall(incidentId: string, remoteName: string): void;
  /** Has no effect unless the call for `incidentId` is still `preparing`. */
  startRinging(incidentId: string): void;
  /** Ends the call for `incidentId` if it is still awaiting an answer. */
  cancelRinging(incidentId: string): void;
  failCall(incidentId: string): void;
  answerCall(): void;
  /** Hangs up, cancels or declines. It reports no result. */
  endCall(): void;
  setAudio(audio: AudioSettings): void;
  setMinimized(isMinimized: boolean): void;
  handleEvent(event: CallEvent): void;
}

/** `onResult` receives the call as it was before the result. */
export function createCallController(
  { voiceCall, stores, clock }: ServiceContext,
  onResult: (call: Call, result: CallResult) => void,
): CallController {
  let ringTimer: ReturnType<typeof setTimeout> | undefined;

  function findCall(incidentId: string): Call | null {
    const { call } = stores.call.getState();
    return call?.incidentId === incidentId ? call : null;
  }

  function updateCall(changes: Partial<Call>): void {
    stores.call.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
  }

  function openCall(details: Pick<Call, 'incidentId' | 'remoteName' | 'status'>): void {
    const call = { ...details, audio: INITIAL_AUDIO, connectedAtMs: null, isMinimized: false };
    stores.call.setState({ call, phoneLineIncidentId: null, droppedIncidentId: null });
  }

  function endCall(): void {
    clearTimeout(ringTimer);
    if (stores.call.getState().call) {
      stores.call.setState({ call: null });
      voiceCall.endCall();
    }
  }

  function endCallWithResult(incidentId: string, result: CallResult): void {
    const call = findCall(incidentId);
    if (call) {
      endCall();
      onResult(call, result);
    }
  }

  function failCall(incidentId: string): void {
    endCallWithResult(incidentId, 'failed');
  }

  function setAudio(audio: AudioSettings): void {
    updateCall({ audio });
    voiceCall.setAudio(audio);
  }

  function connectCall(call: Call, remoteName: string): void {
    clearTimeout(ringTimer);
    updateCall({ status: 'connected', remoteName, connectedAtMs: clock.now() });
    setAudio(call.audio);
    onResult(call, 'answered');
  }

  function handleEvent({ type, incidentId, remoteName }: CallEvent): void {
    if (type === 'incoming' && !stores.call.getState().call) {
      openCall({ incidentId, remoteName, status: 'incoming' });
    }
    const call = findCall(incidentId);
    if (!call || type === 'incoming') {
      return;
    }
    if (type === 'connected') {
      connectCall(call, remoteName);
    } else if (type === 'ended' && call.status === 'outgoing') {
      endCallWithResult(incidentId, 'unanswered');
    } else if (type === 'failed' && call.status !== 'incoming') {
      failCall(incidentId);
    } else {
      endCall();
    }
  }

  return {
    failCall,
    endCall,
    setAudio,
    handleEvent,
    setMinimized: (isMinimized) => updateCall({ isMinimized }),
    prepareCall(incidentId, remoteName) {
      endCall();
      openCall({ incidentId, remoteName, status: 'preparing' });
      ringTimer = setTimeout(() => endCallWithResult(incidentId, 'unanswered'), RING_TIMEOUT_MS);
    },
    startRinging(incidentId) {
      if (findCall(incidentId)?.status === 'preparing') {
        updateCall({ status: 'outgoing' });
        voiceCall.startCall(incidentId).catch(() => failCall(incidentId));
      }
    },
    cancelRinging(incidentId) {
      if (isAwaitingAnswer(findCall(incidentId))) {
        endCall();
      }
    },
    answerCall() {
      const { call } = stores.call.getState();
      if (call?.status === 'incoming') {
        updateCall({ status: 'answering' });
        voiceCall.answerCall().catch(() => failCall(call.incidentId));
      }
    },
  };
}
