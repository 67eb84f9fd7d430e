import type { AllergenTag } from '../allergens/allergen';
import { removeDuplicates } from '../common/arrays';
import { scaleFoodItem, sumItemNutrients, type FoodItem } from '../food/foodItem';
import { scaleNutrients, type Nutrients } from '../nutrition/nutrients';

import type { Recipe } from './recipe';

export function listRecipeItems({ ingredients }: Pick<Recipe, 'ingredients'>): FoodItem[] {
  return ingredients.flatMap(ingredient => ingredient.item ?? []);
}

/** Returns the nutrients of one serving; the stored ones when no ingredient is resolved. */
export function calculatePerServing(
  recipe: Pick<Recipe, 'ingredients' | 'servings' | 'perServing'>,
): Nutrients {
  const items = listRecipeItems(recipe);
  return items.length === 0 && recipe.perServing
    ? recipe.perServing
    : scaleNutrients(sumItemNutrients(items), 1 / recipe.servings);
}

/** Returns one tag an allergen, at the higher of its levels. */
function mergeAllergenTags(tags: AllergenTag[]): AllergenTag[] {
  return removeDuplicates(tags.map(tag => tag.id)).map(id => ({
    id,
    level: tags.some(tag => tag.id === id && tag.level === 'contains') ? 'contains' : 'may_contain',
  }));
}

/**
 * Returns `servingCount` servings of `recipe` as one item. Its `ingredientsText` names each
 * ingredient as written and as matched, so an unresolved ingredient is checked for allergens too.
 */
export function buildRecipeItem(recipe: Recipe, servingCount: number): FoodItem {
  const items = listRecipeItems(recipe);
  const ingredientNames = recipe.ingredients
    .flatMap(({ name, item }) => [name, item?.name, item?.ingredientsText])
    .flatMap(name => name?.toLowerCase() ?? []);
  const serving: FoodItem = {
    name: recipe.title,
    // The weight of the cooked dish is unknown: rice triples its own, and meat loses a quarter.
    grams: 0,
    nutrients: calculatePerServing(recipe),
    edited: false,
    nutrientSource: 'recipe',
    foodId: recipe.id,
    portion: { quantity: 1, label: 'serving' },
    illustration: recipe.illustration,
    allergens: mergeAllergenTags(items.flatMap(item => item.allergens ?? [])),
    ingredientsText: removeDuplicates(ingredientNames).join('; '),
  };
  return scaleFoodItem(serving, servingCount);
}
