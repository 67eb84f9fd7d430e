import { z } from 'zod';

import type { AllergenId } from '../../../src/domain/allergens/allergen';
import { detectAllergens } from '../../../src/domain/allergens/detectAllergens';

const inputSchema = z.object({ text: z.string() });

export function predictRow(input: unknown): { allergens: AllergenId[] } {
  return { allergens: detectAllergens(inputSchema.parse(input).text).map(tag => tag.id) };
}
