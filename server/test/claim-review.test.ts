import { beforeEach, describe, expect, it } from 'vitest';

import { createDraft, createSubmittedClaim, putStatus } from './support/claims.js';
import { openEventStream } from './support/event-stream.js';
import { createTestServer } from './support/test-server.js';

let server, driver, handler, claim;
beforeEach(async () => {
  server = await createTestServer();
  [driver, handler] = ['driver', 'claimsHandler'].map(server.signInAs);
  claim = await createSubmittedClaim(driver);
});

async function getSubmittedColumn(query = {}) {
  return (await handler.get('/claims-board/submitted').query(query).expect(200)).body;
}

describe('board', () => {
  it('lists the nearest deadline first', async () => {
    const urgentClaim = await createSubmittedClaim(driver, { accidentDate: '2024-02-01' });
    const { items } = await getSubmittedColumn();
    expect(items.map(({ id }) => id)).toEqual([urgentClaim.id, claim.id]);
  });

  it('pages through claims that have the same deadline', async () => {
    await Promise.all(Array.from({ length: 24 }, () => createSubmittedClaim(driver)));
    const firstPage = await getSubmittedColumn();
    const lastPage = await getSubmittedColumn({ cursor: firstPage.nextCursor });
    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(25);
    expect(lastPage).toMatchObject({ totalCount: 25, nextCursor: null });
  });

  it('carries no injuries', async () => {
    expect(JSON.stringify(await getSubmittedColumn())).not.toContain(claim.injuries);
  });

  it('has no draft column', async () => {
    expect((await handler.get('/claims-board/draft')).status).toBe(400);
  });
});

describe('access', () => {
  it('returns 404 to a handler for a draft', async () => {
    expect((await handler.get(`/claims/${(await createDraft(driver)).id}`)).status).toBe(404);
  });

  it('refuses a claim to an agent', async () => {
    expect((await server.signInAs('agent').get(`/claims/${claim.id}`)).status).toBe(403);
  });

  it.each(['agent', 'driver'])('refuses the board to role %s', async (account) => {
    expect((await server.signInAs(account).get('/claims-board/submitted')).status).toBe(403);
  });

  it('refuses a status change by the claimant', async () => {
    expect((await putStatus(driver, claim, 'inReview')).status).toBe(403);
  });
});

describe('status change', () => {
  it('records each step up to settlement in the timeline', async () => {
    for (const status of ['inReview', 'lodged', 'settled']) {
      claim = (await putStatus(handler, claim, status).expect(200)).body;
    }
    const statuses = claim.timeline.map(({ status }) => status);
    expect(statuses).toEqual(['submitted', 'inReview', 'lodged', 'settled']);
  });

  it.each(['draft', 'submitted', 'lodged', 'settled'])(
    'refuses submitted -> %s',
    async (status) => {
      expect((await putStatus(handler, claim, status)).body.code).toBe('actionNotAllowed');
    },
  );

  it('is refused when expectedStatus is stale', async () => {
    await putStatus(handler, claim, 'inReview');
    const response = await putStatus(handler, claim, 'rejected', 'No injury');
    expect(response.body.code).toBe('staleClaimStatus');
  });

  it('requires a reason for a rejection', async () => {
    expect((await putStatus(handler, claim, 'rejected')).status).toBe(400);
  });

  it('allows only notes after a rejection', async () => {
    const response = await putStatus(handler, claim, 'rejected', 'No injury');
    expect(response.body.allowedActions).toEqual(['addNote']);
  });

  it("continues after the claimant's plan lapses", async () => {
    server.services.plans.grantPlan(driver.user.id, 'family', server.clock.now());
    expect((await putStatus(handler, claim, 'inReview')).body.status).toBe('inReview');
  });
});

it("shows a handler's note to the claimant", async () => {
  await handler.post(`/claims/${claim.id}/notes`).send({ note: ' Report received ' }).expect(201);
  const { timeline } = (await driver.get(`/claims/${claim.id}`)).body;
  expect(timeline.at(-1)).toMatchObject({ status: null, note: 'Report received' });
});

describe('a claim with no user', () => {
  beforeEach(() => {
    server.database.exec('UPDATE claims SET user_id = NULL');
  });

  it('is not on the board', async () => {
    expect(await getSubmittedColumn()).toEqual({ items: [], totalCount: 0, nextCursor: null });
  });

  it('refuses a status change', async () => {
    expect((await putStatus(handler, claim, 'inReview')).body.code).toBe('actionNotAllowed');
  });

  it('refuses a note', async () => {
    const response = await handler.post(`/claims/${claim.id}/notes`).send({ note: 'Hello' });
    expect(response.body.code).toBe('actionNotAllowed');
  });
});

describe('claimChanged', () => {
  it.each(['driver', 'claimsHandler'])('reaches %s after a status change', async (account) => {
    const stream = await openEventStream(server, server.signInAs(account));
    await putStatus(handler, claim, 'inReview');
    expect(await stream.readEvent()).toEqual({ type: 'claimChanged', claimId: claim.id });
  });

  it('does not reach a handler for a draft', async () => {
    const stream = await openEventStream(server, handler);
    await createDraft(driver);
    const submittedClaim = await createSubmittedClaim(driver);
    expect((await stream.readEvent()).claimId).toBe(submittedClaim.id);
  });
});
