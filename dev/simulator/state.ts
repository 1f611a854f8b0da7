import type { StoreApi } from 'zustand/vanilla';

import type { CameraPermission } from '@/adapters/camera';
import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { NotificationContent, NotificationKind } from '@/adapters/notifier';
import type { SensorMode } from '@/adapters/sensor-source';
import type { BatteryStatus, PermissionStatus } from '@/lib/device-status';
import type { SmsResult } from '@/lib/incidents/queued-incident';
import { createPersistedStore } from '@/stores/persisted-store';

import type { SentPushMessage } from '../dev-server';

/** The simulated phone. The simulator sets its conditions, and the fakes record their output. */
export interface SimulatorState {
  clockOffsetMs: number;
  isOnline: boolean;
  isLocked: boolean;
  permissions: PermissionStatus;
  cameraPermission: CameraPermission;
  /** How the user answers a system permission prompt. */
  promptResponse: 'granted' | 'blocked';
  battery: BatteryStatus;
  hasSensorFault: boolean;
  smsResult: SmsResult;
  /** The claim of a tapped push notification, until the app receives the tap. */
  tappedClaimId: string | null;

  sensorMode: SensorMode;
  notifications: Partial<Record<NotificationKind, NotificationContent>>;
  dialedNumbers: string[];
  pushToken: string | null;
  /** Oldest first. */
  pushMessages: SentPushMessage[];
}

export type SimulatorStore = StoreApi<SimulatorState>;

export const GRANTED_PERMISSIONS: PermissionStatus = {
  states: {
    location: 'granted',
    motion: 'granted',
    notifications: 'granted',
    sms: 'granted',
    batteryOptimization: 'granted',
  },
  locationAccess: 'always',
  areLocationServicesEnabled: true,
  isBackgroundRestricted: false,
  isActivityRecognitionAvailable: true,
};

export function createSimulatorStore(storage: KeyValueStorage): SimulatorStore {
  return createPersistedStore<SimulatorState>(storage, {
    name: 'simulator',
    version: 1,
    initialState: {
      clockOffsetMs: 0,
      isOnline: true,
      isLocked: false,
      permissions: GRANTED_PERMISSIONS,
      cameraPermission: 'requestable',
      promptResponse: 'granted',
      battery: { levelPercent: 80, isCharging: false },
      hasSensorFault: false,
      smsResult: 'sent',
      tappedClaimId: null,
      sensorMode: 'off',
      notifications: {},
      dialedNumbers: [],
      pushToken: null,
      pushMessages: [],
    },
  });
}

/** Calls `listener` when the value of `key` changes. */
export function subscribeToValue<Key extends keyof SimulatorState>(
  store: SimulatorStore,
  key: Key,
  listener: (value: SimulatorState[Key]) => void,
): () => void {
  return store.subscribe((state, previous) => {
    if (state[key] !== previous[key]) {
      listener(state[key]);
    }
  });
}
