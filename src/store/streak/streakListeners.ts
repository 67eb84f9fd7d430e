import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, dateChanged, selectToday } from '../device/deviceSlice';
import type { AppStartListening } from '../storeTypes';

import { openDateRecorded } from './streakSlice';

export function addStreakListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appForegrounded, dateChanged),
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      // A background notification action can also change the date, without opening the app.
      if (services.appLifecycle.isForeground()) {
        dispatch(openDateRecorded(selectToday(getState())));
      }
    },
  });
}
