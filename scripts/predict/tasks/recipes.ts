import { z } from 'zod';

import { resolveIngredientLines } from '../../../src/domain/ingredients/resolveLines';
import { calculatePerServing } from '../../../src/domain/recipes/recipeItem';

const inputSchema = z.object({ ingredientLines: z.array(z.string()), servings: z.number() });

export function predictRow(input: unknown): object {
  const { ingredientLines, servings } = inputSchema.parse(input);
  const ingredients = resolveIngredientLines(ingredientLines, 'recipe');
  return { kcalPerServing: calculatePerServing({ ingredients, servings }).kcal };
}
