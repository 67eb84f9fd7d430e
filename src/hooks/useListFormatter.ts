import { useTranslation } from 'react-i18next';

/** Returns a function that formats "a, b and c". Hermes has no Intl.ListFormat. */
export function useListFormatter(): (values: readonly string[]) => string {
  const { t } = useTranslation();
  return values =>
    values.length < 2
      ? values.join('')
      : t('list', { first: values.slice(0, -1).join(', '), last: values[values.length - 1] });
}
