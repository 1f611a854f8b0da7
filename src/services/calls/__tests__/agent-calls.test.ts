import { buildIncident, buildUser, INCIDENT_ID } from '@test/support/builders';
import { buildProblem } from '@test/support/stub-server';
import { createStubVoiceCall } from '@test/support/stub-voice-call';
import { advanceTime, createTestApp } from '@test/support/test-app';

import { unavailableVoiceCall } from '@/adapters/voice-call';

const ACTION_ROUTE = 'POST /incidents/{id}/actions';
const ASSIGNMENT_ROUTE = 'POST /incidents/{id}/assignment';
const USER_PHONE = buildUser().phone;

async function createAgentApp(voiceCall = createStubVoiceCall()) {
  const app = await createTestApp({
    user: buildUser({ role: 'agent' }),
    adapters: { voiceCall },
    routes: { [ACTION_ROUTE]: buildIncident(), [ASSIGNMENT_ROUTE]: buildIncident() },
  });
  const listActions = () => app.server.listRequests(ACTION_ROUTE).map(({ body }) => body.action);
  return { ...app, voiceCall, listActions };
}

async function callUser(voiceCall) {
  const app = await createAgentApp(voiceCall);
  await app.services.calls.callUser(buildIncident());
  await advanceTime();
  return app;
}

describe('outgoing call', () => {
  it('records markAnswered when the user answers', async () => {
    const { voiceCall, listActions } = await callUser();
    voiceCall.emitEvent('connected');
    await advanceTime(30_000);
    expect(listActions()).toEqual(['call', 'markAnswered']);
  });

  it('records markNoAnswer after 20 s', async () => {
    const { listActions } = await callUser();
    await advanceTime(20_000);
    expect(listActions()).toEqual(['call', 'markNoAnswer']);
  });

  it('records markNoAnswer when the user declines', async () => {
    const { voiceCall, listActions } = await callUser();
    voiceCall.emitEvent('ended');
    await advanceTime();
    expect(listActions()).toEqual(['call', 'markNoAnswer']);
  });

  it('records no outcome after cancelRinging', async () => {
    const { services, listActions } = await callUser();
    services.calls.cancelRinging(INCIDENT_ID);
    await advanceTime(30_000);
    expect(listActions()).toEqual(['call']);
  });

  it("dials the user's number with no voice vendor", async () => {
    const { getDevice } = await callUser(unavailableVoiceCall);
    expect(getDevice().dialedNumbers).toEqual([USER_PHONE]);
  });

  it("dials the user's number when their app is unreachable", async () => {
    const { voiceCall, getDevice } = await callUser();
    voiceCall.emitEvent('failed');
    expect(getDevice().dialedNumbers).toEqual([USER_PHONE]);
  });

  it('leaves no call when the server refuses the attempt', async () => {
    const { server, services } = await createAgentApp();
    server.routes[ACTION_ROUTE] = () => buildProblem(403, 'notAssignee');
    await expect(services.calls.callUser(buildIncident())).rejects.toThrow('notAssignee');
    expect(services.stores.call.getState().call).toBeNull();
  });
});

describe('incoming call', () => {
  it('assigns the incident and records markAnswered once connected', async () => {
    const { voiceCall, services, server, listActions } = await createAgentApp();
    voiceCall.emitEvent('incoming');
    services.calls.answerCall();
    voiceCall.emitEvent('connected');
    await advanceTime();
    expect(server.listRequests(ASSIGNMENT_ROUTE)).toHaveLength(1);
    expect(listActions()).toEqual(['markAnswered']);
  });

  it('ends when another agent answered first', async () => {
    const { voiceCall, services } = await createAgentApp();
    voiceCall.answerCall.mockRejectedValue(new Error('Answered by another agent'));
    voiceCall.emitEvent('incoming');
    services.calls.answerCall();
    await advanceTime();
    expect(services.stores.call.getState().call).toBeNull();
  });

  it('is answered by callUser for the same incident', async () => {
    const { voiceCall, services } = await createAgentApp();
    voiceCall.emitEvent('incoming');
    await services.calls.callUser(buildIncident());
    expect(voiceCall.answerCall).toHaveBeenCalledTimes(1);
  });

  it('plays the ringtone until it stops ringing', async () => {
    const { voiceCall, adapters } = await createAgentApp();
    voiceCall.emitEvent('incoming');
    expect(adapters.soundPlayer.playSound).toHaveBeenCalledWith('ringtone');
    voiceCall.emitEvent('ended');
    expect(adapters.soundPlayer.stopSound).toHaveBeenCalledWith('ringtone');
  });
});
