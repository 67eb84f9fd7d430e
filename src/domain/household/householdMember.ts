import { z } from 'zod';

import { allergiesSchema } from '../allergens/allergen';

/** A person other than the user who eats the planned meals. */
export const householdMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Portion size relative to a standard adult portion. */
  portionFactor: z.number().positive(),
  allergies: allergiesSchema,
});
export type HouseholdMember = z.infer<typeof householdMemberSchema>;
