import { buildEntitlement, buildInactiveEntitlement } from '@test/support/builders';
import { hangRequest } from '@test/support/stub-server';
import { advanceTime, createTestApp } from '@test/support/test-app';

import { PERMISSION_PRESETS } from '../../dev/simulator/permission-presets';

const LOW_BATTERY = { levelPercent: 9, isCharging: false };

async function startDriving(options) {
  const app = await createTestApp(options);
  app.simulator.startDriving();
  await advanceTime(20_000);
  return app;
}

async function parkVehicle({ simulator }) {
  simulator.vehicle.setMotion(0, 'stationary');
  await advanceTime(305_000);
}

function listEntries({ services }) {
  return services.stores.uploadQueue.getState().entries;
}

describe('sensor mode', () => {
  it('is idle before a trip', async () => {
    expect((await createTestApp()).getDevice().sensorMode).toBe('idle');
  });

  it('is trip while driving', async () => {
    expect((await startDriving()).getDevice().sensorMode).toBe('trip');
  });

  it('returns to idle after the trip', async () => {
    const app = await startDriving();
    await parkVehicle(app);
    expect(app.getDevice().sensorMode).toBe('idle');
  });

  it.each([
    ['signed out', { user: null }],
    ['without a plan', { entitlement: buildInactiveEntitlement('noPlan') }],
    [
      'with location while using',
      { device: { permissions: PERMISSION_PRESETS['Location while using'] } },
    ],
    [
      'with approximate location',
      { device: { permissions: PERMISSION_PRESETS['Approximate location'] } },
    ],
  ])('is off when driving %s', async (_description, options) => {
    expect((await startDriving(options)).getDevice().sensorMode).toBe('off');
  });

  it('is trip past the renewal date while the server is unreachable', async () => {
    const entitlement = buildEntitlement({ expiresAt: '2026-12-01T00:00:00.000Z' });
    const app = await startDriving({ entitlement, device: { isOnline: false } });
    expect(app.getDevice().sensorMode).toBe('trip');
  });

  it('waits for one change to finish before it applies the latest', async () => {
    const app = await startDriving();
    const setMode = jest
      .spyOn(app.simulator.sensorSource, 'setMode')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
    for (const isPaused of [true, false, true, false]) {
      app.services.stores.settings.setState({ isPaused });
    }
    await advanceTime(300);
    expect(setMode.mock.calls).toEqual([['off'], ['idle']]);
  });

  it('is set again after a failure to start', async () => {
    const app = await createTestApp({ device: { hasSensorFault: true } });
    await app.setDevice({ hasSensorFault: false });
    await advanceTime(30_000);
    expect(app.getDevice().sensorMode).toBe('idle');
  });
});

describe('battery', () => {
  it.each([
    [9, false, 'idle'],
    [10, false, 'trip'],
    [9, true, 'trip'],
    [null, false, 'trip'],
  ])('at %s percent, charging %s, gives mode %s', async (levelPercent, isCharging, expected) => {
    const app = await startDriving({ device: { battery: { levelPercent, isCharging } } });
    expect(app.getDevice().sensorMode).toBe(expected);
  });

  it('resumes the drive as soon as the phone is charging', async () => {
    const app = await startDriving({ device: { battery: LOW_BATTERY } });
    await app.setDevice({ battery: { ...LOW_BATTERY, isCharging: true } });
    await advanceTime(1000);
    expect(app.getDevice().sensorMode).toBe('trip');
  });

  it('does not pause an impact that is being evaluated', async () => {
    const app = await startDriving();
    await app.simulator.crashVehicle();
    await app.setDevice({ battery: LOW_BATTERY });
    await advanceTime(12_000);
    expect(listEntries(app)).toHaveLength(1);
  });
});

describe('notification that detection stopped', () => {
  it('names the cause on a locked phone', async () => {
    const app = await startDriving({ device: { isLocked: true } });
    await app.setDevice({ battery: LOW_BATTERY });
    expect(app.getDevice().notifications.detectionStatus.body).toContain('below 10%');
  });

  it('is not shown in the foreground', async () => {
    const app = await startDriving();
    await app.setDevice({ battery: LOW_BATTERY });
    expect(app.getDevice().notifications.detectionStatus).toBeUndefined();
  });

  it('is dismissed when detection resumes', async () => {
    const app = await startDriving({ device: { isLocked: true, battery: LOW_BATTERY } });
    await app.setDevice({ battery: { ...LOW_BATTERY, isCharging: true } });
    expect(app.getDevice().notifications.detectionStatus).toBeUndefined();
  });
});

describe('trips', () => {
  it('uploads an ended trip with its distance and top speed', async () => {
    const app = await startDriving();
    await parkVehicle(app);
    expect(app.server.listRequests('PUT /trips/{id}')).toMatchObject([
      { body: { distanceKm: expect.closeTo(0.5, 1), maxSpeedKmh: 90 } },
    ]);
  });

  it('does not keep a trip under 200 m', async () => {
    const app = await createTestApp();
    app.simulator.startDriving();
    await advanceTime(5000);
    await parkVehicle(app);
    expect(app.server.listRequests('PUT /trips/{id}')).toEqual([]);
  });

  it('keeps a trip under 200 m that has an incident', async () => {
    const app = await createTestApp();
    await app.simulator.crashVehicle();
    await parkVehicle(app);
    const [{ body }] = app.server.listRequests('PUT /trips/{id}');
    expect(body.incidentId).toBe(listEntries(app)[0].id);
  });

  it('continues the same trip after a process restart', async () => {
    const app = await startDriving();
    const { id } = app.services.stores.activeTrip.getState().trip;
    await app.restartProcess(5000);
    await advanceTime(20_000);
    await parkVehicle(app);
    expect(app.server.listRequests('PUT /trips/{id}')).toMatchObject([{ id }]);
  });

  it('detects a crash after a process restart, with no new activity transition', async () => {
    const app = await startDriving();
    await app.restartProcess();
    await app.simulator.crashVehicle();
    await advanceTime(12_000);
    expect(listEntries(app)).toHaveLength(1);
  });

  it('ends a trip whose process was gone for over 30 minutes', async () => {
    const app = await startDriving();
    await app.restartProcess(31 * 60_000);
    expect(app.services.stores.activeTrip.getState().trip).toBeNull();
  });
});

describe('impacts', () => {
  it.each(['phoneDrop', 'pothole'])('queues nothing for a %s', async (shock) => {
    const app = await startDriving();
    app.simulator.vehicle.applyShock(shock);
    await advanceTime(70_000);
    expect(listEntries(app)).toEqual([]);
  });

  it('uploads a crash with its position and impact figures', async () => {
    const app = await startDriving({ device: { isLocked: true } });
    await app.simulator.crashVehicle();
    await advanceTime(12_000);
    expect(app.server.listRequests('PUT /incidents/{id}')[0].body).toMatchObject({
      ...app.simulator.vehicle.getPosition(),
      speedBeforeKmh: 90,
      peakG: expect.closeTo(5, 0),
      impactRule: 'speedDrop',
    });
  });

  it('uploads a crash while a trip upload hangs', async () => {
    const app = await startDriving({ routes: { 'PUT /trips/{id}': hangRequest } });
    await parkVehicle(app);
    await app.simulator.crashVehicle();
    await app.simulator.skipTime(11);
    await advanceTime();
    expect(app.server.listRequests('PUT /incidents/{id}')).toHaveLength(1);
  });
});
