import fc from 'fast-check';

import { ingredientTextArbitrary } from '../../../test/support/ingredientText';
import { textAnalysisResponseSchema } from '../api/analyseMeal';

import { resolveTypedMeal } from './typedMeal';

test.each([
  ['2 eggs, toast with butter and a banana', ['2 eggs', 'toast', 'butter', 'a banana']],
  ['mac and cheese', ['mac and cheese']],
  ['ham and cheese sandwich and an apple', ['ham and cheese sandwich', 'an apple']],
  ['coffee with half and half', ['coffee', 'half and half']],
  ['one and a half bananas', ['one and a half bananas']],
  ['2 eggs, scrambled, and toast', ['2 eggs, scrambled', 'toast']],
  ['rice, 150 g, chicken, 100 g', ['rice, 150 g', 'chicken, 100 g']],
  ['0,5 l milk,2 eggs', ['0,5 l milk', '2 eggs']],
  ['2 eggs 1 banana', ['2 eggs', '1 banana']],
  ['yogurt 170g honey 20g', ['yogurt 170g', 'honey 20g']],
  ['apple + 30g almonds; tea\nbanana', ['apple', '30g almonds', 'tea', 'banana']],
  ['I had toast and jam for breakfast.', ['toast', 'jam']],
  ['tea with no sugar and a banana', ['tea', 'a banana']],
  ['2 eggs and sauce 40 kcal', ['2 eggs', 'sauce 40 kcal']],
  ['2 eggs and 100 kcal', ['2 eggs', '100 kcal']],
  ['1/2 avocado on toast', ['1/2 avocado', 'toast']],
  ['toast, no sugar added jam', ['toast', 'no sugar added jam']],
  ['For lunch I had rice', ['rice']],
  ['2 eggs and', ['2 eggs']],
  ['  ', []],
])('splits %j into %j', (text, expectedLines) => {
  expect(resolveTypedMeal(text).map(({ line }) => line)).toEqual(expectedLines);
});

test('keeps the weight that each part states', () => {
  const lines = resolveTypedMeal('170 g Greek yogurt with 120 g honey');

  expect(lines.map(({ item }) => item?.grams)).toEqual([170, 120]);
});

test('gives a part without an amount an empty measure and the default portion', () => {
  expect(resolveTypedMeal('banana')).toMatchObject([{ measure: '', item: { grams: 118 } }]);
});

test('uses cooked values for rice', () => {
  expect(resolveTypedMeal('100 g rice')[0]?.item?.nutrients.kcal).toBe(130);
});

test('assumes less than the default portion for the milk in a coffee', () => {
  expect(resolveTypedMeal('coffee with soy milk').at(-1)?.item?.nutrients.kcal).toBeLessThan(40);
});

test('reports an unknown food without an item', () => {
  expect(resolveTypedMeal('banana and xqzzy').map(({ item }) => Boolean(item))).toEqual([
    true,
    false,
  ]);
});

test('returns schema-valid lines for arbitrary text', () => {
  fc.assert(
    fc.property(
      ingredientTextArbitrary,
      text => textAnalysisResponseSchema.shape.lines.safeParse(resolveTypedMeal(text)).success,
    ),
    { seed: 1, numRuns: 500 },
  );
});
