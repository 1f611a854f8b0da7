import { buildCrashReport, buildIncident, INCIDENT_ID } from '@test/support/builders';
import { UPLOAD_ROUTE } from '@test/support/crash';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem } from '@test/support/stub-server';
import { FALLBACK_NUMBER } from '@test/support/test-app';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const OFFLINE = { device: { isOnline: false } };
const EMERGENCY_CALL = 'Call emergency services';

async function renderCrashAlert(options) {
  const app = await renderApp('/settings', options);
  act(() => void app.services.phone.delivery.reportCrash(buildCrashReport()));
  await advanceScreenTime();
  return app;
}

async function renderFallback(smsResult = 'sent') {
  const app = await renderCrashAlert({ device: { isOnline: false, smsResult } });
  await act(() => app.simulator.skipTime(60));
  await advanceScreenTime(500);
  return app;
}

function renderIncident(overrides) {
  const routes = { 'GET /me/incidents': [buildIncident(overrides)] };
  return renderApp(`/incident/${INCIDENT_ID}`, { routes });
}

describe('crash alert', () => {
  it('covers the open screen', async () => {
    await renderCrashAlert();
    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Get help', "I'm OK"]);
  });

  it('counts down', async () => {
    await renderCrashAlert();
    await advanceScreenTime(7000);
    expect(screen.getByRole('timer')).toHaveTextContent(/^23/);
  });

  it('is announced to screen readers', async () => {
    await renderCrashAlert();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Were you in a crash?'),
    );
  });

  it(`returns to the open screen after "I'm OK"`, async () => {
    await renderCrashAlert();
    await pressButton("I'm OK");
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('gives way to the delivery status after "Get help"', async () => {
    await renderCrashAlert();
    await pressButton('Get help');
    expect(screen.getByText('We have your alert')).toBeOnTheScreen();
  });
});

describe('delivery status offline', () => {
  it(`warns of a call while "I'm OK" is undelivered`, async () => {
    await renderCrashAlert(OFFLINE);
    await pressButton("I'm OK");
    expect(screen.getByText('We may still phone you')).toBeOnTheScreen();
  });

  it('dials 112 as soon as one attempt after "Get help" has failed', async () => {
    const app = await renderCrashAlert(OFFLINE);
    await pressButton('Get help');
    await pressButton(EMERGENCY_CALL);
    expect(app.getDevice().dialedNumbers).toEqual(['112']);
  });

  it('shows the call button with the coordinates 30 s after the countdown', async () => {
    await renderFallback();
    expect(screen.getByRole('button', { name: EMERGENCY_CALL })).toBeOnTheScreen();
    expect(screen.getByText('-25.99471, 28.12634')).toBeOnTheScreen();
  });

  it.each([
    ['sent', 'SMS sent to our centre'],
    ['unconfirmed', 'Check that your SMS went out'],
    ['dismissed', 'SMS not sent'],
    ['failed', "SMS didn't go through"],
  ])('describes SMS result %s', async (smsResult, expected) => {
    await renderFallback(smsResult);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('sends a dismissed SMS on a tap', async () => {
    const app = await renderFallback('dismissed');
    await act(() => app.setDevice({ smsResult: 'sent' }));
    await pressButton(/SMS not sent/);
    expect(app.sentSms).toHaveLength(1);
  });
});

describe('delivery status online', () => {
  it.each([
    [{ status: 'calling', callStatus: 'ringing' }, 'An agent is calling you'],
    [{ status: 'dispatched', providerName: 'Karoo EMS' }, /^Karoo EMS is coming to you/],
    [{ status: 'closed', closedAt: '2027-01-08T12:00:00.000Z' }, 'This alert is closed'],
  ])('follows the event %j', async (changes, expected) => {
    const { server } = await renderIncident();
    const incident = buildIncident(changes);
    server.routes['GET /me/incidents'] = [incident];
    server.sendEvent({ type: 'incidentChanged', incident });
    await advanceScreenTime();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('sends a typed landmark', async () => {
    const { server } = await renderIncident();
    await pressButton(/Add an address/);
    await fillField('Address or landmark', ' Opposite the Shell garage ');
    await pressButton('Save address');
    const [request] = server.listRequests('PUT /incidents/{id}/address');
    expect(request.body).toEqual({ address: 'Opposite the Shell garage' });
  });

  it('asks for sign-in after a 401', async () => {
    const routes = { [UPLOAD_ROUTE]: () => buildProblem(401, 'unauthenticated') };
    await renderCrashAlert({ routes });
    await pressButton('Get help');
    await pressButton(/Sign in again/);
    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });
});

it("offers the centre's number when a screen fails to render", async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  const app = await renderIncident({ occurredAt: 'not a date' });
  errorLog.mockRestore();
  await pressButton('Call our emergency centre');
  expect(app.getDevice().dialedNumbers).toEqual([FALLBACK_NUMBER]);
});
