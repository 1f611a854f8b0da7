import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { runDetached } from '@/lib/logging';
import { startInterval, type Unsubscribe } from '@/lib/subscription';

import { Button, IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const BLOCK_CHECK_INTERVAL_MS = 1000;

/** A browser emits no event when it starts to allow audio. */
function subscribeToBlockChanges(listener: () => void): Unsubscribe {
  return startInterval(listener, BLOCK_CHECK_INTERVAL_MS);
}

function useSoundTest(): () => void {
  const { soundPlayer } = useServices();
  return () => runDetached('Sound test', () => soundPlayer.playSound('newIncident'));
}

export function SoundTestButton(): ReactNode {
  const { t } = useTranslation();
  const testSound = useSoundTest();
  return (
    <IconButton
      icon={Volume2}
      color="white"
      label={t('console.sound.test')}
      onPress={testSound}
      className="-mx-1 hidden sm:flex"
    />
  );
}

export function SoundBlockedBanner(): ReactNode {
  const { t } = useTranslation();
  const { soundPlayer } = useServices();
  const testSound = useSoundTest();
  const isBlocked = useSyncExternalStore(subscribeToBlockChanges, soundPlayer.isBlocked);
  return isBlocked ? (
    <View role="alert" className="flex-row items-center gap-3 bg-warning-tint py-2 pl-5 pr-4">
      <Icon icon={VolumeX} color="warning" />
      <Text weight="semibold" color="warning" className="flex-1">
        {t('console.sound.blocked')}
      </Text>
      <Button
        label={t('console.sound.enable')}
        variant="secondary"
        size="small"
        onPress={testSound}
      />
    </View>
  ) : null;
}
