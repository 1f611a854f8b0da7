import { hangRequest } from '@test/support/stub-server';
import { createStubVoiceCall } from '@test/support/stub-voice-call';
import { advanceTime, createTestApp, FALLBACK_NUMBER } from '@test/support/test-app';

import { unavailableVoiceCall } from '@/adapters/voice-call';

async function pressEmergency({ voiceCall = createStubVoiceCall(), ...options } = {}) {
  const app = await createTestApp({ ...options, adapters: { voiceCall } });
  const incidentId = app.services.phone.delivery.reportEmergency();
  app.services.calls.callCentre(incidentId);
  await advanceTime();
  return { ...app, voiceCall, incidentId };
}

describe('Emergency flow', () => {
  it('rings the agents once the server has the incident', async () => {
    const { voiceCall, incidentId } = await pressEmergency();
    expect(voiceCall.startCall.mock.calls).toEqual([[incidentId]]);
  });

  it('does not ring the agents while the upload is unacknowledged', async () => {
    const { voiceCall } = await pressEmergency({ routes: { 'PUT /incidents/{id}': hangRequest } });
    expect(voiceCall.startCall).not.toHaveBeenCalled();
  });

  it('dials the fallback number at once with no voice vendor', async () => {
    const { getDevice } = await pressEmergency({ voiceCall: unavailableVoiceCall });
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it('dials the fallback number at once when the upload fails', async () => {
    const { getDevice } = await pressEmergency({ device: { isOnline: false } });
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it('dials the fallback number when startCall rejects', async () => {
    const voiceCall = createStubVoiceCall();
    voiceCall.startCall.mockRejectedValue(new Error('Vendor error'));
    const { getDevice } = await pressEmergency({ voiceCall });
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it.each([
    [20_000, 'no agent answers', {}],
    [10_000, 'the upload stalls', { 'PUT /incidents/{id}': hangRequest }],
  ])('dials the fallback number after %d ms when %s', async (delayMs, _condition, routes) => {
    const { getDevice } = await pressEmergency({ routes });
    await advanceTime(delayMs - 1);
    expect(getDevice().dialedNumbers).toEqual([]);
    await advanceTime(1);
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it('dials the fallback number when a connected call fails', async () => {
    const { getDevice, voiceCall, incidentId } = await pressEmergency();
    voiceCall.emitEvent('connected', { incidentId });
    voiceCall.emitEvent('failed', { incidentId });
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
  });

  it('does not dial after an agent has answered and hung up', async () => {
    const { getDevice, voiceCall, incidentId } = await pressEmergency();
    voiceCall.emitEvent('connected', { incidentId });
    await advanceTime(30_000);
    voiceCall.emitEvent('ended', { incidentId });
    expect(getDevice().dialedNumbers).toEqual([]);
  });

  it('does not dial after the user has cancelled the call', async () => {
    const { getDevice, services } = await pressEmergency();
    services.calls.endCall();
    await advanceTime(30_000);
    expect(getDevice().dialedNumbers).toEqual([]);
  });

  it('keeps a connected call when Emergency is pressed again', async () => {
    const { services, voiceCall, incidentId } = await pressEmergency();
    voiceCall.emitEvent('connected', { incidentId });
    services.calls.callCentre(services.phone.delivery.reportEmergency());
    expect(services.stores.call.getState().call).toMatchObject({ incidentId, status: 'connected' });
  });
});

describe('sign-out', () => {
  it('ends the call', async () => {
    const { services, voiceCall } = await pressEmergency();
    await services.session.signOut();
    expect(voiceCall.endCall).toHaveBeenCalledTimes(1);
  });

  it('unregisters the device', async () => {
    const { services, voiceCall } = await pressEmergency();
    await services.session.signOut();
    expect(voiceCall.listeners.size).toBe(0);
  });
});
