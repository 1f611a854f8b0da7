/** `sms` and `batteryOptimization` exist on Android only. */
export type PermissionName =
  'location' | 'motion' | 'notifications' | 'sms' | 'batteryOptimization';

/** A `blocked` permission can be granted only in the system settings. */
export type PermissionState = 'granted' | 'requestable' | 'blocked' | 'unsupported';

export interface PermissionStatus {
  /** `location` is granted only when locationAccess is `always`. */
  states: Record<PermissionName, PermissionState>;
  /** `always` and `whileUsing` imply precise location. */
  locationAccess: 'always' | 'whileUsing' | 'approximate' | 'none';
  areLocationServicesEnabled: boolean;
  isBackgroundRestricted: boolean;
  isActivityRecognitionAvailable: boolean;
}

export interface BatteryStatus {
  /** 0 to 100, or null when unknown. */
  levelPercent: number | null;
  isCharging: boolean;
}
