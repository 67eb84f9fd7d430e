import { clampNumber, sumBy } from '../common/math';
import { MEAL_SLOTS } from '../diary/mealSlot';

import { getPreferredMinutes } from './cookingTime';
import { SLOT_ENERGY_SHARES, summarizeDay, sumServingAmounts } from './dayTargets';
import type { PlanContext } from './planContext';
import { listBatches } from './planCost';
import type { PlannedMeal } from './plannedMeal';
import type { PlanRecipe } from './planRecipe';
import { createAllowedRecipeFilter } from './restrictions';
import { fitServings } from './search/draft';
import { RecipeScorer, type OpenDish, type OpenMeal } from './search/RecipeScorer';

const COST_WEIGHT = 0.6;
/** The limits of a suggested meal's calories, relative to the usual share of its slot. */
const MEAL_SIZE_RANGE = { min: 0.4, max: 1.75 };

/** A planned meal to replace, or a date and a slot without `id` for a meal to add. */
export type MealPosition = Pick<PlannedMeal, 'date' | 'slot'> & Partial<Pick<PlannedMeal, 'id'>>;

export interface SwapSuggestion {
  planRecipe: PlanRecipe;
  /** The user's portion that brings the day nearest to its calorie target. */
  servings: number;
  /** The change of the week's cost in minor units; undefined when an ingredient has no price. */
  costChange?: number;
}

/** A slot that is still empty is assumed to supply its usual share of the targets later. */
function buildOpenMeal(
  position: MealPosition,
  meals: readonly PlannedMeal[],
  context: PlanContext,
): OpenMeal {
  const otherMeals = meals.filter(({ id, date }) => date === position.date && id !== position.id);
  const { targets } = summarizeDay([], context);
  const unknownSlots = MEAL_SLOTS.filter(
    slot =>
      slot !== position.slot &&
      !otherMeals.some(meal => meal.slot === slot && context.recipes.has(meal.recipeId ?? '')),
  );
  const otherTotals = sumServingAmounts([
    { planRecipe: summarizeDay(otherMeals, context).totals, servings: 1 },
    { planRecipe: targets, servings: sumBy(unknownSlots, slot => SLOT_ENERGY_SHARES[slot]) },
  ]);
  const usualKcal = targets.kcal * SLOT_ENERGY_SHARES[position.slot];
  const kcal = clampNumber(
    targets.kcal - otherTotals.kcal,
    usualKcal * MEAL_SIZE_RANGE.min,
    usualKcal * MEAL_SIZE_RANGE.max,
  );
  return { kcal, otherTotals, targets };
}

/** Returns the user's portion of `planRecipe` at `position` that best fits the day's target. */
export function suggestServings(
  planRecipe: PlanRecipe,
  position: MealPosition,
  meals: readonly PlannedMeal[],
  context: PlanContext,
): number {
  return fitServings(planRecipe, buildOpenMeal(position, meals, context).kcal);
}

/** Returns every other allowed recipe for `position`, best first. `meals` are the week's meals. */
export function suggestSwaps(
  position: MealPosition,
  meals: readonly PlannedMeal[],
  context: PlanContext,
): SwapSuggestion[] {
  const { id, date, slot } = position;
  const scorer = new RecipeScorer(
    meals.filter(meal => meal.id !== id),
    date,
    0,
    context,
  );
  const openMeal = buildOpenMeal(position, meals, context);
  const dish: OpenDish = {
    slot,
    dayIndex: 0,
    preferredMinutes: getPreferredMinutes(date, slot),
    meals: [openMeal],
  };
  const [current] = listBatches(
    meals.filter(meal => meal.id === id),
    context,
  );
  const currentCost = current
    ? scorer.basket.calculateChange(current.planRecipe.groceryAmounts, current.servingCount).cost
    : 0;
  const listAllowedRecipes = createAllowedRecipeFilter(context);

  return listAllowedRecipes(date)
    .filter(planRecipe => planRecipe.slots.includes(slot) && planRecipe !== current?.planRecipe)
    .map(planRecipe => ({
      planRecipe,
      penalty: scorer.calculatePenalty(planRecipe, dish, COST_WEIGHT),
    }))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ planRecipe }) => {
      const servings = fitServings(planRecipe, openMeal.kcal);
      const { cost } = scorer.basket.calculateChange(
        planRecipe.groceryAmounts,
        scorer.getHouseholdServings(servings),
      );
      const isPriced = planRecipe.unlistedIngredients.length === 0;
      return {
        planRecipe,
        servings,
        costChange: isPriced ? Math.round(cost - currentCost) : undefined,
      };
    });
}
