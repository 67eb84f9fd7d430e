import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiaryLoadState } from '../../hooks/useDiaryDates';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../common/Screen';
import { SkeletonList } from '../common/Skeleton';

import { ResultHeader } from './ResultHeader';

/** AnalysisResult while its entry is loading, failed to load, or does not exist. */
export function MissingEntryView({ status, retry }: DiaryLoadState): ReactElement {
  const { t } = useTranslation(['analysis', 'common']);
  const navigator = useNavigator();
  // False during the exit transition that follows the deletion of the entry.
  const isFocused = useIsFocused();
  return (
    <ScrollScreen header={<ResultHeader />}>
      {status === 'loading' && <SkeletonList rowCount={4} />}
      {status === 'failed' && (
        <EmptyState
          illustration="warning"
          tint="warning"
          title={t('result.loadFailed.title')}
          message={t('result.loadFailed.message')}
        >
          <Button label={t('common:actions.retry')} onPress={retry} />
        </EmptyState>
      )}
      {status === 'ready' && isFocused && (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          title={t('result.missing.title')}
          message={t('result.missing.message')}
        >
          <Button label={t('common:actions.back')} onPress={() => navigator.goBack()} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
