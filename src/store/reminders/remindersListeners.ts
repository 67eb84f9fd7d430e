import { appForegrounded, selectToday } from '../device/deviceSlice';
import { selectDiaryDay } from '../diary/diarySelectors';
import { selectFasts } from '../fasts/fastsSlice';
import { selectOptionalProfile, selectTargetHistory } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import type { AppStartListening } from '../storeTypes';
import { selectStreak } from '../streak/streakSlice';

import { selectHasEnabledReminder, selectReminderSettings } from './remindersSlice';
import { syncReminders } from './reminderThunks';

/** Lets the screen render first. It is short because Android suspends timers in the background. */
export const SYNC_DELAY_MS = 300;

const SCHEDULE_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectToday,
  selectFasts,
  selectOptionalProfile,
  selectTargetHistory,
  selectStreak,
  state => selectDiaryDay(state, selectToday(state)),
];

function hasScheduleInputChanged(state: RootState, previousState: RootState): boolean {
  if (selectReminderSettings(state) !== selectReminderSettings(previousState)) {
    return true;
  }
  return (
    selectHasEnabledReminder(state) &&
    SCHEDULE_INPUT_SELECTORS.some(selectInput => selectInput(state) !== selectInput(previousState))
  );
}

export function addRemindersListeners(startListening: AppStartListening): void {
  startListening({
    // The permission, the time zone and, through a restore, the files change without an action.
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) || hasScheduleInputChanged(state, previousState),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(SYNC_DELAY_MS);
      await listenerApi.dispatch(syncReminders());
    },
  });
}
