import { buildCrashReport, buildUser } from '@test/support/builders';
import { MEDICAL_ID } from '@test/support/console-fixtures';
import { buildProfileRoutes, EMPTY_MEDICAL_ID } from '@test/support/medical-ids';
import { advanceScreenTime, fillField, pressButton, renderApp } from '@test/support/render-app';
import { buildProblem } from '@test/support/stub-server';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PERMISSION_PRESETS } from '../../dev/simulator/permission-presets';

const NEW_USER = buildUser({ fullName: '' });
const LOCATION_TITLE = 'Let help find you';
const MOTION_TITLE = 'Start trips automatically';
const NOTIFICATIONS_TITLE = 'Never miss a crash alert';
const MEDICAL_ID_TITLE = 'Set up your Medical ID';
const PERMISSION_TITLES = [
  LOCATION_TITLE,
  MOTION_TITLE,
  NOTIFICATIONS_TITLE,
  ...(Platform.OS === 'android' ? ['Get help without data', 'Keep detection running'] : []),
];

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function expectHome() {
  expect(screen.getByRole('button', { name: 'Emergency' })).toBeOnTheScreen();
}

async function submitPhoneAndCode() {
  await fillField('Mobile number', '0825550101');
  await pressButton('Send code');
  await fillField('6-digit code', '123456');
  await advanceScreenTime();
}

/** `preset` is a key of PERMISSION_PRESETS. */
async function signIn({
  user = buildUser(),
  medicalId = MEDICAL_ID,
  preset = 'New install',
  promptResponse = 'granted',
} = {}) {
  const app = await renderApp('/', {
    user: null,
    device: { permissions: PERMISSION_PRESETS[preset], promptResponse },
    routes: {
      ...buildProfileRoutes(medicalId),
      'POST /auth/codes': () => undefined,
      'POST /auth/sessions': { token: 'new-token', user },
      'GET /me': user,
    },
  });
  await pressButton('Get started');
  await submitPhoneAndCode();
  return app;
}

async function submitName(fullName = 'Thandi Mokoena') {
  await fillField('Full name', fullName);
  await pressButton('Continue');
}

function restartApp({ services, adapters }) {
  screen.unmount();
  services.stop();
  return renderApp('/', { adapters });
}

it('opens the web console on the phone number, with no welcome', async () => {
  await renderApp('/', { user: null, adapters: { phone: null } });
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

describe('new account', () => {
  const signUp = (options) => signIn({ user: NEW_USER, medicalId: EMPTY_MEDICAL_ID, ...options });

  it.each(['New install', 'All granted'])(
    "explains each of the platform's permissions, then the Medical ID: %s",
    async (preset) => {
      await signUp({ preset });
      await submitName();
      for (const title of PERMISSION_TITLES) {
        expectHeading(title);
        await pressButton('Continue');
      }
      expectHeading(MEDICAL_ID_TITLE);
    },
  );

  it('saves the name as it was typed', async () => {
    const { server } = await signUp();
    await submitName("Zoë O'Neil-Dlamini");
    expect(server.listRequests('PATCH /me')[0].body.fullName).toBe("Zoë O'Neil-Dlamini");
  });

  it('shows an inline error for a blank name', async () => {
    await signUp();
    await submitName(' ');
    expect(screen.getByText('Enter your full name.')).toBeOnTheScreen();
  });

  it('can skip a name that fails to save', async () => {
    const app = await signUp();
    await act(() => app.setDevice({ isOnline: false }));
    await submitName();
    await pressButton('Not now');
    expectHeading(LOCATION_TITLE);
  });
});

describe('permission step', () => {
  it('shows no system prompt before Continue', async () => {
    const app = await signIn();
    expect(app.getDevice().permissions.states.location).toBe('requestable');
  });

  it("names the platform's option for background location", async () => {
    await signIn();
    const option = Platform.OS === 'ios' ? 'Always' : 'Allow all the time';
    expect(screen.getByText(option)).toBeOnTheScreen();
  });

  it('says what a refusal costs', async () => {
    await signIn({ promptResponse: 'requestable' });
    await pressButton('Continue');
    expect(screen.getByText(/Crash detection stays off/)).toBeOnTheScreen();
  });

  it('reaches Home after every permission is refused', async () => {
    await signIn({ promptResponse: 'blocked' });
    for (const title of PERMISSION_TITLES) {
      expectHeading(title);
      await pressButton('Continue');
      await pressButton('Not now');
    }
    expectHome();
  });

  it('advances when a blocked permission is granted in the system settings', async () => {
    await signIn({ preset: 'Location denied' });
    await pressButton('Open settings');
    expectHome();
  });

  it('asks for precise location when it is approximate', async () => {
    await signIn({ preset: 'Approximate location' });
    expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
  });
});

describe('Medical ID step', () => {
  const openStep = () => signIn({ preset: 'All granted', medicalId: EMPTY_MEDICAL_ID });

  it('leads to Home after the save', async () => {
    await openStep();
    await pressButton('Add my details');
    await fillField('Allergies', 'Latex');
    await pressButton('Save');
    await pressButton('Agree and save');
    expectHome();
  });

  it('can be skipped', async () => {
    await openStep();
    await pressButton('Not now');
    expectHome();
  });
});

describe('returning user', () => {
  it('goes to Home when nothing is missing', async () => {
    await signIn({ preset: 'All granted' });
    expectHome();
  });

  it('is asked only for the missing permission', async () => {
    await signIn({ preset: 'Notifications denied' });
    expectHeading(NOTIFICATIONS_TITLE);
    expect(screen.getByRole('progressbar', { name: 'Step 1 of 1' })).toBeOnTheScreen();
  });

  it('goes to Home when the medical ID cannot be read', async () => {
    await signIn({ preset: 'All granted', medicalId: () => buildProblem(500, 'internalError') });
    expectHome();
  });
});

describe('interruption', () => {
  it('resumes at the same step after a restart', async () => {
    const app = await signIn();
    await pressButton('Not now');
    await restartApp(app);
    expectHeading(MOTION_TITLE);
  });

  it('does not repeat a skipped step after a restart', async () => {
    const app = await signIn({ preset: 'Motion denied' });
    await pressButton('Not now');
    await restartApp(app);
    expectHome();
  });

  it('resumes at the same step after a 401 and a new sign-in', async () => {
    const { services } = await signIn();
    await pressButton('Not now');
    act(() => services.session.handleUnauthenticated());
    await pressButton(/Sign in again/);
    await submitPhoneAndCode();
    expectHeading(MOTION_TITLE);
  });

  it("shows a crash's emergency call button instead of the step", async () => {
    const app = await signIn({ preset: 'Motion denied' });
    await act(() => app.setDevice({ isOnline: false }));
    await act(async () => app.services.phone.delivery.reportCrash(buildCrashReport()));
    await pressButton('Get help');
    expect(screen.getByRole('button', { name: 'Call emergency services' })).toBeOnTheScreen();
  });
});

describe('signing in again after a 401', () => {
  let app;
  beforeEach(async () => {
    app = await signIn({ preset: 'Motion denied' });
    await pressButton('Not now');
    act(() => app.services.session.handleUnauthenticated());
  });

  it('does not start onboarding', async () => {
    await pressButton(/Sign in again/);
    await submitPhoneAndCode();
    expectHome();
  });

  it('delivers the waiting incident', async () => {
    const acceptIncident = app.server.routes['PUT /incidents/{id}'];
    app.server.routes['PUT /incidents/{id}'] = () => buildProblem(401, 'unauthenticated');
    await act(async () => app.services.phone.delivery.reportEmergency());
    await advanceScreenTime();
    await pressButton(/Sign in again/);
    app.server.routes['PUT /incidents/{id}'] = acceptIncident;
    await submitPhoneAndCode();
    const [entry] = app.services.stores.uploadQueue.getState().entries;
    expect(entry.acknowledgedRevision).toBe(entry.revision);
  });
});
