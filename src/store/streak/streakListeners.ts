import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, dateChanged, selectToday } from '../device/deviceSlice';
import { profileCreated, selectOptionalProfile } from '../profile/profileSlice';
import type { AppStartListening } from '../storeTypes';

import { openDateRecorded } from './streakSlice';

export function addStreakListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appForegrounded, dateChanged, profileCreated),
    effect: (_action, listenerApi) => {
      const state = listenerApi.getState();
      // No file is written before onboarding completes.
      const hasProfile = selectOptionalProfile(state) !== null;
      // A background notification action can change the date without opening the app.
      if (hasProfile && listenerApi.extra.services.appLifecycle.isForeground()) {
        listenerApi.dispatch(openDateRecorded(selectToday(state)));
      }
    },
  });
}
