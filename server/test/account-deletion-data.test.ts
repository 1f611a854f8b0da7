import { readdirSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, postDocument } from './support/claims.js';
import { openEventStream } from './support/event-stream.js';
import { uploadIncident } from './support/incidents.js';
import {
  createPopulatedAccount,
  PERSONAL_DATA,
  readFiles,
  readTables,
} from './support/personal-data.js';
import { createTestServer } from './support/test-server.js';

let server, account, agent, handler;
beforeEach(async () => {
  server = await createTestServer();
  account = await createPopulatedAccount(server);
  [agent, handler] = ['agent', 'claimsHandler'].map(server.signInAs);
});

function deleteAccount() {
  return account.client.delete('/me').expect(204);
}

describe('search of every table and the upload directory', () => {
  function listPersonalValues() {
    const { id, smsToken } = account.client.user;
    return [id, smsToken, ...Object.values(PERSONAL_DATA)];
  }

  function findPersonalValues() {
    const tablesJson = JSON.stringify(readTables(server.database));
    const storedText = tablesJson + readFiles(server.config.uploadDirectory);
    return listPersonalValues().filter((value) => storedText.includes(value));
  }

  // Fails for a new table until createPopulatedAccount fills it.
  it('covers no empty table before the deletion', () => {
    const tables = Object.entries(readTables(server.database));
    expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
  });

  it('finds each personal value before the deletion', () => {
    expect(findPersonalValues()).toEqual(listPersonalValues());
  });

  it('finds no personal value after the deletion', async () => {
    await deleteAccount();
    expect(findPersonalValues()).toEqual([]);
  });

  it("finds each personal value after another account's deletion", async () => {
    await server.signInAs('member').delete('/me').expect(204);
    expect(findPersonalValues()).toEqual(listPersonalValues());
  });
});

describe('failure of the last statement', () => {
  beforeEach(() => {
    server.database.exec(`
      CREATE TRIGGER fail_deletion BEFORE DELETE ON users
      BEGIN SELECT raise(ABORT, 'Simulated failure'); END`);
  });

  it('changes no table', async () => {
    const expectedTables = readTables(server.database);
    await account.client.delete('/me').expect(500);
    expect(readTables(server.database)).toEqual(expectedTables);
  });

  it('deletes no document file', async () => {
    await account.client.delete('/me').expect(500);
    expect(readdirSync(server.config.uploadDirectory)).toHaveLength(2);
  });
});

describe('incident', () => {
  async function getTimeline({ id }) {
    return (await agent.get(`/incidents/${id}/timeline`).expect(200)).body;
  }

  it('loses only its user, address, notes and exact position', async () => {
    await deleteAccount();
    expect((await agent.get(`/incidents/${account.incident.id}`)).body).toEqual({
      ...account.incident,
      userId: null,
      userName: null,
      userPhone: null,
      address: null,
      dispatchNotes: null,
      lat: -25.99,
      lng: 28.13,
      accuracyM: null,
    });
  });

  it('keeps its timeline with the provider', async () => {
    const expectedTimeline = await getTimeline(account.incident);
    await deleteAccount();
    expect(await getTimeline(account.incident)).toEqual(expectedTimeline);
  });

  it("loses the agent's reason in its timeline", async () => {
    await deleteAccount();
    const [newestEntry] = await getTimeline(account.undispatchedIncident);
    expect(newestEntry).toMatchObject({ type: 'closeWithoutDispatch', detail: null });
  });

  it('is published to agents without its user', async () => {
    const stream = await openEventStream(server, agent);
    await deleteAccount();
    expect(await stream.readEvent()).toMatchObject({ incident: { userName: null } });
  });

  it('of another user is unchanged', async () => {
    const otherDriver = server.signInAs('driver');
    const incident = await uploadIncident(otherDriver);
    await deleteAccount();
    expect((await otherDriver.get(`/incidents/${incident.id}`)).body).toEqual(incident);
  });
});

describe('claim', () => {
  async function getClaim() {
    return (await handler.get(`/claims/${account.claim.id}`).expect(200)).body;
  }

  it('keeps its date, injuries, status and incident', async () => {
    const { accidentDate, injuries, status, incidentId } = account.claim;
    await deleteAccount();
    expect(await getClaim()).toMatchObject({ accidentDate, injuries, status, incidentId });
  });

  it('keeps its place, with coordinates rounded to two decimals', async () => {
    await deleteAccount();
    expect((await getClaim()).place).toBe('N1 km 12.5, -25.99, 28.13');
  });

  it('loses its user and documents', async () => {
    await deleteAccount();
    expect(await getClaim()).toMatchObject({ userName: null, userPhone: null, documents: [] });
  });

  it('keeps its status history without the notes', async () => {
    await deleteAccount();
    expect((await getClaim()).timeline).toMatchObject([
      { status: 'submitted', note: null },
      { status: 'inReview', note: null },
    ]);
  });

  it('allows no further action', async () => {
    await deleteAccount();
    expect((await getClaim()).allowedActions).toEqual([]);
  });

  it('leaves the claims board', async () => {
    await deleteAccount();
    expect((await handler.get('/claims-board/inReview').expect(200)).body.items).toEqual([]);
  });

  it('is published to claims handlers', async () => {
    const stream = await openEventStream(server, handler);
    await deleteAccount();
    expect(await stream.readEvent()).toEqual({ type: 'claimChanged', claimId: account.claim.id });
  });

  it('of another user keeps its document file', async () => {
    const otherDriver = server.signInAs('driver');
    const draft = await createDraft(otherDriver);
    const { body: document } = await postDocument(otherDriver, draft.id);
    await deleteAccount();
    expect(readdirSync(server.config.uploadDirectory)).toEqual([document.id]);
  });
});
