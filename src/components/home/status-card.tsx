import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DetectionSummary } from '@/lib/detection/summary';

import { LoadingState } from '../common/query-content';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { IdleFacts } from './idle-facts';
import { TripMetrics, TripMetricsLine } from './trip-metrics';

// Every state fits this height, so the Emergency button below keeps one position.
const CARD_CLASSES = 'min-h-[184px] justify-evenly gap-3 py-3';

const ICONS: Record<DetectionSummary['state'], LucideIcon> = {
  idle: ShieldCheck,
  driving: CarFront,
  paused: CirclePause,
  off: ShieldOff,
};

interface StatusCardProps {
  /** Null until the device's status has been read. */
  summary: DetectionSummary | null;
  /** Replaces the details under the heading. */
  banner: ReactNode;
}

/** Teal only while detection works without a limitation. */
export function StatusCard({ summary, banner }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  if (!summary) {
    return (
      <Card className={CARD_CLASSES}>
        <LoadingState />
      </Card>
    );
  }
  const { state, problem } = summary;
  const isLimited = problem !== null && (state === 'idle' || state === 'driving');

  return (
    <Card className={problem ? CARD_CLASSES : `${CARD_CLASSES} border-brand bg-brand`}>
      <View className="flex-row items-center gap-3">
        <Icon
          icon={isLimited ? ShieldAlert : ICONS[state]}
          color={problem?.tone ?? 'brand-accent'}
          size={36}
        />
        <View className="flex-1">
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            color={problem ? 'foreground' : 'white'}
          >
            {t(`home.status.${state}.title`)}
          </Text>
          <Text variant="caption" color={problem ? 'muted' : 'brand-muted'}>
            {state === 'driving' && banner ? (
              <TripMetricsLine />
            ) : (
              t(isLimited ? 'home.status.limited' : `home.status.${state}.subtitle`)
            )}
          </Text>
        </View>
      </View>
      {banner ?? (state === 'driving' ? <TripMetrics /> : <IdleFacts />)}
    </Card>
  );
}
