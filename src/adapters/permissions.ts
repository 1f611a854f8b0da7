import type { PermissionResponse } from 'expo';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionName, PermissionState, PermissionStatus } from '@/lib/device-status';

import type { DeviceModule } from '../../modules/siyeza-device';
import { hasLocationTask } from './ios-location-updates';
import type { Lifecycle } from './lifecycle';
import {
  ALWAYS_PERMISSION,
  getLocationPermission,
  requestLocationPermission,
} from './location-permission';

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt. For `location`: foreground first, then background. */
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}

function toPermissionState({ status, granted, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted') {
    return 'granted';
  }
  // On Android, `granted` can stay true for notifications that are off in the system settings.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

export function createPermissions(deviceModule: DeviceModule, lifecycle: Lifecycle): Permissions {
  const androidModule = deviceModule.platform === 'android' ? deviceModule : null;

  const requests: Record<PermissionName, () => Promise<unknown>> = {
    location: () => requestLocationPermission(lifecycle),
    motion: () => Location.requestMotionActivityPermissionsAsync(),
    notifications: () => Notifications.requestPermissionsAsync(),
    sms: async () => androidModule?.requestSmsPermission(),
    batteryOptimization: async () => androidModule?.requestBatteryExemption(),
  };

  async function getAndroidStates(): Promise<
    Record<'sms' | 'batteryOptimization', PermissionState>
  > {
    if (!androidModule) {
      return { sms: 'unsupported', batteryOptimization: 'unsupported' };
    }
    return {
      sms: toPermissionState(await androidModule.getSmsPermission()),
      batteryOptimization: (await isBatteryOptimizationEnabledAsync()) ? 'requestable' : 'granted',
    };
  }

  async function getStatus(): Promise<PermissionStatus> {
    const areLocationServicesEnabled = await Location.hasServicesEnabledAsync();
    // With location services off, iOS reports every app as denied. Believing it would remove the
    // wake-ups that resume detection, so a registered task stands for the earlier grant.
    const isGrantHidden =
      !androidModule && !areLocationServicesEnabled && (await hasLocationTask());
    const location = isGrantHidden ? ALWAYS_PERMISSION : await getLocationPermission();
    const isActivityRecognitionAvailable = await deviceModule.isActivityRecognitionAvailable();
    return {
      locationAccess: location.access,
      states: {
        location: location.state,
        motion: isActivityRecognitionAvailable
          ? toPermissionState(await Location.getMotionActivityPermissionsAsync())
          : 'unsupported',
        notifications: toPermissionState(await Notifications.getPermissionsAsync()),
        ...(await getAndroidStates()),
      },
      areLocationServicesEnabled,
      isActivityRecognitionAvailable,
      isBackgroundRestricted: (await androidModule?.isBackgroundRestricted()) ?? false,
    };
  }

  return {
    getStatus,
    async requestPermission(name) {
      await requests[name]();
    },
    // iOS has no public link to its location services page.
    openSettings: (page) =>
      page === 'locationServices' && androidModule
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
