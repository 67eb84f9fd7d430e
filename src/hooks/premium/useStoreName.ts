import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';

/** Returns the store's name as it appears inside a sentence, such as "the App Store". */
export function useStoreName(): string {
  const { t } = useTranslation('premium');
  return t(`stores.${useServices().billing.storeId}`);
}
