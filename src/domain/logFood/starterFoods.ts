import { findAllergenWarnings } from '../allergens/allergenWarnings';
import { buildDefaultItem } from '../catalog/catalogItem';
import { matchFood } from '../catalog/foodMatcher';
import type { MealSlot } from '../diary/mealSlot';
import { detectFoodCategories } from '../diets/foodCategories';
import type { FoodCategory } from '../food/foodCategory';
import { convertItem, type LoggableFood } from '../food/loggableFood';

const STARTER_FOOD_NAMES: Record<MealSlot, readonly string[]> = {
  breakfast: [
    'egg',
    'oatmeal',
    'banana',
    'greek yogurt',
    'toast',
    'coffee',
    'blueberries',
    'orange juice',
    'avocado',
    'strawberries',
  ],
  lunch: [
    'chicken breast',
    'rice',
    'tuna',
    'whole wheat bread',
    'avocado',
    'lentil soup',
    'apple',
    'hummus',
    'black beans',
    'tomato',
  ],
  dinner: [
    'salmon',
    'chicken breast',
    'pasta',
    'rice',
    'broccoli',
    'baked potato',
    'ground beef',
    'lentils',
    'sweet potato',
    'tofu',
  ],
  snack: [
    'apple',
    'banana',
    'almonds',
    'greek yogurt',
    'peanut butter',
    'popcorn',
    'dark chocolate',
    'orange',
    'grapes',
    'dates',
  ],
};

/** Returns everyday foods for `slot`, without those that an allergy or `excludedCategories` rules out. */
export function listStarterFoods(
  slot: MealSlot,
  people: Parameters<typeof findAllergenWarnings>[1],
  excludedCategories: readonly FoodCategory[],
): LoggableFood[] {
  return STARTER_FOOD_NAMES[slot]
    .flatMap(name => matchFood(name, 'meal')?.food ?? [])
    .map(food => buildDefaultItem(food))
    .filter(item => findAllergenWarnings([item], people).length === 0)
    .filter(
      item => !detectFoodCategories(item).some(category => excludedCategories.includes(category)),
    )
    .map(convertItem);
}
