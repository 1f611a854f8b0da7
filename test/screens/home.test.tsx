import { buildInactiveEntitlement, buildIncident } from '@test/support/builders';
import { UPLOAD_ROUTE } from '@test/support/crash';
import { advanceScreenTime, pressButton, renderApp } from '@test/support/render-app';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PERMISSION_PRESETS } from '../../dev/simulator/permission-presets';

async function renderDrive(options) {
  const app = await renderApp('/', options);
  app.simulator.startDriving();
  await act(() => app.simulator.skipTime(21));
  return app;
}

async function holdEmergencyButton(duration) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.longPress(screen.getByRole('button', { name: 'Emergency' }), { duration });
  await advanceScreenTime();
}

function listUploadTypes({ server }) {
  return server.listRequests(UPLOAD_ROUTE).map(({ body }) => body.type);
}

describe('status card', () => {
  it('shows Idle between trips', async () => {
    await renderApp('/');
    expect(screen.getByRole('heading', { name: 'Idle' })).toBeOnTheScreen();
  });

  it('shows the speed and the duration while driving', async () => {
    await renderDrive();
    expect(screen.getByText('90')).toBeOnTheScreen();
    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  it('keeps the speed and the duration above a banner', async () => {
    await renderDrive({ device: { permissions: PERMISSION_PRESETS['Background restricted'] } });
    expect(screen.getByText('90 km/h · 0:20')).toBeOnTheScreen();
  });

  it('renders once per second of sensor samples', async () => {
    const { onRender, simulator } = await renderDrive();
    onRender.mockClear();
    for (let second = 0; second < 5; second += 1) {
      await act(() => simulator.skipTime(1));
    }
    expect(onRender).toHaveBeenCalledTimes(5);
  });

  it('shows Paused with a notice below 10% battery', async () => {
    await renderApp('/', { device: { battery: { levelPercent: 9, isCharging: false } } });
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(screen.getByText(/battery is below 10%/)).toBeOnTheScreen();
  });

  it('shows Not protected when the sensors fail', async () => {
    const app = await renderApp('/');
    await act(() => app.setDevice({ hasSensorFault: true }));
    expect(screen.getByRole('heading', { name: 'Not protected' })).toBeOnTheScreen();
  });
});

describe('banners', () => {
  it.each([
    ['Location while using', /Allow location all the time/],
    ['Approximate location', /Turn on precise location/],
    ['Location services off', /Turn on location/],
    ['Motion denied', /Allow motion access/],
    ['Notifications denied', /Allow notifications/],
    ['Background restricted', /Allow background use/],
  ])('fix "%s" with one action', async (preset, action) => {
    await renderApp('/', { device: { permissions: PERMISSION_PRESETS[preset] } });
    await pressButton(action);
    expect(screen.getByText('GPS is off to save battery')).toBeOnTheScreen();
  });

  it('start a trip on a phone with no activity recognition', async () => {
    await renderApp('/', {
      device: { permissions: PERMISSION_PRESETS['No activity recognition'] },
    });
    await pressButton(/Start a trip now/);
    expect(screen.getByRole('heading', { name: 'Driving' })).toBeOnTheScreen();
  });

  it.each([
    ['noPlan', 'Crash detection needs a plan.'],
    ['planLapsed', 'Your plan has lapsed.'],
    ['familyPlanEnded', 'The family plan that covered you has ended.'],
    ['removedFromFamily', "You're no longer on a family plan."],
  ])('explain inactiveReason %s', async (inactiveReason, expected) => {
    await renderApp('/', { entitlement: buildInactiveEntitlement(inactiveReason) });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('lead back to an open incident', async () => {
    await renderApp('/', { routes: { 'GET /me/incidents': [buildIncident()] } });
    await pressButton(/See its status/);
    expect(screen.getByText('We have your alert')).toBeOnTheScreen();
  });

  it('still name a missing permission during an open incident', async () => {
    await renderApp('/', {
      routes: { 'GET /me/incidents': [buildIncident()] },
      device: { permissions: PERMISSION_PRESETS['Location while using'] },
    });
    expect(screen.getByText('Allow location all the time')).toBeOnTheScreen();
  });
});

it('offers a skipped SMS permission on Android only', async () => {
  await renderApp('/', { device: { permissions: PERMISSION_PRESETS['New install'] } });
  const rows = screen.queryAllByRole('button', { name: /Allow emergency SMS/ });
  expect(rows).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

describe('Emergency button', () => {
  it('sends nothing when released after 1.9 s', async () => {
    const app = await renderApp('/');
    await holdEmergencyButton(1900);
    expect(listUploadTypes(app)).toEqual([]);
  });

  it('uploads an incident after 2 s, with no plan and no location', async () => {
    const app = await renderApp('/', {
      entitlement: buildInactiveEntitlement('noPlan'),
      device: { permissions: PERMISSION_PRESETS['Location denied'] },
    });
    await holdEmergencyButton(2000);
    expect(listUploadTypes(app)).toEqual(['button']);
  });

  it("uploads an incident after a screen reader's action is confirmed", async () => {
    const app = await renderApp('/');
    fireEvent(screen.getByRole('button', { name: 'Emergency' }), 'accessibilityAction');
    await advanceScreenTime();
    await pressButton('Call an agent now');
    expect(listUploadTypes(app)).toContain('button');
  });
});
