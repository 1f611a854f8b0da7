import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from './support/test-server.js';

let server, newDriver;
beforeEach(async () => {
  server = await createTestServer();
  newDriver = server.signInAs('+27835550199');
});

async function patchProfile(body, client = newDriver) {
  return (await client.patch('/me').send(body)).body;
}

describe('PATCH /me', () => {
  it('stores a name with its accents, apostrophes and hyphens', async () => {
    await patchProfile({ fullName: "Zoë O'Neil-Ramaṱhaga" });
    expect((await newDriver.get('/me')).body.fullName).toBe("Zoë O'Neil-Ramaṱhaga");
  });

  it('removes extra whitespace', async () => {
    expect((await patchProfile({ fullName: ' Anele \n Dube ' })).fullName).toBe('Anele Dube');
  });

  it('composes a decomposed accent', async () => {
    expect((await patchProfile({ fullName: 'Andre\u0301' })).fullName).toBe('Andr\u00e9');
  });

  it('refuses a blank name', async () => {
    expect((await patchProfile({ fullName: '  ' })).code).toBe('invalidRequest');
  });

  it('refuses a name of 101 characters', async () => {
    expect((await patchProfile({ fullName: 'a'.repeat(101) })).code).toBe('invalidRequest');
  });

  it('refuses a role in the body', async () => {
    expect((await patchProfile({ fullName: 'Anele', role: 'agent' })).code).toBe('invalidRequest');
  });

  it('refuses an agent', async () => {
    const problem = await patchProfile({ fullName: 'Anele' }, server.signInAs('agent'));
    expect(problem.code).toBe('forbidden');
  });
});
