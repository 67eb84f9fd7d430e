import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { FAST_KINDS, type FastKind } from '../../domain/fasts/fast';
import { findFastingRange, isFastDate } from '../../domain/fasts/fastSchedule';
import { FOOD_CATEGORIES } from '../../domain/food/foodCategory';
import { canRestrictEnergy } from '../../domain/profile/body';
import { selectToday } from '../device/deviceSlice';
import { selectOptionalProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

import { selectFasts } from './fastsSlice';

export const selectFastsOnDate = createSelector(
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

/** Fasting hours stop applying when a profile change disallows timed fasts, so reminders resume. */
export function selectIsFastingAt(state: RootState, instantMs: number): boolean {
  return (
    selectFasts(state).some(fast => findFastingRange(fast, instantMs)) &&
    selectIsTimedFastAllowed(state)
  );
}
