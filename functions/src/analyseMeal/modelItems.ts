import { detectItemAllergens } from '../../../src/domain/allergens/detectAllergens';
import type { ScoredItem } from '../../../src/domain/analysis/confidence';
import { buildCatalogItem } from '../../../src/domain/catalog/catalogItem';
import type { FoodContext } from '../../../src/domain/catalog/food';
import { matchFood } from '../../../src/domain/catalog/foodMatcher';
import { capitalizeText } from '../../../src/domain/common/text';
import type { FoodItem } from '../../../src/domain/food/foodItem';

import type { ModelItem } from './modelOutput';

/** The catalog agrees with the model within the larger of these two tolerances. */
const ENERGY_TOLERANCE_RATIO = 0.3;
const ENERGY_TOLERANCE_KCAL_PER_GRAM = 0.2;
const UNMATCHED_CONFIDENCE_FACTOR = 0.75;

function buildItemName({ name, preparation }: ModelItem): string {
  const prefix = preparation?.trim() ?? '';
  const hasPrefix = ` ${name.toLowerCase()} `.includes(` ${prefix.toLowerCase()} `);
  return capitalizeText((hasPrefix ? name : `${prefix} ${name.trim()}`).trim());
}

function hasSimilarEnergy(catalogItem: FoodItem, { kcal, grams }: ModelItem): boolean {
  const toleranceKcal = Math.max(
    kcal * ENERGY_TOLERANCE_RATIO,
    grams * ENERGY_TOLERANCE_KCAL_PER_GRAM,
  );
  return Math.abs(catalogItem.nutrients.kcal - kcal) <= toleranceKcal;
}

function buildEstimatedItem(modelItem: ModelItem): FoodItem {
  const { name, grams, kcal, proteinG, carbsG, fatG, fibreG, sugarG, sodiumMg } = modelItem;
  return {
    name,
    grams,
    nutrients: {
      kcal,
      proteinG,
      carbsG,
      fatG,
      fibreG: fibreG ?? undefined,
      sugarG: sugarG ?? undefined,
      sodiumMg: sodiumMg ?? undefined,
      micros: {},
    },
    edited: false,
    nutrientSource: 'model',
  };
}

/**
 * Takes the nutrients from a strong catalog match whose energy agrees with the model's estimate.
 * Otherwise keeps the model's nutrients and lowers the confidence.
 */
export function resolveModelItem(modelItem: ModelItem, context: FoodContext): ScoredItem {
  const name = buildItemName(modelItem);
  const match = matchFood(name, context);
  const catalogItem = match?.isStrong ? buildCatalogItem(match.food, modelItem.grams) : undefined;
  const isMatched = catalogItem !== undefined && hasSimilarEnergy(catalogItem, modelItem);
  const item: FoodItem = {
    ...(isMatched ? catalogItem : buildEstimatedItem(modelItem)),
    name,
    illustration: catalogItem?.illustration,
    allergens: [
      ...(catalogItem?.allergens ?? []),
      ...modelItem.likelyAllergens.map(id => ({ id, level: 'may_contain' as const })),
    ],
  };
  return {
    item: { ...item, allergens: detectItemAllergens([item]) },
    confidence: modelItem.confidence * (isMatched ? 1 : UNMATCHED_CONFIDENCE_FACTOR),
  };
}
