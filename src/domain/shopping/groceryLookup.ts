import { GROCERIES, GROCERY_IDS, type GroceryId } from '../../data/groceries/groceries';
import { extractTerms } from '../catalog/terms';
import { createLazyGetter } from '../common/lazy';
import type { RecipeIngredient } from '../recipes/recipe';

/** Returns a key that is equal for names that differ in case, plural form or word order. */
export function buildNameKey(name: string): string {
  return extractTerms(name).sort().join(' ') || name;
}

const getGroceryIdsByFoodId = createLazyGetter(
  () =>
    new Map(
      GROCERY_IDS.flatMap(groceryId => {
        const { foodId, equivalentFoodIds = [] } = GROCERIES[groceryId];
        return [foodId, ...equivalentFoodIds].map(id => [id, groceryId] as const);
      }),
    ),
);

const getGroceryIdsByNameKey = createLazyGetter(
  () => new Map(GROCERY_IDS.map(groceryId => [buildNameKey(GROCERIES[groceryId].name), groceryId])),
);

/** Returns the grocery to buy for `ingredient`; undefined when it has none or no known weight. */
export function findGroceryId({ name, item }: RecipeIngredient): GroceryId | undefined {
  if (!item || item.grams === 0) {
    return undefined;
  }
  return (
    getGroceryIdsByFoodId().get(item.foodId ?? '') ??
    getGroceryIdsByNameKey().get(buildNameKey(item.edited ? item.name : name))
  );
}
