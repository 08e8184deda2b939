export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
}
