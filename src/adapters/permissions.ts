import type { PermissionName, PermissionStatus } from '@/lib/device-status';

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt. For `location`: foreground first, then background. */
  requestPermission(name: PermissionName): Promise<void>;
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}
