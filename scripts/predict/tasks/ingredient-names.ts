import { z } from 'zod';

import { matchFood } from '../../../src/domain/catalog/foodMatcher';

const inputSchema = z.object({ name: z.string() });

export function predictRow(input: unknown): { kcalPer100g: number | null } {
  const { name } = inputSchema.parse(input);
  return { kcalPer100g: matchFood(name, 'meal')?.food.per100g.kcal ?? null };
}
