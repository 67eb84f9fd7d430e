import { sumBy } from '../../common/math';
import { SERVING_STEP } from '../../household/portions';
import { compareWithTargets } from '../dayTargets';
import { MAX_SERVINGS } from '../plannedMeal';

import { sumDraftDay, type DraftDay } from './draft';

const KCAL_MISS_PENALTY = 1000;
const PRODUCE_MISS_PENALTY = 100;
const SERVING_OFFSETS = [0, -SERVING_STEP, SERVING_STEP];

function calculateImbalance(day: DraftDay): number {
  const { totals, targets, isKcalOnTarget, hasEnoughProduce } = compareWithTargets(
    sumDraftDay(day),
    day.targets,
  );
  const kcalError = Math.abs(totals.kcal / targets.kcal - 1);
  return (
    (isKcalOnTarget ? kcalError : KCAL_MISS_PENALTY * (1 + kcalError)) +
    (hasEnoughProduce ? 0 : PRODUCE_MISS_PENALTY) +
    sumBy(day.meals, meal => ((meal.planRecipe.kcal * meal.servings) / meal.idealKcal - 1) ** 2)
  );
}

/**
 * Tries each combination of one step more or less of the meals of `day`, and applies the one that
 * meets the day's requirements with the most even portions.
 */
export function balancePortions(day: DraftDay): void {
  let best = { imbalance: Infinity, servings: day.meals.map(meal => meal.servings) };

  function searchCombinations(mealIndex: number): void {
    const meal = day.meals[mealIndex];
    if (!meal) {
      const imbalance = calculateImbalance(day);
      if (imbalance < best.imbalance) {
        best = { imbalance, servings: day.meals.map(({ servings }) => servings) };
      }
      return;
    }
    const initialServings = meal.servings;
    for (const offset of SERVING_OFFSETS) {
      meal.servings = initialServings + offset;
      if (meal.servings >= SERVING_STEP && meal.servings <= MAX_SERVINGS) {
        searchCombinations(mealIndex + 1);
      }
    }
    meal.servings = initialServings;
  }

  searchCombinations(0);
  day.meals.forEach((meal, index) => {
    meal.servings = best.servings[index] ?? meal.servings;
  });
}
