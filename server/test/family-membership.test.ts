import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { openEventStream } from './support/event-stream.js';
import {
  createInvite,
  getEntitlement,
  getFamily,
  grantPlan,
  postInviteResponse,
} from './support/family.js';
import { uploadIncident } from './support/incidents.js';
import { createTestServer, START_TIME } from './support/test-server.js';

const ACCOUNT_CHANGED = { type: 'accountChanged' };

let server, owner, member, otherOwner, invite;
beforeEach(async () => {
  server = await createTestServer();
  [owner, member, otherOwner] = ['driver', 'member', 'driverWithoutPlan'].map(server.signInAs);
  grantPlan(server, otherOwner, 'family');
  invite = await createInvite(owner, member.user.phone);
});

function acceptInvite({ id } = invite, client = member) {
  return postInviteResponse(client, id, 'accepted');
}

function deleteInvite(client) {
  return client.delete(`/family/invites/${invite.id}`);
}

/** Returns the next event of the owner and of the member after `sendRequest`. */
async function readEventsAfter(sendRequest) {
  const streams = await Promise.all([owner, member].map((user) => openEventStream(server, user)));
  await sendRequest();
  return Promise.all(streams.map((stream) => stream.readEvent()));
}

describe('pending invite', () => {
  it('names the owner to the invitee', async () => {
    const { receivedInvites } = await getFamily(member);
    expect(receivedInvites).toMatchObject([{ ownerName: 'Thandi Mokoena' }]);
  });

  it('reaches an account that is created later', async () => {
    const { id, phone } = await createInvite(owner, '+27835550104');
    expect((await getFamily(server.signInAs(phone))).receivedInvites).toMatchObject([{ id }]);
  });

  it('gives no entitlement', async () => {
    expect((await getEntitlement(member)).active).toBe(false);
  });

  it("is hidden from the invitee after the owner's plan lapses", async () => {
    grantPlan(server, owner, 'family', 0);
    expect((await getFamily(member)).receivedInvites).toEqual([]);
  });
});

describe('acceptance', () => {
  it('sets the role and planOwnerId', async () => {
    await acceptInvite();
    const user = (await member.get('/me')).body;
    expect(user).toMatchObject({ role: 'family', planOwnerId: owner.user.id });
  });

  it("shows the owner the member's name", async () => {
    await acceptInvite();
    expect((await getFamily(owner)).sentInvites).toMatchObject([{ memberName: 'Lerato Mokoena' }]);
  });

  it("does not show the owner the member's incident", async () => {
    await acceptInvite();
    const { id } = await uploadIncident(member);
    expect((await owner.get(`/incidents/${id}`)).status).toBe(404);
  });

  it("does not show the owner the member's trip", async () => {
    await acceptInvite();
    const tripUrl = `/trips/${randomUUID()}`;
    const times = { startedAt: START_TIME, endedAt: START_TIME };
    const trip = { ...times, distanceKm: 1, maxSpeedKmh: 60, route: [], incidentId: null };
    await member.put(tripUrl).send(trip).expect(200);
    expect((await owner.get(tripUrl)).status).toBe(404);
  });

  it("does not show the owner the member's medical ID during an incident", async () => {
    await acceptInvite();
    const { id } = await uploadIncident(member);
    expect((await owner.get(`/incidents/${id}/medical-id`)).status).toBe(403);
  });

  it('sends accountChanged to both sides', async () => {
    expect(await readEventsAfter(acceptInvite)).toEqual([ACCOUNT_CHANGED, ACCOUNT_CHANGED]);
  });

  it('returns 404 to a caller who is not the invitee', async () => {
    expect((await acceptInvite(invite, owner)).status).toBe(404);
  });

  it('returns 404 for a removed invite', async () => {
    await deleteInvite(owner);
    expect((await acceptInvite()).status).toBe(404);
  });

  it("is refused after the owner's plan lapses", async () => {
    grantPlan(server, owner, 'family', 0);
    expect((await acceptInvite()).body.code).toBe('inviteNotPending');
  });

  it('is refused for a member of another family', async () => {
    await acceptInvite(await createInvite(otherOwner, member.user.phone));
    expect((await acceptInvite()).body.code).toBe('alreadyInFamily');
  });

  it('is refused for the owner of another family', async () => {
    const ownerInvite = await createInvite(otherOwner, owner.user.phone);
    expect((await acceptInvite(ownerInvite, owner)).body.code).toBe('alreadyInFamily');
  });

  it('succeeds for one of two concurrent invites', async () => {
    const otherInvite = await createInvite(otherOwner, member.user.phone);
    const responses = await Promise.all([acceptInvite(), acceptInvite(otherInvite)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('declined invite', () => {
  beforeEach(async () => {
    await postInviteResponse(member, invite.id, 'declined').expect(200);
  });

  it("is shown to the owner without the invitee's name", async () => {
    const { sentInvites } = await getFamily(owner);
    expect(sentInvites).toMatchObject([{ status: 'declined', memberName: null }]);
  });

  it('is hidden from the invitee', async () => {
    expect((await getFamily(member)).receivedInvites).toEqual([]);
  });

  it('cannot be accepted', async () => {
    expect((await acceptInvite()).body.code).toBe('inviteNotPending');
  });
});

describe('removal', () => {
  beforeEach(async () => {
    await acceptInvite().expect(200);
  });

  it('resets the role and planOwnerId', async () => {
    await deleteInvite(owner);
    expect((await member.get('/me')).body).toMatchObject({ role: 'driver', planOwnerId: null });
  });

  it('sends accountChanged to both sides', async () => {
    const events = await readEventsAfter(() => deleteInvite(owner));
    expect(events).toEqual([ACCOUNT_CHANGED, ACCOUNT_CHANGED]);
  });

  it('lets a member who left join another family', async () => {
    await deleteInvite(member).expect(204);
    const otherInvite = await createInvite(otherOwner, member.user.phone);
    expect((await acceptInvite(otherInvite)).status).toBe(200);
  });

  it('returns 404 to a caller outside the family', async () => {
    expect((await deleteInvite(otherOwner)).status).toBe(404);
  });

  it("of another owner's pending invite keeps the membership", async () => {
    const { id } = await createInvite(otherOwner, member.user.phone);
    await otherOwner.delete(`/family/invites/${id}`).expect(204);
    expect((await getEntitlement(member)).active).toBe(true);
  });
});
