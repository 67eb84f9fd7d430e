import { isLabelNutrientKey, type NutrientKey, type Nutrients } from '../nutrition/nutrients';

/** A total is reliable when the nutrient is known for at least this share of the calories. */
export const MIN_COVERAGE_RATIO = 0.7;
/** A coverage of at least this ratio is displayed as 100%. */
export const FULL_COVERAGE_RATIO = 0.995;

interface NutrientTotal {
  /** The sum of the known amounts; undefined when no food states the nutrient. */
  amount: number | undefined;
  /** The share of the calories that comes from foods that state the nutrient. */
  coverageRatio: number;
}

export function calculateNutrientTotal(
  foods: readonly Nutrients[],
  key: NutrientKey,
): NutrientTotal {
  let amount: number | undefined;
  let knownKcal = 0;
  let unknownKcal = 0;
  // The loop runs about 75,000 times for a year, so it avoids a call of getNutrientAmount.
  const isLabelKey = isLabelNutrientKey(key);
  for (const food of foods) {
    const foodAmount = isLabelKey ? food[key] : food.micros[key];
    if (foodAmount === undefined) {
      unknownKcal += food.kcal;
    } else {
      amount = (amount ?? 0) + foodAmount;
      knownKcal += food.kcal;
    }
  }
  return { amount, coverageRatio: knownKcal === 0 ? 0 : knownKcal / (knownKcal + unknownKcal) };
}
