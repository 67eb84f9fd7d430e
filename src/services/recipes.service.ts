import { searchRecipesResponseSchema } from '../domain/api/searchRecipes';
import type { Recipe } from '../domain/recipes/recipe';

import { FunctionError, type FunctionsClient } from './functions.service';

/** Resolves to the best matches first, or to an empty array when no recipe matches `query`. */
export async function searchRecipes(functions: FunctionsClient, query: string): Promise<Recipe[]> {
  try {
    const { recipes } = await functions.callFunction({
      name: 'searchRecipes',
      query: { q: query },
      responseSchema: searchRecipesResponseSchema,
    });
    return recipes;
  } catch (error) {
    if (error instanceof FunctionError && error.code === 'not_found') {
      return [];
    }
    throw error;
  }
}
