import { createSelector } from '@reduxjs/toolkit';

import { addLocalDays, toLocalDate, type LocalDate } from '../../domain/common/dates';
import { FAST_KINDS, type FastKind } from '../../domain/fasts/fast';
import { isShownOnHome } from '../../domain/fasts/fastProgress';
import {
  findFastingRange,
  getFastRange,
  isFastCompleted,
  isFastDate,
} from '../../domain/fasts/fastSchedule';
import { FOOD_CATEGORIES } from '../../domain/food/foodCategory';
import { canRestrictEnergy } from '../../domain/profile/body';
import { selectNowMs, selectToday } from '../device/deviceSlice';
import { selectOptionalProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

import { selectFasts } from './fastsSlice';

/** The active and the scheduled fasts, earliest start first. */
export const selectCurrentFasts = createSelector([selectFasts, selectNowMs], (fasts, nowMs) =>
  fasts
    .filter(fast => !isFastCompleted(fast, nowMs))
    .sort((first, second) => getFastRange(first).startMs - getFastRange(second).startMs),
);

/** The completed fasts, latest end first. */
export const selectCompletedFasts = createSelector([selectFasts, selectNowMs], (fasts, nowMs) =>
  fasts
    .filter(fast => isFastCompleted(fast, nowMs))
    .sort((first, second) => getFastRange(second).endMs - getFastRange(first).endMs),
);

export const selectHomeFasts = createSelector([selectFasts, selectNowMs], (fasts, nowMs) =>
  fasts.filter(fast => isShownOnHome(fast, nowMs)),
);

const selectFastsOnDate = createSelector(
  [selectFasts, (_state: RootState, date: LocalDate) => date],
  (fasts, date) => fasts.filter(fast => isFastDate(fast, date)),
);

/** The categories that any fast excludes on the date. */
export const selectFastExclusions = createSelector([selectFastsOnDate], fasts =>
  FOOD_CATEGORIES.filter(category => fasts.some(fast => fast.exclusions.includes(category))),
);

/** Of several fasts on `date`, returns the kind that is first in FAST_KINDS. */
export function selectActiveFastKind(state: RootState, date: LocalDate): FastKind | undefined {
  const fasts = selectFastsOnDate(state, date);
  return FAST_KINDS.find(kind => fasts.some(fast => fast.kind === kind));
}

/** False for a minor and for an underweight user. */
export function selectIsTimedFastAllowed(state: RootState): boolean {
  const profile = selectOptionalProfile(state);
  return profile !== null && canRestrictEnergy(profile, selectToday(state));
}

/** The kinds that the user can begin: one fast of each kind can be current. */
export const selectAvailableFastKinds = createSelector(
  [selectCurrentFasts, selectIsTimedFastAllowed],
  (currentFasts, isTimedFastAllowed) =>
    FAST_KINDS.filter(
      kind =>
        (kind !== 'timed' || isTimedFastAllowed) && !currentFasts.some(fast => fast.kind === kind),
    ),
);

/** Fasting hours stop applying when a profile change disallows timed fasts, so reminders resume. */
export function selectIsFastingAt(state: RootState, instantMs: number): boolean {
  // Fasting hours that start on endDate can run into the next day.
  const previousDate = addLocalDays(toLocalDate(new Date(instantMs)), -1);
  return (
    selectFasts(state).some(
      fast => fast.endDate >= previousDate && findFastingRange(fast, instantMs),
    ) && selectIsTimedFastAllowed(state)
  );
}
