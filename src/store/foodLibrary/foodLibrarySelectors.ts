import { createSelector } from '@reduxjs/toolkit';

import type { RecentFood } from '../../domain/food/recentFoods';
import {
  convertCustomFood,
  convertRecipe,
  createUserFoodSearch,
  indexItemDefinitions,
  refreshFood,
} from '../../domain/food/userFoods';
import { indexItemsByName } from '../../domain/logFood/mealParts';
import { selectStoredRecents } from '../recents/recentsSlice';
import { selectUserRecipes } from '../recipes/recipesSlice';
import type { RootState } from '../rootReducer';

import { selectCustomFoods, selectStoredFavourites } from './foodLibrarySlice';

/** Newest first. */
export const selectLoggableCustomFoods = createSelector([selectCustomFoods], customFoods =>
  customFoods.map(convertCustomFood).reverse(),
);

/** Newest first. */
export const selectLoggableRecipes = createSelector([selectUserRecipes], recipes =>
  recipes.map(convertRecipe).reverse(),
);

const selectAuthoredFoods = createSelector(
  [selectLoggableCustomFoods, selectLoggableRecipes],
  (customFoods, recipes) => [...customFoods, ...recipes],
);

const selectItemDefinitions = createSelector([selectAuthoredFoods], indexItemDefinitions);

export const selectAuthoredItemsByName = createSelector([selectAuthoredFoods], foods =>
  indexItemsByName(foods.flatMap(food => food.items)),
);

export const selectFavourites = createSelector(
  [selectStoredFavourites, selectItemDefinitions],
  (favourites, definitions) => favourites.flatMap(food => refreshFood(food, definitions) ?? []),
);

export const selectRecents = createSelector(
  [selectStoredRecents, selectItemDefinitions],
  (recents, definitions) =>
    recents.flatMap(recent => {
      const food = refreshFood(recent.food, definitions);
      return food ? { ...recent, food } : [];
    }),
);

/** Searches custom foods and recipes. */
export const selectAuthoredFoodSearch = createSelector([selectAuthoredFoods], foods =>
  createUserFoodSearch(foods),
);

/** Searches `recents`, favourites, custom foods and recipes. */
export const selectUserFoodSearch = createSelector(
  [
    (_state: RootState, recents: readonly RecentFood[]) => recents,
    selectItemDefinitions,
    selectFavourites,
    selectAuthoredFoods,
  ],
  (recents, definitions, favourites, authoredFoods) => {
    const recentFoods = recents.flatMap(({ food }) => refreshFood(food, definitions) ?? []);
    return createUserFoodSearch(recentFoods, favourites, authoredFoods);
  },
);
