import { z } from 'zod';

import { convertRecord } from '../../../src/domain/products/openFoodFacts/convertRecord';

const inputSchema = z.object({ record: z.looseObject({}) });

export function predictRow(input: unknown): { kcalPer100g: number | null } {
  const product = convertRecord(inputSchema.parse(input).record);
  const hasKcalPer100g = typeof product !== 'string' && product.nutrientBasis === '100g';
  return { kcalPer100g: hasKcalPer100g ? product.nutrients.kcal : null };
}
