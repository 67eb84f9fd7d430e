import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../hooks/useTheme';
import { BrandMark } from '../common/BrandMark';
import { Column } from '../common/Layout';

/** Continues the native launch screen while the stored files load. */
export function LaunchView(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('appName')}
      fill
      align="center"
      justify="center"
      style={{ backgroundColor: colors.brand }}
    >
      <BrandMark size={160} />
    </Column>
  );
}
