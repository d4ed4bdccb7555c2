export type PermissionName = 'camera' | 'location' | 'notifications';

/** `requestable` means that the system may still show its prompt. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt where it can. Resolves to whether it is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  openSettings: () => Promise<void>;
}
