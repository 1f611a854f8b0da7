import { StatusBar } from 'expo-status-bar';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreState } from '@/hooks/use-store-state';

import { SignOutSheet } from '../auth/sign-out-sheet';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { SoundBlockedBanner, SoundTestButton } from './sound-controls';

const CONNECTION_TONES = {
  connecting: 'warning',
  connected: 'brand',
  disconnected: 'error',
} as const;

export function ConsoleHeader(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const fullName = useStoreState('session', ({ user }) => user?.fullName);
  const isAgent = useStoreState('session', ({ user }) => user?.role === 'agent');
  const status = useStoreState('connection', (state) => state.status);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <View className="bg-brand" style={{ paddingTop: top }}>
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-3 pl-5 pr-2">
        <Icon icon={ShieldPlus} color="brand-accent" size={24} />
        <Text variant="lead" weight="semibold" color="white" numberOfLines={1} className="flex-1">
          {t('console.title')}
        </Text>
        <Badge tone={CONNECTION_TONES[status]} label={t(`console.connection.${status}`)} />
        {isAgent ? <SoundTestButton /> : null}
        <Text color="white" numberOfLines={1} className="hidden max-w-60 sm:flex">
          {fullName}
        </Text>
        <IconButton
          icon={LogOut}
          color="white"
          label={t('auth.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      {status === 'disconnected' ? (
        <View role="alert" className="flex-row items-center gap-3 bg-emergency px-5 py-3">
          <Icon icon={WifiOff} color="white" />
          <Text weight="semibold" color="white" className="flex-1">
            {t('console.connection.lostMessage')}
          </Text>
        </View>
      ) : null}
      {isAgent ? <SoundBlockedBanner /> : null}
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </View>
  );
}
