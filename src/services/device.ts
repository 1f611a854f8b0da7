import type { PermissionName } from '@/lib/device-status';
import { logFailure } from '@/lib/logging';
import { combineSubscriptions, startInterval } from '@/lib/subscription';

import type { PhoneContext, RunningService } from './context';

const POLL_INTERVAL_MS = 30_000;

/** Keeps the permissions and the battery status in the device store current. */
export interface DeviceService extends RunningService {
  /** Shows the system prompt, or the system settings where no prompt is possible. */
  requestPermission(name: PermissionName): Promise<void>;
}

export function createDeviceService(context: PhoneContext): DeviceService {
  const { permissions, battery, sensorSource, lifecycle, clock, stores } = context;
  let refreshedAtMs = clock.now();

  async function refreshStatus(): Promise<void> {
    refreshedAtMs = clock.now();
    await Promise.all([
      permissions.getStatus().then((status) => stores.device.setState({ permissions: status })),
      battery.getStatus().then((status) => stores.device.setState({ battery: status })),
    ]).catch((error: unknown) => logFailure('Device status read', error));
  }

  function pollStatus(): void {
    if (Math.abs(clock.now() - refreshedAtMs) >= POLL_INTERVAL_MS) {
      void refreshStatus();
    }
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    if (stores.device.getState().permissions?.states[name] === 'blocked') {
      await permissions.openSettings('app');
    } else {
      await permissions.requestPermission(name);
    }
    await refreshStatus();
  }

  void refreshStatus();
  const stop = combineSubscriptions(
    lifecycle.onChange(() => void refreshStatus()),
    battery.onChange(() => void refreshStatus()),
    startInterval(pollStatus, POLL_INTERVAL_MS),
    // Timers can stop in the background, where batches still arrive.
    sensorSource.onBatch(pollStatus),
  );

  return { requestPermission, stop };
}
