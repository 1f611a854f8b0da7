import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import type { Call } from '@/stores/call';

import { CallStatus } from '../call/call-status';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const BAR_CLASSES = 'flex-row flex-wrap items-center justify-end gap-2 py-2 pl-5 pr-4';
const TITLE_CLASSES = 'min-h-10 min-w-60 flex-1 flex-row items-center gap-3';

function IncomingCallPrompt({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();

  // An agent who answers too late also opens the incident, and sees who has it.
  function answerCall(): void {
    calls.answerCall();
    router.navigate(`/console/incidents/${call.incidentId}`);
  }

  return (
    <View role="alert" className={`bg-emergency ${BAR_CLASSES}`}>
      <View className={TITLE_CLASSES}>
        <Icon icon={PhoneIncoming} color="white" size={24} />
        <Text variant="lead" weight="semibold" color="white" className="shrink">
          {t('console.call.incoming', { name: call.remoteName || t('console.call.unnamedUser') })}
        </Text>
      </View>
      <Button label={t('call.decline')} variant="onEmergencyOutline" onPress={calls.endCall} />
      <Button
        label={t('call.answer')}
        icon={Phone}
        variant="onEmergency"
        onPress={answerCall}
        className="min-w-44"
      />
    </View>
  );
}

function ActiveCallBar({ call, isSelected }: { call: Call; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { setAudio, endCall } = useServices().calls;
  const { isMuted } = call.audio;
  return (
    <View className={`border-b border-primary bg-primary-tint ${BAR_CLASSES}`}>
      <View className={TITLE_CLASSES}>
        <Icon icon={PhoneCall} color="primary" size={24} />
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {t('console.call.active', { name: call.remoteName || t('console.call.unnamedUser') })}
        </Text>
        <CallStatus call={call} weight="medium" color="primary" className="shrink-0" />
      </View>
      {isSelected ? null : (
        <Button
          label={t('console.call.showIncident')}
          variant="link"
          size="small"
          onPress={() => router.navigate(`/console/incidents/${call.incidentId}`)}
        />
      )}
      <Button
        label={t(isMuted ? 'call.unmute' : 'call.mute')}
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'primary' : 'secondary'}
        size="small"
        onPress={() => setAudio({ ...call.audio, isMuted: !isMuted })}
      />
      <Button
        label={t('call.end')}
        icon={PhoneOff}
        variant="emergency"
        size="small"
        onPress={endCall}
      />
    </View>
  );
}

/** The agent's in-app call. It is above both panes, so it stays while the selection changes. */
export function CallBar({ selectedId }: { selectedId: string | undefined }): ReactNode {
  const call = useStoreState('call', (state) => state.call);
  if (!call) {
    return null;
  }
  return call.status === 'incoming' ? (
    <IncomingCallPrompt call={call} />
  ) : (
    <ActiveCallBar call={call} isSelected={call.incidentId === selectedId} />
  );
}
