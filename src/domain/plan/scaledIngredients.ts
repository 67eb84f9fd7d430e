import { GROCERIES, type GroceryId } from '../../data/groceries/groceries';
import type { UnitSystem } from '../common/units';
import { inflectMeasureLabel } from '../portion/measureText';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { countCookUnits, formatCookAmount } from '../shopping/amountText';
import { findGroceryId } from '../shopping/groceryLookup';
import { formatIngredientTotal } from '../shopping/ingredientTotal';

/** `measure` followed by `name` reads as one line: "2 onions", "3 cloves garlic". */
export type IngredientText = Pick<RecipeIngredient, 'measure' | 'name'>;

export function describeGroceryAmount(
  groceryId: GroceryId,
  grams: number,
  units: UnitSystem,
): IngredientText {
  const { name, measure } = GROCERIES[groceryId];
  return {
    measure: formatCookAmount(grams, measure, units),
    name:
      measure.unit === 'piece' ? inflectMeasureLabel(name, countCookUnits(grams, measure)) : name,
  };
}

/** Returns the ingredients of `recipe` for `servingCount` servings, in a cook's measures. */
export function scaleIngredients(
  recipe: Recipe,
  servingCount: number,
  units: UnitSystem,
): IngredientText[] {
  const factor = servingCount / recipe.servings;
  return recipe.ingredients.map(ingredient => {
    const groceryId = findGroceryId(ingredient);
    return groceryId && ingredient.item
      ? describeGroceryAmount(groceryId, ingredient.item.grams * factor, units)
      : { measure: formatIngredientTotal([{ ingredient, factor }], units), name: ingredient.name };
  });
}
