import { readdirSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { openDatabase } from '../src/database.js';
import { COMMANDS } from '../src/operator/commands.js';
import { createDraft, postDocument } from './support/claims.js';
import { getEntitlement } from './support/family.js';
import { uploadAssignedIncident, uploadIncident } from './support/incidents.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { createTestServer } from './support/test-server.js';

const NEW_PHONE = '+27835550400';
const NEW_AGENT = { phone: '083 555 0400', name: 'Zoë Nkosi', role: 'agent' };

let server;
beforeEach(async () => {
  server = await createTestServer();
});

function runCommand(name, options = {}) {
  const args = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
  return COMMANDS.get(name).run(
    { ...server, uploadDirectory: server.config.uploadDirectory },
    args,
  );
}

describe('add-staff', () => {
  it('gives the number the role at its next sign-in', async () => {
    await runCommand('add-staff', NEW_AGENT);
    expect(server.signInAs(NEW_PHONE).user).toMatchObject({ role: 'agent', fullName: 'Zoë Nkosi' });
  });

  it('converts the nameless account of someone who signed in too early', async () => {
    server.signInAs(NEW_PHONE);
    await runCommand('add-staff', NEW_AGENT);
    expect(server.signInAs(NEW_PHONE).user.role).toBe('agent');
  });

  it("ends a converted account's sessions", async () => {
    const earlyClient = server.signInAs(NEW_PHONE);
    await runCommand('add-staff', NEW_AGENT);
    expect((await earlyClient.get('/incidents')).status).toBe(401);
  });

  it("refuses a driver's number", async () => {
    await expect(
      runCommand('add-staff', { ...NEW_AGENT, phone: server.users.driver.phone }),
    ).rejects.toThrow('already has an account with role driver');
  });

  it('names an invalid option', async () => {
    await expect(runCommand('add-staff', { ...NEW_AGENT, role: 'admin' })).rejects.toThrow(
      'at role',
    );
  });
});

describe('remove-staff', () => {
  it('ends the sessions', async () => {
    const agent = server.signInAs('agent');
    await runCommand('remove-staff', { phone: agent.user.phone });
    expect((await agent.get('/incidents')).status).toBe(401);
  });

  it('removes the account from list-staff', async () => {
    await runCommand('remove-staff', { phone: server.users.agent.phone });
    expect(await runCommand('list-staff')).toBe(
      '+27825550301\tclaimsHandler\tPriya Naidoo\n+27825550202\tagent\tYusuf Adams',
    );
  });

  it('keeps the name in incident timelines', async () => {
    const [driver, agent, secondAgent] = ['driver', 'agent', 'secondAgent'].map(server.signInAs);
    const { id } = await uploadAssignedIncident(driver, agent);
    await runCommand('remove-staff', { phone: agent.user.phone });
    const [event] = (await secondAgent.get(`/incidents/${id}/timeline`)).body;
    expect(event.actorName).toBe(agent.user.fullName);
  });

  it("refuses a driver's number", async () => {
    await expect(runCommand('remove-staff', { phone: server.users.driver.phone })).rejects.toThrow(
      'No staff account',
    );
  });
});

describe('providers', () => {
  it('keeps a short service number as it is dialled', async () => {
    await runCommand('add-provider', { name: 'Karoo EMS', phone: '084 124' });
    expect(await runCommand('list-providers')).toContain('084124\tKaroo EMS');
  });

  it('refuses a name that differs only in letter case', async () => {
    await expect(
      runCommand('add-provider', { name: 'umgeni ambulance', phone: '10177' }),
    ).rejects.toThrow('already exists');
  });

  it('no longer offers a removed provider to agents', async () => {
    await runCommand('remove-provider', { name: 'Umgeni Ambulance' });
    const { body } = await server.signInAs('agent').get('/providers');
    expect(body.map(({ name }) => name)).toEqual([
      'Highveld Medical Rescue',
      'Peninsula Paramedics',
    ]);
  });
});

describe('grant-plan', () => {
  it('lasts until the end of the day in South Africa', async () => {
    const driver = server.signInAs('driverWithoutPlan');
    await runCommand('grant-plan', {
      phone: driver.user.phone,
      plan: 'individual',
      until: '2027-02-08',
    });
    expect(await getEntitlement(driver)).toMatchObject({
      active: true,
      expiresAt: '2027-02-08T21:59:59.999Z',
    });
  });

  it('makes the plan lapse when the date has passed', async () => {
    const driver = server.signInAs('driver');
    await runCommand('grant-plan', {
      phone: driver.user.phone,
      plan: 'family',
      until: '2027-01-07',
    });
    expect((await getEntitlement(driver)).inactiveReason).toBe('planLapsed');
  });

  it('refuses a number with no account', async () => {
    await expect(
      runCommand('grant-plan', { phone: NEW_PHONE, plan: 'family', until: '2027-02-08' }),
    ).rejects.toThrow('No driver account');
  });
});

describe('backup', () => {
  let output;
  beforeEach(() => {
    output = path.join(createTemporaryDirectory(), 'backup');
  });

  it('copies the database', async () => {
    const { id } = await uploadIncident(server.signInAs('driver'));
    await runCommand('backup', { output });
    const backup = openDatabase(path.join(output, 'siyeza.sqlite'));
    expect(backup.prepare('SELECT id FROM incidents').all()).toEqual([{ id }]);
  });

  it('copies the claim documents', async () => {
    const driver = server.signInAs('driver');
    const { body } = await postDocument(driver, (await createDraft(driver)).id);
    await runCommand('backup', { output });
    expect(readdirSync(path.join(output, 'uploads'))).toEqual([body.id]);
  });

  it('refuses to overwrite an earlier backup', async () => {
    await runCommand('backup', { output });
    await expect(runCommand('backup', { output })).rejects.toThrow('already exists');
  });
});
