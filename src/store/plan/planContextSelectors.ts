import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { removeDuplicates } from '../../domain/common/arrays';
import { DAYS_PER_WEEK, listDates, type LocalDate } from '../../domain/common/dates';
import { summarizeBudget, type PlanPeriod } from '../../domain/plan/budget';
import type { CostContext, PlanContext } from '../../domain/plan/planContext';
import { listPlannableDates } from '../../domain/plan/planDates';
import { listWeekMeals } from '../../domain/plan/plannedMeal';
import { buildRecipeIndex } from '../../domain/plan/planRecipe';
import { findRecipeShortage } from '../../domain/plan/recipeShortage';
import type { PriceList } from '../../domain/shopping/prices';
import { selectAllergyProfiles } from '../allergens/allergenSelectors';
import { selectToday } from '../device/deviceSlice';
import { selectFastExclusions } from '../fasts/fastSelectors';
import { selectPortionFactors } from '../household/householdSelectors';
import { selectProfile, selectTargetsOnDate } from '../profile/profileSlice';
import { selectUserRecipes } from '../recipes/recipesSlice';
import type { RootState } from '../rootReducer';
import { selectPriceOverrides } from '../shopping/shoppingSlice';

import { selectPlannedMeals } from './planSlice';

const selectWeekStart = (_state: RootState, weekStart: LocalDate): LocalDate => weekStart;

const selectRecipeIndex = createSelector([selectUserRecipes], buildRecipeIndex);

const selectWeekFastExclusions = lruMemoize(
  (state: RootState, weekStart: LocalDate): PlanContext['fastExclusions'] =>
    Object.fromEntries(
      listDates(weekStart, DAYS_PER_WEEK).map(date => [date, selectFastExclusions(state, date)]),
    ),
  { resultEqualityCheck: shallowEqual },
);

const selectPriceList = createSelector(
  [(state: RootState) => selectProfile(state).currency, selectPriceOverrides],
  (currency, overrides): PriceList => ({ currency, overrides }),
);

/** The first call builds the whole recipe library, so Home uses mealSelectors instead. */
export const selectCostContext = createSelector(
  [selectRecipeIndex, selectPortionFactors, selectPriceList],
  (recipes, portionFactors, prices): CostContext => ({ recipes, portionFactors, prices }),
);

export const selectPlanContext = createSelector(
  [
    selectCostContext,
    (state: RootState) => selectTargetsOnDate(state, selectToday(state)),
    selectAllergyProfiles,
    (state: RootState) => selectProfile(state).preferences,
    selectWeekFastExclusions,
  ],
  (costContext, targets, people, preferences, fastExclusions): PlanContext => ({
    ...costContext,
    targets,
    allergies: removeDuplicates(people.flatMap(person => person.allergies)),
    preferences,
    fastExclusions,
  }),
);

export const selectWeekMeals = createSelector([selectPlannedMeals, selectWeekStart], listWeekMeals);

const selectPlannableDates = createSelector([selectWeekStart, selectToday], listPlannableDates);

export const selectPlanPeriod = createSelector(
  [selectPlannableDates, selectWeekMeals, (state: RootState) => selectProfile(state).budgetPerWeek],
  (dates, meals, budgetPerWeek): PlanPeriod => ({ dates, meals, budgetPerWeek }),
);

export const selectBudgetSummary = createSelector(
  [selectPlanPeriod, selectCostContext],
  summarizeBudget,
);

export const selectRecipeShortage = createSelector(
  [selectPlannableDates, selectPlanContext],
  findRecipeShortage,
);
