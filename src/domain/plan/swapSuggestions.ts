import { upsertById } from '../common/arrays';
import { clampNumber, sumBy } from '../common/math';
import { MEAL_SLOTS } from '../diary/mealSlot';

import { getPreferredMinutes } from './cookingTime';
import { SLOT_ENERGY_SHARES, summarizeDay, sumServingAmounts } from './dayTargets';
import type { PlanContext } from './planContext';
import { buildBasket } from './planCost';
import { listLeftoverMeals, type PlannedMeal } from './plannedMeal';
import type { PlanRecipe } from './planRecipe';
import { createAllowedRecipeFilter, listViolatedRestrictions } from './restrictions';
import { fitServings } from './search/draft';
import { RecipeScorer, type OpenDish, type OpenMeal } from './search/RecipeScorer';

const BEST_FIT_COUNT = 4;
const COST_WEIGHT = 0.6;
/** The limits of a suggested meal's calories, relative to the usual share of its slot. */
const MEAL_SIZE_RANGE = { min: 0.4, max: 1.75 };

/** A planned meal to replace, or a date and a slot with a new id for a meal to add. */
export type MealPosition = Pick<PlannedMeal, 'id' | 'date' | 'slot'>;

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

/**
 * Returns `meals` with `servings` of `planRecipe` at `position`, as a meal that the user placed.
 * Unlogged leftovers of a replaced meal take the new recipe too, if it is allowed on their date and
 * `isGoodAsLeftovers`.
 */
export function applySwap(
  { planRecipe, servings }: Pick<SwapSuggestion, 'planRecipe' | 'servings'>,
  { id, date, slot }: MealPosition,
  meals: readonly PlannedMeal[],
  context: PlanContext,
): PlannedMeal[] {
  const recipeId = planRecipe.recipe.id;
  const replacedMeal = meals.find(meal => meal.id === id);
  const leftoverMeals =
    replacedMeal && planRecipe.isGoodAsLeftovers ? listLeftoverMeals(replacedMeal, meals) : [];
  const otherMeals = meals.map(meal =>
    leftoverMeals.includes(meal) &&
    meal.loggedEntryId === undefined &&
    listViolatedRestrictions(planRecipe, meal.date, context).length === 0
      ? { ...meal, recipeId, servings: suggestServings(planRecipe, meal, meals, context) }
      : meal,
  );
  return upsertById(otherMeals, {
    id,
    date,
    slot,
    recipeId,
    servings,
    source: 'user',
    note: replacedMeal?.note,
  });
}

/** Returns every other allowed recipe for `position`, best first. `meals` are the week's meals. */
export function suggestSwaps(
  position: MealPosition,
  meals: readonly PlannedMeal[],
  context: PlanContext,
): SwapSuggestion[] {
  const { id, date, slot } = position;
  const otherMeals = meals.filter(meal => meal.id !== id);
  const scorer = new RecipeScorer(otherMeals, date, 0, context);
  const openMeal = buildOpenMeal(position, meals, context);
  const dish: OpenDish = {
    slot,
    dayIndex: 0,
    preferredMinutes: getPreferredMinutes(date, slot),
    maxCost: Infinity,
    meals: [openMeal],
  };
  const currentRecipeId = meals.find(meal => meal.id === id)?.recipeId;
  const currentCost = buildBasket(meals, context).calculateCost();
  const listAllowedRecipes = createAllowedRecipeFilter(context);

  return listAllowedRecipes(date)
    .filter(({ recipe, slots }) => slots.includes(slot) && recipe.id !== currentRecipeId)
    .map(planRecipe => ({
      planRecipe,
      penalty: scorer.calculatePenalty(planRecipe, dish, COST_WEIGHT),
    }))
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ planRecipe }) => {
      const servings = fitServings(planRecipe, openMeal.kcal);
      const swappedMeals = applySwap({ planRecipe, servings }, position, meals, context);
      const costChange = buildBasket(swappedMeals, context).calculateCost() - currentCost;
      const isPriced = planRecipe.unlistedIngredients.length === 0;
      return { planRecipe, servings, costChange: isPriced ? costChange : undefined };
    });
}

/**
 * Returns the first of `suggestions` that cost at most `remainingBudget`, followed by those that
 * exceed it least. `remainingBudget` is in minor units, and negative for a week that is over budget.
 */
export function listBestFits(
  suggestions: readonly SwapSuggestion[],
  remainingBudget: number,
): SwapSuggestion[] {
  const calculateExcess = ({ costChange = 0 }: SwapSuggestion): number =>
    Math.max(0, costChange - remainingBudget);
  return [...suggestions]
    .sort((first, second) => calculateExcess(first) - calculateExcess(second))
    .slice(0, BEST_FIT_COUNT);
}
