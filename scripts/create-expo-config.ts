import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/lib/theme';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  IOS_ENTITLEMENTS,
  PERMISSION_PLUGINS,
  withBackgroundModes,
} from './native-permissions';

interface AppIdentity {
  name: string;
  scheme: string;
  applicationId: string;
  buildNumber?: number;
  /** Path of the file without which Android issues no push token. */
  googleServicesFile?: string;
}

// Absolute, because Expo resolves an image's path against the working directory.
function getAssetPath(fileName: string): string {
  return path.join(__dirname, '..', 'assets', fileName);
}

/** The Expo configuration of both project roots: the repository's and dev/. */
export function createExpoConfig(identity: AppIdentity): ExpoConfig {
  const { name, scheme, applicationId, buildNumber = 1, googleServicesFile } = identity;
  const backgroundColor = PALETTES.light.brand;

  return withBackgroundModes({
    name,
    scheme,
    slug: 'siyeza',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      entitlements: IOS_ENTITLEMENTS,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      googleServicesFile,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor,
      },
    },
    web: { output: 'single', lang: 'en-ZA', favicon: getAssetPath('favicon.png') },
    plugins: [
      'expo-router',
      'expo-font',
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor },
      ],
      [
        'expo-notifications',
        {
          icon: getAssetPath('notification-icon.png'),
          color: PALETTES.light.primary,
          sounds: [getAssetPath('sounds/alarm.wav')],
        },
      ],
      ...PERMISSION_PLUGINS,
    ],
  });
}
