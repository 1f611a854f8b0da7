const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

export function buildClaimInput(overrides = {}) {
  return {
    accidentDate: '2026-11-05',
    place: 'N1 at New Road, Midrand',
    injuries: 'Broken wrist',
    ...overrides,
  };
}

export async function createDraft(client, overrides = {}) {
  return (await client.post('/claims').send(buildClaimInput(overrides)).expect(201)).body;
}

export async function createSubmittedClaim(client, overrides = {}) {
  const { id } = await createDraft(client, overrides);
  return (await client.post(`/claims/${id}/submission`).expect(200)).body;
}

/** Requests a change from the status that `claim` has. */
export function putStatus(handler, claim, status, note = undefined) {
  return handler
    .put(`/claims/${claim.id}/status`)
    .send({ status, expectedStatus: claim.status, note });
}

export function buildJpeg(sizeBytes = 1000) {
  return Buffer.concat([Buffer.from(JPEG_SIGNATURE)], sizeBytes);
}

export function postDocument(client, claimId, content = buildJpeg(), fileName = 'photo.jpg') {
  return client.post(`/claims/${claimId}/documents`).attach('file', content, fileName);
}
