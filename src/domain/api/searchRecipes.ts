import { z } from 'zod';

import { recipeSchema } from '../recipes/recipe';

export const MAX_RECIPE_QUERY_LENGTH = 100;

export const searchRecipesQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_RECIPE_QUERY_LENGTH),
});

export const searchRecipesResponseSchema = z.object({ recipes: z.array(recipeSchema) });
export type SearchRecipesResponse = z.infer<typeof searchRecipesResponseSchema>;
