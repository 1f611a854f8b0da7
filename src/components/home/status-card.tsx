import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';
import type { DisabledReason, Limitation } from '@/lib/detection/status';
import type { Tone } from '@/lib/theme';

import { LoadingState } from '../common/query-content';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { DetectionBanner } from './detection-banner';
import { TripMetrics } from './trip-metrics';

interface StatusHeadingProps {
  icon: LucideIcon;
  tone: Tone | 'brand';
  title: string;
  subtitle: string;
}

function StatusHeading({ icon, tone, title, subtitle }: StatusHeadingProps): ReactNode {
  const isOnBrand = tone === 'brand';
  return (
    <View aria-live="polite" className="flex-row items-center gap-3">
      <Icon icon={icon} color={isOnBrand ? 'brand-accent' : tone} size={36} />
      <View className="flex-1">
        <Text role="heading" variant="heading" color={isOnBrand ? 'white' : 'foreground'}>
          {title}
        </Text>
        <Text variant="caption" color={isOnBrand ? 'brand-muted' : 'muted'}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

function IdleFacts(): ReactNode {
  const { t } = useTranslation();
  const planId = useStoreState('session', ({ entitlement }) => entitlement?.planId);
  const facts = [t('home.status.gpsOff'), t(`home.status.planActive.${planId ?? 'individual'}`)];
  return (
    <View className="gap-2">
      {facts.map((fact) => (
        <View key={fact} className="flex-row items-center gap-2">
          <Icon icon={Check} color="brand-accent" size={18} />
          <Text color="white" className="flex-1">
            {fact}
          </Text>
        </View>
      ))}
    </View>
  );
}

function WorkingCard({ isDriving }: { isDriving: boolean }): ReactNode {
  const { t } = useTranslation();
  const state = isDriving ? 'driving' : 'idle';
  return (
    <Card className="gap-4 border-brand bg-brand">
      <StatusHeading
        icon={isDriving ? CarFront : ShieldCheck}
        tone="brand"
        title={t(`home.status.${state}.title`)}
        subtitle={t(`home.status.${state}.subtitle`)}
      />
      {isDriving ? <TripMetrics isOnBrand /> : <IdleFacts />}
    </Card>
  );
}

function LimitedCard({ cause, isDriving }: { cause: Limitation; isDriving: boolean }): ReactNode {
  const { t } = useTranslation();
  const tone = cause === 'sensorFailure' || cause === 'motionPermission' ? 'error' : 'warning';
  return (
    <Card className="gap-3">
      <StatusHeading
        icon={ShieldAlert}
        tone={tone}
        title={t(isDriving ? 'home.status.driving.title' : 'home.status.idle.title')}
        subtitle={t('home.status.limited')}
      />
      <DetectionBanner cause={cause} tone={tone} />
      {isDriving ? <TripMetrics isOnBrand={false} /> : null}
    </Card>
  );
}

function DisabledCard({ cause }: { cause: Exclude<DisabledReason, 'signedOut'> }): ReactNode {
  const { t } = useTranslation();
  const state = cause === 'paused' || cause === 'lowBattery' ? 'paused' : 'off';
  const tone = state === 'paused' ? 'warning' : 'error';
  return (
    <Card className="gap-3">
      <StatusHeading
        icon={state === 'paused' ? CirclePause : ShieldOff}
        tone={tone}
        title={t(`home.status.${state}.title`)}
        subtitle={t(`home.status.${state}.subtitle`)}
      />
      <DetectionBanner cause={cause} tone={tone} />
    </Card>
  );
}

/** Teal only while detection works without a limitation. Otherwise it shows the first cause. */
export function StatusCard(): ReactNode {
  const status = useStoreState('detection', (state) => state.status);
  const isDriving = useStoreState('detection', ({ tripReadout }) => tripReadout !== null);
  const disabledReason = status?.disabledReasons[0];
  const limitation = status?.limitations[0];

  if (!status || disabledReason === 'signedOut') return <LoadingState />;
  if (disabledReason) return <DisabledCard cause={disabledReason} />;
  if (limitation) return <LimitedCard cause={limitation} isDriving={isDriving} />;
  return <WorkingCard isDriving={isDriving} />;
}
