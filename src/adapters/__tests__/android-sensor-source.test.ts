import { EventEmitter } from 'expo';
import { AppRegistry } from 'react-native';

import { createI18n } from '@/lib/i18n';

import { createAndroidSensorSource } from '../android-sensor-source';

const { t } = createI18n();

function createTestSource() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  const deviceModule = Object.assign(new EventEmitter(), {
    setMode: jest.fn(),
    waitForServiceStop: jest.fn(),
  });
  const source = createAndroidSensorSource(deviceModule, t);
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  return { source, deviceModule, runHeadlessTask: provideTask() };
}

function buildBatch(timeMs, sampleTimesMs) {
  return {
    timeMs,
    accelerations: sampleTimesMs.map((sampleMs) => ({ timeMs: sampleMs, xG: 0, yG: 0, zG: 1 })),
    locations: [{ timeMs: timeMs - 300, lat: -26, lng: 28, speedMps: null, accuracyM: 8 }],
    activities: [],
    accelerometerRangeG: 4,
  };
}

function receiveBatch(batch) {
  const { source, deviceModule } = createTestSource();
  const listener = jest.fn();
  source.onBatch(listener);
  deviceModule.emit('onBatch', batch);
  return listener.mock.lastCall[0];
}

describe('setMode', () => {
  it.each([
    ['off', "Checking whether you're driving"],
    ['idle', "Checking whether you're driving"],
    ['trip', 'Crash detection is on'],
    ['delivery', 'Contacting our emergency centre'],
  ])('passes %s with the notification title "%s"', async (mode, title) => {
    const { source, deviceModule } = createTestSource();
    await source.setMode(mode);
    expect(deviceModule.setMode).toHaveBeenCalledWith(mode, expect.objectContaining({ title }));
  });

  it('rejects when Android refuses the service', async () => {
    const { source, deviceModule } = createTestSource();
    deviceModule.setMode.mockRejectedValue(new Error('ForegroundServiceStartNotAllowedException'));
    await expect(source.setMode('trip')).rejects.toThrow('ForegroundServiceStartNotAllowed');
  });
});

describe('events', () => {
  it.each([
    ['samples on elapsedRealtime', [89_980, 89_990]],
    ['no samples', []],
  ])('forwards a batch with %s unchanged', (_description, sampleTimesMs) => {
    const batch = buildBatch(90_000, sampleTimesMs);
    expect(receiveBatch(batch)).toBe(batch);
  });

  it.each([
    ['uptime', 20_000],
    ['epoch time', 1_800_000_000_000],
  ])("moves samples stamped with %s to the batch's clock", (_clock, firstSampleMs) => {
    const batch = buildBatch(90_000, [firstSampleMs, firstSampleMs + 10]);
    expect(receiveBatch(batch)).toEqual(buildBatch(90_000, [89_990, 90_000]));
  });

  it('forwards no batch after unsubscribing', () => {
    const { source, deviceModule } = createTestSource();
    const listener = jest.fn();
    const unsubscribe = source.onBatch(listener);
    unsubscribe();
    deviceModule.emit('onBatch', buildBatch(90_000, []));
    expect(listener).not.toHaveBeenCalled();
  });

  it("reports the module's failure as an Error", () => {
    const { source, deviceModule } = createTestSource();
    const listener = jest.fn();
    source.onFailure(listener);
    deviceModule.emit('onFailure', { message: 'Android stopped SensorService' });
    expect(listener).toHaveBeenCalledWith(new Error('Android stopped SensorService'));
  });
});

describe('the headless task', () => {
  it('stays pending while the service runs', async () => {
    const { deviceModule, runHeadlessTask } = createTestSource();
    deviceModule.waitForServiceStop.mockReturnValue(new Promise(() => {}));
    const onFinish = jest.fn();
    runHeadlessTask().then(onFinish);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(onFinish).not.toHaveBeenCalled();
  });

  it('resolves when the service stops', async () => {
    const { deviceModule, runHeadlessTask } = createTestSource();
    deviceModule.waitForServiceStop.mockResolvedValue();
    await expect(runHeadlessTask()).resolves.toBeUndefined();
  });

  it('resolves when the module rejects, because a rejected task never finishes', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const { deviceModule, runHeadlessTask } = createTestSource();
    deviceModule.waitForServiceStop.mockRejectedValue(new Error('React context lost'));
    await expect(runHeadlessTask()).resolves.toBeUndefined();
  });
});
