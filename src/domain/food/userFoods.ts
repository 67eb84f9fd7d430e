import { createNameSearch } from '../catalog/nameSearch';
import { createLazyGetter } from '../common/lazy';
import { applyWeight } from '../portion/portionAmount';
import type { Recipe } from '../recipes/recipe';
import { buildRecipeItem } from '../recipes/recipeItem';

import type { CustomFood } from './customFood';
import { scaleFoodItem, type FoodItem } from './foodItem';
import {
  convertItem,
  excludeFoods,
  getItemKey,
  getOnlyItem,
  type LoggableFood,
} from './loggableFood';

const MAX_SEARCH_RESULT_COUNT = 8;

/** The current item of each custom food and user recipe, by item key. */
type ItemDefinitions = ReadonlyMap<string, FoodItem>;

export function convertCustomFood({ item, barcode }: CustomFood): LoggableFood {
  return { ...convertItem(item), barcode };
}

/** Returns one serving of `recipe`. */
export function convertRecipe(recipe: Recipe): LoggableFood {
  return { ...convertItem(buildRecipeItem(recipe, 1)), source: 'recipe' };
}

export function indexItemDefinitions(foods: readonly LoggableFood[]): ItemDefinitions {
  return new Map(foods.flatMap(food => food.items).map(item => [getItemKey(item), item]));
}

/** Returns the current definition of `item` at the amount of `item`, when that amount converts. */
function refreshItem(item: FoodItem, definitions: ItemDefinitions): FoodItem {
  const definition = definitions.get(getItemKey(item));
  if (!definition) {
    return item;
  }
  if (item.portion && item.portion.label === definition.portion?.label) {
    return scaleFoodItem(definition, item.portion.quantity / definition.portion.quantity);
  }
  return applyWeight(definition, item.grams) ?? definition;
}

/**
 * Applies later edits of custom foods and recipes to a recent or favourite `food`.
 * Returns undefined when `food` is a custom food that has been deleted.
 */
export function refreshFood(
  food: LoggableFood,
  definitions: ItemDefinitions,
): LoggableFood | undefined {
  const refreshedFood = { ...food, items: food.items.map(item => refreshItem(item, definitions)) };
  const item = getOnlyItem(refreshedFood);
  if (item && definitions.has(getItemKey(item))) {
    return { ...refreshedFood, name: item.name };
  }
  const isCustomFood = item?.nutrientSource === 'user' && item.foodId !== undefined;
  return isCustomFood ? undefined : refreshedFood;
}

/** Returns a search over `foodLists`, indexed on first use. Of duplicates, the earliest list's is kept. */
export function createUserFoodSearch(
  ...foodLists: (readonly LoggableFood[])[]
): (query: string) => LoggableFood[] {
  const getSearch = createLazyGetter(() => {
    const foods = foodLists.reduce<LoggableFood[]>(
      (mergedFoods, list) => [...mergedFoods, ...excludeFoods(list, mergedFoods)],
      [],
    );
    return createNameSearch(foods, food => food.name);
  });
  return query => getSearch()(query).slice(0, MAX_SEARCH_RESULT_COUNT);
}
