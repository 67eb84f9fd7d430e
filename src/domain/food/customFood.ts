import { z } from 'zod';

import type { AllergenId } from '../allergens/allergen';
import type { MacroKey } from '../nutrition/nutrients';
import { calculateMacroKcal } from '../targets/macroTargets';

import { foodItemSchema, type FoodItem, type ItemAmount } from './foodItem';

/** Label rounding and fibre make macros exceed the stated calories by less than these. */
const MACRO_EXCESS_RATIO = 1.25;
const MACRO_EXCESS_KCAL = 20;

/** A food that the user entered manually. `item` is one portion, and its `foodId` is `id`. */
export const customFoodSchema = z.object({
  id: z.string(),
  item: foodItemSchema,
  /** The key from parseBarcode. */
  barcode: z.string().optional(),
});
export type CustomFood = z.infer<typeof customFoodSchema>;

/** An absent macro is unknown. */
type ManualNutrients = { kcal: number } & Partial<Record<MacroKey, number>>;

export interface ManualFoodInput extends ManualNutrients {
  name: string;
  amount: ItemAmount;
  allergenIds: readonly AllergenId[];
}

/**
 * Keeps the allergen levels and the ingredient list of `originalItem`, which the form does not show.
 * Deselecting one of its allergens contradicts that list, so the list is then omitted.
 */
export function buildManualItem(
  { name, amount, allergenIds, ...nutrients }: ManualFoodInput,
  originalItem?: FoodItem,
): FoodItem {
  const originalTags = originalItem?.allergens ?? [];
  const hasOriginalTags = originalTags.every(tag => allergenIds.includes(tag.id));
  return {
    name,
    ...amount,
    nutrients: { ...nutrients, micros: {} },
    edited: false,
    nutrientSource: 'user',
    allergens: allergenIds.map(
      id => originalTags.find(tag => tag.id === id) ?? { id, level: 'contains' },
    ),
    ingredientsText: hasOriginalTags ? originalItem?.ingredientsText : undefined,
  };
}

export function buildCustomFood(id: string, item: FoodItem, barcode?: string): CustomFood {
  return { id, item: { ...item, foodId: id }, barcode };
}

/** Returns the calories of the known macros when they clearly exceed `kcal`, which suggests a typo. */
export function findExcessMacroKcal({
  kcal,
  proteinG = 0,
  carbsG = 0,
  fatG = 0,
}: ManualNutrients): number | undefined {
  const macroKcal = calculateMacroKcal({ proteinG, carbsG, fatG });
  return macroKcal > kcal * MACRO_EXCESS_RATIO + MACRO_EXCESS_KCAL ? macroKcal : undefined;
}

/** Returns the stored food that saving `item` replaces: one with `barcode`, or else an identical one. */
export function findReplacedFood(
  customFoods: readonly CustomFood[],
  item: FoodItem,
  barcode: string | undefined,
): CustomFood | undefined {
  if (barcode !== undefined) {
    return customFoods.find(food => food.barcode === barcode);
  }
  return customFoods.find(
    food =>
      food.barcode === undefined &&
      food.item.name.toLowerCase() === item.name.toLowerCase() &&
      serializeManualValues(food.item) === serializeManualValues(item),
  );
}

function serializeManualValues({ grams, portion, nutrients, allergens = [] }: FoodItem): string {
  const { kcal, proteinG, carbsG, fatG } = nutrients;
  const allergenIds = allergens.map(({ id }) => id).sort();
  return JSON.stringify([
    grams,
    portion?.quantity,
    portion?.label,
    kcal,
    proteinG,
    carbsG,
    fatG,
    allergenIds,
  ]);
}
