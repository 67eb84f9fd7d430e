import type { ResolvedLine } from '../ingredients/resolveLines';
import type { Recipe } from '../recipes/recipe';

import { formatIngredientLine } from './recipeDraft';
import type { RecipeText } from './recipeText';

/** A recipe before its analysis: pasted text, or a search result. */
export type RecipeSource = RecipeText &
  Pick<Recipe, 'externalId' | 'slots' | 'totalMinutes' | 'illustration'> & {
    /** Present when the library has matched every ingredient, so that an import keeps its figures. */
    resolvedLines?: ResolvedLine[];
  };

export function convertToSource(recipe: Recipe): RecipeSource {
  const { id, title, servings, instructions, slots, totalMinutes, illustration } = recipe;
  const lines = recipe.ingredients.map(ingredient => ({
    ...ingredient,
    line: formatIngredientLine(ingredient),
    matchScore: 1,
  }));
  return {
    externalId: id,
    title,
    servings,
    instructions,
    slots,
    totalMinutes,
    illustration,
    ingredientLines: lines.map(({ line }) => line),
    resolvedLines: lines.every(({ item }) => item) ? lines : undefined,
  };
}
