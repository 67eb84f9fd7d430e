import { clampNumber } from '../../common/math';
import type { PlanRecipe } from '../planRecipe';

import { balancePortions } from './balancePortions';
import {
  fitServings,
  isDraftDayValid,
  listDishMeals,
  sumDraftDay,
  type Dish,
  type Draft,
  type DraftMeal,
} from './draft';
import type { OpenDish, OpenMeal, RecipeScorer } from './RecipeScorer';

/** How far a meal may depart from its share to bring its day to the target. */
const MEAL_KCAL_TOLERANCE_RATIO = 0.12;

export interface PassSettings {
  /** The penalty for 1 USD per adult. */
  costWeight: number;
  /** A recipe that would raise the cost above this many minor units is a last resort. */
  maxCost?: number;
  randomPenalties: ReadonlyMap<PlanRecipe, number>;
}

function buildOpenMeal(meal: DraftMeal): OpenMeal {
  const { day, idealKcal } = meal;
  const otherTotals = sumDraftDay(day, meal);
  const toleranceKcal = idealKcal * MEAL_KCAL_TOLERANCE_RATIO;
  return {
    kcal: clampNumber(
      day.targets.kcal - otherTotals.kcal,
      idealKcal - toleranceKcal,
      idealKcal + toleranceKcal,
    ),
    otherTotals,
    targets: day.targets,
  };
}

function findBestRecipe(
  dish: Dish,
  scorer: RecipeScorer,
  { costWeight, maxCost, randomPenalties }: PassSettings,
): PlanRecipe | undefined {
  const openDish: OpenDish = {
    slot: dish.meal.slot,
    dayIndex: dish.meal.day.index,
    preferredMinutes: dish.preferredMinutes,
    maxCost: maxCost === undefined ? Infinity : maxCost - scorer.basket.calculateCost(),
    meals: listDishMeals(dish).map(buildOpenMeal),
  };
  let bestRecipe: PlanRecipe | undefined;
  let lowestPenalty = Infinity;
  for (const candidate of dish.candidates) {
    const penalty =
      scorer.calculatePenalty(candidate, openDish, costWeight) +
      (randomPenalties.get(candidate) ?? 0);
    if (penalty < lowestPenalty) {
      bestRecipe = candidate;
      lowestPenalty = penalty;
    }
  }
  return bestRecipe;
}

function improveDish(dish: Dish, scorer: RecipeScorer, settings: PassSettings): void {
  scorer.removeDish(dish);
  const planRecipe = findBestRecipe(dish, scorer, settings);
  if (planRecipe) {
    for (const meal of listDishMeals(dish)) {
      meal.planRecipe = planRecipe;
      meal.servings = fitServings(planRecipe, buildOpenMeal(meal).kcal);
    }
  }
  scorer.addDish(dish);
}

/**
 * Runs one pass of coordinate descent: each dish in turn takes the candidate with the lowest penalty
 * while the others stay as they are. A day that is then invalid has its portions adjusted.
 */
export function improveDraft(
  { days, dishes }: Draft,
  scorer: RecipeScorer,
  settings: PassSettings,
): void {
  dishes.forEach(dish => improveDish(dish, scorer, settings));
  for (const day of days.filter(other => !isDraftDayValid(other))) {
    scorer.removeGroceries(day.meals);
    balancePortions(day);
    scorer.addGroceries(day.meals);
  }
}
