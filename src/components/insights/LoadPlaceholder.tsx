import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiaryLoadState } from '../../hooks/useDiaryDates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { Skeleton } from '../common/Skeleton';

const SKELETON_CARD_COUNT = 3;

/** Shows the loading or the failed state of `loadState`, and nothing once it is ready. */
export function LoadPlaceholder({ loadState }: { loadState: DiaryLoadState }): ReactElement | null {
  const { t } = useTranslation(['insights', 'common']);
  if (loadState.status === 'ready') {
    return null;
  }
  if (loadState.status === 'failed') {
    return (
      <EmptyState
        illustration="floppy-disk"
        tint="warning"
        title={t('loadFailed.title')}
        message={t('loadFailed.message')}
      >
        <Button label={t('common:actions.retry')} onPress={loadState.retry} />
      </EmptyState>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common:loading')} gap="md">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} gap="sm">
          <Skeleton width="60%" height={14} />
          <Skeleton width="35%" height={26} />
          <Skeleton height={140} />
        </Card>
      ))}
    </Column>
  );
}
