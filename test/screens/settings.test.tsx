import { buildCrashReport, buildIncident } from '@test/support/builders';
import { buildAcceptedInvite, buildFamily, buildInvite } from '@test/support/plans';
import { advanceScreenTime, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem, hangRequest } from '@test/support/stub-server';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PALETTES } from '@/lib/theme';

const OFFLINE = { device: { isOnline: false } };

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  await advanceScreenTime();
}

async function setPauseSwitch(isOn) {
  fireEvent(screen.getByLabelText('Pause detection'), 'valueChange', isOn);
  await advanceScreenTime();
}

/** Renders `url` offline, with a crash in the upload queue whose countdown has ended. */
async function renderWithUnsentIncident(url) {
  const { services } = await renderApp('/', OFFLINE);
  act(() => void services.phone.delivery.reportCrash(buildCrashReport()));
  await advanceScreenTime(30_000);
  act(() => router.push(url));
  await advanceScreenTime();
}

describe('detection', () => {
  it('stores the selected sensitivity', async () => {
    const { services } = await renderApp('/settings');
    await selectOption(/Sensitivity/, /High/);
    expect(services.stores.settings.getState().sensitivity).toBe('high');
  });

  it('turns the sensors off while paused', async () => {
    const { getDevice } = await renderApp('/settings');
    await setPauseSwitch(true);
    expect(getDevice().sensorMode).toBe('off');
  });

  it('warns while paused', async () => {
    await renderApp('/settings');
    await setPauseSwitch(true);
    expect(screen.getByText(/won't detect a crash until/)).toBeOnTheScreen();
  });

  it('turns the sensors on after a pause', async () => {
    const { getDevice } = await renderApp('/settings');
    await setPauseSwitch(true);
    await setPauseSwitch(false);
    expect(getDevice().sensorMode).toBe('idle');
  });
});

it('applies the selected appearance', async () => {
  await renderApp('/settings');
  await selectOption(/Appearance/, 'Dark');
  expect(screen.getByText('Settings')).toHaveStyle({ color: PALETTES.dark.foreground });
});

it.each([
  [/OpenStreetMap/, /Roads and place names © OpenStreetMap contributors/],
  [/^Inter/, /SIL OPEN FONT LICENSE/],
  [/^zod/, /Permission is hereby granted/],
])('shows the licence notice of %s', async (rowName, expectedText) => {
  await renderApp('/settings/licenses');
  await pressButton(rowName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('opens the welcome screen after a confirmation', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceScreenTime();
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('warns about an unsent incident', async () => {
    await renderWithUnsentIncident('/settings');
    await pressButton('Sign out');
    expect(screen.getByText(/it will never be sent/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard alert and sign out' })).toBeOnTheScreen();
  });

  it('has no warning when the upload queue is empty', async () => {
    await renderApp('/settings');
    await pressButton('Sign out');
    expect(screen.queryByText(/it will never be sent/)).toBeNull();
  });
});

describe('account deletion', () => {
  const DELETION_URL = '/settings/delete-account';

  async function deleteAccount(options) {
    await renderApp(DELETION_URL, options);
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
  }

  it('says what goes, what stays and that a claim stops', async () => {
    await renderApp(DELETION_URL);
    expect(screen.getByText('What we delete')).toBeOnTheScreen();
    expect(screen.getByText('What we keep as legal records')).toBeOnTheScreen();
    expect(screen.getByText('Any claim in progress will stop.')).toBeOnTheScreen();
  });

  it('counts the members who lose their entitlement', async () => {
    const sentInvites = [buildAcceptedInvite(), buildAcceptedInvite(), buildInvite()];
    await renderApp(DELETION_URL, { routes: { 'GET /family': buildFamily({ sentInvites }) } });
    expect(screen.getByText(/Your 2 family members/)).toBeOnTheScreen();
  });

  it('reports success', async () => {
    await deleteAccount({ routes: { 'DELETE /me': () => undefined } });
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('ends on the welcome screen', async () => {
    await deleteAccount({ routes: { 'DELETE /me': () => undefined } });
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('reports a connection failure', async () => {
    await deleteAccount(OFFLINE);
    expect(screen.getByText(/We can't reach Siyeza/)).toBeOnTheScreen();
  });

  it("reports the server's refusal", async () => {
    await deleteAccount({ routes: { 'DELETE /me': () => buildProblem(409, 'incidentOpen') } });
    expect(screen.getByText(/once it is closed/)).toBeOnTheScreen();
  });

  it('keeps the confirmation open during the request', async () => {
    await deleteAccount({ routes: { 'DELETE /me': hangRequest } });
    await pressButton('Keep my account');
    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });

  it('is disabled while the server has an open incident', async () => {
    await renderApp(DELETION_URL, { routes: { 'GET /me/incidents': [buildIncident()] } });
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('is disabled while an incident is unsent', async () => {
    await renderWithUnsentIncident(DELETION_URL);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('reports no success to a signed-in user who opens /account-deleted', async () => {
    await renderApp('/account-deleted');
    expect(screen.queryByText('Your account is deleted')).toBeNull();
  });
});
