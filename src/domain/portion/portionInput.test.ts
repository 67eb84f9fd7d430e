import fc from 'fast-check';

import { buildItem } from '../../../dev/sampleData/builders';
import { foodItemSchema } from '../food/foodItem';

import { parsePortionInput } from './portionInput';

test.each([
  ['', 0, 1, 'serving'],
  ['2', 0, 2, 'serving'],
  ['a bowl', 0, 1, 'bowl'],
  ['  2\u00a0Slices ', 0, 2, 'slice'],
  ['two slices', 0, 2, 'slice'],
  ['half a pizza', 0, 0.5, 'pizza'],
  ['1 1/2 cups', 0, 1.5, 'cup'],
  ['½ cup', 0, 0.5, 'cup'],
  ['330ml', 0, 330, 'ml'],
  ['1 glass', 0, 1, 'glass'],
  ['1 bar, 45 g', 45, 1, 'bar'],
  ['2 bars (90g)', 90, 2, 'bar'],
  ['45 g bar', 45, 1, 'bar'],
  ['30 g (2 biscuits)', 30, 2, 'biscuit'],
])('reads "%s" as %d g and %d × %s', (text, grams, quantity, label) => {
  expect(parsePortionInput(text, 'en-US')).toEqual({
    isValid: true,
    amount: { grams, portion: { quantity, label } },
  });
});

test.each([
  ['250 g', 250],
  ['per 100g', 100],
  ['250 Grams', 250],
  ['0,5 kg', 500],
  ['8 oz.', 226.796],
])('reads "%s" as a weight of %d g without a measure', (text, grams) => {
  expect(parsePortionInput(text, 'en-US')).toEqual({
    isValid: true,
    amount: { grams: expect.closeTo(grams) },
  });
});

test.each([
  ['2 x 45 g', 'invalid'],
  ['2 bars, 45 g each', 'invalid'],
  ['1-2 cups', 'invalid'],
  ['250', 'missingUnit'],
  ['1.500 g', 'ambiguous'],
  ['0 g', 'outOfRange'],
  ['-1 bowl', 'outOfRange'],
  ['900 kg', 'outOfRange'],
])('rejects "%s" as %s', (text, error) => {
  expect(parsePortionInput(text, 'en-US')).toEqual({ isValid: false, error });
});

test('returns a storable amount or an error for arbitrary text', () => {
  const token = fc.constantFrom(
    '1',
    '0',
    '½',
    ',',
    '.',
    '/',
    ' ',
    'g',
    'oz',
    '(',
    ')',
    'x',
    'cup',
    'constructor',
  );
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: token }));

  fc.assert(
    fc.property(text, input => {
      const result = parsePortionInput(input, 'en-US');
      return !result.isValid || foodItemSchema.safeParse(buildItem(result.amount)).success;
    }),
    { seed: 1, numRuns: 1000 },
  );
});
