import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { SkeletonList } from '../common/Skeleton';

export function BusyState(): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <>
      <AppText tone="textMuted">{t('busyMessage')}</AppText>
      <SkeletonList rowCount={2} />
    </>
  );
}
