import { GROCERIES, GROCERY_IDS, type GroceryId } from '../../data/groceries/groceries';
import { getFood } from '../catalog/catalog';
import { extractTerms } from '../catalog/terms';
import { createLazyGetter } from '../common/lazy';
import type { FoodItem } from '../food/foodItem';
import type { RecipeIngredient } from '../recipes/recipe';

const PIECE_LABELS = ['piece', 'whole', 'small', 'medium', 'large'];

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

/**
 * Returns the amount of `item` as the edible weight that the grocery table uses. A counted item
 * keeps its count whatever the catalog says that it weighs, and a can loses its liquid.
 */
export function convertToGroceryGrams(
  { grams, portion, foodId = '' }: FoodItem,
  groceryId: GroceryId,
): number {
  const grocery = GROCERIES[groceryId];
  const { name, measure, pack } = grocery;
  if (
    measure.unit === 'piece' &&
    portion &&
    (PIECE_LABELS.includes(portion.label) || name.endsWith(portion.label))
  ) {
    return portion.quantity * measure.grams;
  }
  const includesLiquid =
    measure.unit === 'can' &&
    foodId !== grocery.foodId &&
    !getFood(foodId)?.description.includes('drained');
  return includesLiquid ? (grams * measure.grams) / pack.grams : grams;
}
