import { clampNumber } from '../../common/math';
import type { RandomGenerator } from '../../common/random';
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

/** The penalty for 1 USD per adult in each pass. Cost matters more until the budget is met. */
const COST_WEIGHTS = [0.3, 0.6, 1.2, 2.5, 5, 12, 40, 40];
/** The range of the seeded penalty that makes one week differ from the next. */
const RANDOM_PENALTY_RANGE = 2.5;
/** How far a meal may depart from its share to bring its day to the target. */
const MEAL_KCAL_TOLERANCE_RATIO = 0.15;

/** The immutable result of one pass. */
interface Solution {
  dishes: Dish[];
  invalidDayCount: number;
  cost: number;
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

/** Runs `changeMeals` with the groceries of `meals` out of the basket, then adds their new ones. */
function updateMeals(
  meals: readonly DraftMeal[],
  scorer: RecipeScorer,
  changeMeals: () => void,
): void {
  for (const { planRecipe, servings } of meals) {
    scorer.basket.addServings(planRecipe.groceryAmounts, -scorer.getHouseholdServings(servings));
  }
  changeMeals();
  addMealsToBasket(meals, scorer);
}

function addMealsToBasket(meals: readonly DraftMeal[], scorer: RecipeScorer): void {
  for (const { planRecipe, servings } of meals) {
    scorer.basket.addServings(planRecipe.groceryAmounts, scorer.getHouseholdServings(servings));
  }
}

/** Gives `dish` the candidate with the lowest penalty while every other dish stays as it is. */
function improveDish(
  dish: Dish,
  scorer: RecipeScorer,
  costWeight: number,
  randomPenalties: ReadonlyMap<PlanRecipe, number>,
): void {
  const { slot, day } = dish.meal;
  const meals = listDishMeals(dish);
  const openDish: OpenDish = {
    slot,
    dayIndex: day.index,
    preferredMinutes: dish.preferredMinutes,
    meals: meals.map(buildOpenMeal),
  };
  scorer.variety.removeRecipe(dish.meal.planRecipe, day.index);
  updateMeals(meals, scorer, () => {
    let bestRecipe = dish.meal.planRecipe;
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
    for (const meal of meals) {
      meal.planRecipe = bestRecipe;
      meal.servings = fitServings(bestRecipe, buildOpenMeal(meal).kcal);
    }
  });
  scorer.variety.addRecipe(dish.meal.planRecipe, day.index);
}

function copySolution({ days, dishes }: Draft, scorer: RecipeScorer): Solution {
  return {
    dishes: dishes.map(dish => ({
      ...dish,
      meal: { ...dish.meal },
      leftoverMeal: dish.leftoverMeal && { ...dish.leftoverMeal },
    })),
    invalidDayCount: days.filter(day => !isDraftDayValid(day)).length,
    cost: scorer.basket.calculateCost(),
  };
}

/**
 * Improves `draft` by coordinate descent and returns its dishes. The result is the first pass that
 * is valid and within `budget`; failing that, the cheapest pass with the fewest invalid days.
 */
export function optimizeDraft(
  draft: Draft,
  scorer: RecipeScorer,
  budget: number,
  random: RandomGenerator,
): Dish[] {
  const days = draft.days.filter(day => day.meals.length > 0);
  const allowedRecipes = new Set(days.flatMap(day => day.allowedRecipes));
  const randomPenalties = new Map(
    [...allowedRecipes].map(planRecipe => [planRecipe, random() * RANDOM_PENALTY_RANGE]),
  );
  for (const dish of draft.dishes) {
    scorer.variety.addRecipe(dish.meal.planRecipe, dish.meal.day.index);
    addMealsToBasket(listDishMeals(dish), scorer);
  }

  let best: Solution = { dishes: [], invalidDayCount: Infinity, cost: Infinity };
  for (const costWeight of COST_WEIGHTS) {
    draft.dishes.forEach(dish => improveDish(dish, scorer, costWeight, randomPenalties));
    for (const day of days.filter(other => !isDraftDayValid(other))) {
      updateMeals(day.meals, scorer, () => balancePortions(day));
    }
    const solution = copySolution({ ...draft, days }, scorer);
    const reducesShortfall = best.cost > budget && solution.cost < best.cost;
    if (
      solution.invalidDayCount < best.invalidDayCount ||
      (solution.invalidDayCount === best.invalidDayCount && reducesShortfall)
    ) {
      best = solution;
    }
    if (best.invalidDayCount === 0 && best.cost <= budget) {
      break;
    }
  }
  return best.dishes;
}
