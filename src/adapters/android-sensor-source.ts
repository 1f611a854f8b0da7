import type { TFunction } from 'i18next';
import { AppRegistry } from 'react-native';

import type { SensorBatch } from '@/lib/detection/types';
import { logFailure } from '@/lib/logging';

import { type AndroidDeviceModule, HEADLESS_TASK_KEY } from '../../modules/siyeza-device';
import type { SensorSource } from './sensor-source';

/** A running accelerometer's last sample is about 10 ms older than its batch. */
const MAX_CLOCK_OFFSET_MS = 1000;

/**
 * Some sensor drivers stamp their samples with uptime or epoch time instead of elapsedRealtime.
 * The detector would drop them, or fail to match an impact with its speed drop.
 */
function alignAccelerations(batch: SensorBatch): SensorBatch {
  const offsetMs = batch.timeMs - (batch.accelerations.at(-1)?.timeMs ?? batch.timeMs);
  if (Math.abs(offsetMs) <= MAX_CLOCK_OFFSET_MS) {
    return batch;
  }
  const accelerations = batch.accelerations.map((sample) => ({
    ...sample,
    timeMs: sample.timeMs + offsetMs,
  }));
  return { ...batch, accelerations };
}

/** Call it while the entry file loads, because the foreground service may be waiting for its task. */
export function createAndroidSensorSource(
  deviceModule: AndroidDeviceModule,
  t: TFunction,
): SensorSource {
  // Timers run in the background only while a headless task is pending. React Native never
  // finishes a task that rejects.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => {
    await deviceModule
      .waitForServiceStop()
      .catch((error: unknown) => logFailure('Headless task', error));
  });

  return {
    setMode(mode) {
      // The service never runs in `off`.
      const textKey = mode === 'off' ? 'idle' : mode;
      return deviceModule.setMode(mode, {
        channelName: t('device.channels.sensorService'),
        title: t(`device.sensorService.${textKey}.title`),
        body: t(`device.sensorService.${textKey}.body`),
      });
    },
    onBatch(listener) {
      const subscription = deviceModule.addListener('onBatch', (batch) =>
        listener(alignAccelerations(batch)),
      );
      return () => subscription.remove();
    },
    onFailure(listener) {
      const subscription = deviceModule.addListener('onFailure', ({ message }) =>
        listener(new Error(message)),
      );
      return () => subscription.remove();
    },
  };
}
