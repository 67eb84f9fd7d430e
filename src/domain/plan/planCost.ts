import { countHouseholdServings } from '../household/portions';
import { Basket } from '../shopping/Basket';

import type { CostContext } from './planContext';
import type { PlannedMeal } from './plannedMeal';
import type { PlanRecipe } from './planRecipe';

/** The amount of a recipe that the whole household eats at one meal. */
interface Batch {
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

export function buildBasket(meals: readonly PlannedMeal[], context: CostContext): Basket {
  const basket = new Basket(context.prices);
  for (const { planRecipe, servingCount } of listBatches(meals, context)) {
    basket.addServings(planRecipe.groceryAmounts, servingCount);
  }
  return basket;
}
