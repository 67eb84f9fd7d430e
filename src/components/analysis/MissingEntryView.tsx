import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DiaryLoadState } from '../../hooks/useDiaryDates';
import { ScrollScreen } from '../common/Screen';
import { SkeletonList } from '../common/Skeleton';
import { DiaryLoadError } from '../diary/DiaryLoadError';
import { EntryNotFound } from '../diary/EntryNotFound';

import { ResultHeader } from './ResultHeader';

/** AnalysisResult while its entry is loading, failed to load, or does not exist. */
export function MissingEntryView({ status, retry }: DiaryLoadState): ReactElement {
  // False during the exit transition that follows the deletion of the entry.
  const isFocused = useIsFocused();
  return (
    <ScrollScreen header={<ResultHeader />}>
      {status === 'loading' && <SkeletonList rowCount={4} />}
      {status === 'failed' && <DiaryLoadError onRetry={retry} />}
      {status === 'ready' && isFocused && <EntryNotFound />}
    </ScrollScreen>
  );
}
