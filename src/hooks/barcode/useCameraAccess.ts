import { useEffect, useState } from 'react';

import { useServices } from '../useServices';

export interface CameraAccess {
  status: 'requesting' | 'granted' | 'denied' | 'unavailable';
  reportUnavailable: () => void;
  retryCamera: () => void;
}

/** Requests the camera permission, and checks it again on each return to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { appLifecycle, permissions } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('requesting');

  useEffect(() => {
    function applyPermission(permissionResult: Promise<boolean>): void {
      permissionResult.then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('unavailable'),
      );
    }
    applyPermission(permissions.requestPermission('camera'));
    return appLifecycle.subscribeToForeground(() =>
      applyPermission(permissions.hasPermission('camera')),
    );
  }, [appLifecycle, permissions]);

  return {
    status,
    reportUnavailable: () => setStatus('unavailable'),
    retryCamera: () => setStatus('granted'),
  };
}
