import { getDietExclusions } from '../diets/dietRules';
import type { DietPreference } from '../profile/profile';

import { listAllowedFoods, SUGGESTED_FOOD_IDS, suggestFoods } from './foodSuggestions';

const VITAMIN_D = { key: 'vitaminDMcg', referenceAmount: 15 } as const;

function listFoods(allergies: string[] = [], preferences: DietPreference[] = []) {
  return listAllowedFoods({
    people: [{ allergies }],
    excludedCategories: getDietExclusions(preferences),
  });
}

function listNameKeys(foods: { nameKey: string }[]) {
  return foods.map(food => food.nameKey);
}

test('finds every id of SUGGESTED_FOOD_IDS among the common foods', () => {
  expect(listNameKeys(listFoods())).toEqual(Object.keys(SUGGESTED_FOOD_IDS));
});

test('suggests the richest food of three food groups for vitamin D', () => {
  expect(listNameKeys(suggestFoods(listFoods(), VITAMIN_D))).toEqual(['salmon', 'milk', 'soyMilk']);
});

test('suggests only soy milk for vitamin D to a vegan', () => {
  expect(listNameKeys(suggestFoods(listFoods([], ['vegan']), VITAMIN_D))).toEqual(['soyMilk']);
});

test('suggests nothing when no allowed food is a source', () => {
  expect(suggestFoods(listFoods(['soy'], ['vegan']), VITAMIN_D)).toEqual([]);
});

test.each([
  ['fish', ['salmon', 'tuna', 'sardines']],
  ['milk', ['milk', 'yogurt', 'cheddar']],
  ['kiwi', ['kiwi']],
])('excludes the foods of a %s allergy', (allergy, expected) => {
  const allowedKeys = listNameKeys(listFoods([allergy]));

  expect(Object.keys(SUGGESTED_FOOD_IDS).filter(key => !allowedKeys.includes(key))).toEqual(
    expected,
  );
});
