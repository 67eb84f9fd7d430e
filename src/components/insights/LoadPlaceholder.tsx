import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiaryLoadState } from '../../hooks/useDiaryDates';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Skeleton } from '../common/Skeleton';
import { DiaryLoadError } from '../diary/DiaryLoadError';

const SKELETON_CARD_COUNT = 3;

/** Shows the loading or the failed state of `loadState`, and nothing once it is ready. */
export function LoadPlaceholder({ loadState }: { loadState: DiaryLoadState }): ReactElement | null {
  const { t } = useTranslation();
  if (loadState.status === 'ready') {
    return null;
  }
  if (loadState.status === 'failed') {
    return <DiaryLoadError onRetry={loadState.retry} />;
  }
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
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
