import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCompassPoint } from '@/lib/console/incident-fields';
import type { Schemas } from '@/models';

import { Text } from '../ui/text';

function Metric({ label, value }: { label: string; value: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="grow">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={value ? 'foreground' : 'muted'}>
        {value ?? t('console.impact.unknown')}
      </Text>
    </View>
  );
}

export function ImpactMetrics({ incident }: { incident: Schemas['Incident'] }): ReactNode {
  const { t } = useTranslation();
  const { speedBeforeKmh, peakG, headingDeg } = incident;
  return (
    <View className="mx-4 flex-row flex-wrap gap-3 border-t border-border py-3">
      <Metric
        label={t('console.impact.speed')}
        value={
          speedBeforeKmh === null
            ? null
            : t('console.impact.speedValue', { kmh: Math.round(speedBeforeKmh) })
        }
      />
      <Metric
        label={t('console.impact.peak')}
        value={peakG === null ? null : t('console.impact.peakValue', { g: peakG.toFixed(1) })}
      />
      <Metric
        label={t('console.impact.heading')}
        value={headingDeg === null ? null : t(`console.compass.${toCompassPoint(headingDeg)}`)}
      />
    </View>
  );
}
