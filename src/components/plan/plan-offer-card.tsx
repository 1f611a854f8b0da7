import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PurchaseMutation } from '@/hooks/use-billing';
import { formatRand } from '@/lib/money';
import type { Schemas } from '@/models';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { BenefitList } from './benefit-list';

interface PlanOfferCardProps {
  plan: Schemas['Plan'];
  /** Shared by all cards, so that one purchase runs at a time. */
  purchase: PurchaseMutation;
  isRenewal: boolean;
  buttonVariant: 'primary' | 'secondary';
  onSelect(): void;
}

export function PlanOfferCard(props: PlanOfferCardProps): ReactNode {
  const { plan, purchase, isRenewal, buttonVariant, onSelect } = props;
  const { t } = useTranslation();
  const name = t(`plan.names.${plan.id}`);
  const isPurchasing = purchase.isPending && purchase.variables === plan.id;
  const offerLabel = t(isRenewal ? 'plan.offers.renew' : 'plan.offers.select', { plan: name });
  return (
    <Card className="gap-4">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t(`plan.offers.audience.${plan.id}`)}
          </Text>
        </View>
        <View accessible className="items-end">
          <Text variant="heading" weight="bold" color="primary">
            {formatRand(plan.monthlyPriceCents)}
          </Text>
          <Text variant="caption" color="muted">
            {t('plan.offers.period')}
          </Text>
        </View>
      </View>
      <BenefitList benefits={plan.benefits} />
      <Button
        label={isPurchasing ? t('plan.offers.pending') : offerLabel}
        variant={buttonVariant}
        isLoading={isPurchasing}
        isDisabled={purchase.isPending && !isPurchasing}
        accessibilityHint={purchase.isPending ? t('plan.purchase.pending') : undefined}
        onPress={onSelect}
      />
    </Card>
  );
}
