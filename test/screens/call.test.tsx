import { buildCrashReport, buildIncident } from '@test/support/builders';
import { advanceScreenTime, pressButton, renderApp } from '@test/support/render-app';
import { renderConsole, renderIncidentDetail } from '@test/support/render-console';
import { createStubVoiceCall } from '@test/support/stub-voice-call';
import { FALLBACK_NUMBER } from '@test/support/test-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function emitCallEvent(voiceCall, type) {
  act(() => voiceCall.emitEvent(type));
  await advanceScreenTime();
}

async function renderIncomingCall() {
  const voiceCall = createStubVoiceCall();
  const app = await renderApp('/', {
    adapters: { voiceCall },
    routes: { 'GET /me/incidents': [buildIncident({ status: 'calling', callStatus: 'answered' })] },
  });
  await emitCallEvent(voiceCall, 'incoming');
  return { ...app, voiceCall };
}

async function renderConnectedCall() {
  const app = await renderIncomingCall();
  await pressButton('Answer');
  await emitCallEvent(app.voiceCall, 'connected');
  return app;
}

describe('on the phone', () => {
  it('declines an incoming call', async () => {
    const { voiceCall } = await renderIncomingCall();
    await pressButton('Decline');
    expect(voiceCall.endCall).toHaveBeenCalledTimes(1);
  });

  it('shows the duration of a connected call', async () => {
    await renderConnectedCall();
    await advanceScreenTime(5500);
    expect(screen.getByText('Connected · 0:05')).toBeOnTheScreen();
  });

  it.each([
    ['Mute', { isMuted: true, isSpeakerOn: true }],
    ['Speaker', { isMuted: false, isSpeakerOn: false }],
  ])('toggles %s', async (name, expectedSettings) => {
    const { voiceCall } = await renderConnectedCall();
    fireEvent.press(screen.getByRole('switch', { name }));
    expect(voiceCall.setAudio).toHaveBeenLastCalledWith(expectedSettings);
  });

  it("shows the alert's status without ending the call", async () => {
    await renderConnectedCall();
    await pressButton('Alert status');
    expect(screen.getByText('An agent is helping you')).toBeOnTheScreen();
    await pressButton('Return to call');
    expect(screen.getByRole('button', { name: 'End call' })).toBeOnTheScreen();
  });

  it('hides the call screen during a crash countdown', async () => {
    const { services } = await renderIncomingCall();
    await act(async () => services.phone.delivery.reportCrash(buildCrashReport()));
    await advanceScreenTime();
    expect(screen.queryByText('Incoming call', { includeHiddenElements: true })).toBeNull();
  });

  it('offers to dial the centre again after the fallback to the phone line', async () => {
    const { getDevice } = await renderApp('/');
    fireEvent(screen.getByRole('button', { name: 'Emergency' }), 'longPress');
    await advanceScreenTime();
    await pressButton(/Call our emergency centre/);
    expect(getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER, FALLBACK_NUMBER]);
  });
});

describe('in the console', () => {
  it('opens the incident of an answered call', async () => {
    const voiceCall = createStubVoiceCall();
    await renderConsole({ type: 'button' }, { adapters: { voiceCall } });
    await emitCallEvent(voiceCall, 'incoming');
    await pressButton('Answer');
    await emitCallEvent(voiceCall, 'connected');
    expect(screen.getByText(/Ask whether anyone needs help/)).toBeOnTheScreen();
  });

  it('counts one unanswered call when the agent marks it while it rings', async () => {
    const app = await renderIncidentDetail({}, { adapters: { voiceCall: createStubVoiceCall() } });
    await pressButton('Call user');
    await pressButton('Mark no answer');
    await advanceScreenTime(21_000);
    expect(app.listActionBodies()).toEqual([{ action: 'call' }, { action: 'markNoAnswer' }]);
  });

  it('says that a connected call dropped', async () => {
    const voiceCall = createStubVoiceCall();
    await renderIncidentDetail({}, { adapters: { voiceCall } });
    await pressButton('Call user');
    await emitCallEvent(voiceCall, 'connected');
    await emitCallEvent(voiceCall, 'failed');
    expect(screen.getByText(/The in-app call dropped/)).toBeOnTheScreen();
  });
});
