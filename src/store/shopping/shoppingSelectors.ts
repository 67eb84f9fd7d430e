import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { buildShoppingList } from '../../domain/shopping/shoppingList';
import { selectCostContext } from '../plan/planContextSelectors';
import { selectPlannedMeals } from '../plan/planSlice';
import { selectProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

import { selectSavedItems } from './shoppingSlice';

export const selectShoppingList = createSelector(
  [
    (_state: RootState, weekStart: LocalDate) => weekStart,
    selectPlannedMeals,
    selectSavedItems,
    (state: RootState) => selectProfile(state).units,
    selectCostContext,
  ],
  (weekStart, meals, savedItems, units, context) =>
    buildShoppingList({ weekStart, meals, savedItems, units }, context),
);
