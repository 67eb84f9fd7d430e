import fc from 'fast-check';

import type { FoodContext } from './food';
import { searchFoods } from './foodSearch';

function searchNames(query: string, context: FoodContext = 'meal') {
  return searchFoods(query, context).map(food => food.name);
}

test.each([
  ['egg', 'Egg, boiled'],
  ['rice', 'White rice, cooked'],
  ['chicken', 'Chicken breast, cooked'],
  ['milk', 'Whole milk'],
])('ranks the ordinary food first for "%s" in a meal', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['egg', 'Egg, raw'],
  ['rice', 'White rice, dry'],
  ['chicken', 'Chicken breast, raw'],
])('ranks the raw food first for "%s" in a recipe', (query, expected) => {
  expect(searchNames(query, 'recipe')[0]).toBe(expected);
});

test.each([
  ['a prefix', 'ban', 'Banana'],
  ['a prefix of each word', 'gre yog', 'Greek yogurt'],
  ['a plural', 'tomatoes', 'Tomato'],
  ['a singular', 'strawberry', 'Strawberries'],
  ['an irregular plural', 'cookies', 'Chocolate chip cookie'],
  ['a missing letter', 'chiken', 'Chicken breast, cooked'],
  ['a wrong first letter', 'vanana', 'Banana'],
  ['swapped letters', 'mlik', 'Whole milk'],
  ['two edits', 'brocolli', 'Broccoli, cooked'],
  ['a missing space', 'peanutbutter', 'Peanut butter'],
  ['a UK name', 'courgettes', 'Courgette, cooked'],
  ['a US name', 'zucchini', 'Courgette, cooked'],
  ['a prefix of a UK name', 'auberg', 'Aubergine, cooked'],
  ['no diacritics', 'CREME FRAICHE', 'Crème fraîche'],
  ['a variant label', 'raw chicken', 'Chicken breast, raw'],
  ['a synonym of a variant label', 'uncooked rice', 'White rice, dry'],
  ['words that no name has', 'steamed fresh broccoli', 'Broccoli, cooked'],
  ['a food before its sauce', 'shrimp marinara', 'Prawns, cooked'],
  ['an omitted food', 'toast without butter', 'Toast'],
])('ranks the intended food first for %s: "%s"', (_, query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test('finds an SR28 row that is not a common food', () => {
  expect(searchFoods('cherimoya', 'meal')).toMatchObject([{ id: '09062', isCommon: false }]);
});

test('finds an SR28 row by a UK name', () => {
  expect(searchNames('pickled aubergine')).toContain('Eggplant, pickled');
});

test('lists each food once', () => {
  const ids = searchFoods('egg', 'meal', 200).map(food => food.id);

  expect(new Set(ids).size).toBe(ids.length);
});

test('returns no more than limit foods', () => {
  expect(searchFoods('beef', 'meal', 7)).toHaveLength(7);
});

test.each(['', '  ', '?!', 'xqzvkj', 'constructor'])('returns no food for "%s"', query => {
  expect(searchFoods(query, 'meal')).toEqual([]);
});

test('returns a bounded list for arbitrary text', () => {
  const text = fc.oneof(fc.string({ maxLength: 400 }), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(text, query => {
      expect(searchFoods(query, 'meal').length).toBeLessThanOrEqual(30);
    }),
    { seed: 1, numRuns: 300 },
  );
});
