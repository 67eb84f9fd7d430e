import type { FoodItem, Portion } from '../food/foodItem';
import { scaleNutrients } from '../nutrition/nutrients';

import type { Food } from './food';

/** Returns `grams` of `food` as an item; `portion` states the same amount in a household measure. */
export function buildCatalogItem(food: Food, grams: number, portion?: Portion): FoodItem {
  return {
    name: food.name,
    grams,
    nutrients: scaleNutrients(food.per100g, grams / 100),
    edited: false,
    nutrientSource: 'usda',
    foodId: food.id,
    portion,
    illustration: food.illustration,
    allergens: food.allergens.length > 0 ? food.allergens : undefined,
    ingredientsText: food.ingredientsText,
  };
}

export function buildDefaultItem(food: Food): FoodItem {
  return buildCatalogItem(food, food.defaultGrams, food.defaultPortion);
}
