import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildJpeg, createDraft, postDocument, putStatus } from './claims.js';
import { addMember, createInvite, grantPlan } from './family.js';
import { applyActions, postAction, uploadAssignedIncident } from './incidents.js';

/** Values that only the account of createPopulatedAccount has. */
export const PERSONAL_DATA = {
  phone: '+27845550777',
  fullName: 'Zoë Mahlangu-Botha',
  pushToken: 'push-token-of-zoe',
  idNumber: '9001015009086',
  allergy: 'Sulfonamides',
  medicalAidNumber: 'KH-204881937',
  medicalNotes: 'Wears contact lenses',
  contactName: 'Sipho Mahlangu',
  contactPhone: '+27845550778',
  inviteePhone: '+27845550779',
  routeLat: -26.10731,
  crashLat: -25.99471,
  crashLng: 28.12634,
  address: '14 Acacia Lane, Midrand',
  dispatchNotes: 'Trapped in a red Polo',
  closingNotes: 'Her brother drives her to hospital',
  statusNote: 'Spoke to her employer',
  handlerNote: 'Bank statement received',
  documentText: 'Scan of an identity card',
};

async function addProfile(server, client) {
  const { phone, fullName, pushToken, idNumber, medicalAidNumber } = PERSONAL_DATA;
  const { allergy, medicalNotes, contactName, contactPhone } = PERSONAL_DATA;
  const device = { platform: 'android', token: pushToken };
  const medicalId = {
    hasConsented: true,
    idNumber,
    medicalAidNumber,
    allergies: [allergy],
    notes: medicalNotes,
    contacts: [{ name: contactName, phone: contactPhone, relation: 'Brother' }],
  };
  await client.patch('/me').send({ fullName }).expect(200);
  await client.put('/auth/sessions/current/push-token').send(device).expect(204);
  await client.put('/me/medical-id').send(medicalId).expect(200);
  await server.anonymous.post('/auth/codes').send({ phone });
}

/** Requires a client with no plan, whose incident can be closed without a dispatch. */
async function addUndispatchedIncident(client, agent) {
  const { id } = await uploadAssignedIncident(client, agent, { type: 'button' });
  await applyActions(agent, id, ['markAnswered', 'markConfirmed']);
  const notes = PERSONAL_DATA.closingNotes;
  return (await postAction(agent, id, 'closeWithoutDispatch', { notes })).body;
}

async function addDispatchedIncident(client, agent) {
  const { crashLat: lat, crashLng: lng, address, dispatchNotes } = PERSONAL_DATA;
  const upload = { lat, lng, peakG: 14.2, speedBeforeKmh: 87 };
  const { id } = await uploadAssignedIncident(client, agent, upload);
  await client.put(`/incidents/${id}/address`).send({ address }).expect(200);
  await agent.get(`/incidents/${id}/medical-id`).expect(200);
  await applyActions(agent, id, ['call', 'markConfirmed']);
  await postAction(agent, id, 'dispatch', { notes: dispatchNotes });
  return applyActions(agent, id, ['close']);
}

/** The client is a former member and an invitee of `driver`, and the owner of `member`. */
async function addFamilies(server, client) {
  const [otherOwner, member] = ['driver', 'member'].map(server.signInAs);
  const formerInvite = await addMember(otherOwner, client);
  await client.delete(`/family/invites/${formerInvite.id}`).expect(204);
  await createInvite(otherOwner, PERSONAL_DATA.phone);
  grantPlan(server, client, 'family');
  await addMember(client, member);
  await createInvite(client, PERSONAL_DATA.inviteePhone);
}

async function addTrip(client, incidentId) {
  const trip = {
    startedAt: '2027-01-08T11:30:00.000Z',
    endedAt: '2027-01-08T12:00:00.000Z',
    distanceKm: 23.4,
    maxSpeedKmh: 112,
    route: [{ lat: PERSONAL_DATA.routeLat, lng: 28.05 }],
    incidentId,
  };
  await client.put(`/trips/${randomUUID()}`).send(trip).expect(200);
}

async function addDraftWithDocument(client, incidentId = null) {
  const place = `N1 km 12.5, ${PERSONAL_DATA.crashLat}, ${PERSONAL_DATA.crashLng}`;
  const draft = await createDraft(client, { incidentId, place });
  const content = Buffer.concat([buildJpeg(), Buffer.from(PERSONAL_DATA.documentText)]);
  await postDocument(client, draft.id, content).expect(201);
  return draft;
}

async function addClaimInReview(client, handler, incidentId) {
  const { id } = await addDraftWithDocument(client, incidentId);
  const { body: claim } = await client.post(`/claims/${id}/submission`).expect(200);
  await putStatus(handler, claim, 'inReview', PERSONAL_DATA.statusNote).expect(200);
  await handler.post(`/claims/${id}/notes`).send({ note: PERSONAL_DATA.handlerNote });
  return (await handler.get(`/claims/${id}`)).body;
}

/** Creates an account that has used every feature. The records are as the staff see them. */
export async function createPopulatedAccount(server) {
  const accounts = [PERSONAL_DATA.phone, 'agent', 'claimsHandler'];
  const [client, agent, handler] = accounts.map(server.signInAs);
  await addProfile(server, client);
  const undispatchedIncident = await addUndispatchedIncident(client, agent);
  await addFamilies(server, client);
  const incident = await addDispatchedIncident(client, agent);
  await addTrip(client, incident.id);
  await addDraftWithDocument(client);
  const claim = await addClaimInReview(client, handler, incident.id);
  return { client, incident, undispatchedIncident, claim };
}

/** Returns the rows of every table by table name, including tables of later migrations. */
export function readTables(database) {
  const tableNames = database
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((name) => [name, database.prepare(`SELECT * FROM ${name}`).all()]),
  );
}

/** Returns the concatenated content of the files in `directory`. */
export function readFiles(directory) {
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}
