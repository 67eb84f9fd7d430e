import { toLocalDate } from '../../domain/common/dates';
import { calculateReminderSchedule, type Reminder } from '../../domain/reminders/reminderSchedule';
import { selectNowMs } from '../device/deviceSlice';
import { selectDayWaterMl, selectFoodEntries } from '../diary/diarySelectors';
import { selectIsFastingAt } from '../fasts/fastSelectors';
import { selectTargetsOnDate } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import { selectStreak } from '../streak/streakSlice';

import { selectHasEnabledReminder, selectReminderSettings } from './remindersSlice';

/** Not memoised, because the result also depends on the device's time zone. */
export function selectReminderSchedule(state: RootState, nowMs: number): Reminder[] {
  if (!selectHasEnabledReminder(state)) {
    return [];
  }
  const today = toLocalDate(new Date(nowMs));
  return calculateReminderSchedule({
    settings: selectReminderSettings(state),
    nowMs,
    // Includes photos that await analysis or review: the user has already recorded that meal.
    loggedSlots: selectFoodEntries(state, today).map(entry => entry.slot),
    isWaterGoalReached: selectDayWaterMl(state, today) >= selectTargetsOnDate(state, today).waterMl,
    streak: selectStreak(state),
    isFastingAt: instantMs => selectIsFastingAt(state, instantMs),
  });
}

export function selectNextReminder(state: RootState): Reminder | undefined {
  return selectReminderSchedule(state, selectNowMs(state))[0];
}
