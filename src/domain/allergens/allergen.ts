import { z } from 'zod';

export const ALLERGEN_IDS = [
  'milk',
  'peanut',
  'tree_nuts',
  'gluten',
  'soy',
  'egg',
  'fish',
  'shellfish',
  'sesame',
] as const;
export const allergenIdSchema = z.enum(ALLERGEN_IDS);
export type AllergenId = z.infer<typeof allergenIdSchema>;

export const allergenLevelSchema = z.enum(['contains', 'may_contain']);
export type AllergenLevel = z.infer<typeof allergenLevelSchema>;

export const allergenTagSchema = z.object({ id: allergenIdSchema, level: allergenLevelSchema });
export type AllergenTag = z.infer<typeof allergenTagSchema>;

export const MAX_ALLERGY_LENGTH = 40;
const MAX_ALLERGY_COUNT = 50;

/** A person's allergies: each an AllergenId or free text such as "kiwi". */
export const allergiesSchema = z
  .array(z.string().min(1).max(MAX_ALLERGY_LENGTH))
  .max(MAX_ALLERGY_COUNT);

export function isAllergenId(allergy: string): allergy is AllergenId {
  return ALLERGEN_IDS.some(id => id === allergy);
}
