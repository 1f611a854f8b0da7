import { addMonths } from 'date-fns/addMonths';

export function postInvite(owner, phone) {
  return owner.post('/family/invites').send({ phone });
}

export async function createInvite(owner, phone) {
  return (await postInvite(owner, phone).expect(201)).body;
}

export function postInviteResponse(invitee, id, status) {
  return invitee.post(`/family/invites/${id}/response`).send({ status });
}

/** Invites `member`, accepts, and returns the invite. */
export async function addMember(owner, member) {
  const { id } = await createInvite(owner, member.user.phone);
  return (await postInviteResponse(member, id, 'accepted').expect(200)).body;
}

/** Grants `client` the plan from now. A `monthCount` of 0 makes it lapse. */
export function grantPlan(server, client, planId, monthCount = 1) {
  const expiresAt = addMonths(server.clock.now(), monthCount);
  server.services.plans.grantPlan(client.user.id, planId, expiresAt);
}

export async function getFamily(client) {
  return (await client.get('/family').expect(200)).body;
}

export async function getEntitlement(client) {
  return (await client.get('/me/entitlement').expect(200)).body;
}
