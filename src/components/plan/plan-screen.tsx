import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlans } from '@/hooks/use-billing';
import { useFamily } from '@/hooks/use-family';
import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import type { Schemas } from '@/models';

import { ClaimsRow } from '../claims/claims-row';
import { ListGroup } from '../common/list';
import { QueryContent } from '../common/query-content';
import { Screen } from '../common/screen';
import { MembershipSection } from '../family/membership-section';
import { OwnerSection } from '../family/owner-section';
import { ReceivedInviteCard } from '../family/received-invite-card';
import { CurrentPlanCard } from './current-plan-card';
import { LoadFailureCard } from './load-failure-card';
import { PlanOffers } from './plan-offers';

interface PlanSectionsProps {
  plans: Schemas['Plan'][];
  family: Schemas['Family'];
  ownPlanId: Schemas['PlanId'] | null;
  isEntitled: boolean;
}

/** The offers come last for an entitled user, and first for a user who needs a plan. */
function PlanSections({ plans, family, ownPlanId, isEntitled }: PlanSectionsProps): ReactNode {
  const hasMembers = family.sentInvites.some(({ status }) => status === 'accepted');
  const offers = <PlanOffers plans={plans} ownPlanId={ownPlanId} hasMembers={hasMembers} />;
  return (
    <>
      {family.receivedInvites.map((invite) =>
        invite.status === 'accepted' ? (
          <MembershipSection key={invite.id} invite={invite} />
        ) : (
          <ReceivedInviteCard key={invite.id} invite={invite} />
        ),
      )}
      {isEntitled ? null : offers}
      <OwnerSection family={family} ownsFamilyPlan={ownPlanId === 'family'} />
      <ListGroup>
        <ClaimsRow />
      </ListGroup>
      {isEntitled ? offers : null}
    </>
  );
}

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
      {query.error && !query.data ? (
        <>
          <LoadFailureCard error={query.error} onRetry={query.refetch} />
          <ListGroup>
            <ClaimsRow />
          </ListGroup>
        </>
      ) : (
        <QueryContent query={query}>
          {(data) => (
            <PlanSections
              {...data}
              ownPlanId={ownPlanId}
              isEntitled={entitlement?.active === true}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
