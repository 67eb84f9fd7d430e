import { useEffect, useState } from 'react';

import type { LocalDate } from '../domain/common/dates';
import { selectIsDateLoaded } from '../store/diary/diarySelectors';
import { loadDiaryDates } from '../store/diary/diaryThunks';

import { useAppDispatch, useAppSelector } from './useAppStore';

export interface DiaryLoadState {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

/** Loads the diary months of `dates`, which must be referentially stable. */
export function useDiaryDates(dates: readonly LocalDate[]): DiaryLoadState {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => dates.every(date => selectIsDateLoaded(state, date)));
  const [failedDates, setFailedDates] = useState<readonly LocalDate[]>();
  const hasFailed = failedDates === dates;

  useEffect(() => {
    if (!hasFailed) {
      dispatch(loadDiaryDates(dates)).catch(() => setFailedDates(dates));
    }
  }, [dispatch, dates, hasFailed]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return { status: isLoaded ? 'ready' : pendingStatus, retry: () => setFailedDates(undefined) };
}
