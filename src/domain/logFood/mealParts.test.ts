import fc from 'fast-check';

import { buildItem } from '../../../dev/sampleData/builders';
import { foodItemSchema } from '../food/foodItem';

import { indexItemsByName, listMealParts } from './mealParts';

const AUTHORED_ITEMS = indexItemsByName([
  buildItem({
    name: 'Power ball',
    grams: 60,
    portion: { quantity: 3, label: 'piece' },
    nutrients: { kcal: 300, micros: {} },
  }),
  buildItem({ name: 'Rice and peas', grams: 0, nutrients: { kcal: 400, micros: {} } }),
]);

function listKcal(query) {
  return listMealParts(query, AUTHORED_ITEMS).map(part => part.item?.nutrients.kcal);
}

test.each(['', '  ', 'chicken', 'rice and peas'])('returns no parts for the search %j', query => {
  expect(listKcal(query)).toEqual([]);
});

test.each([
  ['2 power balls', 200],
  ['30 g power ball', 150],
  ['2 servings of power balls', 600],
  ['2 servings of rice and peas', 800],
])('resolves "%s" to %d kcal of the authored food', (query, expectedKcal) => {
  expect(listKcal(query)).toEqual([expectedKcal]);
});

test.each([
  ['large latte', 470],
  ['toast without butter', 27],
])('resolves "%s" as a meal of %d g, which a search would not give', (query, expectedGrams) => {
  expect(listMealParts(query, AUTHORED_ITEMS)).toMatchObject([{ item: { grams: expectedGrams } }]);
});

test('resolves an authored food that is one part of a meal', () => {
  expect(listKcal('a banana, 2 power balls')).toEqual([expect.any(Number), 200]);
});

test('keeps a part without an item when no food matches it', () => {
  expect(listKcal('a banana and zzqqx')).toEqual([expect.any(Number), undefined]);
});

test('takes the stated calories of a part instead of matching its name', () => {
  expect(listKcal('2 eggs and sauce 40 kcal')).toEqual([expect.any(Number), 40]);
});

test('gives different keys to parts with the same text', () => {
  const [first, second] = listMealParts('banana, banana', AUTHORED_ITEMS);

  expect(first.key).not.toBe(second.key);
});

test('returns only storable items for arbitrary text', () => {
  const token = fc.constantFrom(
    '0',
    '2',
    '999999',
    ' ',
    ' g ',
    ' kcal ',
    ',',
    ' and ',
    'egg',
    'power ball',
    'constructor',
  );

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: token })), query =>
      listMealParts(query, AUTHORED_ITEMS).every(
        ({ item }) => !item || foodItemSchema.safeParse(item).success,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
