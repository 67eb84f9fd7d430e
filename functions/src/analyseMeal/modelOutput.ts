import { z } from 'zod';

import { allergenIdSchema } from '../../../src/domain/allergens/allergen';
import { MAX_INGREDIENT_LINE_COUNT } from '../../../src/domain/api/analyseMeal';
import { confidenceSchema } from '../../../src/domain/diary/foodEntry';
import { KCAL_PER_GRAM } from '../../../src/domain/targets/macroTargets';

const MAX_PHOTO_ITEM_COUNT = 30;
const MAX_ITEM_GRAMS = 10_000;
const MAX_NAME_LENGTH = 100;
/** Salt, the densest source, is 39% sodium. */
const MAX_SODIUM_MG_PER_GRAM = 400;
/** Allows for the model's rounding in the physical bounds. */
const ROUNDING_FACTOR = 1.15;

const amountSchema = z.number().min(0);

// A strict response format allows `nullable` but not `optional`.
const itemFieldsSchema = z.object({
  name: z.string(),
  preparation: z.string().nullable(),
  grams: z.number().min(0.01).max(MAX_ITEM_GRAMS),
  kcal: amountSchema,
  proteinG: amountSchema,
  carbsG: amountSchema,
  fatG: amountSchema,
  fibreG: amountSchema.nullable(),
  sugarG: amountSchema.nullable(),
  sodiumMg: amountSchema.nullable(),
  likelyAllergens: z.array(allergenIdSchema),
  confidence: confidenceSchema,
});
export type ModelItem = z.infer<typeof itemFieldsSchema>;

/** Checked after decoding, because some servers reject `minLength` in a strict response format. */
function hasUsableName({ name, preparation }: ModelItem): boolean {
  return name.trim() !== '' && name.length + (preparation?.length ?? 0) <= MAX_NAME_LENGTH;
}

/** No food has more energy than pure fat, or more of its nutrients than its own weight. */
function isPhysicallyPossible(item: ModelItem): boolean {
  const maxGrams = item.grams * ROUNDING_FACTOR;
  const macroGrams = item.proteinG + item.carbsG + item.fatG;
  return (
    item.kcal <= maxGrams * KCAL_PER_GRAM.fatG &&
    Math.max(macroGrams, item.fibreG ?? 0, item.sugarG ?? 0) <= maxGrams &&
    (item.sodiumMg ?? 0) <= maxGrams * MAX_SODIUM_MG_PER_GRAM
  );
}

const modelItemSchema = itemFieldsSchema.refine(hasUsableName).refine(isPhysicallyPossible);

export const photoOutputSchema = z.object({
  items: z.array(modelItemSchema).max(MAX_PHOTO_ITEM_COUNT),
});

const lineItemSchema = z.object({ lineIndex: z.int().min(0), item: modelItemSchema });
export type ModelLineItem = z.infer<typeof lineItemSchema>;

export const linesOutputSchema = z.object({
  items: z.array(lineItemSchema).max(MAX_INGREDIENT_LINE_COUNT),
});
