import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens `url` in another app, with a toast when none handles it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useToast();
  return async url => {
    if (!(await sharing.openUrl(url))) {
      showToast({ message: t('errors.linkFailed') });
    }
  };
}
