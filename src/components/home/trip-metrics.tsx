import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';
import { formatElapsed } from '@/lib/format';

import { Text } from '../ui/text';

/** The only part of Home that renders again for a sensor batch. */
export function TripMetrics({ isOnBrand }: { isOnBrand: boolean }): ReactNode {
  const { t } = useTranslation();
  const readout = useStoreState('detection', (state) => state.tripReadout);
  if (!readout) {
    return null;
  }
  const metrics = [
    { label: t('home.metrics.speed'), value: readout.speedKmh?.toFixed(0) ?? '–' },
    { label: t('home.metrics.duration'), value: formatElapsed(readout.durationMs) },
    { label: t('home.metrics.distance'), value: (readout.distanceM / 1000).toFixed(1) },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {metrics.map(({ label, value }) => (
        <View key={label} accessible className="min-w-20 grow">
          <Text variant="title" isTabular color={isOnBrand ? 'white' : 'foreground'}>
            {value}
          </Text>
          <Text variant="caption" color={isOnBrand ? 'brand-muted' : 'muted'}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
