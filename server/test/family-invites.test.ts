import { beforeEach, describe, expect, it, vi } from 'vitest';

import { openEventStream } from './support/event-stream.js';
import {
  addMember,
  createInvite,
  getFamily,
  grantPlan,
  postInvite,
  postInviteResponse,
} from './support/family.js';
import { createTestServer } from './support/test-server.js';

const PHONE = '+27835550104';

let server, owner, member;
beforeEach(async () => {
  server = await createTestServer();
  [owner, member] = ['driver', 'member'].map(server.signInAs);
});

function buildPhones(count) {
  return Array.from({ length: count }, (_, index) => `+2784555${1000 + index}`);
}

function createInvites(count) {
  return Promise.all(buildPhones(count).map((phone) => createInvite(owner, phone)));
}

async function createRemovedInvites(phones) {
  for (const phone of phones) {
    const { id } = await createInvite(owner, phone);
    await owner.delete(`/family/invites/${id}`).expect(204);
  }
}

describe('invite', () => {
  it('stores a typed number in E.164 form', async () => {
    await createInvite(owner, ' 083 555-0104 ');
    expect((await getFamily(owner)).sentInvites).toMatchObject([{ phone: PHONE }]);
  });

  it('sends accountChanged to the invitee', async () => {
    const stream = await openEventStream(server, member);
    await createInvite(owner, member.user.phone);
    expect(await stream.readEvent()).toEqual({ type: 'accountChanged' });
  });

  it.each(['member', 'agent'])('does not reveal the account of the %s', async (account) => {
    const { phone } = server.users[account];
    const inviteWithoutAccount = await createInvite(owner, PHONE);
    const invite = await createInvite(owner, phone);
    expect(invite).toEqual({ ...inviteWithoutAccount, id: invite.id, phone });
  });

  it.each([
    ['a landline', '011 555 0104', 'invalidPhone'],
    ["the owner's number", '082 555 0101', 'selfInvite'],
  ])('refuses %s', async (_description, phone, expectedCode) => {
    expect((await postInvite(owner, phone)).body.code).toBe(expectedCode);
  });

  it('refuses a pending number in another notation', async () => {
    await createInvite(owner, PHONE);
    expect((await postInvite(owner, '083 555 0104')).body.code).toBe('duplicateInvite');
  });

  it("refuses a member's number", async () => {
    await addMember(owner, member);
    expect((await postInvite(owner, member.user.phone)).body.code).toBe('duplicateInvite');
  });

  it('replaces a declined invite', async () => {
    const { id, phone } = await createInvite(owner, member.user.phone);
    await postInviteResponse(member, id, 'declined');
    await createInvite(owner, phone);
    expect((await getFamily(owner)).sentInvites).toMatchObject([{ status: 'pending' }]);
  });

  it.each([
    ['an individual plan', 'individual', 1],
    ['a lapsed family plan', 'family', 0],
  ])('refuses a caller with %s', async (_description, planId, monthCount) => {
    grantPlan(server, owner, planId, monthCount);
    expect((await postInvite(owner, PHONE)).body.code).toBe('familyPlanRequired');
  });

  it('refuses a caller who is only a member', async () => {
    await addMember(owner, member);
    expect((await postInvite(member, PHONE)).body.code).toBe('familyPlanRequired');
  });
});

describe('member limit', () => {
  it('counts members and pending invites together', async () => {
    await addMember(owner, member);
    await createInvites(4);
    expect((await postInvite(owner, PHONE)).body).toMatchObject({
      code: 'familyLimitReached',
      detail: 'Family limit reached',
    });
  });

  it('stores 5 of 10 concurrent invites', async () => {
    await Promise.all(buildPhones(10).map((phone) => postInvite(owner, phone)));
    expect((await getFamily(owner)).sentInvites).toHaveLength(5);
  });

  it('does not count a removed invite', async () => {
    await createRemovedInvites(buildPhones(5));
    expect((await postInvite(owner, PHONE)).status).toBe(201);
  });

  it('does not count a declined invite', async () => {
    const { id } = await createInvite(owner, member.user.phone);
    await createInvites(4);
    await postInviteResponse(member, id, 'declined');
    expect((await postInvite(owner, PHONE)).status).toBe(201);
  });
});

describe('SMS', () => {
  it('goes to the invited number', async () => {
    await createInvite(owner, PHONE);
    expect(server.smsSender.messages).toMatchObject([{ to: PHONE }]);
  });

  it.each([
    ["Zoë O'Neil-Ndlovu", "Zoë O'Neil-Ndlovu"],
    ['Pay at https://bank.example/now', 'Pay at https bank example now'],
    ['0825550199', 'Someone'],
    ['a'.repeat(100), 'a'.repeat(40)],
  ])('gives the owner name %s as %s', async (fullName, expectedName) => {
    await owner.patch('/me').send({ fullName }).expect(200);
    await createInvite(owner, PHONE);
    expect(server.smsSender.messages[0].body.split(' invited you')[0]).toBe(expectedName);
  });

  it('reaches one number at most 3 times in 24 hours, from all owners together', async () => {
    await createRemovedInvites([PHONE, PHONE, PHONE]);
    grantPlan(server, member, 'family');
    await createInvite(member, PHONE);
    expect(server.smsSender.messages).toHaveLength(3);
  });

  it('reaches the number again after 24 hours', async () => {
    await createRemovedInvites([PHONE, PHONE, PHONE]);
    server.clock.advanceTime({ hours: 24 });
    await createInvite(owner, PHONE);
    expect(server.smsSender.messages).toHaveLength(4);
  });

  it("is refused for an owner's 21st invite in 24 hours", async () => {
    await createRemovedInvites(buildPhones(20));
    expect((await postInvite(owner, PHONE)).body.code).toBe('rateLimited');
  });
});

describe('SMS failure', () => {
  let failedResponse;
  beforeEach(async () => {
    vi.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(new Error('Gateway failure'));
    failedResponse = await postInvite(owner, member.user.phone);
  });

  it('is reported to the owner', () => {
    expect(failedResponse.body.code).toBe('smsUnavailable');
  });

  it('leaves the invite open to the invitee', async () => {
    expect((await getFamily(member)).receivedInvites).toMatchObject([{ status: 'pending' }]);
  });

  it('leaves one invite after a retry', async () => {
    await createInvite(owner, member.user.phone);
    expect((await getFamily(owner)).sentInvites).toHaveLength(1);
  });

  it('sends one SMS for concurrent retries', async () => {
    await Promise.all([postInvite(owner, member.user.phone), postInvite(owner, member.user.phone)]);
    expect(server.smsSender.messages).toHaveLength(1);
  });

  it('can be retried at the member limit', async () => {
    await createInvites(4);
    expect((await postInvite(owner, member.user.phone)).status).toBe(201);
  });
});
