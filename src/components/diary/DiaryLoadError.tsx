import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** Shown when a month file of the diary could not be read. */
export function DiaryLoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <EmptyState
      illustration="warning"
      tint="warning"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
    >
      <Button label={t('common:actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
