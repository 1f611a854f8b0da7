import type { PermissionStatus } from '@/lib/device-status';

import { GRANTED_PERMISSIONS } from './state';

function buildPreset(
  states: Partial<PermissionStatus['states']>,
  overrides: Partial<PermissionStatus> = {},
): PermissionStatus {
  return {
    ...GRANTED_PERMISSIONS,
    ...overrides,
    states: { ...GRANTED_PERMISSIONS.states, ...states },
  };
}

/** By the label of their control in the simulator. */
export const PERMISSION_PRESETS = {
  'All granted': GRANTED_PERMISSIONS,
  'New install': buildPreset(
    {
      location: 'requestable',
      motion: 'requestable',
      notifications: 'requestable',
      sms: 'requestable',
      batteryOptimization: 'requestable',
    },
    { locationAccess: 'none' },
  ),
  'Location while using': buildPreset(
    { location: 'requestable' },
    { locationAccess: 'whileUsing' },
  ),
  'Approximate location': buildPreset({ location: 'blocked' }, { locationAccess: 'approximate' }),
  'Location denied': buildPreset({ location: 'blocked' }, { locationAccess: 'none' }),
  'Location services off': buildPreset({}, { areLocationServicesEnabled: false }),
  'Motion denied': buildPreset({ motion: 'requestable' }),
  'Notifications denied': buildPreset({ notifications: 'requestable' }),
  'Background restricted': buildPreset({}, { isBackgroundRestricted: true }),
  'No activity recognition': buildPreset({}, { isActivityRecognitionAvailable: false }),
};
