import { roundToDecimals, sumBy } from '../common/math';
import type { FoodItem } from '../food/foodItem';
import type { ResolvedLine } from '../ingredients/resolveLines';

const MIN_MEDIUM_CONFIDENCE = 0.5;
const MIN_HIGH_CONFIDENCE = 0.8;
/** Gives an item without energy, such as water, a weight above 0. */
const MIN_WEIGHT_KCAL = 1;
const DECIMAL_COUNT = 2;

export type ConfidenceLevel = 'low' | 'medium' | 'high';

export interface ScoredItem {
  item: FoodItem;
  confidence: number;
}

export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  if (confidence >= MIN_HIGH_CONFIDENCE) {
    return 'high';
  }
  return confidence >= MIN_MEDIUM_CONFIDENCE ? 'medium' : 'low';
}

function getWeight({ item }: ScoredItem): number {
  return Math.max(item.nutrients.kcal, MIN_WEIGHT_KCAL);
}

/** Returns the energy-weighted mean of the confidences; 0 for no items. */
export function calculateMealConfidence(scoredItems: readonly ScoredItem[]): number {
  const totalWeight = sumBy(scoredItems, getWeight);
  const mean = sumBy(scoredItems, scored => (scored.confidence * getWeight(scored)) / totalWeight);
  return roundToDecimals(mean, DECIMAL_COUNT);
}

/** Returns the confidence of the resolved lines, multiplied by their share of all lines. */
export function calculateLinesConfidence(lines: readonly ResolvedLine[]): number {
  const scoredItems = lines.flatMap(({ item, matchScore }) =>
    item ? { item, confidence: matchScore } : [],
  );
  const resolvedRatio = scoredItems.length / Math.max(lines.length, 1);
  return roundToDecimals(calculateMealConfidence(scoredItems) * resolvedRatio, DECIMAL_COUNT);
}
