import { resolveIngredientLines } from '../../src/domain/ingredients/resolveLines';
import { parseRecipeText } from '../../src/domain/recipeImport/recipeText';
import type { Recipe } from '../../src/domain/recipes/recipe';

export const PASTED_RECIPE_PAGE = `Peanut chicken rice
Serves 4

Ingredients
• 500g chicken breast, sliced
• 1½ cups brown rice
• 3 tbsp peanut butter
• 2 carrots, grated
• Olive oil, for frying

Method
1. Simmer the rice for 25 minutes.
2. Fry the chicken and carrots, then stir in the peanut butter with a splash of water.`;

/** Returns PASTED_RECIPE_PAGE as a saved recipe. */
export function buildImportedRecipe(overrides: Partial<Recipe> = {}): Recipe {
  const { ingredientLines, instructions } = parseRecipeText(PASTED_RECIPE_PAGE);
  return {
    id: 'recipe-1',
    title: 'Peanut chicken rice',
    servings: 4,
    illustration: 'curry-rice',
    ingredients: resolveIngredientLines(ingredientLines, 'recipe'),
    instructions,
    ...overrides,
  };
}
