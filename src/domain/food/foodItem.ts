import { z } from 'zod';

import { allergenTagSchema } from '../allergens/allergen';
import { illustrationSchema } from '../common/illustration';
import {
  nutrientsSchema,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../nutrition/nutrients';

/** A household measure; `grams` is the weight of one unit, for example `{ label: 'cup', grams: 158 }`. */
export const measureSchema = z.object({ label: z.string(), grams: z.number().positive() });
export type Measure = z.infer<typeof measureSchema>;

export const portionSchema = z.object({ quantity: z.number().positive(), label: z.string() });
export type Portion = z.infer<typeof portionSchema>;

export const foodItemSchema = z.object({
  name: z.string(),
  /** 0 when the weight is unknown; `portion` then states the amount. */
  grams: z.number().nonnegative(),
  /** Whether the label states a volume. `grams` then holds millilitres, since labels state no density. */
  isLiquid: z.boolean().optional(),
  /** The nutrients of the whole amount. */
  nutrients: nutrientsSchema,
  edited: z.boolean(),
  nutrientSource: z.enum(['usda', 'model', 'label', 'recipe', 'user']),
  /** The id of the catalog food, custom food or recipe that supplied the nutrients. */
  foodId: z.string().optional(),
  /** The amount in a household measure; absent when it was entered as a weight. */
  portion: portionSchema.optional(),
  illustration: illustrationSchema.optional(),
  /** Allergens declared by a label, the catalog, the model or the user. */
  allergens: z.array(allergenTagSchema).optional(),
  /** The ingredient list of a product or recipe; searched for allergens together with `name`. */
  ingredientsText: z.string().optional(),
});
export type FoodItem = z.infer<typeof foodItemSchema>;
export type ItemAmount = Pick<FoodItem, 'grams' | 'isLiquid' | 'portion'>;

/** Multiplies the amount and the nutrients of `item` by `factor`. */
export function scaleFoodItem(item: FoodItem, factor: number): FoodItem {
  if (!(factor > 0)) {
    throw new RangeError(`factor must be positive, received ${factor}`);
  }
  return {
    ...item,
    grams: item.grams * factor,
    nutrients: scaleNutrients(item.nutrients, factor),
    portion: item.portion && { ...item.portion, quantity: item.portion.quantity * factor },
  };
}

export function sumItemNutrients(items: readonly FoodItem[]): Nutrients {
  return sumNutrients(items.map(item => item.nutrients));
}

/** The separator is not a comma, because a catalog name can contain one. */
export function joinItemNames(items: readonly FoodItem[]): string {
  return items.map(item => item.name).join(' + ');
}
