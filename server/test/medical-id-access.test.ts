import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { openEventStream } from './support/event-stream.js';
import { applyActions, uploadAssignedIncident, uploadIncident } from './support/incidents.js';
import { createTestServer, START_TIME } from './support/test-server.js';

const DETAILS = {
  idNumber: '9001015009086',
  allergies: ['Penicillin'],
  contacts: [{ name: 'Sipho Mokoena', phone: '+27825550102', relation: 'Husband' }],
};
const MEDICAL_DATA_PATTERN = /9001015009086|Penicillin|Sipho|27825550102/;
const DENIAL = { status: 403, code: 'medicalIdAccessDenied' };

let server, driver, agent, secondAgent;
beforeEach(async () => {
  server = await createTestServer();
  [driver, agent, secondAgent] = ['driver', 'agent', 'secondAgent'].map(server.signInAs);
  await driver
    .put('/me/medical-id')
    .send({ ...DETAILS, hasConsented: true })
    .expect(200);
});

async function readMedicalId(client, incidentId) {
  return (await client.get(`/incidents/${incidentId}/medical-id`)).body;
}

function listAccessLog() {
  return server.database.prepare('SELECT * FROM medical_id_access_log').all();
}

describe('access is granted', () => {
  it('to the assignee of an open incident', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    expect(await readMedicalId(agent, id)).toMatchObject(DETAILS);
  });

  it('after dispatch', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await applyActions(agent, id, ['call', 'markConfirmed', 'dispatch']);
    expect(await readMedicalId(agent, id)).toMatchObject(DETAILS);
  });

  it('to the agent who took the incident over', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await secondAgent.post(`/incidents/${id}/takeover`);
    expect(await readMedicalId(secondAgent, id)).toMatchObject(DETAILS);
  });

  it('when the plan lapses during the incident', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    server.services.plans.grantPlan(driver.user.id, 'family', server.clock.now());
    expect(await readMedicalId(agent, id)).toMatchObject(DETAILS);
  });
});

describe('access is denied', () => {
  it.each(['secondAgent', 'claimsHandler', 'member', 'driver'])('to %s', async (account) => {
    const { id } = await uploadAssignedIncident(driver, agent);
    expect(await readMedicalId(server.signInAs(account), id)).toMatchObject(DENIAL);
  });

  it('while the incident is unassigned', async () => {
    const { id } = await uploadIncident(driver);
    expect(await readMedicalId(agent, id)).toMatchObject(DENIAL);
  });

  it('after a release', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await agent.delete(`/incidents/${id}/assignment`);
    expect(await readMedicalId(agent, id)).toMatchObject(DENIAL);
  });

  it('to the previous assignee after a takeover', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await secondAgent.post(`/incidents/${id}/takeover`);
    expect(await readMedicalId(agent, id)).toMatchObject(DENIAL);
  });

  it.each([
    ['closed', ['call', 'markConfirmed', 'dispatch', 'close']],
    ['falseAlarm', ['call', 'markAnswered', 'markFalseAlarm']],
  ])('in status %s', async (_status, actions) => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await applyActions(agent, id, actions);
    expect(await readMedicalId(agent, id)).toMatchObject(DENIAL);
  });

  it('for an incident with no plan', async () => {
    const { id } = await uploadAssignedIncident(server.signInAs('driverWithoutPlan'), agent, {
      type: 'button',
    });
    expect(await readMedicalId(agent, id)).toMatchObject(DENIAL);
  });

  it('for an unknown incident', async () => {
    expect(await readMedicalId(agent, randomUUID())).toMatchObject(DENIAL);
  });
});

describe('access log', () => {
  it('records every read', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await readMedicalId(agent, id);
    await readMedicalId(agent, id);
    const expectedEntry = {
      incident_id: id,
      reader_id: agent.user.id,
      is_granted: 1,
      created_at: START_TIME,
    };
    expect(listAccessLog()).toMatchObject([expectedEntry, expectedEntry]);
  });

  it.each(['secondAgent', 'claimsHandler', 'member'])(
    'records a refusal of %s',
    async (account) => {
      const { id } = await uploadAssignedIncident(driver, agent);
      await readMedicalId(server.signInAs(account), id);
      expect(listAccessLog()).toMatchObject([
        { incident_id: id, reader_id: server.users[account].id, is_granted: 0 },
      ]);
    },
  );

  it('fails a read that cannot be recorded', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    server.database.exec('DROP TABLE medical_id_access_log');
    expect((await readMedicalId(agent, id)).code).toBe('internalError');
  });
});

describe('medical data is absent from', () => {
  it.each(['/incidents', '/incidents/{id}', '/incidents/{id}/timeline'])('GET %s', async (path) => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await readMedicalId(agent, id);
    const response = await agent.get(path.replace('{id}', id)).expect(200);
    expect(response.text).not.toMatch(MEDICAL_DATA_PATTERN);
  });

  it('an incident event', async () => {
    const stream = await openEventStream(server, agent);
    await uploadIncident(driver);
    expect(JSON.stringify(await stream.readEvent())).not.toMatch(MEDICAL_DATA_PATTERN);
  });

  it('the server log', async () => {
    const { id } = await uploadAssignedIncident(driver, agent);
    await readMedicalId(agent, id);
    expect(server.logLines.join()).not.toMatch(MEDICAL_DATA_PATTERN);
  });
});
