import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CurrentToastContext, ToastControlsContext, type Toast } from '../../hooks/useToast';

const TOAST_DURATION_MS = 6000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const controls = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(undefined) }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    const timer = toast && setTimeout(controls.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
