import { beforeEach, expect, it } from 'vitest';

import { postAction, uploadAssignedIncident, uploadIncident } from './support/incidents.js';
import { createTestServer } from './support/test-server.js';

let driver, agent, secondAgent;
beforeEach(async () => {
  const server = await createTestServer();
  [driver, agent, secondAgent] = ['driver', 'agent', 'secondAgent'].map(server.signInAs);
});

it('assigns exactly one of two concurrent agents', async () => {
  const { id } = await uploadIncident(driver);
  const responses = await Promise.all(
    [agent, secondAgent].map((client) => client.post(`/incidents/${id}/assignment`)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('accepts a repeated assignment from the assignee', async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  expect((await agent.post(`/incidents/${id}/assignment`)).status).toBe(200);
});

it("shows another agent the assignee's name", async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  expect((await secondAgent.get(`/incidents/${id}`)).body.agentName).toBe(agent.user.fullName);
});

it('refuses an action from an agent who is not the assignee', async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  expect((await postAction(secondAgent, id, 'call')).body.code).toBe('notAssignee');
});

it('refuses a release from an agent who is not the assignee', async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  expect((await secondAgent.delete(`/incidents/${id}/assignment`)).body.code).toBe('notAssignee');
});

it('assigns a released incident to another agent', async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  await agent.delete(`/incidents/${id}/assignment`);
  const response = await secondAgent.post(`/incidents/${id}/assignment`);
  expect(response.body.agentId).toBe(secondAgent.user.id);
});

it('records both agents of a takeover in the timeline', async () => {
  const { id } = await uploadAssignedIncident(driver, agent);
  await secondAgent.post(`/incidents/${id}/takeover`).expect(200);
  const [newestEvent] = (await agent.get(`/incidents/${id}/timeline`)).body;
  expect(newestEvent).toMatchObject({
    type: 'takenOver',
    actorName: secondAgent.user.fullName,
    detail: agent.user.fullName,
  });
});

it('shows the agent the address that the user typed, unchanged', async () => {
  const { id } = await uploadIncident(driver);
  const address = `O'Reilly Rd"; DROP TABLE incidents; <b>by the Engen</b>`;
  await driver.put(`/incidents/${id}/address`).send({ address }).expect(200);
  expect((await agent.get(`/incidents/${id}`)).body.address).toBe(address);
});
