import { z } from 'zod';

/** The categories that a diet or a fast can exclude. Pork and poultry are also `meat`. */
export const FOOD_CATEGORIES = [
  'meat',
  'pork',
  'fish',
  'shellfish',
  'dairy',
  'egg',
  'honey',
  'added_sugar',
  'refined_grain',
  'leavened_bread',
  'fried',
  'caffeine',
  'alcohol',
] as const;
export const foodCategorySchema = z.enum(FOOD_CATEGORIES);
export type FoodCategory = z.infer<typeof foodCategorySchema>;
