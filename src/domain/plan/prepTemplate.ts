import { z } from 'zod';

import { localDateSchema } from '../common/dates';
import { mealSlotSchema } from '../diary/mealSlot';

import { servingsSchema } from './plannedMeal';

export const prepTemplateSchema = z.object({
  id: z.string(),
  name: z.string(),
  meals: z.array(
    z.object({ slot: mealSlotSchema, recipeId: z.string(), servings: servingsSchema }),
  ),
  scheduledDates: z.array(localDateSchema),
});
export type PrepTemplate = z.infer<typeof prepTemplateSchema>;
