import { buildDocuments, buildDraft, buildUploadResponse, CLAIM_ID } from '@test/support/claims';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { advanceTime, createTestApp } from '@test/support/test-app';

import { queryKeys } from '@/api/query-keys';
import { MAX_DOCUMENT_BYTES } from '@/lib/validation/claim';

const UPLOAD_ROUTE = 'POST /claims/{id}/documents';

async function createUploadApp({
  documents = [],
  handleUpload = () => buildUploadResponse(),
} = {}) {
  const app = await createTestApp({ routes: { [UPLOAD_ROUTE]: handleUpload } });
  const { queryClient, phone } = app.services;
  queryClient.setQueryData(queryKeys.claim(CLAIM_ID), buildDraft({ documents }));
  return {
    ...app,
    photoFiles: phone.photoFiles,
    documentUploads: phone.documentUploads,
    async addPhotos(...uris) {
      uris.forEach((uri) => phone.documentUploads.addPhoto(CLAIM_ID, uri));
      await advanceTime();
    },
    listUploads: () => phone.documentUploads.store.getState().uploads,
    listSentUris: () => app.server.listRequests(UPLOAD_ROUTE).map(({ body }) => body.uri),
    listDocuments: () => queryClient.getQueryData(queryKeys.claim(CLAIM_ID)).documents,
  };
}

describe('an accepted photo', () => {
  it('is sent as a JPEG copy, in the order of selection', async () => {
    const app = await createUploadApp();
    await app.addPhotos('first.heic', 'second.png');
    expect(app.listSentUris()).toEqual(['first.heic.jpg', 'second.png.jpg']);
  });

  it('is sent with the session token', async () => {
    const app = await createUploadApp();
    await app.addPhotos('photo');
    expect(app.server.listRequests(UPLOAD_ROUTE)[0].headers.Authorization).toBe(
      'Bearer test-token',
    );
  });

  it('may be exactly 10 MB', async () => {
    const app = await createUploadApp();
    app.photoFiles.getSizeBytes.mockResolvedValue(MAX_DOCUMENT_BYTES);
    await app.addPhotos('photo');
    expect(app.listDocuments()).toHaveLength(1);
  });

  it('is listed once when the claim was reloaded first', async () => {
    const documents = buildDocuments(1);
    const app = await createUploadApp({
      documents,
      handleUpload: () => buildUploadResponse(documents[0]),
    });
    await app.addPhotos('photo');
    expect(app.listDocuments()).toEqual(documents);
  });

  it('leaves no copy on the phone', async () => {
    const app = await createUploadApp();
    await app.addPhotos('photo');
    expect(app.photoFiles.deleteCachedFile.mock.calls).toEqual([['photo.jpg'], ['photo']]);
  });
});

describe('a refusal on the phone', () => {
  it('applies to a file one byte over the limit', async () => {
    const app = await createUploadApp();
    app.photoFiles.getSizeBytes.mockResolvedValue(MAX_DOCUMENT_BYTES + 1);
    await app.addPhotos('photo');
    expect(app.listUploads()).toMatchObject([{ errorCode: 'payloadTooLarge' }]);
  });

  it('applies to a file that cannot be decoded', async () => {
    const app = await createUploadApp();
    app.photoFiles.convertToJpeg.mockRejectedValue(new Error('Not an image'));
    await app.addPhotos('photo');
    expect(app.listUploads()).toMatchObject([{ errorCode: 'unsupportedDocumentType' }]);
  });

  it('applies to the 11th document', async () => {
    const app = await createUploadApp({ documents: buildDocuments(9) });
    await app.addPhotos('tenth', 'eleventh');
    expect(app.listUploads()).toMatchObject([
      { uri: 'eleventh', errorCode: 'documentLimitReached' },
    ]);
  });

  it('does not stop the next photo', async () => {
    const app = await createUploadApp();
    app.photoFiles.getSizeBytes.mockResolvedValueOnce(MAX_DOCUMENT_BYTES + 1);
    await app.addPhotos('large', 'small');
    expect(app.listSentUris()).toEqual(['small.jpg']);
  });
});

it.each([
  ['a problem document', () => buildProblem(409, 'claimNotDraft'), 'claimNotDraft'],
  ["a captive portal's page", () => new Response('<html>'), 'network'],
  ['a broken connection', () => Promise.reject(new Error('Connection reset')), 'network'],
])('keeps an upload that ends with %s', async (_result, handleUpload, errorCode) => {
  const app = await createUploadApp({ handleUpload });
  await app.addPhotos('photo');
  expect(app.listUploads()).toMatchObject([{ errorCode }]);
});

it('starts the next upload when a running one is removed', async () => {
  const app = await createUploadApp({ handleUpload: hangRequest });
  await app.addPhotos('first', 'second');
  app.documentUploads.removeUploads(({ uri }) => uri === 'first');
  await advanceTime();
  expect(app.listUploads()).toMatchObject([{ uri: 'second', progress: 0 }]);
});

it('sends no waiting photo after a sign-out', async () => {
  const app = await createUploadApp({ handleUpload: hangRequest });
  await app.addPhotos('first', 'second');
  await app.services.session.signOut();
  await advanceTime();
  expect(app.listSentUris()).toEqual(['first.jpg']);
});
