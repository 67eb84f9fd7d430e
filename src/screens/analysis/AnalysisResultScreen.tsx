import { useMemo, type ReactElement } from 'react';

import { EstimateReviewView } from '../../components/analysis/EstimateReviewView';
import { MissingEntryView } from '../../components/analysis/MissingEntryView';
import { PhotoStatusView } from '../../components/analysis/PhotoStatusView';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiaryDates } from '../../hooks/useDiaryDates';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectPhotoStatus } from '../../store/analysis/analysisSelectors';
import { selectFoodEntry } from '../../store/diary/diarySelectors';

export function AnalysisResultScreen(): ReactElement {
  const { date, entryId } = useRouteParams<'AnalysisResult'>();
  const loadState = useDiaryDates(useMemo(() => [date], [date]));
  const entry = useAppSelector(state => selectFoodEntry(state, date, entryId));
  const status = useAppSelector(state => entry && selectPhotoStatus(state, entry));
  if (!entry) {
    return <MissingEntryView {...loadState} />;
  }
  return status ? (
    <PhotoStatusView key={status} entry={entry} status={status} />
  ) : (
    <EstimateReviewView key={entry.id} entry={entry} />
  );
}
