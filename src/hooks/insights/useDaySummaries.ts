import { useMemo } from 'react';

import type { DaySummary } from '../../domain/insights/daySummary';
import { listRangeDates, type DateRange } from '../../domain/insights/period';
import { selectDaySummaries } from '../../store/insights/insightsSelectors';
import { useAppSelector } from '../useAppStore';
import { useDiaryDates, type DiaryLoadState } from '../useDiaryDates';

interface DaySummariesState {
  loadState: DiaryLoadState;
  /** Undefined until every month of the range is loaded. */
  days: DaySummary[] | undefined;
}

export function useDaySummaries({ startDate, endDate }: DateRange): DaySummariesState {
  const dates = useMemo(() => listRangeDates({ startDate, endDate }), [startDate, endDate]);
  const loadState = useDiaryDates(dates);
  const days = useAppSelector(state =>
    loadState.status === 'ready' ? selectDaySummaries(state, dates) : undefined,
  );
  return { loadState, days };
}
