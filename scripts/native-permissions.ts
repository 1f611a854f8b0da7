import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { device } from '../src/translations/en.json';

/** What no plugin in PERMISSION_PLUGINS adds. */
export const ANDROID_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.SEND_SMS',
  'android.permission.WAKE_LOCK',
];

/** Added by Expo's template or by a library, for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

export const IOS_ENTITLEMENTS = { 'com.apple.developer.usernotifications.time-sensitive': true };

export const PERMISSION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: device.purposes.locationWhenInUse,
      locationAlwaysAndWhenInUsePermission: device.purposes.locationAlways,
      locationAlwaysPermission: device.purposes.locationAlways,
      motionUsagePermission: device.purposes.motion,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isAndroidMotionActivityEnabled: true,
    },
  ],
  ['expo-sensors', { motionPermission: device.purposes.motion }],
  [
    'expo-camera',
    {
      cameraPermission: device.purposes.camera,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: device.purposes.photos,
      cameraPermission: device.purposes.camera,
      microphonePermission: false,
    },
  ],
  // enableBackgroundPlayback would add a media service on Android, where ours already runs.
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

/**
 * `audio` lets the alarm sound on a locked, muted iPhone. The list is replaced because
 * expo-task-manager adds `fetch`, which the app does not use.
 */
export function withBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location', 'audio'];
    return plistConfig;
  });
}
