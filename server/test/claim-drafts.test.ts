import { beforeEach, describe, expect, it } from 'vitest';

import { buildClaimInput, createDraft, createSubmittedClaim } from './support/claims.js';
import { uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

let server, driver, otherDriver;
beforeEach(async () => {
  server = await createTestServer();
  [driver, otherDriver] = ['driver', 'driverWithoutPlan'].map(server.signInAs);
  server.services.plans.grantPlan(driver.user.id, 'individual', new Date('2040-01-01'));
});

async function postDraft(overrides, client = driver) {
  return (await client.post('/claims').send(buildClaimInput(overrides))).body;
}

async function submitDraft({ id }) {
  return (await driver.post(`/claims/${id}/submission`)).body;
}

describe('draft', () => {
  it('requires an active plan', async () => {
    expect((await postDraft({}, otherDriver)).code).toBe('entitlementRequired');
  });

  it('is saved without a place or injuries', async () => {
    expect((await postDraft({ place: '', injuries: '' })).status).toBe('draft');
  });

  it('stores pasted text without its surplus whitespace', async () => {
    expect((await postDraft({ place: '  N1,\n Midrand ' })).place).toBe('N1, Midrand');
  });

  it('keeps an update', async () => {
    const { id } = await createDraft(driver);
    await driver.put(`/claims/${id}`).send(buildClaimInput({ injuries: 'Whiplash' }));
    expect((await driver.get(`/claims/${id}`)).body.injuries).toBe('Whiplash');
  });

  it('can be deleted', async () => {
    await driver.delete(`/claims/${(await createDraft(driver)).id}`).expect(204);
    expect((await driver.get('/claims')).body).toEqual([]);
  });

  it("links the user's crash", async () => {
    const incident = await uploadIncident(driver, { peakG: 14.2 });
    expect((await postDraft({ incidentId: incident.id })).crash).toMatchObject({ peakG: 14.2 });
  });

  it("refuses another user's crash", async () => {
    const incident = await uploadIncident(otherDriver);
    expect((await postDraft({ incidentId: incident.id })).code).toBe('notFound');
  });

  it("refuses tomorrow's date", async () => {
    server.clock.setTime('2027-01-08T23:59:59+02:00');
    expect((await postDraft({ accidentDate: '2027-01-09' })).code).toBe('accidentDateInFuture');
  });

  it('accepts a date that has begun in South Africa but not in UTC', async () => {
    server.clock.setTime('2027-01-09T00:00:00+02:00');
    expect((await postDraft({ accidentDate: '2027-01-09' })).status).toBe('draft');
  });

  it.each(['2026-02-29', '2026-04-31', '2026-13-01'])(
    'refuses the date %s',
    async (accidentDate) => {
      expect((await postDraft({ accidentDate })).code).toBe('invalidRequest');
    },
  );

  it('refuses a 101st claim', async () => {
    await Promise.all(Array.from({ length: 100 }, () => createDraft(driver)));
    expect((await postDraft()).code).toBe('claimLimitReached');
  });
});

describe('submission', () => {
  it('starts the timeline', async () => {
    expect((await createSubmittedClaim(driver)).timeline).toMatchObject([{ status: 'submitted' }]);
  });

  it('requires an active plan', async () => {
    const draft = await createDraft(driver);
    server.services.plans.grantPlan(driver.user.id, 'individual', server.clock.now());
    expect((await submitDraft(draft)).code).toBe('entitlementRequired');
  });

  it.each(['place', 'injuries'])('requires %s', async (field) => {
    const draft = await createDraft(driver, { [field]: '  ' });
    expect((await submitDraft(draft)).code).toBe('claimIncomplete');
  });

  describe.each([
    { accidentDate: '2024-01-10', lastDay: '2027-01-10', nextDay: '2027-01-11' },
    { accidentDate: '2024-02-29', lastDay: '2027-02-28', nextDay: '2027-03-01' },
    { accidentDate: '2025-02-28', lastDay: '2028-02-28', nextDay: '2028-02-29' },
  ])('for an accident on $accidentDate', ({ accidentDate, lastDay, nextDay }) => {
    it(`is accepted until the end of ${lastDay} in South Africa`, async () => {
      const draft = await createDraft(driver, { accidentDate });
      server.clock.setTime(`${lastDay}T23:59:59+02:00`);
      expect((await submitDraft(draft)).status).toBe('submitted');
    });

    it(`is refused from the start of ${nextDay} in South Africa`, async () => {
      const draft = await createDraft(driver, { accidentDate });
      server.clock.setTime(`${nextDay}T00:00:00+02:00`);
      expect((await submitDraft(draft)).code).toBe('claimDeadlinePassed');
    });
  });

  it('prevents an update', async () => {
    const { id } = await createSubmittedClaim(driver);
    const response = await driver.put(`/claims/${id}`).send(buildClaimInput());
    expect(response.body.code).toBe('claimNotDraft');
  });

  it('prevents deletion', async () => {
    const { id } = await createSubmittedClaim(driver);
    expect((await driver.delete(`/claims/${id}`)).body.code).toBe('claimNotDraft');
  });
});

describe('ownership', () => {
  it("lists the user's newest claim first", async () => {
    const olderClaim = await createDraft(driver);
    server.clock.advanceTime({ minutes: 1 });
    const newerClaim = await createDraft(driver);
    const claims = (await driver.get('/claims')).body;
    expect(claims.map(({ id }) => id)).toEqual([newerClaim.id, olderClaim.id]);
  });

  it("does not list another user's claim", async () => {
    await createSubmittedClaim(driver);
    expect((await otherDriver.get('/claims')).body).toEqual([]);
  });

  it.each(['get', 'delete'])("returns 404 to %s on another user's claim", async (method) => {
    const { id } = await createDraft(driver);
    expect((await otherDriver[method](`/claims/${id}`)).status).toBe(404);
  });
});
