import { randomUUID } from 'node:crypto';

import { buildUser } from './builders';

const SHARED_BENEFITS = ['emergencyAssistance', 'medicalId', 'claims'];

export const PLANS = [
  { id: 'individual', monthlyPriceCents: 4950, benefits: SHARED_BENEFITS },
  { id: 'family', monthlyPriceCents: 12_900, benefits: [...SHARED_BENEFITS, 'familyCover'] },
];

/** A pending invite from the default user. */
export function buildInvite(overrides = {}) {
  const { id: ownerId, fullName: ownerName } = buildUser();
  return {
    id: randomUUID(),
    ownerId,
    ownerName,
    phone: '+27825550103',
    memberName: null,
    status: 'pending',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAcceptedInvite() {
  return buildInvite({ status: 'accepted', memberName: 'Lerato Mokoena' });
}

export function buildFamily(overrides = {}) {
  return { memberLimit: 5, sentInvites: [], receivedInvites: [], ...overrides };
}
