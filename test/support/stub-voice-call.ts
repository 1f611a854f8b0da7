import { addListener } from '@/lib/subscription';

import { INCIDENT_ID } from './builders';

/** An available VoiceCall whose other party is the test, through `emitEvent`. */
export function createStubVoiceCall() {
  const listeners = new Set();
  return {
    listeners,
    isAvailable: () => true,
    registerDevice: (listener) => addListener(listeners, listener),
    startCall: jest.fn(async () => undefined),
    answerCall: jest.fn(async () => undefined),
    endCall: jest.fn(),
    setAudio: jest.fn(),
    emitEvent(type, overrides = {}) {
      const event = { type, incidentId: INCIDENT_ID, remoteName: 'Naledi Dlamini', ...overrides };
      listeners.forEach((listener) => listener(event));
    },
  };
}
