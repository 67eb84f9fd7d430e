import { z } from 'zod';

import { allergiesSchema } from '../allergens/allergen';
import { analysisSchema, confidenceSchema } from '../diary/foodEntry';
import { foodItemSchema } from '../food/foodItem';
import { COACH_IDS, GOALS } from '../profile/profile';

export const FREE_DAILY_PHOTO_COUNT = 3;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
export const MAX_INGREDIENT_LINE_COUNT = 200;
export const MAX_INGREDIENT_LINE_LENGTH = 1000;
export const MAX_PHOTO_NOTE_LENGTH = 200;
const MAX_LOCALE_LENGTH = 100;

/** Carries the device's local date, which selects the day of the free photo count. */
export const LOCAL_DATE_HEADER = 'x-local-date';

/** The size limits of `imageBase64` and `ingredientLines` are checked separately, for status 413. */
export const analyseMealRequestSchema = z.object({
  imageBase64: z.string().optional(),
  ingredientLines: z.array(z.string().max(MAX_INGREDIENT_LINE_LENGTH)).optional(),
  note: z.string().trim().max(MAX_PHOTO_NOTE_LENGTH).optional(),
  coachId: z.enum(COACH_IDS),
  goals: z.array(z.enum(GOALS)),
  allergies: allergiesSchema,
  locale: z.string().max(MAX_LOCALE_LENGTH),
});
export type AnalyseMealRequest = z.infer<typeof analyseMealRequestSchema>;

const analyseMealResponseSchema = analysisSchema
  .pick({ items: true, confidence: true, benefits: true, sideEffects: true, goalFit: true })
  .extend({ allergensDetected: z.array(z.string()) });
export type AnalyseMealResponse = z.infer<typeof analyseMealResponseSchema>;

export const photoAnalysisResponseSchema = analyseMealResponseSchema.extend({
  items: z.array(foodItemSchema).min(1),
});

export const textAnalysisResponseSchema = analyseMealResponseSchema.extend({
  lines: z.array(
    z.object({
      line: z.string(),
      name: z.string(),
      measure: z.string(),
      item: foodItemSchema.optional(),
      matchScore: confidenceSchema,
    }),
  ),
});
export type TextAnalysisResponse = z.infer<typeof textAnalysisResponseSchema>;
