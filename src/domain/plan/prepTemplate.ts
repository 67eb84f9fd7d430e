import { z } from 'zod';

import { localDateSchema } from '../common/dates';
import { mealSlotSchema } from '../diary/mealSlot';

import { servingsSchema } from './plannedMeal';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

export const templateMealSchema = z.object({
  slot: mealSlotSchema,
  recipeId: z.string(),
  servings: servingsSchema,
});
export type TemplateMeal = z.infer<typeof templateMealSchema>;

export const prepTemplateSchema = z.object({
  id: z.string(),
  name: z.string(),
  meals: z.array(templateMealSchema),
  scheduledDates: z.array(localDateSchema),
});
export type PrepTemplate = z.infer<typeof prepTemplateSchema>;
