import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../common/ScreenHeader';

export function ScannerHeader(): ReactElement {
  const { t } = useTranslation('barcode');
  return <ScreenHeader dismissal="close" title={t('scanner.title')} />;
}
