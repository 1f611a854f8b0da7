import * as Haptics from 'expo-haptics';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { runDetached } from '@/lib/logging';

import { ConfirmSheet } from '../common/confirm-sheet';
import { Icon } from '../ui/icon';
import { ProgressRing } from '../ui/progress-ring';
import { Text } from '../ui/text';

const HOLD_DURATION_MS = 2000;
const RING_WIDTH = 14;
// The ring shows how long is left to hold, so it also fills when motion is reduced.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface EmergencyButtonProps {
  size: number;
  onActivate(): void;
}

export function EmergencyButton({ size, onActivate }: EmergencyButtonProps): ReactNode {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonSize = size - 2 * RING_WIDTH;

  function startHold(): void {
    progress.set(withTiming(1, FILL_TIMING));
    runDetached('Haptics', () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy));
  }

  function activateEmergency(): void {
    setIsConfirming(false);
    onActivate();
    runDetached('Haptics', () =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    );
  }

  return (
    <View className="items-center gap-2 py-2">
      <ProgressRing
        progress={progress}
        size={size}
        strokeWidth={RING_WIDTH}
        color="error"
        trackOpacity={0.14}
      >
        <Pressable
          role="button"
          aria-label={t('home.emergency.label')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setIsConfirming(true)}
          delayLongPress={HOLD_DURATION_MS}
          onPressIn={startHold}
          onPressOut={() => progress.set(withTiming(0))}
          onLongPress={activateEmergency}
          className="select-none items-center justify-center gap-2 rounded-full bg-emergency active:bg-emergency-dark"
          style={{ width: buttonSize, height: buttonSize }}
        >
          <Icon icon={PhoneCall} color="white" size={size / 5} />
          <Text variant="heading" weight="bold" color="white" maxFontSizeMultiplier={1.1}>
            {t('home.emergency.label')}
          </Text>
        </Pressable>
      </ProgressRing>
      <Text variant="caption" color="muted" className="text-center">
        {t('home.emergency.hint')}
      </Text>
      {isConfirming ? (
        <ConfirmSheet
          title={t('home.emergency.confirmTitle')}
          message={t('home.emergency.confirmMessage')}
          confirmLabel={t('home.emergency.confirm')}
          isDestructive
          onConfirm={activateEmergency}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </View>
  );
}
