import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildUpload, uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

describe('GET /health', () => {
  it('returns 200 when the database answers', async () => {
    expect((await server.anonymous.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('returns 500 without the cause when the database is closed', async () => {
    server.database.close();
    expect((await server.anonymous.get('/health')).body).toMatchObject({
      status: 500,
      detail: 'The server could not handle the request',
    });
  });
});

describe('problem documents', () => {
  it('has the problem media type for an unknown route', async () => {
    const response = await server.anonymous.get('/unknown');
    expect([response.type, response.body.code]).toEqual(['application/problem+json', 'notFound']);
  });

  it('names the invalid field', async () => {
    const response = await server
      .signInAs('driver')
      .put(`/incidents/${randomUUID()}`)
      .send(buildUpload({ lat: 91 }));
    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('lat') });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await server.anonymous.post('/auth/codes').type('json').send('{"phone":');
    expect(response.body).toMatchObject({ status: 400, code: 'invalidRequest' });
  });

  it('returns 413 for a body over 100 kB', async () => {
    const response = await server.anonymous
      .post('/auth/codes')
      .send({ phone: '0'.repeat(110_000) });
    expect(response.body).toMatchObject({ status: 413, code: 'payloadTooLarge' });
  });
});

describe('request log', () => {
  it('records only the method, path and status of a request', async () => {
    const { id } = await uploadIncident(server.signInAs('driver'));
    const { req, res } = JSON.parse(server.logLines[0]);
    expect({ ...req, ...res }).toEqual({ method: 'PUT', path: `/incidents/${id}`, status: 200 });
  });

  it('omits the body that a parser error quotes', async () => {
    await server.anonymous.post('/auth/sessions').type('json').send('{"code": penicillin}');
    expect(server.logLines.join()).not.toContain('penicillin');
  });
});
