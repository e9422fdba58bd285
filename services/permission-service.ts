export type PermissionName =
  | 'bluetooth'
  /** Precise location while the app is in use. Approximate location is not `granted`. */
  | 'location'
  /** "Always" location. Request `location` first. */
  | 'backgroundLocation'
  | 'notifications'
  /** Android's "Alarms & reminders"; without it a notice may be an hour late. Granted on iOS. */
  | 'exactAlarms'
  | 'camera';

export type PermissionStatus =
  | 'granted'
  /** Never requested. */
  | 'undetermined'
  /** Refused, but `request` can ask again. */
  | 'denied'
  /** Refused, and only the system settings can change it. */
  | 'blocked';

export interface PermissionService {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
