import { readdirSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildJpeg, createDraft, postDocument } from './support/claims.js';
import { createTestServer } from './support/test-server.js';

const TEN_MEGABYTES = 10_485_760;
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

let server, driver, handler, draft;
beforeEach(async () => {
  server = await createTestServer();
  [driver, handler] = ['driver', 'claimsHandler'].map(server.signInAs);
  draft = await createDraft(driver);
});

function listFiles() {
  return readdirSync(server.config.uploadDirectory);
}

async function uploadDocument(content, fileName) {
  return (await postDocument(driver, draft.id, content, fileName)).body;
}

function uploadConcurrently(documentCount) {
  return Promise.all(Array.from({ length: documentCount }, () => uploadDocument()));
}

describe('upload', () => {
  it("names the file by the document's ID", async () => {
    const { id } = await uploadDocument(buildJpeg(), 'My ID (copy).jpg');
    expect(listFiles()).toEqual([id]);
  });

  it('takes the content type from the content', async () => {
    expect((await uploadDocument(HEIC_HEADER, 'photo.jpg')).contentType).toBe('image/heic');
  });

  it('accepts exactly 10 MB', async () => {
    expect((await uploadDocument(buildJpeg(TEN_MEGABYTES))).sizeBytes).toBe(TEN_MEGABYTES);
  });

  describe.each([
    ['one byte over 10 MB', buildJpeg(TEN_MEGABYTES + 1), 'payloadTooLarge'],
    ['a PDF named photo.jpg', Buffer.from('%PDF-1.7\n'), 'unsupportedDocumentType'],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'unsupportedDocumentType'],
    ['an empty file', Buffer.alloc(0), 'unsupportedDocumentType'],
  ])('of %s', (_description, content, expectedCode) => {
    it(`is refused with ${expectedCode}`, async () => {
      expect((await uploadDocument(content)).code).toBe(expectedCode);
    });

    it('leaves the draft and its files unchanged', async () => {
      const document = await uploadDocument();
      await uploadDocument(content);
      const claim = (await driver.get(`/claims/${draft.id}`)).body;
      expect(claim).toEqual({ ...draft, documents: [document] });
      expect(listFiles()).toEqual([document.id]);
    });
  });

  it('refuses an 11th document', async () => {
    await uploadConcurrently(10);
    expect((await uploadDocument()).code).toBe('documentLimitReached');
  });

  it('keeps 10 files from 15 concurrent uploads', async () => {
    await uploadConcurrently(15);
    expect(listFiles()).toHaveLength(10);
  });

  it('refuses a file in another form field', async () => {
    const request = driver.post(`/claims/${draft.id}/documents`);
    expect((await request.attach('photo', buildJpeg(), 'photo.jpg')).status).toBe(400);
  });

  it('leaves no file after a truncated request body', async () => {
    const partHeader = '--end\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"';
    await driver
      .post(`/claims/${draft.id}/documents`)
      .type('multipart/form-data; boundary=end')
      .send(Buffer.concat([Buffer.from(`${partHeader}\r\n\r\n`), buildJpeg()]));
    expect(listFiles()).toEqual([]);
  });

  it('is refused after submission', async () => {
    await driver.post(`/claims/${draft.id}/submission`);
    expect((await uploadDocument()).code).toBe('claimNotDraft');
  });

  it("is refused for another user's draft", async () => {
    expect((await postDocument(server.signInAs('member'), draft.id)).status).toBe(404);
  });
});

describe('download', () => {
  it('returns the uploaded content to the owner', async () => {
    const { url } = await uploadDocument();
    expect(await driver.get(url)).toMatchObject({ type: 'image/jpeg', body: buildJpeg() });
  });

  it('forbids caching', async () => {
    const { url } = await uploadDocument();
    expect((await driver.get(url)).headers['cache-control']).toBe('no-store');
  });

  it("returns 404 to a handler for a draft's document", async () => {
    expect((await handler.get((await uploadDocument()).url)).status).toBe(404);
  });

  it.each([
    ['claimsHandler', 200],
    ['member', 404],
    ['agent', 403],
  ])('answers %s with %i after submission', async (account, expectedStatus) => {
    const { url } = await uploadDocument();
    await driver.post(`/claims/${draft.id}/submission`);
    expect((await server.signInAs(account).get(url)).status).toBe(expectedStatus);
  });

  it('does not serve a document under another claim', async () => {
    const document = await uploadDocument();
    const otherDraft = await createDraft(driver);
    const response = await driver.get(`/claims/${otherDraft.id}/documents/${document.id}`);
    expect(response.status).toBe(404);
  });
});

describe('deletion', () => {
  it("removes only that document's file", async () => {
    const [deletedDocument, keptDocument] = await uploadConcurrently(2);
    await driver.delete(deletedDocument.url).expect(204);
    expect(listFiles()).toEqual([keptDocument.id]);
  });

  it('of a draft removes its files', async () => {
    await uploadConcurrently(2);
    await driver.delete(`/claims/${draft.id}`).expect(204);
    expect(listFiles()).toEqual([]);
  });

  it('is refused after submission', async () => {
    const { url } = await uploadDocument();
    await driver.post(`/claims/${draft.id}/submission`);
    expect((await driver.delete(url)).body.code).toBe('claimNotDraft');
  });
});
