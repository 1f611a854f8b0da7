import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createDevDependencies } from '../dev/dependencies.js';
import { SEED_ACCOUNTS } from '../dev/seed/accounts.js';
import { createServices } from '../src/services.js';
import { createDraft, postDocument } from './support/claims.js';
import { openEventStream } from './support/event-stream.js';
import { addMember, createInvite, getEntitlement, getFamily, grantPlan } from './support/family.js';
import { applyActions, uploadAssignedIncident, uploadIncident } from './support/incidents.js';
import { readFiles } from './support/personal-data.js';
import { createTestServer } from './support/test-server.js';

let server, driver, member;
beforeEach(async () => {
  server = await createTestServer();
  [driver, member] = ['driver', 'member'].map(server.signInAs);
});

function deleteAccount(client) {
  return client.delete('/me').expect(204);
}

describe('request', () => {
  it.each([
    ['pending', 30_000],
    ['open', 0],
  ])('is refused while an incident is %s', async (_status, countdownRemainingMs) => {
    await uploadIncident(driver, { countdownRemainingMs });
    expect((await driver.delete('/me').expect(409)).body.code).toBe('incidentOpen');
  });

  it('is refused while an incident is dispatched', async () => {
    const agent = server.signInAs('agent');
    const { id } = await uploadAssignedIncident(driver, agent);
    await applyActions(agent, id, ['call', 'markConfirmed', 'dispatch']);
    await driver.delete('/me').expect(409);
  });

  it('succeeds after a false alarm', async () => {
    await uploadIncident(driver, { countdownRemainingMs: 20_000, userResponse: 'ok' });
    await deleteAccount(driver);
  });

  it.each(['agent', 'claimsHandler'])('returns 403 for role %s', async (account) => {
    await server.signInAs(account).delete('/me').expect(403);
  });
});

describe('deleted account', () => {
  it('has no session on another device', async () => {
    const otherDevice = server.signInAs('driver');
    await deleteAccount(driver);
    await otherDevice.get('/me').expect(401);
  });

  it('passes no plan to a new account with the same phone', async () => {
    await deleteAccount(driver);
    expect((await getEntitlement(server.signInAs('driver'))).inactiveReason).toBe('noPlan');
  });

  it('leaves no copy of its name in the database file or the write-ahead log', async () => {
    const directory = server.config.uploadDirectory;
    const dependencies = createDevDependencies(path.join(directory, 'test.sqlite'), directory);
    onTestFinished(() => dependencies.database.close());
    const { users, deletion } = createServices(dependencies);
    await deletion.deleteAccount(users.createUser(SEED_ACCOUNTS.driver));
    expect(readFiles(directory).includes(SEED_ACCOUNTS.driver.fullName)).toBe(false);
  });

  it('has a document file logged if it cannot be removed', async () => {
    const { body: document } = await postDocument(driver, (await createDraft(driver)).id);
    // The removal is not recursive, so it fails on a directory.
    const filePath = path.join(server.config.uploadDirectory, document.id);
    rmSync(filePath);
    mkdirSync(filePath);
    await deleteAccount(driver);
    expect(server.logLines.join()).toContain(`"documentId":"${document.id}"`);
  });
});

describe('deleted owner', () => {
  beforeEach(() => addMember(driver, member));

  it("ends the member's entitlement", async () => {
    await deleteAccount(driver);
    expect((await getEntitlement(member)).inactiveReason).toBe('removedFromFamily');
  });

  it("leaves the member's own plan active", async () => {
    grantPlan(server, member, 'individual');
    await deleteAccount(driver);
    expect((await getEntitlement(member)).active).toBe(true);
  });

  it('lets the member join another family', async () => {
    const otherOwner = server.signInAs('driverWithoutPlan');
    grantPlan(server, otherOwner, 'family');
    await deleteAccount(driver);
    await addMember(otherOwner, member);
    expect((await getEntitlement(member)).active).toBe(true);
  });

  it('withdraws a pending invite', async () => {
    const invitee = server.signInAs('driverWithoutPlan');
    await createInvite(driver, invitee.user.phone);
    await deleteAccount(driver);
    expect((await getFamily(invitee)).receivedInvites).toEqual([]);
  });

  it('sends accountChanged to the member', async () => {
    const stream = await openEventStream(server, member);
    await deleteAccount(driver);
    expect(await stream.readEvent()).toEqual({ type: 'accountChanged' });
  });
});

describe('deleted member', () => {
  beforeEach(() => addMember(driver, member));

  it("leaves the owner's list", async () => {
    await deleteAccount(member);
    expect((await getFamily(driver)).sentInvites).toEqual([]);
  });

  it('passes no membership to a new account with the same phone', async () => {
    await deleteAccount(member);
    expect((await getFamily(server.signInAs('member'))).receivedInvites).toEqual([]);
  });

  it('sends accountChanged to the owner', async () => {
    const stream = await openEventStream(server, driver);
    await deleteAccount(member);
    expect(await stream.readEvent()).toEqual({ type: 'accountChanged' });
  });
});
