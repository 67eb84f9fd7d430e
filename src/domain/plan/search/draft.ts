import type { LocalDate } from '../../common/dates';
import type { MealSlot } from '../../diary/mealSlot';
import { roundServings } from '../../household/portions';
import { compareWithTargets, sumServingAmounts, type ServingAmount } from '../dayTargets';
import { MAX_SERVINGS } from '../plannedMeal';
import type { PlanNutrients, PlanRecipe } from '../planRecipe';

/** A generated meal whose recipe and servings the search changes in place. */
export interface DraftMeal {
  day: DraftDay;
  slot: MealSlot;
  /** The meal's share of the calories that the day's kept meals leave. */
  idealKcal: number;
  candidates: readonly PlanRecipe[];
  planRecipe: PlanRecipe;
  servings: number;
}

export interface DraftDay {
  date: LocalDate;
  /** Days since the first planned date. */
  index: number;
  targets: PlanNutrients;
  allowedRecipes: readonly PlanRecipe[];
  keptAmounts: ServingAmount[];
  meals: DraftMeal[];
}

/** One recipe that is cooked once, for `meal` and optionally for `leftoverMeal` the next day. */
export interface Dish {
  meal: DraftMeal;
  leftoverMeal?: DraftMeal;
  candidates: readonly PlanRecipe[];
  preferredMinutes: number;
}

export interface Draft {
  days: DraftDay[];
  /** Largest meal first, so that dinners have the first claim on the budget. */
  dishes: Dish[];
}

/** Returns the valid portion of `planRecipe` that is nearest to `kcal`. */
export function fitServings(planRecipe: PlanNutrients, kcal: number): number {
  return planRecipe.kcal > 0 ? Math.min(MAX_SERVINGS, roundServings(kcal / planRecipe.kcal)) : 1;
}

export function listDishMeals({ meal, leftoverMeal }: Dish): DraftMeal[] {
  return leftoverMeal ? [meal, leftoverMeal] : [meal];
}

/** Returns the user's totals for `day`, without `omittedMeal` when it is given. */
export function sumDraftDay(day: DraftDay, omittedMeal?: DraftMeal): PlanNutrients {
  return sumServingAmounts([...day.keptAmounts, ...day.meals.filter(meal => meal !== omittedMeal)]);
}

export function isDraftDayValid(day: DraftDay): boolean {
  const { isKcalOnTarget, hasEnoughProduce } = compareWithTargets(sumDraftDay(day), day.targets);
  return isKcalOnTarget && hasEnoughProduce;
}
