import { GROCERIES, type GroceryId } from '../../data/groceries/groceries';
import type { UnitSystem } from '../common/units';
import { inflectMeasureLabel } from '../portion/measureText';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { countCookUnits, formatCookAmount } from '../shopping/amountText';
import { buildNameKey, convertToGroceryGrams, findGroceryId } from '../shopping/groceryLookup';
import { formatIngredientTotal } from '../shopping/ingredientTotal';

/** `measure` followed by `name` reads as one line: "2 onions", "3 cloves garlic". */
export type IngredientText = Pick<RecipeIngredient, 'measure' | 'name'>;

export function describeGroceryAmount(
  groceryId: GroceryId,
  grams: number,
  units: UnitSystem,
): IngredientText {
  const grocery = GROCERIES[groceryId];
  const { name, measure } = grocery;
  return {
    measure: formatCookAmount(grams, grocery, units),
    name:
      measure.unit === 'piece'
        ? inflectMeasureLabel(name, countCookUnits(grams, measure))
        : name.replace(/^canned /, ''),
  };
}

/** An ingredient that is worded differently from its grocery, such as "lemon juice", keeps its words. */
function scaleIngredient(
  ingredient: RecipeIngredient,
  factor: number,
  units: UnitSystem,
): IngredientText {
  const { name, item } = ingredient;
  const groceryId = findGroceryId(ingredient);
  const groceryText =
    groceryId &&
    item &&
    describeGroceryAmount(groceryId, convertToGroceryGrams(item, groceryId) * factor, units);
  return groceryText && buildNameKey(groceryText.name) === buildNameKey(name)
    ? groceryText
    : { measure: formatIngredientTotal([{ ingredient, factor }], units), name };
}

/** Returns the ingredients of `recipe` for `servingCount` servings, in a cook's measures. */
export function scaleIngredients(
  recipe: Recipe,
  servingCount: number,
  units: UnitSystem,
): IngredientText[] {
  return recipe.ingredients.map(ingredient =>
    scaleIngredient(ingredient, servingCount / recipe.servings, units),
  );
}
