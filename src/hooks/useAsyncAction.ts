import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

/**
 * Wraps an event handler. While a promise that `action` returned is pending, further calls are
 * ignored, so a double tap runs it once. A rejection is reported with a toast.
 */
export function useAsyncAction(action: (() => unknown) | undefined): () => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isPendingRef = useRef(false);

  return () => {
    if (isPendingRef.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      result
        .catch((error: unknown) => {
          console.error(error);
          showToast({ message: t('errors.unexpected') });
        })
        .finally(() => {
          isPendingRef.current = false;
        });
    }
  };
}
