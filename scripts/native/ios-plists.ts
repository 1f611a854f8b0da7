import { isDeepStrictEqual } from 'node:util';

import type { InfoPlist } from 'expo/config-plugins';

import { device } from '../../src/translations/en.json';

type Plist = Record<string, unknown>;

/** `undefined` marks a key that must be absent. */
const EXPECTED_INFO_PLIST = {
  UIBackgroundModes: ['location', 'audio'],
  NSLocationWhenInUseUsageDescription: device.purposes.locationWhenInUse,
  NSLocationAlwaysAndWhenInUseUsageDescription: device.purposes.locationAlways,
  NSLocationAlwaysUsageDescription: device.purposes.locationAlways,
  NSMotionUsageDescription: device.purposes.motion,
  NSCameraUsageDescription: device.purposes.camera,
  NSPhotoLibraryUsageDescription: device.purposes.photos,
  NSMicrophoneUsageDescription: undefined,
  NSFaceIDUsageDescription: undefined,
  // With scenes, a background launch may not start React Native (docs/releasing.md).
  UIApplicationSceneManifest: undefined,
};

const EXPECTED_ENTITLEMENTS = {
  'com.apple.developer.usernotifications.time-sensitive': true,
  // Needed for a push token. Signing for distribution changes it to `production`.
  'aps-environment': 'development',
};

function listMismatches(actual: Plist, expected: Plist): string[] {
  return Object.entries(expected)
    .filter(([key, value]) => !isDeepStrictEqual(actual[key], value))
    .map(
      ([key, value]) =>
        `${key} is ${JSON.stringify(actual[key])}; expected ${JSON.stringify(value)}`,
    );
}

export function checkInfoPlist(infoPlist: InfoPlist): string[] {
  return listMismatches(infoPlist, EXPECTED_INFO_PLIST);
}

export function checkEntitlements(entitlements: Plist): string[] {
  return listMismatches(entitlements, EXPECTED_ENTITLEMENTS);
}
