import { StatusBar } from 'expo-status-bar';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CallStatus } from './call-status';

/** Shows a minimized call as a bar above the driver's screens. The bar takes the top inset. */
export function MinimizedCallFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();
  const insets = useSafeAreaInsets();
  const call = useStoreState('call', (state) => (state.call?.isMinimized ? state.call : null));

  return (
    <>
      {call ? (
        <View className="bg-brand" style={{ paddingTop: insets.top }}>
          <StatusBar style="light" />
          <Pressable
            role="button"
            aria-label={t('call.returnToCall')}
            onPress={() => calls.setMinimized(false)}
            className="min-h-16 flex-row items-center gap-3 px-5 active:opacity-70"
          >
            <Icon icon={call.audio.isMuted ? MicOff : PhoneCall} color="brand-accent" />
            <CallStatus call={call} color="white" className="flex-1" />
            <Text weight="semibold" color="brand-accent" className="shrink">
              {t('call.returnToCall')}
            </Text>
          </Pressable>
        </View>
      ) : null}
      <SafeAreaInsetsContext value={call ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
