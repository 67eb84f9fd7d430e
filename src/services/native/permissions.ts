import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../permissions.service';

/** Returns undefined for the Android photo library, whose system picker needs no permission. */
function getPlatformPermission(name: PermissionName): Permission | undefined {
  if (Platform.OS === 'ios') {
    return name === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
  }
  return name === 'camera' ? PERMISSIONS.ANDROID.CAMERA : undefined;
}

async function isGranted(
  name: PermissionName,
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
): Promise<boolean> {
  const permission = getPlatformPermission(name);
  const status = permission ? await getStatus(permission) : 'granted';
  return status === 'granted' || status === 'limited';
}

export const nativePermissions: Permissions = {
  hasPermission: name => isGranted(name, check),
  requestPermission: name => isGranted(name, request),
  openSettings: () => openSettings('application'),
};
