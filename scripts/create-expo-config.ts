import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { PALETTES } from '../src/lib/theme';

interface AppIdentity {
  name: string;
  scheme: string;
  applicationId: string;
}

/** The Expo configuration of both project roots: the repository's and dev/. */
export function createExpoConfig(projectRoot: string, identity: AppIdentity): ExpoConfig {
  const { name, scheme, applicationId } = identity;
  const getAssetPath = (fileName: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, '..', 'assets', fileName))}`;
  const backgroundColor = PALETTES.light.brand;

  return {
    name,
    scheme,
    slug: 'siyeza',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: applicationId, supportsTablet: true },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor,
      },
    },
    web: { output: 'single', lang: 'en-ZA', favicon: getAssetPath('favicon.png') },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor },
      ],
    ],
  };
}
