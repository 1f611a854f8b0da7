import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';
import { formatElapsed } from '@/lib/format';

import { Text } from '../ui/text';

const METRIC_NAMES = ['speed', 'duration', 'distance'] as const;

// Only the components in this file render again for a sensor batch.
function useTripMetrics(): Record<(typeof METRIC_NAMES)[number], string> {
  const readout = useStoreState('detection', (state) => state.tripReadout);
  return {
    speed: readout?.speedKmh?.toFixed(0) ?? '–',
    duration: formatElapsed(readout?.durationMs ?? 0),
    distance: ((readout?.distanceM ?? 0) / 1000).toFixed(1),
  };
}

export function TripMetrics(): ReactNode {
  const { t } = useTranslation();
  const metrics = useTripMetrics();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
      {METRIC_NAMES.map((name) => (
        <View key={name} accessible className="min-w-20">
          <Text variant="title" isTabular color="white">
            {metrics[name]}
          </Text>
          <Text variant="caption" color="brand-muted">
            {t(`home.metrics.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The speed and the duration as a string, for use inside a Text. */
export function TripMetricsLine(): ReactNode {
  const { t } = useTranslation();
  return t('home.metrics.line', useTripMetrics());
}
