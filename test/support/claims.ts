import { randomUUID } from 'node:crypto';

import { buildUser } from './builders';

export const CLAIM_ID = 'c1a1c1a1-0000-4000-8000-000000000001';

function buildDocument() {
  const id = randomUUID();
  return {
    id,
    url: `/claims/${CLAIM_ID}/documents/${id}`,
    contentType: 'image/jpeg',
    sizeBytes: 1000,
  };
}

export function buildDocuments(count) {
  return Array.from({ length: count }, buildDocument);
}

/** The response to an accepted upload. */
export function buildUploadResponse(document = buildDocument()) {
  return new Response(JSON.stringify(document), { status: 201 });
}

/** A submitted claim of the default user. */
export function buildClaim(overrides = {}) {
  const { id: userId, fullName: userName, phone: userPhone } = buildUser();
  return {
    id: CLAIM_ID,
    userId,
    userName,
    userPhone,
    incidentId: null,
    accidentDate: '2026-11-05',
    deadlineDate: '2029-11-05',
    place: 'N1 at New Road',
    injuries: 'Whiplash',
    status: 'submitted',
    updatedAt: '2026-12-01T08:00:00.000Z',
    crash: null,
    documents: [],
    timeline: [{ id: 1, status: 'submitted', note: null, createdAt: '2026-12-01T08:00:00.000Z' }],
    allowedActions: [],
    ...overrides,
  };
}

export function buildDraft(overrides = {}) {
  return buildClaim({
    status: 'draft',
    timeline: [],
    allowedActions: ['edit', 'delete', 'submit'],
    ...overrides,
  });
}

/** The claimant's routes over one stored claim, which is absent until `initialClaim` or a POST. */
export function createClaimRoutes(initialClaim) {
  let claim = initialClaim;

  function updateClaim(changes) {
    claim = { ...claim, ...changes };
    return claim;
  }

  return {
    'GET /claims': () => (claim ? [claim] : []),
    'GET /claims/{id}': () => claim,
    'POST /claims': ({ body }) => updateClaim(buildDraft(body)),
    'PUT /claims/{id}': ({ body }) => updateClaim(body),
    'DELETE /claims/{id}': () => undefined,
    'POST /claims/{id}/submission': () => updateClaim(buildClaim()),
    'POST /claims/{id}/documents': () => {
      const { documents } = updateClaim({ documents: [...claim.documents, buildDocument()] });
      return buildUploadResponse(documents.at(-1));
    },
    'DELETE /claims/{id}/documents/{id}': ({ id }) => {
      updateClaim({ documents: claim.documents.filter((document) => document.id !== id) });
    },
  };
}
