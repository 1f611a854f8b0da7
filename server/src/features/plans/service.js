import { isAfter } from 'date-fns';
import { PLAN_CATALOGUE } from './catalogue.js';
import { createPlanRepository } from './repository.js';
const NO_ENTITLEMENT = {
    planId: null,
    active: false,
    expiresAt: null,
    benefits: [],
    isFamilyMember: false,
    inactiveReason: 'noPlan',
};
function toActiveEntitlement(subscription, isFamilyMember) {
    // A member cannot extend the owner's plan to further members.
    const benefits = PLAN_CATALOGUE[subscription.planId].benefits.filter((benefit) => benefit !== 'familyCover' || !isFamilyMember);
    return { ...subscription, active: true, benefits, isFamilyMember, inactiveReason: null };
}
/** Of a lapsed subscription and an ended membership, the later one gives inactiveReason. */
function toInactiveEntitlement(subscription, membership) {
    const endedAt = membership?.endedAt;
    if (endedAt && (!subscription || isAfter(endedAt, subscription.expiresAt))) {
        return { ...NO_ENTITLEMENT, inactiveReason: 'removedFromFamily' };
    }
    return subscription
        ? { ...NO_ENTITLEMENT, ...subscription, inactiveReason: 'planLapsed' }
        : NO_ENTITLEMENT;
}
export function createPlanService({ database, clock }, events) {
    const plans = createPlanRepository(database);
    function getMemberEntitlement(ownerId, time) {
        const subscription = plans.findSubscription(ownerId, time);
        return subscription?.planId === 'family' && isAfter(subscription.expiresAt, time)
            ? toActiveEntitlement(subscription, true)
            : { ...NO_ENTITLEMENT, isFamilyMember: true, inactiveReason: 'familyPlanEnded' };
    }
    function getEntitlement(userId, time = clock.now()) {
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
