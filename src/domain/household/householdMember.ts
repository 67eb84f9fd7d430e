import { z } from 'zod';

import { allergiesSchema } from '../allergens/allergen';

export const MAX_MEMBER_NAME_LENGTH = 30;

/** The choices for `portionFactor`, in ascending order. */
export const PORTION_SIZES = [
  { id: 'toddler', portionFactor: 0.5 },
  { id: 'child', portionFactor: 0.75 },
  { id: 'adult', portionFactor: 1 },
  { id: 'active', portionFactor: 1.25 },
  { id: 'athlete', portionFactor: 1.5 },
] as const;

/** A person other than the user who eats the planned meals. */
export const householdMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Portion size relative to a standard adult portion. */
  portionFactor: z.number().positive(),
  allergies: allergiesSchema,
});
export type HouseholdMember = z.infer<typeof householdMemberSchema>;
