import { nanoid } from '@reduxjs/toolkit';

import { getWeekStart, type LocalDate } from '../../domain/common/dates';
import { generateWeek } from '../../domain/plan/generateWeek';
import { diffMeals, type MealChange } from '../../domain/plan/mealChange';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import {
  applySwap,
  type MealPosition,
  type SwapSuggestion,
} from '../../domain/plan/swapSuggestions';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../storeTypes';

import { selectPlanContext, selectPlanPeriod, selectWeekMeals } from './planContextSelectors';
import {
  mealsChanged,
  selectGenerationCount,
  selectPlannedMeals,
  weekGenerated,
} from './planSlice';

/** Returns the applied change, or undefined when it was refused for planning a past date. */
export type MealThunk = AppThunk<MealChange | undefined>;

export function commitMealChange(change: MealChange): MealThunk {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    if (change.added.some(meal => meal.date < today)) {
      return undefined;
    }
    dispatch(mealsChanged(change));
    return change;
  };
}

/** Adds each of `meals`, or replaces the meal that has its id. */
export function saveMeals(meals: PlannedMeal[]): MealThunk {
  return (dispatch, getState) => {
    const removed = selectPlannedMeals(getState()).filter(stored =>
      meals.some(meal => meal.id === stored.id),
    );
    return dispatch(commitMealChange({ removed, added: meals }));
  };
}

export function removeMeal(meal: PlannedMeal): MealThunk {
  return commitMealChange({ removed: [meal], added: [] });
}

/** Adds a meal at `position`, or swaps the recipe of the meal that has its id. */
export function assignRecipe(choice: SwapSuggestion, position: MealPosition): MealThunk {
  return (dispatch, getState) => {
    const weekStart = getWeekStart(position.date);
    const meals = selectWeekMeals(getState(), weekStart);
    const nextMeals = applySwap(choice, position, meals, selectPlanContext(getState(), weekStart));
    return dispatch(commitMealChange(diffMeals(meals, nextMeals)));
  };
}

export interface GenerationResult {
  change: MealChange | undefined;
  /** In minor units. */
  shortfall: number;
}

export function generatePlanWeek(weekStart: LocalDate): AppThunk<GenerationResult> {
  return (dispatch, getState) => {
    const period = selectPlanPeriod(getState(), weekStart);
    const { meals, shortfall } = generateWeek(
      { ...period, seed: selectGenerationCount(getState()), createId: nanoid },
      selectPlanContext(getState(), weekStart),
    );
    dispatch(weekGenerated());
    return { change: dispatch(commitMealChange(diffMeals(period.meals, meals))), shortfall };
  };
}
