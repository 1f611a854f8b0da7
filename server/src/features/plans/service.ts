import { isAfter } from 'date-fns/isAfter';

import type { Dependencies } from '../../dependencies.js';
import type { Schemas } from '../../models.js';
import type { EventService } from '../events/service.js';
import { PLAN_CATALOGUE } from './catalogue.js';
import { createPlanRepository, type Membership, type Subscription } from './repository.js';

type Entitlement = Schemas['Entitlement'];

export interface PlanService {
  /** Decides the entitlement at `time` (default: now), for every feature. */
  getEntitlement(userId: string, time?: Date): Entitlement;
  /** Whether the user's entitlement now extends to family members. */
  ownsFamilyPlan(userId: string): boolean;
  /** Replaces the user's plan. An `expiresAt` that has passed makes it lapse. */
  grantPlan(userId: string, planId: Schemas['PlanId'], expiresAt: Date): void;
}

const NO_ENTITLEMENT: Entitlement = {
  planId: null,
  active: false,
  expiresAt: null,
  benefits: [],
  isFamilyMember: false,
  inactiveReason: 'noPlan',
};

function toActiveEntitlement(subscription: Subscription, isFamilyMember: boolean): Entitlement {
  // A member cannot extend the owner's plan to further members.
  const benefits = PLAN_CATALOGUE[subscription.planId].benefits.filter(
    (benefit) => benefit !== 'familyCover' || !isFamilyMember,
  );
  return { ...subscription, active: true, benefits, isFamilyMember, inactiveReason: null };
}

/** Of a lapsed subscription and an ended membership, the later one gives inactiveReason. */
function toInactiveEntitlement(subscription?: Subscription, membership?: Membership): Entitlement {
  const endedAt = membership?.endedAt;
  if (endedAt && (!subscription || isAfter(endedAt, subscription.expiresAt))) {
    return { ...NO_ENTITLEMENT, inactiveReason: 'removedFromFamily' };
  }
  return subscription
    ? { ...NO_ENTITLEMENT, ...subscription, inactiveReason: 'planLapsed' }
    : NO_ENTITLEMENT;
}

export function createPlanService(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  events: EventService,
): PlanService {
  const plans = createPlanRepository(database);

  function getMemberEntitlement(ownerId: string, time: Date): Entitlement {
    const subscription = plans.findSubscription(ownerId, time);
    return subscription?.planId === 'family' && isAfter(subscription.expiresAt, time)
      ? toActiveEntitlement(subscription, true)
      : { ...NO_ENTITLEMENT, isFamilyMember: true, inactiveReason: 'familyPlanEnded' };
  }

  function getEntitlement(userId: string, time = clock.now()): Entitlement {
    const subscription = plans.findSubscription(userId, time);
    if (subscription && isAfter(subscription.expiresAt, time)) {
      return toActiveEntitlement(subscription, false);
    }
    const membership = plans.findMembership(userId, time);
    if (membership?.ownerId && (membership.endedAt === null || isAfter(membership.endedAt, time))) {
      return getMemberEntitlement(membership.ownerId, time);
    }
    return toInactiveEntitlement(subscription, membership);
  }

  return {
    getEntitlement,
    ownsFamilyPlan: (userId) => getEntitlement(userId).benefits.includes('familyCover'),
    grantPlan(userId, planId, expiresAt) {
      plans.insertSubscription(userId, { planId, expiresAt: expiresAt.toISOString() }, clock.now());
      for (const affectedUserId of [userId, ...plans.listMemberIds(userId)]) {
        events.publishToUser(affectedUserId, { type: 'accountChanged' });
      }
    },
  };
}
