import { buildItem } from '../../../dev/sampleData/builders';
import { buildUserRecipe } from '../../../test/support/planBuilders';
import { buildRecipeItem } from '../recipes/recipeItem';

import { getDietExclusions } from './dietRules';
import { detectFoodCategories } from './foodCategories';

test.each([
  ['Bacon', ['meat', 'pork']],
  ['Turkey bacon', ['meat']],
  ['Chicken stock', ['meat']],
  ['Gravy', ['meat']],
  ['Marshmallows', ['meat', 'added_sugar']],
  ['Tuna steak', ['fish']],
  ['Crab meat', ['shellfish']],
  ['Goat’s cheese', ['dairy']],
  ['Duck egg', ['egg']],
  ['Worcestershire sauce', ['fish']],
  ['Honey', ['honey']],
  ['White bread', ['refined_grain', 'leavened_bread']],
  ['Bread, whole-wheat', ['leavened_bread']],
  ['French fries', ['fried']],
  ['Cola', ['added_sugar', 'caffeine']],
  ['Red wine', ['alcohol']],
])('%s has the categories %j', (name, expected) => {
  expect(detectFoodCategories(buildItem({ name }))).toEqual(expected);
});

test.each([
  'Black bean burger',
  'Vegan sausage',
  'Onion gravy',
  'MORNINGSTAR FARMS Sausage Style Patty',
  'Kidney beans',
  'Honeydew melon',
  'Brown rice',
  'Rice, brown, cooked',
  'Whole wheat pasta',
  'Sugar snap peas',
  'Vegetable stir-fry',
  'Herbal tea',
  'Red wine vinegar',
  'Oats. May contain milk',
])('%s has no category', name => {
  expect(detectFoodCategories(buildItem({ name }))).toEqual([]);
});

test('detects a category in the ingredient list', () => {
  const item = buildItem({ name: 'Pea soup', ingredientsText: 'peas, onion, beef stock' });

  expect(detectFoodCategories(item)).toEqual(['meat']);
});

test.each([
  ['Hummus wraps', '4 whole wheat tortillas', []],
  ['Hummus wraps', '4 wholemeal wraps', []],
  ['Tomato pasta', '300 g wholemeal pasta', []],
  ['Tomato pasta', '300 g wholewheat spaghetti', []],
  ['Beans and rice', '1 cup brown rice', []],
  ['Banana sorbet', '3 bananas', []],
  ['Tomato pasta', '300 g spaghetti', ['refined_grain']],
  ['Fried plantain', '2 plantains', ['fried']],
])('the recipe "%s" with "%s" has the categories %j', (title, line, expected) => {
  expect(detectFoodCategories(buildRecipeItem(buildUserRecipe(title, [line]), 1))).toEqual(
    expected,
  );
});

test('merges the exclusions of several preferences', () => {
  expect(getDietExclusions(['pescatarian', 'vegetarian', 'high_protein'])).toEqual([
    'meat',
    'fish',
    'shellfish',
  ]);
});
