import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BatteryStatus, PermissionStatus } from '@/lib/device-status';

export interface DeviceState {
  /** Null until the first read. */
  permissions: PermissionStatus | null;
  battery: BatteryStatus;
  hasSensorFailure: boolean;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    permissions: null,
    battery: { levelPercent: null, isCharging: false },
    hasSensorFailure: false,
  }));
}
