import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useCurrentTime } from '@/hooks/use-current-time';
import {
  COUNTDOWN_MS,
  getCountdownRemainingMs,
  type QueuedIncident,
} from '@/lib/incidents/queued-incident';

import { ProgressRing } from '../ui/progress-ring';
import { Text } from '../ui/text';

const UPDATE_INTERVAL_MS = 250;
const MAX_RING_SIZE = 250;

export function CountdownRing({ entry }: { entry: QueuedIncident }): ReactNode {
  const { t } = useTranslation();
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().height / 3);
  const remainingMs = getCountdownRemainingMs(entry, useCurrentTime(UPDATE_INTERVAL_MS));
  const seconds = Math.ceil(remainingMs / 1000);
  const progress = useSharedValue(remainingMs / COUNTDOWN_MS);

  useEffect(() => {
    const timing = { duration: UPDATE_INTERVAL_MS, easing: Easing.linear };
    progress.set(withTiming(remainingMs / COUNTDOWN_MS, timing));
  }, [progress, remainingMs]);

  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={14}
      color="white"
      trackOpacity={0.25}
    >
      <View accessible role="timer" className="items-center">
        <Text
          weight="bold"
          color="white"
          isTabular
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.42 }}
        >
          {seconds}
        </Text>
        <Text variant="lead" color="white" maxFontSizeMultiplier={1.3}>
          {t('crashAlert.seconds', { count: seconds })}
        </Text>
      </View>
    </ProgressRing>
  );
}
