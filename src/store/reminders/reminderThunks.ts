import { toLocalDate } from '../../domain/common/dates';
import type { ScheduledNotification } from '../../services/notifications.service';
import { replaceSchedule } from '../../services/notificationSchedule.service';
import { loadDiaryDates } from '../diary/diaryThunks';
import { selectOptionalProfile, selectProfile } from '../profile/profileSlice';
import type { AppThunk } from '../storeTypes';
import { selectStreak } from '../streak/streakSlice';

import { buildReminderNotifications } from './reminderNotifications';
import { selectReminderSchedule } from './reminderSelectors';

function loadSchedule(): AppThunk<Promise<ScheduledNotification[]>> {
  return async (dispatch, getState, { services: { clock, deviceInfo, notifications } }) => {
    if ((await notifications.getPermission()) !== 'granted') {
      return [];
    }
    // The store's clock does not tick in the background.
    const now = clock.getNow();
    await dispatch(loadDiaryDates([toLocalDate(now)]));
    const state = getState();
    const context = {
      profile: selectProfile(state),
      streak: selectStreak(state),
      locale: deviceInfo.getLocale(),
    };
    return buildReminderNotifications(selectReminderSchedule(state, now.getTime()), context);
  };
}

/** Makes the system's scheduled notifications match the state. */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, closeSignal }) => {
    // Reading the schedule creates Notifee's database, and no file is written before onboarding.
    if (selectOptionalProfile(getState())) {
      await replaceSchedule(services.notifications, () => dispatch(loadSchedule()), closeSignal);
    }
  };
}
