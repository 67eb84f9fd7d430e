import { createSelector } from '@reduxjs/toolkit';

import { listPortionFactors } from '../../domain/household/portions';
import { selectToday } from '../device/deviceSlice';
import { selectProfile, selectTargetsOnDate } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

import { selectHouseholdMembers } from './householdSlice';

/** The user and each member. */
export function selectMinHouseholdSize(state: RootState): number {
  return 1 + selectHouseholdMembers(state).length;
}

export function selectHouseholdSize(state: RootState): number {
  return Math.max(selectProfile(state).householdSize, selectMinHouseholdSize(state));
}

export const selectPortionFactors = createSelector(
  [
    selectHouseholdSize,
    selectHouseholdMembers,
    (state: RootState) => selectTargetsOnDate(state, selectToday(state)).kcal,
  ],
  (householdSize, members, targetKcal) =>
    listPortionFactors({ householdSize, members, targetKcal }),
);
