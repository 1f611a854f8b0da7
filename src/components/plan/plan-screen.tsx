import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlans } from '@/hooks/use-billing';
import { useFamily } from '@/hooks/use-family';
import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';

import { QueryContent } from '../common/query-content';
import { Screen } from '../common/screen';
import { MembershipSection } from '../family/membership-section';
import { OwnerSection } from '../family/owner-section';
import { ReceivedInviteCard } from '../family/received-invite-card';
import { CurrentPlanCard } from './current-plan-card';
import { PlanOffers } from './plan-offers';
import { RestorePurchase } from './restore-purchase';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const entitlement = useStoreState('session', (state) => state.entitlement);
  const plansQuery = usePlans();
  const familyQuery = useFamily();
  const plans = plansQuery.data;
  const family = familyQuery.data;
  const query = {
    data: plans && family && { plans, family },
    error: plansQuery.error ?? familyQuery.error,
    refetch: () =>
      Promise.all([session.refreshAccount(), plansQuery.refetch(), familyQuery.refetch()]),
  };
  const ownPlanId = entitlement?.active && !entitlement.isFamilyMember ? entitlement.planId : null;

  return (
    // The key resets the scroll position after a purchase, which brings the new plan into view.
    <Screen key={ownPlanId} title={t('common.tabs.plan')} onRefresh={query.refetch}>
      <CurrentPlanCard
        entitlement={entitlement}
        ownPlan={plans?.find(({ id }) => id === ownPlanId)}
      />
      <QueryContent query={query}>
        {(data) => (
          <>
            {data.family.receivedInvites.map((invite) =>
              invite.status === 'accepted' ? (
                <MembershipSection key={invite.id} invite={invite} />
              ) : (
                <ReceivedInviteCard key={invite.id} invite={invite} />
              ),
            )}
            <OwnerSection family={data.family} ownsFamilyPlan={ownPlanId === 'family'} />
            <PlanOffers
              plans={data.plans}
              ownPlanId={ownPlanId}
              hasMembers={data.family.sentInvites.some(({ status }) => status === 'accepted')}
            />
            <RestorePurchase />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
