export type PermissionName = 'camera' | 'photoLibrary';

export interface Permissions {
  /** Returns whether the permission is granted, without prompting. */
  hasPermission: (name: PermissionName) => Promise<boolean>;
  /** Prompts when the system still allows it, and returns whether the permission is granted. */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  openSettings: () => Promise<void>;
}
