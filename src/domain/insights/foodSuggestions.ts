import { findAllergenWarnings, type AllergyProfile } from '../allergens/allergenWarnings';
import { listCommonFoods } from '../catalog/catalog';
import { buildDefaultItem } from '../catalog/catalogItem';
import { groupBy } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';
import { detectFoodCategories } from '../diets/foodCategories';
import type { FoodCategory } from '../food/foodCategory';
import type { FoodItem } from '../food/foodItem';
import { getNutrientAmount } from '../nutrition/nutrients';

import type { NutrientIntake } from './micronutrients';

/**
 * The catalog ids of everyday foods, by translation key. Ranking all common foods would suggest
 * offal, raw meat and dried pulses.
 */
export const SUGGESTED_FOOD_IDS = {
  eggs: '01129',
  milk: '01079',
  yogurt: '01117',
  cheddar: '01009',
  chicken: '05064',
  turkey: '05220',
  pork: '10061',
  beef: '13959',
  salmon: '15237',
  tuna: '15121',
  sardines: '15088',
  oats: '08120',
  brownRice: '20037',
  quinoa: '20137',
  wholewheatPasta: '20125',
  avocado: '09037',
  bananas: '09040',
  kiwi: '09148',
  oranges: '09200',
  melon: '09181',
  raspberries: '09302',
  strawberries: '09316',
  broccoli: '11091',
  carrots: '11124',
  kale: '11234',
  peas: '11305',
  potatoes: '11674',
  redPepper: '11821',
  spinach: '11458',
  sweetPotato: '11508',
  almonds: '12061',
  pumpkinSeeds: '12014',
  sunflowerSeeds: '12036',
  blackBeans: '16015',
  whiteBeans: '16050',
  chickpeas: '16057',
  lentils: '16070',
  peanutButter: '16098',
  soyMilk: '16139',
  tofu: '16126',
};
type SuggestedFoodKey = keyof typeof SUGGESTED_FOOD_IDS;

const MAX_SUGGESTION_COUNT = 3;
/** The least share of the reference intake that one portion must supply. */
const MIN_PORTION_RATIO = 0.07;
/** The leading digits of an SR28 id identify its food group. */
const FOOD_GROUP_DIGIT_COUNT = 2;

interface FoodRestrictions {
  people: readonly AllergyProfile[];
  excludedCategories: readonly FoodCategory[];
}

interface CandidateFood {
  nameKey: SuggestedFoodKey;
  /** One default portion. */
  item: FoodItem;
}

interface FoodSuggestion extends CandidateFood {
  /** The amount of the nutrient in `item`. */
  amount: number;
}

const getCandidates = createLazyGetter((): CandidateFood[] => {
  const foodsById = new Map(listCommonFoods().map(food => [food.id, food]));
  return (Object.keys(SUGGESTED_FOOD_IDS) as SuggestedFoodKey[]).flatMap(nameKey => {
    const food = foodsById.get(SUGGESTED_FOOD_IDS[nameKey]);
    return food ? { nameKey, item: buildDefaultItem(food) } : [];
  });
});

export function listAllowedFoods({
  people,
  excludedCategories,
}: FoodRestrictions): CandidateFood[] {
  return getCandidates().filter(
    ({ item }) =>
      findAllergenWarnings([item], people).length === 0 &&
      !detectFoodCategories(item).some(category => excludedCategories.includes(category)),
  );
}

/** Returns the `foods` with the most of the nutrient in a portion, at most one of each food group. */
export function suggestFoods(
  foods: readonly CandidateFood[],
  { key, referenceAmount }: Pick<NutrientIntake, 'key' | 'referenceAmount'>,
): FoodSuggestion[] {
  const ranked = foods
    .map(food => ({ ...food, amount: getNutrientAmount(food.item.nutrients, key) ?? 0 }))
    .filter(({ amount }) => amount >= referenceAmount * MIN_PORTION_RATIO)
    .sort((first, second) => second.amount - first.amount);
  const groups = groupBy(ranked, ({ item }) => item.foodId?.slice(0, FOOD_GROUP_DIGIT_COUNT));
  return [...groups.values()].flatMap(group => group.slice(0, 1)).slice(0, MAX_SUGGESTION_COUNT);
}
