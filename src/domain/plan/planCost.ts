import { countHouseholdServings } from '../household/portions';
import { Basket } from '../shopping/Basket';
import type { PriceList } from '../shopping/prices';

import type { CostContext } from './planContext';
import type { PlannedMeal } from './plannedMeal';
import type { PlanRecipe } from './planRecipe';

/** The amount of a recipe that the whole household eats at one meal. */
export interface Batch {
  planRecipe: PlanRecipe;
  servingCount: number;
}

/** Omits a meal that has no recipe, or whose recipe was deleted. */
export function listBatches(
  meals: readonly PlannedMeal[],
  { recipes, portionFactors }: CostContext,
): Batch[] {
  return meals.flatMap(({ recipeId = '', servings }) => {
    const planRecipe = recipes.get(recipeId);
    return planRecipe
      ? { planRecipe, servingCount: countHouseholdServings(servings, portionFactors) }
      : [];
  });
}

export function buildBasket(batches: readonly Batch[], prices: PriceList): Basket {
  const basket = new Basket(prices);
  for (const { planRecipe, servingCount } of batches) {
    basket.addServings(planRecipe.groceryAmounts, servingCount);
  }
  return basket;
}
