import { beforeEach, describe, expect, it } from 'vitest';

import { openEventStream } from './support/event-stream.js';
import { addMember, getEntitlement, grantPlan } from './support/family.js';
import { createTestServer } from './support/test-server.js';

let server, owner, member;
beforeEach(async () => {
  server = await createTestServer();
  [owner, member] = ['driver', 'member'].map(server.signInAs);
});

it('lists both plans with their prices', async () => {
  expect((await member.get('/plans')).body).toMatchObject([
    { id: 'individual', monthlyPriceCents: 4900 },
    { id: 'family', monthlyPriceCents: 12_900 },
  ]);
});

describe('own plan', () => {
  it('is inactive before the first grant', async () => {
    expect(await getEntitlement(member)).toMatchObject({ active: false, inactiveReason: 'noPlan' });
  });

  it('is active until expiresAt', async () => {
    server.clock.setTime('2027-02-08T11:59:59.999Z');
    expect(await getEntitlement(owner)).toMatchObject({ planId: 'family', active: true });
  });

  it('lapses at expiresAt', async () => {
    server.clock.setTime('2027-02-08T12:00:00.000Z');
    expect(await getEntitlement(owner)).toMatchObject({
      active: false,
      benefits: [],
      inactiveReason: 'planLapsed',
    });
  });

  it('is replaced by a later grant', async () => {
    grantPlan(server, owner, 'individual');
    expect((await getEntitlement(owner)).planId).toBe('individual');
  });

  it('does not apply to a time before the grant', () => {
    const earlierTime = server.clock.now();
    server.clock.advanceTime({ minutes: 1 });
    grantPlan(server, member, 'individual');
    expect(server.services.plans.getEntitlement(member.user.id, earlierTime).active).toBe(false);
  });
});

describe('family member', () => {
  let invite;
  beforeEach(async () => {
    invite = await addMember(owner, member);
  });

  async function removeMemberLater() {
    server.clock.advanceTime({ minutes: 1 });
    await owner.delete(`/family/invites/${invite.id}`).expect(204);
  }

  it("has the owner's plan without the right to extend it", async () => {
    expect(await getEntitlement(member)).toEqual({
      planId: 'family',
      active: true,
      expiresAt: '2027-02-08T12:00:00.000Z',
      benefits: ['emergencyAssistance', 'medicalId', 'claims'],
      isFamilyMember: true,
      inactiveReason: null,
    });
  });

  it("is inactive after the owner's plan lapses", async () => {
    server.clock.advanceTime({ months: 1 });
    expect((await getEntitlement(member)).inactiveReason).toBe('familyPlanEnded');
  });

  it('is inactive after the owner changes to the individual plan', async () => {
    grantPlan(server, owner, 'individual');
    expect((await getEntitlement(member)).inactiveReason).toBe('familyPlanEnded');
  });

  it('is active again after the owner renews', async () => {
    server.clock.advanceTime({ months: 2 });
    grantPlan(server, owner, 'family');
    expect((await getEntitlement(member)).active).toBe(true);
  });

  it('is inactive after removal', async () => {
    await removeMemberLater();
    expect((await getEntitlement(member)).inactiveReason).toBe('removedFromFamily');
  });

  it('stays active for a time before the removal', async () => {
    const earlierTime = server.clock.now();
    await removeMemberLater();
    expect(server.services.plans.getEntitlement(member.user.id, earlierTime).active).toBe(true);
  });

  it('keeps an own plan after removal', async () => {
    grantPlan(server, member, 'individual');
    await removeMemberLater();
    expect(await getEntitlement(member)).toMatchObject({ planId: 'individual', active: true });
  });

  it('falls back to the family plan when an own plan lapses', async () => {
    grantPlan(server, member, 'individual', 0);
    expect(await getEntitlement(member)).toMatchObject({ active: true, isFamilyMember: true });
  });

  it('reports the removal when an own plan lapsed before it', async () => {
    grantPlan(server, member, 'individual', 0);
    await removeMemberLater();
    expect((await getEntitlement(member)).inactiveReason).toBe('removedFromFamily');
  });

  it('reports the lapse when an own plan lapsed after the removal', async () => {
    grantPlan(server, member, 'individual');
    await removeMemberLater();
    server.clock.advanceTime({ months: 1 });
    expect((await getEntitlement(member)).inactiveReason).toBe('planLapsed');
  });

  it("receives accountChanged when the owner's plan changes", async () => {
    const stream = await openEventStream(server, member);
    grantPlan(server, owner, 'individual');
    expect(await stream.readEvent()).toEqual({ type: 'accountChanged' });
  });
});
