import { router, usePathname } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { type Call, isAwaitingAnswer } from '@/stores/call';

import { FullScreenOverlay } from '../common/full-screen-overlay';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CallControl } from './call-control';
import { CallStatus } from './call-status';

function IncomingCallControls(): ReactNode {
  const { t } = useTranslation();
  const { answerCall, endCall } = useServices().calls;
  return (
    <View className="flex-row pb-4">
      <CallControl icon={PhoneOff} label={t('call.decline')} variant="reject" onPress={endCall} />
      <CallControl icon={Phone} label={t('call.answer')} variant="accept" onPress={answerCall} />
    </View>
  );
}

function ActiveCallControls({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { setAudio, setMinimized, endCall } = useServices().calls;
  const pathname = usePathname();
  const { isMuted, isSpeakerOn } = call.audio;

  function showAlertStatus(): void {
    setMinimized(true);
    if (pathname !== `/incident/${call.incidentId}`) {
      router.navigate(`/incident/${call.incidentId}`);
    }
  }

  return (
    <View className="gap-5 pb-4">
      <View className="flex-row">
        <CallControl
          icon={MicOff}
          label={t('call.mute')}
          isChecked={isMuted}
          onPress={() => setAudio({ isMuted: !isMuted, isSpeakerOn })}
        />
        <CallControl
          icon={Volume2}
          label={t('call.speaker')}
          isChecked={isSpeakerOn}
          onPress={() => setAudio({ isMuted, isSpeakerOn: !isSpeakerOn })}
        />
        <CallControl icon={ListChecks} label={t('call.showStatus')} onPress={showAlertStatus} />
      </View>
      <View className="w-1/3 flex-row self-center">
        <CallControl icon={PhoneOff} label={t('call.end')} variant="reject" onPress={endCall} />
      </View>
    </View>
  );
}

function selectHint(call: Call): 'incomingHint' | 'outgoingHint' | 'muted' | null {
  if (call.status === 'incoming') return 'incomingHint';
  if (isAwaitingAnswer(call)) return 'outgoingHint';
  return call.audio.isMuted ? 'muted' : null;
}

/** The driver's incoming, outgoing and connected call. */
export function CallScreen({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const hint = selectHint(call);
  return (
    <FullScreenOverlay label={t('call.centreName')} className="z-10 bg-brand">
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 pb-5">
        <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-brand-accent">
          <Icon icon={Headset} color="brand" size={44} />
        </View>
        <Text role="heading" variant="title" color="white" className="text-center">
          {t('call.centreName')}
        </Text>
        {call.remoteName ? (
          <Text color="brand-muted" className="text-center">
            {t('call.agentName', { name: call.remoteName })}
          </Text>
        ) : null}
        <CallStatus call={call} variant="heading" color="brand-accent" className="mt-2" />
        <Text aria-live="polite" color="brand-muted" className="min-h-12 max-w-xs text-center">
          {hint ? t(`call.${hint}`) : null}
        </Text>
      </ScrollView>
      {call.status === 'incoming' ? <IncomingCallControls /> : <ActiveCallControls call={call} />}
    </FullScreenOverlay>
  );
}
