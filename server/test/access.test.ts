import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildClaimInput, buildJpeg, createDraft, postDocument } from './support/claims.js';
import { addMember, createInvite, grantPlan } from './support/family.js';
import { buildUpload, uploadIncident } from './support/incidents.js';
import { OPERATIONS } from './support/openapi.js';
import { createTestServer, START_TIME } from './support/test-server.js';

const PUBLIC_OPERATION_IDS = ['getHealth', 'requestCode', 'createSession'];
const PRIVATE_OPERATIONS = OPERATIONS.filter(
  ({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId),
);

// Valid bodies, so that only the ownership check can refuse a request. An operation that lacks
// one here gets a 400 and fails the test.
const BODIES = {
  respondToInvite: { status: 'accepted' },
  putTrip: {
    startedAt: START_TIME,
    endedAt: START_TIME,
    distanceKm: 1,
    maxSpeedKmh: 40,
    route: [],
    incidentId: null,
  },
  putIncident: buildUpload(),
  putIncidentAddress: { address: 'N1 at New Road' },
  updateClaim: buildClaimInput(),
};

let server, resourceIds;
beforeEach(async () => {
  server = await createTestServer();
  const owner = server.signInAs('driver');
  await addMember(owner, server.signInAs('member'));
  const claim = await createDraft(owner);
  // The value of the path parameter that follows each path segment.
  resourceIds = {
    invites: (await createInvite(owner, '+27835550400')).id,
    trips: (await owner.put(`/trips/${randomUUID()}`).send(BODIES.putTrip).expect(200)).body.id,
    incidents: (await uploadIncident(owner)).id,
    claims: claim.id,
    documents: (await postDocument(owner, claim.id).expect(201)).body.id,
    'claims-board': 'submitted',
  };
});

function callOperation(client, { operationId, method, path, requestBody }) {
  const url = path.replace(/([\w-]+)\/\{\w+\}/g, (_match, name) => `${name}/${resourceIds[name]}`);
  return requestBody?.content['multipart/form-data']
    ? client[method](url).attach('file', buildJpeg(), 'photo.jpg')
    : client[method](url).send(BODIES[operationId]);
}

/** Calls each operation and describes those whose status is not one of `expectedStatuses`. */
async function listUnexpectedResponses(client, operations, expectedStatuses) {
  expect(operations).not.toEqual([]);
  const descriptions = [];
  for (const operation of operations) {
    const { status } = await callOperation(client, operation);
    if (!expectedStatuses.includes(status)) {
      descriptions.push(`${operation.operationId} returned ${status}`);
    }
  }
  return descriptions;
}

it('returns 401 to an anonymous caller of every private operation', async () => {
  expect(await listUnexpectedResponses(server.anonymous, PRIVATE_OPERATIONS, [401])).toEqual([]);
});

it('returns 401 for a revoked token on every private operation', async () => {
  const driver = server.signInAs('driver');
  await driver.delete('/auth/sessions/current').expect(204);
  expect(await listUnexpectedResponses(driver, PRIVATE_OPERATIONS, [401])).toEqual([]);
});

it.each(['driver', 'member', 'agent', 'claimsHandler'])(
  'refuses the %s account every operation whose x-roles omits its role',
  async (account) => {
    const client = server.signInAs(account);
    const operations = PRIVATE_OPERATIONS.filter(
      (operation) => !operation['x-roles']?.includes(client.user.role),
    );
    expect(await listUnexpectedResponses(client, operations, [401, 403])).toEqual([]);
  },
);

it("refuses a driver every operation on another driver's records", async () => {
  const otherDriver = server.signInAs('driverWithoutPlan');
  grantPlan(server, otherDriver, 'family');
  const operations = PRIVATE_OPERATIONS.filter(({ path }) => path.includes('{id}'));
  expect(await listUnexpectedResponses(otherDriver, operations, [403, 404])).toEqual([]);
});
