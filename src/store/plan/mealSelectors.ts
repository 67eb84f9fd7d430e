import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { compareMeals } from '../../domain/plan/plannedMeal';
import type { TemplateMeal } from '../../domain/plan/prepTemplate';
import { isTemplateMealPlanned } from '../../domain/plan/templateSchedule';
import { getLibraryRecipe } from '../../domain/recipes/library';
import type { Recipe } from '../../domain/recipes/recipe';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { selectUserRecipes } from '../recipes/recipesSlice';
import type { RootState } from '../rootReducer';

import { selectPlannedMeals } from './planSlice';

function findRecipe(recipeId: string, userRecipes: readonly Recipe[]): Recipe | undefined {
  return userRecipes.find(recipe => recipe.id === recipeId) ?? getLibraryRecipe(recipeId);
}

/** Returns undefined for a meal that is only a note, and for a deleted recipe. */
export function selectRecipe(state: RootState, recipeId: string | undefined): Recipe | undefined {
  return recipeId === undefined ? undefined : findRecipe(recipeId, selectUserRecipes(state));
}

export const selectDayMeals = createSelector(
  [selectPlannedMeals, (_state: RootState, date: LocalDate) => date],
  (meals, date) => meals.filter(meal => meal.date === date).sort(compareMeals),
);

/** The user's portion of each of `meals` whose recipe still exists. */
export const selectTemplateItems = createSelector(
  [selectUserRecipes, (_state: RootState, meals: readonly TemplateMeal[]) => meals],
  (userRecipes, meals) =>
    meals.flatMap(({ recipeId, servings }) => {
      const recipe = findRecipe(recipeId, userRecipes);
      return recipe ? buildRecipeItem(recipe, servings) : [];
    }),
);

/** Returns whether `date` has each of `meals` whose recipe still exists. */
export function selectIsTemplateApplied(
  state: RootState,
  meals: readonly TemplateMeal[],
  date: LocalDate,
): boolean {
  return meals
    .filter(meal => selectRecipe(state, meal.recipeId))
    .every(meal => isTemplateMealPlanned(meal, selectDayMeals(state, date)));
}
