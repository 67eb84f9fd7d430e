import { z } from 'zod';

import { illustrationSchema } from '../common/illustration';
import { mealSlotSchema } from '../diary/mealSlot';
import { foodItemSchema } from '../food/foodItem';
import { nutrientsSchema } from '../nutrition/nutrients';

export const recipeIngredientSchema = z.object({
  name: z.string(),
  /** The amount as written, for example "2 cups". */
  measure: z.string(),
  /** The matched food at the amount of the whole recipe; absent while the line is unresolved. */
  item: foodItemSchema.optional(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

export const recipeSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The id of the library recipe that this one was imported from. */
  externalId: z.string().optional(),
  servings: z.int().positive(),
  ingredients: z.array(recipeIngredientSchema),
  /** One step a line. */
  instructions: z.string(),
  perServing: nutrientsSchema.optional(),
  slots: z.array(mealSlotSchema).optional(),
  totalMinutes: z.int().positive().optional(),
  illustration: illustrationSchema.optional(),
});
export type Recipe = z.infer<typeof recipeSchema>;
