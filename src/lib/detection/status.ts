import type { Schemas } from '@/models';

import type { BatteryStatus, PermissionStatus } from '../device-status';

const LOW_BATTERY_PERCENT = 10;

/** Why detection may not run. */
export type DisabledReason =
  | 'signedOut'
  | 'entitlementUnknown'
  | NonNullable<Schemas['Entitlement']['inactiveReason']>
  | 'approximateLocation'
  | 'locationPermission'
  | 'locationServicesOff'
  | 'paused'
  | 'lowBattery';

/** Why detection may miss a crash although it is allowed to run. */
export type Limitation =
  | 'sensorFailure'
  | 'noActivityRecognition'
  | 'motionPermission'
  | 'backgroundRestricted'
  | 'notificationPermission';

export interface DetectionConditions {
  isDriverSignedIn: boolean;
  entitlement: Schemas['Entitlement'] | null;
  permissions: PermissionStatus;
  battery: BatteryStatus;
  isPaused: boolean;
  hasSensorFailure: boolean;
}

/** Each list starts with the most important cause. Detection runs if disabledReasons is empty. */
export interface DetectionStatus {
  disabledReasons: DisabledReason[];
  limitations: Limitation[];
}

function listDisabledReasons(conditions: DetectionConditions): DisabledReason[] {
  const { entitlement, permissions, battery } = conditions;
  const reasons: DisabledReason[] = [];
  if (!conditions.isDriverSignedIn) reasons.push('signedOut');
  // Only the server ends an entitlement. expiresAt is not checked, because a renewal cannot
  // reach a phone that has no signal.
  if (!entitlement?.active) reasons.push(entitlement?.inactiveReason ?? 'entitlementUnknown');
  // Listed before the permission, because iOS then reports every app's permission as denied.
  if (!permissions.areLocationServicesEnabled) reasons.push('locationServicesOff');
  if (permissions.locationAccess === 'approximate') reasons.push('approximateLocation');
  else if (permissions.locationAccess !== 'always') reasons.push('locationPermission');
  if (conditions.isPaused) reasons.push('paused');
  const isBatteryLow = battery.levelPercent !== null && battery.levelPercent < LOW_BATTERY_PERCENT;
  if (isBatteryLow && !battery.isCharging) reasons.push('lowBattery');
  return reasons;
}

function listLimitations({ permissions, hasSensorFailure }: DetectionConditions): Limitation[] {
  const limitations: Limitation[] = [];
  if (hasSensorFailure) limitations.push('sensorFailure');
  if (!permissions.isActivityRecognitionAvailable) limitations.push('noActivityRecognition');
  else if (permissions.states.motion !== 'granted') limitations.push('motionPermission');
  if (permissions.isBackgroundRestricted) limitations.push('backgroundRestricted');
  if (permissions.states.notifications !== 'granted') limitations.push('notificationPermission');
  return limitations;
}

export function deriveDetectionStatus(conditions: DetectionConditions): DetectionStatus {
  return {
    disabledReasons: listDisabledReasons(conditions),
    limitations: listLimitations(conditions),
  };
}
