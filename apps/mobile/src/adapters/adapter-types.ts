export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Unsubscribe = () => void;

export interface PermissionAdapter {
  /** Reports the current status, and its changes through a request or the system settings. */
  watchPermission: (listener: (status: PermissionStatus) => void) => Unsubscribe;
  requestPermission: () => Promise<PermissionStatus>;
}
