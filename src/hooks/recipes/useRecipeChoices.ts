import { useDeferredValue, useMemo } from 'react';

import { createLazyGetter } from '../../domain/common/lazy';
import type { PlanContext } from '../../domain/plan/planContext';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import {
  listBestFits,
  suggestServings,
  suggestSwaps,
  type MealPosition,
  type SwapSuggestion,
} from '../../domain/plan/swapSuggestions';
import { createRecipeSearch } from '../../domain/recipes/library';
import type { Recipe } from '../../domain/recipes/recipe';
import { selectUserRecipes } from '../../store/recipes/recipesSlice';
import { useAppSelector } from '../useAppStore';

/** Each property must be referentially stable. */
export interface RecipeChoiceRequest {
  position: MealPosition;
  meals: readonly PlannedMeal[];
  context: PlanContext;
  /** In minor units; absent when no budget applies. */
  remainingBudget?: number;
}

interface RecipeChoiceSection {
  key: 'best' | 'own' | 'more' | 'results';
  data: SwapSuggestion[];
}

/** Suggestions obey the restrictions. The user's recipes and search results are not filtered. */
export function useRecipeChoices(
  { position, meals, context, remainingBudget = Infinity }: RecipeChoiceRequest,
  query: string,
): RecipeChoiceSection[] {
  const { recipes } = context;
  const userRecipes = useAppSelector(selectUserRecipes);
  const deferredQuery = useDeferredValue(query.trim());
  const suggestions = useMemo(
    () => suggestSwaps(position, meals, context),
    [position, meals, context],
  );
  const getRecipeSearch = useMemo(
    () =>
      createLazyGetter(() => createRecipeSearch([...recipes.values()].map(({ recipe }) => recipe))),
    [recipes],
  );

  return useMemo(() => {
    function listChoices(matches: readonly Recipe[]): SwapSuggestion[] {
      return matches
        .flatMap(({ id }) => context.recipes.get(id) ?? [])
        .map(
          planRecipe =>
            suggestions.find(suggestion => suggestion.planRecipe === planRecipe) ?? {
              planRecipe,
              servings: suggestServings(planRecipe, position, meals, context),
            },
        );
    }

    if (deferredQuery !== '') {
      const searchRecipes = getRecipeSearch();
      return [{ key: 'results', data: listChoices(searchRecipes(deferredQuery)) }];
    }
    const libraryChoices = suggestions.filter(
      ({ planRecipe }) => !userRecipes.includes(planRecipe.recipe),
    );
    const bestFits = listBestFits(libraryChoices, remainingBudget);
    return [
      { key: 'best', data: bestFits },
      { key: 'own', data: listChoices(userRecipes) },
      { key: 'more', data: libraryChoices.filter(choice => !bestFits.includes(choice)) },
    ];
  }, [
    position,
    meals,
    context,
    remainingBudget,
    deferredQuery,
    suggestions,
    userRecipes,
    getRecipeSearch,
  ]);
}
