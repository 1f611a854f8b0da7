import { isAfter } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import type { Schemas } from '../../models.js';
import type { EventService } from '../events/service.js';
import { PLAN_CATALOGUE } from './catalogue.js';
import { createPlanRepository, type Subscription } from './repository.js';

type Entitlement = Schemas['Entitlement'];

export interface PlanService {
  /** Decides the entitlement at `time` (default: now), for every feature. */
  getEntitlement(userId: string, time?: Date): Entitlement;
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
  const { benefits } = PLAN_CATALOGUE[subscription.planId];
  return { ...subscription, active: true, benefits, isFamilyMember, inactiveReason: null };
}

export function createPlanService(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  events: EventService,
): PlanService {
  const plans = createPlanRepository(database);

  function findOwnEntitlement(userId: string, time: Date): Entitlement | undefined {
    const subscription = plans.findSubscription(userId, time);
    if (!subscription) {
      return undefined;
    }
    return isAfter(subscription.expiresAt, time)
      ? toActiveEntitlement(subscription, false)
      : { ...NO_ENTITLEMENT, ...subscription, inactiveReason: 'planLapsed' };
  }

  function findFamilyEntitlement(userId: string, time: Date): Entitlement | undefined {
    const membership = plans.findMembership(userId, time);
    if (!membership) {
      return undefined;
    }
    const { ownerId, endedAt } = membership;
    if (ownerId === null || (endedAt !== null && !isAfter(endedAt, time))) {
      return { ...NO_ENTITLEMENT, inactiveReason: 'removedFromFamily' };
    }
    const subscription = plans.findSubscription(ownerId, time);
    return subscription?.planId === 'family' && isAfter(subscription.expiresAt, time)
      ? toActiveEntitlement(subscription, true)
      : { ...NO_ENTITLEMENT, isFamilyMember: true, inactiveReason: 'familyPlanEnded' };
  }

  return {
    getEntitlement(userId, time = clock.now()) {
      const ownEntitlement = findOwnEntitlement(userId, time);
      if (ownEntitlement?.active) {
        return ownEntitlement;
      }
      const familyEntitlement = findFamilyEntitlement(userId, time);
      if (familyEntitlement?.isFamilyMember) {
        return familyEntitlement;
      }
      return ownEntitlement ?? familyEntitlement ?? NO_ENTITLEMENT;
    },
    grantPlan(userId, planId, expiresAt) {
      plans.insertSubscription(userId, { planId, expiresAt: expiresAt.toISOString() }, clock.now());
      for (const affectedUserId of [userId, ...plans.listMemberIds(userId)]) {
        events.publishToUser(affectedUserId, { type: 'accountChanged' });
      }
    },
  };
}
