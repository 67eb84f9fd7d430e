import { ALLERGEN_IDS } from '../allergens/allergen';
import { MEAL_SLOTS } from '../diary/mealSlot';
import { getDietExclusions } from '../diets/dietRules';

import { listStarterFoods } from './starterFoods';

function joinNames(foods) {
  return foods.map(food => food.name).join('; ');
}

test.each(MEAL_SLOTS)('finds all ten starter foods for %s in the catalog', slot => {
  expect(listStarterFoods(slot, [], [])).toHaveLength(10);
});

test('omits peanut butter when a household member has a peanut allergy', () => {
  const foods = listStarterFoods('snack', [{ name: 'Child', allergies: ['peanut'] }], []);

  expect(joinNames(foods)).not.toMatch(/peanut/i);
});

test('omits meat and fish for a vegetarian', () => {
  const foods = listStarterFoods('dinner', [], getDietExclusions(['vegetarian']));

  expect(joinNames(foods)).not.toMatch(/salmon|chicken|beef/i);
});

test.each(MEAL_SLOTS)('offers at least three foods for %s to a vegan with every allergy', slot => {
  const foods = listStarterFoods(slot, [{ allergies: ALLERGEN_IDS }], getDietExclusions(['vegan']));

  expect(foods.length).toBeGreaterThanOrEqual(3);
});
