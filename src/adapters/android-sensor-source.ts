import type { TFunction } from 'i18next';
import { AppRegistry } from 'react-native';

import { logFailure } from '@/lib/logging';

import { type AndroidDeviceModule, HEADLESS_TASK_KEY } from '../../modules/siyeza-device';
import type { SensorSource } from './sensor-source';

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
      const subscription = deviceModule.addListener('onBatch', listener);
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
