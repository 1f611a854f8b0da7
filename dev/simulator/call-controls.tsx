import type { ReactNode } from 'react';

import type { FakeVoiceCall } from '../fakes/voice-call';
import { ValueControls } from './controls';

export function CallControls({ voiceCall }: { voiceCall: FakeVoiceCall }): ReactNode {
  return (
    <ValueControls
      title="In-app calls, with no audio"
      store={voiceCall.store}
      name="isAvailable"
      valuesByLabel={{ 'Calls work': true, 'Phone line only': false }}
    />
  );
}
