import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { PermissionState, PermissionStatus } from '@/lib/device-status';

import type { Lifecycle } from './lifecycle';

export interface LocationPermission {
  access: PermissionStatus['locationAccess'];
  state: PermissionState;
}

export const ALWAYS_PERMISSION: LocationPermission = { access: 'always', state: 'granted' };

// expo-location reports approximate location as granted.
function isPrecise({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === 'full' || android?.accuracy === 'fine';
}

export async function getLocationPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    return { access: 'none', state: foreground.canAskAgain ? 'requestable' : 'blocked' };
  }
  if (!isPrecise(foreground)) {
    return { access: 'approximate', state: 'blocked' };
  }
  const background = await Location.getBackgroundPermissionsAsync();
  if (!background.granted) {
    return { access: 'whileUsing', state: background.canAskAgain ? 'requestable' : 'blocked' };
  }
  return ALWAYS_PERMISSION;
}

// iOS offers "always" once and ignores later requests, but expo-location forgets at each launch
// that it has asked. A prompt takes the app out of the foreground, so its absence shows.
async function requestUpgrade(lifecycle: Lifecycle): Promise<void> {
  let wasPrompted = false;
  const unsubscribe = lifecycle.onChange(() => {
    wasPrompted = true;
  });
  const { granted } = await Location.requestBackgroundPermissionsAsync().finally(unsubscribe);
  if (!granted && !wasPrompted) {
    await openSettings();
  }
}

export async function requestLocationPermission(lifecycle: Lifecycle): Promise<void> {
  if ((await Location.getForegroundPermissionsAsync()).granted) {
    await requestUpgrade(lifecycle);
  } else if ((await Location.requestForegroundPermissionsAsync()).granted) {
    await Location.requestBackgroundPermissionsAsync();
  }
}
