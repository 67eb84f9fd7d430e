import fc from 'fast-check';

import { ingredientTextArbitrary } from '../../../test/support/ingredientText';

import { parseIngredientLine } from './parseLine';

test.each([
  ['2 eggs', 2, undefined, 'eggs'],
  ['1½ cups flour', 1.5, 'cup', 'flour'],
  ['1-1/2 cups flour', 1.5, 'cup', 'flour'],
  ['1 and 1/2 cups flour', 1.5, 'cup', 'flour'],
  ['one and a half cups of flour', 1.5, 'cup', 'flour'],
  ['half an onion', 0.5, undefined, 'onion'],
  ['two or three carrots', 2.5, undefined, 'carrots'],
  ['a dozen eggs', 12, undefined, 'eggs'],
  ['2-3 tbsp oil', 2.5, 'tablespoon', 'oil'],
  ['1 heaped tsp cumin', 1, 'teaspoon', 'cumin'],
  ['1 T sugar', 1, 'tablespoon', 'sugar'],
  ['1 t sugar', 1, 'teaspoon', 'sugar'],
  ['about 250g/9oz semolina', 250, 'gram', 'semolina'],
  ['1,5 kg potatoes', 1.5, 'kilogram', 'potatoes'],
  ['1,500 kg potatoes', 1.5, 'kilogram', 'potatoes'],
  ['1,500 g potatoes', 1500, 'gram', 'potatoes'],
  ['1.500 g potatoes', 1500, 'gram', 'potatoes'],
  ['５００ｇ flour', 500, 'gram', 'flour'],
  ['pinch of salt', 1, 'pinch', 'salt'],
  ['milk 0,5 l', 0.5, 'liter', 'milk'],
  ['Flour: 200g', 200, 'gram', 'Flour'],
  ['flour – 200 g', 200, 'gram', 'flour'],
  ['flour\t200\tg', 200, 'gram', 'flour'],
  ['flour;200;g', 200, 'gram', 'flour'],
  ['200,g,flour', 200, 'gram', 'flour'],
  ['flour,"1,200",g', 1200, 'gram', 'flour'],
  ['flour 1 200 g', 1200, 'gram', 'flour'],
  ['1¹⁄₂ cups flour', 1.5, 'cup', 'flour'],
  ['For the sauce: 2 tbsp oil', 2, 'tablespoon', 'oil'],
  ['eggs x2', 2, undefined, 'eggs'],
  ['2x eggs', 2, undefined, 'eggs'],
  ['eggs (2)', 2, undefined, 'eggs'],
  ['salt (optional, 1/2 teaspoon)', 0.5, 'teaspoon', 'salt (optional)'],
  ['Juice of 2 lemons', 2, undefined, 'lemons, Juice'],
  ['1 cup 2% milk', 1, 'cup', '2% milk'],
  ['2 t-bone steaks', 2, undefined, 't-bone steaks'],
  ['4 cloves', 4, undefined, 'cloves'],
  ['4 cloves garlic', 4, 'clove', 'garlic'],
  ['100 g gram flour', 100, 'gram', 'gram flour'],
  ['3. 2 eggs', 2, undefined, 'eggs'],
  ['- [x] 2 eggs', 2, undefined, 'eggs'],
])('reads %j as quantity %d, unit %s and name %j', (line, quantity, unit, name) => {
  expect(parseIngredientLine(line)).toMatchObject({ amounts: [{ quantity, unit }], name });
});

test.each([
  '2% milk',
  'half and half',
  'five spice powder',
  '7up',
  'pound cake',
  'pastry for a 9-inch tart',
  'V8 juice',
  '00 flour',
])('finds no amount in %j', line => {
  expect(parseIngredientLine(line).amounts).toEqual([]);
});

test('reads ounces after pounds as a second amount to add', () => {
  expect(parseIngredientLine('1lb 4oz beef').amounts).toEqual([
    { quantity: 1, unit: 'pound' },
    { quantity: 4, unit: 'ounce' },
  ]);
});

test.each([
  '2 (15 ounce) cans beans',
  '2 x 15oz tins of beans',
  '2 15-ounce cans beans',
  '2-15 oz cans beans',
  '2 cans (15 oz each) beans',
  '2 cans beans (15 oz)',
])('reads %j as two cans of 15 ounces each', line => {
  expect(parseIngredientLine(line)).toMatchObject({
    amounts: [{ quantity: 2, unit: 'can' }],
    equivalent: { amounts: [{ quantity: 15, unit: 'ounce' }], scope: 'each' },
  });
});

test('ignores the amount of a substitute', () => {
  expect(parseIngredientLine('1 onion (or 1 can onions, about 8 oz)').equivalent).toBeUndefined();
});

test('parses a long word before a comma, on which parseIngredient does not terminate', () => {
  expect(parseIngredientLine(`1 cup ${'a'.repeat(80)}, sliced`).measure).toBe('1 cup');
});

test('returns finite, non-negative quantities for arbitrary text', () => {
  fc.assert(
    fc.property(ingredientTextArbitrary, text =>
      parseIngredientLine(text).amounts.every(
        ({ quantity }) => quantity >= 0 && Number.isFinite(quantity),
      ),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
