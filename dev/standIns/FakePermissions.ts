import type { PermissionName, Permissions } from '../../src/services/permissions.service';

export class FakePermissions implements Permissions {
  readonly isGranted: Record<PermissionName, boolean> = { camera: true, photoLibrary: true };
  openSettingsCount = 0;

  hasPermission = (name: PermissionName): Promise<boolean> => Promise.resolve(this.isGranted[name]);
  requestPermission = this.hasPermission;

  openSettings = (): Promise<void> => {
    this.openSettingsCount += 1;
    return Promise.resolve();
  };
}
