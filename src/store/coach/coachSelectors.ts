import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { deriveCoaching, type Coaching } from '../../domain/coach/coaching';
import { addLocalDays, toLocalDate } from '../../domain/common/dates';
import { selectHour, selectNowMs, selectToday } from '../device/deviceSlice';
import { selectDiaryDay } from '../diary/diarySelectors';
import { selectIsRestDay } from '../faith/faithSlice';
import { selectFastExclusions, selectIsFastingAt } from '../fasts/fastSelectors';
import { selectProfile, selectTargetsOnDate } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import { selectStreak } from '../streak/streakSlice';

const deriveMemoizedCoaching = lruMemoize(deriveCoaching, shallowEqual);

export function selectCoaching(state: RootState): Coaching {
  const date = selectToday(state);
  const previousDate = addLocalDays(date, -1);
  return deriveMemoizedCoaching({
    date,
    hour: selectHour(state),
    today: selectDiaryDay(state, date),
    yesterday: selectDiaryDay(state, previousDate),
    targets: selectTargetsOnDate(state, date),
    yesterdayTargetKcal: selectTargetsOnDate(state, previousDate).kcal,
    streak: selectStreak(state),
    isFirstDay: toLocalDate(new Date(selectProfile(state).createdAt)) === date,
    isRestDay: selectIsRestDay(state, date),
    hasFastExclusions: selectFastExclusions(state, date).length > 0,
    isFasting: selectIsFastingAt(state, selectNowMs(state)),
  });
}
