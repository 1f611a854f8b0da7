import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { hasClass, MODULE_DIRECTORY } from './project';

const MODULE_NAMESPACE = 'za.co.siyeza.device';

/** Gradle also merges in the libraries' own manifests, which introspection does not read. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.SEND_SMS',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
];

const RESTART_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
];

function listNames(elements: { $: { 'android:name': string } }[] = []): string[] {
  return elements.map((element) => element.$['android:name']);
}

export function checkAppManifest({ manifest }: AndroidManifest): string[] {
  const errors: string[] = [];
  const permissions = listNames(
    manifest['uses-permission']?.filter((element) => element.$['tools:node'] !== 'remove'),
  );
  for (const name of EXPECTED_PERMISSIONS) {
    if (!permissions.includes(name)) errors.push(`Missing permission ${name}`);
  }
  for (const name of permissions) {
    if (!EXPECTED_PERMISSIONS.includes(name)) errors.push(`Unexpected permission ${name}`);
  }

  const application = manifest.application?.[0];
  if (application?.$['android:allowBackup'] !== 'false') {
    errors.push('allowBackup must be false, because the app stores routes and incidents');
  }
  const resources = application?.['meta-data']?.map((element) => element.$['android:resource']);
  if (!resources?.includes('@drawable/notification_icon')) {
    errors.push('Missing @drawable/notification_icon, which SensorService loads by name');
  }
  return errors;
}

export async function checkModuleManifest(): Promise<string[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(MODULE_DIRECTORY, 'android/src/main/AndroidManifest.xml'),
  );
  const services = manifest.application?.[0]?.service ?? [];
  const receivers = manifest.application?.[0]?.receiver ?? [];
  const actions = receivers
    .flatMap((receiver) => receiver['intent-filter'] ?? [])
    .flatMap((filter) => listNames(filter.action));

  const errors: string[] = [];
  if (!services.some((service) => service.$['android:foregroundServiceType'] === 'location')) {
    errors.push('No service has foregroundServiceType "location"');
  }
  for (const action of RESTART_ACTIONS) {
    if (!actions.includes(action)) errors.push(`No receiver handles ${action}`);
  }
  if (!listNames(receivers).includes('.ActivityTransitionReceiver')) {
    errors.push('Missing receiver .ActivityTransitionReceiver');
  }
  for (const name of listNames([...services, ...receivers])) {
    if (!hasClass('.kt', MODULE_NAMESPACE + name)) errors.push(`No Kotlin class for ${name}`);
  }
  return errors;
}
