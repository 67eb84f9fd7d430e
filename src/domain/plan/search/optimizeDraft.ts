import type { RandomGenerator } from '../../common/random';

import { isDraftDayValid, type Dish, type Draft } from './draft';
import { improveDraft, type PassSettings } from './improveDraft';
import type { RecipeScorer } from './RecipeScorer';

const MIN_COST_WEIGHT = 0.15;
/** The cost weight of each pass. Cost matters more and more until the budget is met. */
const COST_WEIGHTS = [MIN_COST_WEIGHT, 1, 4, 15, 60, 60, 60];
/** The range of the seeded penalty that makes one week differ from the next. */
const RANDOM_PENALTY_RANGE = 2.5;
/** The share of the budget that the last pass may spend; the rest covers portion adjustments. */
const SPENDABLE_BUDGET_RATIO = 0.99;

interface Solution {
  dishes: Dish[];
  invalidDayCount: number;
  shortfall: number;
}

function copySolution({ days, dishes }: Draft, shortfall: number): Solution {
  return {
    dishes: dishes.map(dish => ({
      ...dish,
      meal: { ...dish.meal },
      leftoverMeal: dish.leftoverMeal && { ...dish.leftoverMeal },
    })),
    invalidDayCount: days.filter(day => !isDraftDayValid(day)).length,
    shortfall,
  };
}

/** Valid days rank above the budget. Returns `preferred` on a tie. */
function selectBetterSolution(preferred: Solution, other: Solution): Solution {
  const difference =
    other.invalidDayCount - preferred.invalidDayCount || other.shortfall - preferred.shortfall;
  return difference < 0 ? other : preferred;
}

/**
 * Returns the dishes of the best week found. Passes lower the cost until it is within `budget`;
 * a last pass then spends what remains on variety and protein.
 */
export function optimizeDraft(
  draft: Draft,
  scorer: RecipeScorer,
  budget: number,
  random: RandomGenerator,
): Dish[] {
  const allowedRecipes = new Set(draft.days.flatMap(day => day.allowedRecipes));
  const randomPenalties = new Map(
    [...allowedRecipes].map(planRecipe => [planRecipe, random() * RANDOM_PENALTY_RANGE]),
  );

  function runPass(settings: Omit<PassSettings, 'randomPenalties'>): Solution {
    improveDraft(draft, scorer, { ...settings, randomPenalties });
    return copySolution(draft, Math.max(0, scorer.basket.calculateCost() - budget));
  }

  draft.dishes.forEach(dish => scorer.addDish(dish));
  let best: Solution = { dishes: [], invalidDayCount: Infinity, shortfall: Infinity };
  for (const costWeight of COST_WEIGHTS) {
    best = selectBetterSolution(best, runPass({ costWeight }));
    if (best.invalidDayCount === 0 && best.shortfall === 0) {
      const maxCost = budget * SPENDABLE_BUDGET_RATIO;
      return selectBetterSolution(runPass({ costWeight: MIN_COST_WEIGHT, maxCost }), best).dishes;
    }
  }
  return best.dishes;
}
