import fc from 'fast-check';

import { buildEntry, buildItem, TOMORROW } from '../../../dev/sampleData/builders';
import { getFood } from '../catalog/catalog';
import { buildDefaultItem } from '../catalog/catalogItem';
import { replaceEntryItems } from '../diary/buildFoodEntry';

import { allergenTagSchema } from './allergen';
import { detectAllergens, detectItemAllergens } from './detectAllergens';

const SEED = 20270112;

function getLevel(text: string, allergenId: string) {
  return detectAllergens(text).find(tag => tag.id === allergenId)?.level;
}

test.each([
  ['satay', 'peanut'],
  ['tahini', 'sesame'],
  ['whey', 'milk'],
  ['prawns', 'shellfish'],
  ['PEANUT SAUCE', 'peanut'],
  ['Crème fraîche', 'milk'],
  ['anchovies', 'fish'],
  ['brownies', 'gluten'],
  ['quiches', 'egg'],
  ['_Wheat_ flour', 'gluten'],
  ['𝐖𝐡𝐞𝐚𝐭', 'gluten'],
  ['pea\u00adnuts', 'peanut'],
  ['soy sauce', 'gluten'],
  ['lysozyme (E1105)', 'egg'],
  ['almond milk', 'tree_nuts'],
  ['almond milk chocolate', 'milk'],
  ['coconut, milk', 'milk'],
  ['coconut\r\nmilk', 'milk'],
  ['cocoa butter, butter', 'milk'],
  ['lactose-free milk', 'milk'],
  ['eggs free range', 'egg'],
  ['no-bake cheesecake', 'milk'],
  ['latte, no cream', 'milk'],
  ['no nuts, milk, sugar', 'milk'],
  ['eggs and gluten-free toast', 'egg'],
  ['gluten-free wheat starch', 'gluten'],
  ['gluten-free soup with bread', 'gluten'],
  ['wheat-free rye bread', 'gluten'],
  ['vegan burger with cheese', 'milk'],
  ['non-vegan cheese', 'milk'],
  ['peanut-free almond bar', 'tree_nuts'],
  ['May contain nuts. Milk', 'milk'],
  ['may contain nuts, contains milk', 'milk'],
  ['raisins (may contain nuts), milk', 'milk'],
  ['milk. May contain milk', 'milk'],
  ['trace minerals, whey', 'milk'],
  ['not vegan cheese', 'milk'],
  ['Triple zero yogurt', 'milk'],
  ['WHOLEMILK POWDER', 'milk'],
  ['wheatstarch', 'gluten'],
  ['goatsmilk', 'milk'],
  ['CONTAINSPEANUTS', 'peanut'],
  ['skimmed rnilk', 'milk'],
  ['al- monds', 'tree_nuts'],
  ['Hartweizengrieß', 'gluten'],
  ['Haselnusskerne', 'tree_nuts'],
  ['mąka pszenna', 'gluten'],
  ['小麦粉', 'gluten'],
  ["McDONALD'S, Chicken McNUGGETS", 'gluten'],
  ['Candies, NESTLE, BUTTERFINGER Bar', 'peanut'],
  ['bread with dip (oil, vinegar, salt, herbs), olives', 'gluten'],
])('%j contains %s', (text, allergenId) => {
  expect(getLevel(text, allergenId)).toBe('contains');
});

test.each([
  ['may contain peanuts', 'peanut'],
  ['May contain nuts', 'peanut'],
  ['May contain nuts (almond, pecan), milk', 'milk'],
  ['Contains traces of egg', 'egg'],
  ['Made in a facility that also processes sesame', 'sesame'],
  ['Not suitable for people with a fish allergy', 'fish'],
  ['mixed nuts', 'peanut'],
  ['rolled oats', 'gluten'],
  ['oat flour', 'gluten'],
  ['oats (rolled, whole), raisins, honey, oil, salt', 'gluten'],
  ['not nut-free', 'tree_nuts'],
  ['Brownie (large, warm, homemade)', 'tree_nuts'],
  ['emulsifier: lecithins', 'soy'],
  ["WENDY'S, Double Stack", 'gluten'],
  ['Infant formula, powder', 'milk'],
])('%j may contain %s', (text, allergenId) => {
  expect(getLevel(text, allergenId)).toBe('may_contain');
});

test.each([
  'tigernuts',
  'tiger nuts',
  'nutmeg',
  'eggplant',
  'buckwheat',
  'buckwheat flour',
  'coconut milk',
  'butter beans',
  'butternut squash',
  'cream of tartar',
  'water chestnuts',
  'oyster mushrooms',
  'rice noodles',
  'corn tortillas',
  'ginger ale',
  'caramel colour',
  'caramel E150d',
  'sushi rice',
  'Buchweizenmehl',
  'Kokosmilch',
  'Milchsäure',
  'Beef, ground, 30% fat, crumbles, cooked',
  'Fischer’s honey',
  'lecithin (sunflower)',
  'constructor',
])('look-alike %j has no allergen', text => {
  expect(detectAllergens(text)).toEqual([]);
});

test.each([
  ['peanut butter', 'milk'],
  ['gluten-free bread', 'gluten'],
  ['Bread, gluten-free, white', 'gluten'],
  ['pasta (gluten free)', 'gluten'],
  ['salad, no nuts', 'tree_nuts'],
  ['salad without nuts or eggs', 'egg'],
  ['does not contain peanuts', 'peanut'],
  ['vegan cheese', 'milk'],
  ['egg-free mayonnaise', 'egg'],
  ['made in a nut-free facility', 'tree_nuts'],
  ['May contain milk, soy and nuts', 'peanut'],
  ['pastry (56%) [wheat flour, oil, water], leek, potato, salt', 'egg'],
  ['cheese, crackers (rice, corn flour, oil, salt)', 'gluten'],
  ['Ice cream: milk, sugar, cream, guar gum, vanilla', 'egg'],
])('%j has no %s', (text, allergenId) => {
  expect(getLevel(text, allergenId)).toBeUndefined();
});

test('gives no warning for coconut that SR28 lists under nuts', () => {
  expect(detectItemAllergens([buildDefaultItem(getFood('12117'))])).toEqual([]);
});

test('keeps the higher of a declared and a detected level', () => {
  const item = buildItem({ name: 'Satay', allergens: [{ id: 'peanut', level: 'may_contain' }] });

  expect(detectItemAllergens([item])).toContainEqual({ id: 'peanut', level: 'contains' });
});

test('keeps a declared allergen when the name negates it', () => {
  const item = buildItem({
    name: 'Dairy-free spread',
    allergens: [{ id: 'milk', level: 'may_contain' }],
  });

  expect(detectItemAllergens([item])).toEqual([{ id: 'milk', level: 'may_contain' }]);
});

test('does not apply a qualifier in the name to the ingredient list', () => {
  const item = buildItem({ name: 'Vegan', ingredientsText: 'butter, salt' });

  expect(detectItemAllergens([item])).toEqual([{ id: 'milk', level: 'contains' }]);
});

test('keeps "may contain peanuts" when a meal is copied to another day', () => {
  const entry = buildEntry({ items: [buildItem({ ingredientsText: 'may contain peanuts' })] });

  const copy = buildEntry({ ...entry, date: TOMORROW });

  expect(detectItemAllergens(copy.items)).toEqual([{ id: 'peanut', level: 'may_contain' }]);
});

test('recomputes allergensDetected when the items of an entry are replaced', () => {
  const entry = buildEntry({ items: [buildItem({ name: 'Tahini' })] });

  expect(replaceEntryItems(entry, [buildItem({ name: 'Prawns' })]).allergensDetected).toEqual([
    'shellfish',
  ]);
});

test('returns valid tags for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(allergenTagSchema.array().safeParse(detectAllergens(text)).success).toBe(true);
    }),
    { seed: SEED },
  );
});

test('detects a named allergen in its own sentence whatever text surrounds it', () => {
  const words = ['no', 'free', 'vegan', 'may contain', 'coconut', 'nut-free', 'or', '(', ')', ','];
  const noise = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.string()))
    .map(parts => parts.join(' '));
  const allergenIds = fc.constantFrom('milk', 'peanut', 'gluten', 'soy', 'egg', 'fish', 'sesame');

  fc.assert(
    fc.property(noise, allergenIds, noise, (before, allergenId, after) => {
      expect(getLevel(`${before}. ${allergenId}. ${after}`, allergenId)).toBe('contains');
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('detects an allergen after 20,000 unbalanced brackets', () => {
  expect(getLevel(`${'pastry (oil, '.repeat(20_000)}sesame`, 'sesame')).toBe('contains');
});
