import type { Recipe } from '../recipes/recipe';

import { formatIngredientLine } from './recipeDraft';
import type { RecipeText } from './recipeText';

/** A recipe before its analysis: pasted text, or a search result. */
export type RecipeSource = RecipeText &
  Pick<Recipe, 'externalId' | 'slots' | 'totalMinutes' | 'illustration'>;

export function convertToSource(recipe: Recipe): RecipeSource {
  const { id, title, servings, instructions, slots, totalMinutes, illustration } = recipe;
  return {
    externalId: id,
    title,
    servings,
    instructions,
    slots,
    totalMinutes,
    illustration,
    ingredientLines: recipe.ingredients.map(formatIngredientLine),
  };
}
