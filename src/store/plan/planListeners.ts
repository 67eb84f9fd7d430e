import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, dateChanged, selectToday } from '../device/deviceSlice';
import { selectLoadedFoodEntries } from '../diary/diarySelectors';
import { recordRemoved, recordSaved } from '../diary/diarySlice';
import { selectTargetsOnDate, targetsChanged } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import type { AppStartListening } from '../storeTypes';

import { loggedEntryChanged, pastWeeksPruned, servingsScaled } from './planSlice';

/** Searches every loaded month, because the user can move an entry to another date. */
function findLoggedEntryId(state: RootState, mealId: string): string | undefined {
  return selectLoadedFoodEntries(state).find(entry => entry.plannedMealId === mealId)?.id;
}

export function addPlanListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appForegrounded, dateChanged),
    effect: (_action, listenerApi) => {
      listenerApi.dispatch(pastWeeksPruned({ today: selectToday(listenerApi.getState()) }));
    },
  });

  // The members' portions derive from servings / target, so both must change by the same factor.
  startListening({
    actionCreator: targetsChanged,
    effect: ({ payload: { startDate, targets } }, listenerApi) => {
      const factor =
        targets.kcal / selectTargetsOnDate(listenerApi.getOriginalState(), startDate).kcal;
      if (factor !== 1) {
        listenerApi.dispatch(servingsScaled({ today: startDate, factor }));
      }
    },
  });

  for (const actionCreator of [recordSaved, recordRemoved]) {
    startListening({
      actionCreator,
      effect: ({ payload }, listenerApi) => {
        const mealId = payload.collection === 'foods' ? payload.record.plannedMealId : undefined;
        if (mealId !== undefined) {
          listenerApi.dispatch(
            loggedEntryChanged({
              mealId,
              entryId: findLoggedEntryId(listenerApi.getState(), mealId),
            }),
          );
        }
      },
    });
  }
}
