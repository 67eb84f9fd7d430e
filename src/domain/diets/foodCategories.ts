import {
  ADDED_SUGAR_TERMS,
  ALCOHOL_TERMS,
  CAFFEINE_TERMS,
  FISH_CONDIMENT_TERMS,
  FRIED_TERMS,
  HONEY_TERMS,
  LEAVENED_BREAD_TERMS,
  MEAT_TERMS,
  PORK_TERMS,
  REFINED_GRAIN_TERMS,
} from '../../data/allergens/categoryTerms';
import type { AllergenId } from '../allergens/allergen';
import { detectItemAllergens } from '../allergens/detectAllergens';
import { FOOD_CATEGORIES, type FoodCategory } from '../food/foodCategory';
import type { FoodItem } from '../food/foodItem';
import { getItemText } from '../terms/itemText';
import { createTermMatcher } from '../terms/termMatcher';

const CATEGORY_BY_ALLERGEN: Partial<Record<AllergenId, FoodCategory>> = {
  milk: 'dairy',
  egg: 'egg',
  fish: 'fish',
  shellfish: 'shellfish',
};

const matchCategoryTerms = createTermMatcher({
  meat: MEAT_TERMS,
  pork: PORK_TERMS,
  fish: FISH_CONDIMENT_TERMS,
  honey: HONEY_TERMS,
  added_sugar: ADDED_SUGAR_TERMS,
  refined_grain: REFINED_GRAIN_TERMS,
  leavened_bread: LEAVENED_BREAD_TERMS,
  fried: FRIED_TERMS,
  caffeine: CAFFEINE_TERMS,
  alcohol: ALCOHOL_TERMS,
});

/** A title such as "wraps" or "sorbet" implies these, but only the ingredients establish them. */
const INGREDIENT_ONLY_CATEGORIES: readonly FoodCategory[] = ['refined_grain', 'added_sugar'];

function matchItemTerms(item: FoodItem): ReturnType<typeof matchCategoryTerms> {
  const detections = matchCategoryTerms(getItemText(item));
  if (item.nutrientSource !== 'recipe' || !item.ingredientsText) {
    return detections;
  }
  const { ingredientsText } = item;
  return detections.filter(
    ({ id }) =>
      !INGREDIENT_ONLY_CATEGORIES.includes(id) ||
      matchCategoryTerms(ingredientsText).some(detection => detection.id === id),
  );
}

/** Returns the categories of `item`. Level `may_contain` does not break a diet or a fast. */
export function detectFoodCategories(item: FoodItem): FoodCategory[] {
  const categories = [
    ...matchItemTerms(item),
    ...detectItemAllergens([item]).map(tag => ({ ...tag, id: CATEGORY_BY_ALLERGEN[tag.id] })),
  ]
    .filter(detection => detection.level === 'contains')
    .map(detection => detection.id);
  return FOOD_CATEGORIES.filter(category => categories.includes(category));
}

/** Returns the members of `exclusions` that occur in `items`. */
export function findExcludedCategories(
  items: readonly FoodItem[],
  exclusions: readonly FoodCategory[],
): FoodCategory[] {
  const categories = exclusions.length > 0 ? items.flatMap(detectFoodCategories) : [];
  return exclusions.filter(category => categories.includes(category));
}
