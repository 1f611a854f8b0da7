import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/lib/format';
import { formatRand } from '@/lib/money';
import type { Schemas } from '@/models';

import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { Text } from '../ui/text';
import { BenefitList } from './benefit-list';

type Entitlement = Schemas['Entitlement'];

interface ActiveCardProps {
  entitlement: Entitlement;
  /** The plan that the user pays for, once the catalogue has loaded. */
  ownPlan: Schemas['Plan'] | undefined;
}

function ActiveCard({ entitlement, ownPlan }: ActiveCardProps): ReactNode {
  const { t } = useTranslation();
  const { planId, expiresAt, benefits } = entitlement;
  const details = [
    ownPlan && t('plan.monthlyPrice', { price: formatRand(ownPlan.monthlyPriceCents) }),
    expiresAt && t('plan.renewal', { date: formatDate(expiresAt) }),
  ];
  return (
    <Card className="gap-4 border-brand bg-brand">
      <View aria-live="polite" className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="heading" color="white" className="flex-1">
            {planId ? t(`plan.names.${planId}`) : null}
          </Text>
          <Badge label={t('plan.active')} tone="brand" />
        </View>
        <Text variant="caption" color="brand-muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <BenefitList benefits={benefits} isOnBrand />
    </Card>
  );
}

function InactiveCard({ entitlement }: { entitlement: Entitlement | null }): ReactNode {
  const { t } = useTranslation();
  const reason = entitlement?.inactiveReason ?? 'unknown';
  const date = entitlement?.expiresAt ? formatDate(entitlement.expiresAt) : undefined;
  return (
    <Card aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={ShieldOff} tone="error" />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`plan.inactive.${reason}.title`)}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t(`plan.inactive.${reason}.message`, { date })} {t('plan.inactive.consequence')}
      </Text>
    </Card>
  );
}

interface CurrentPlanCardProps extends Pick<ActiveCardProps, 'ownPlan'> {
  entitlement: Entitlement | null;
}

export function CurrentPlanCard({ entitlement, ownPlan }: CurrentPlanCardProps): ReactNode {
  return entitlement?.active ? (
    <ActiveCard entitlement={entitlement} ownPlan={ownPlan} />
  ) : (
    <InactiveCard entitlement={entitlement} />
  );
}
