import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFieldSchemas, type FieldSchemas } from '../i18n/fieldSchemas';

import { useServices } from './useServices';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const locale = useServices().deviceInfo.getLocale();
  return useMemo(() => createFieldSchemas(t, locale), [t, locale]);
}
