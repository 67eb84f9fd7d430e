import { useMemo } from 'react';

import type { IllustrationName } from '../../data/illustrationNames';
import { DEFAULT_FOOD_ILLUSTRATION } from '../../domain/common/illustration';
import type { FoodItem } from '../../domain/food/foodItem';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import type { Recipe } from '../../domain/recipes/recipe';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { selectRecipe } from '../../store/plan/mealSelectors';
import { useAppSelector } from '../useAppStore';

import { usePlanFormatters } from './usePlanFormatters';

interface MealRecipe {
  /** Absent for a note and for a deleted recipe. */
  recipe?: Recipe;
  /** The user's portion as one item; empty without `recipe`. */
  items: FoodItem[];
  title: string;
  illustration: IllustrationName;
}

export function useMealRecipe(
  meal: Pick<PlannedMeal, 'recipeId' | 'servings' | 'note'>,
): MealRecipe {
  const { recipeId, servings } = meal;
  const { formatMealTitle } = usePlanFormatters();
  const recipe = useAppSelector(state => selectRecipe(state, recipeId));
  return {
    recipe,
    items: useMemo(() => (recipe ? [buildRecipeItem(recipe, servings)] : []), [recipe, servings]),
    title: formatMealTitle(meal, recipe),
    illustration: recipe ? (recipe.illustration ?? DEFAULT_FOOD_ILLUSTRATION) : 'memo',
  };
}
