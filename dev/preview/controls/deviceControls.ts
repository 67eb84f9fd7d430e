import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';

import type { PermissionName } from '../../../src/services/permissions.service';
import type { BrowserServices } from '../browserServices';

import type { DevControl } from './devControl';

export function createDeviceControls({
  appLifecycle,
  clock,
  network,
  permissions,
  sharing,
}: BrowserServices): DevControl[] {
  function resumeAt(now: Date): void {
    clock.setNow(now);
    appLifecycle.enterForeground();
  }

  function buildPermissionControl(label: string, name: PermissionName): DevControl {
    function setPermission(isGranted: boolean): void {
      permissions.isGranted[name] = isGranted;
      appLifecycle.enterForeground();
    }
    return {
      label,
      options: { Granted: () => setPermission(true), Denied: () => setPermission(false) },
    };
  }

  return [
    {
      label: 'Network',
      options: { Online: () => network.setOnline(true), Offline: () => network.setOnline(false) },
    },
    {
      label: 'Date',
      options: {
        Now: () => resumeAt(new Date()),
        '−1 day': () => resumeAt(addDays(clock.getNow(), -1)),
        '+1 day': () => resumeAt(addDays(clock.getNow(), 1)),
        '+3 days': () => resumeAt(addDays(clock.getNow(), 3)),
        Morning: () => resumeAt(setHours(clock.getNow(), 8)),
        Afternoon: () => resumeAt(setHours(clock.getNow(), 14)),
        Evening: () => resumeAt(setHours(clock.getNow(), 20)),
      },
    },
    buildPermissionControl('Camera', 'camera'),
    buildPermissionControl('Photo library', 'photoLibrary'),
    {
      label: 'Mail app',
      options: {
        Installed: () => (sharing.canOpenUrls = true),
        Missing: () => (sharing.canOpenUrls = false),
      },
    },
  ];
}
