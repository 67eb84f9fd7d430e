import { z } from 'zod';

import { buildCatalogItem } from '../../../src/domain/catalog/catalogItem';
import { matchFood } from '../../../src/domain/catalog/foodMatcher';
import { sumItemNutrients } from '../../../src/domain/food/foodItem';

const inputSchema = z.object({ items: z.array(z.object({ name: z.string(), grams: z.number() })) });

export function predictRow(input: unknown): { kcal: number } {
  const items = inputSchema.parse(input).items.flatMap(({ name, grams }) => {
    const match = matchFood(name, 'meal');
    return match ? [buildCatalogItem(match.food, grams)] : [];
  });
  return { kcal: sumItemNutrients(items).kcal };
}
