import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePurchasePlan } from '@/hooks/use-billing';
import { useStoreState } from '@/hooks/use-store-state';
import type { Schemas } from '@/models';

import { SectionTitle } from '../common/list';
import { PlanOfferCard } from './plan-offer-card';
import { PurchaseSheet } from './purchase-sheet';
import { RestorePurchase } from './restore-purchase';

interface PlanOffersProps {
  plans: Schemas['Plan'][];
  /** The active plan that the user pays for. */
  ownPlanId: Schemas['PlanId'] | null;
  hasMembers: boolean;
}

export function PlanOffers({ plans, ownPlanId, hasMembers }: PlanOffersProps): ReactNode {
  const { t } = useTranslation();
  const purchase = usePurchasePlan();
  const entitlement = useStoreState('session', (state) => state.entitlement);
  const [selectedPlan, setSelectedPlan] = useState<Schemas['Plan'] | null>(null);
  const lapsedPlanId = entitlement?.inactiveReason === 'planLapsed' ? entitlement.planId : null;
  const offeredPlans = [
    ...plans.filter(({ id }) => id === lapsedPlanId),
    ...plans.filter(({ id }) => id !== lapsedPlanId && id !== ownPlanId),
  ];

  function openSheet(plan: Schemas['Plan']): void {
    purchase.reset();
    setSelectedPlan(plan);
  }

  function startPurchase(plan: Schemas['Plan']): void {
    purchase.mutate(plan.id, {
      onSuccess: () => setSelectedPlan(null),
      // The user may have closed the sheet during a slow payment.
      onError: () => setSelectedPlan(plan),
    });
  }

  return (
    <View className="gap-2">
      <SectionTitle
        title={t(entitlement?.active ? 'plan.offers.changeTitle' : 'plan.offers.chooseTitle')}
      />
      <View className="gap-3">
        {offeredPlans.map((plan) => (
          <PlanOfferCard
            key={plan.id}
            plan={plan}
            purchase={purchase}
            isRenewal={plan.id === lapsedPlanId}
            buttonVariant={entitlement?.active ? 'secondary' : 'primary'}
            onSelect={() => openSheet(plan)}
          />
        ))}
      </View>
      <RestorePurchase />
      {selectedPlan ? (
        <PurchaseSheet
          plan={selectedPlan}
          purchase={purchase}
          replacesPlan={ownPlanId !== null}
          affectsMembers={ownPlanId === 'family' && hasMembers}
          onConfirm={() => startPurchase(selectedPlan)}
          onClose={() => setSelectedPlan(null)}
        />
      ) : null}
    </View>
  );
}
