import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePurchasePlan } from '@/hooks/use-billing';
import { useStoreState } from '@/hooks/use-store-state';
import { formatRand } from '@/lib/money';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';
import { SectionTitle } from '../common/list';
import { PlanOfferCard } from './plan-offer-card';

interface PlanOffersProps {
  plans: Schemas['Plan'][];
  /** The active plan that the user pays for. */
  ownPlanId: Schemas['PlanId'] | null;
  hasMembers: boolean;
}

export function PlanOffers({ plans, ownPlanId, hasMembers }: PlanOffersProps): ReactNode {
  const { t } = useTranslation();
  const purchase = usePurchasePlan();
  const isEntitled = useStoreState('session', ({ entitlement }) => entitlement?.active);
  const [selectedPlan, setSelectedPlan] = useState<Schemas['Plan'] | null>(null);
  const offeredPlans = plans.filter(({ id }) => id !== ownPlanId);

  function startPurchase(planId: Schemas['PlanId']): void {
    setSelectedPlan(null);
    purchase.mutate(planId);
  }

  return (
    <View className="gap-2">
      <SectionTitle title={t(ownPlanId ? 'plan.offers.changeTitle' : 'plan.offers.chooseTitle')} />
      <View className="gap-3">
        {offeredPlans.map((plan) => (
          <PlanOfferCard
            key={plan.id}
            plan={plan}
            purchase={purchase}
            buttonVariant={isEntitled ? 'secondary' : 'primary'}
            onSelect={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      {selectedPlan ? (
        <ConfirmSheet
          title={t('plan.purchase.title', { plan: t(`plan.names.${selectedPlan.id}`) })}
          message={t(ownPlanId ? 'plan.purchase.changeMessage' : 'plan.purchase.message')}
          confirmLabel={t('plan.purchase.confirm', {
            price: formatRand(selectedPlan.monthlyPriceCents),
          })}
          onConfirm={() => startPurchase(selectedPlan.id)}
          onClose={() => setSelectedPlan(null)}
        >
          {ownPlanId === 'family' && hasMembers ? (
            <Banner tone="warning" message={t('plan.purchase.membersWarning')} />
          ) : null}
        </ConfirmSheet>
      ) : null}
    </View>
  );
}
