import type { PermissionName, PermissionStatus } from './device-status';

export type OnboardingStep = 'name' | PermissionName | 'medicalId';

const PERMISSION_ORDER: PermissionName[] = [
  'location',
  'motion',
  'notifications',
  'sms',
  'batteryOptimization',
];

interface OnboardingConditions {
  /** Empty for a new account. */
  fullName: string;
  permissionStates: PermissionStatus['states'];
  isMedicalIdMissing: boolean;
}

/**
 * A returning user gets only the missing steps. A new account gets all of them, so that its user
 * also reads the reason for a permission that someone else granted on this phone.
 */
export function listOnboardingSteps(conditions: OnboardingConditions): OnboardingStep[] {
  const { fullName, permissionStates, isMedicalIdMissing } = conditions;
  const permissions = PERMISSION_ORDER.filter((name) => permissionStates[name] !== 'unsupported');
  if (fullName === '') {
    return ['name', ...permissions, 'medicalId'];
  }
  const missingPermissions = permissions.filter((name) => permissionStates[name] !== 'granted');
  return isMedicalIdMissing ? [...missingPermissions, 'medicalId'] : missingPermissions;
}
