import { listMealParts } from './mealParts';
import { applyRegionalPint } from './regionalPint';

test.each([
  ['2 pints of beer', 'en-US', 950],
  ['2 pints of beer', 'en-GB', 1140],
  ['1 imperial pint of beer', 'en-US', 570],
  ['a UK pint of lager', 'en-US', 570],
  ['an American pint of beer', 'en-GB', 475],
  ['a pint of imperial stout', 'en-US', 475],
  ['a can of beer', 'en-US', 356],
])('weighs "%s" in locale %s as %d g', (query, locale, expectedGrams) => {
  const [part] = listMealParts(query, new Map());

  expect(applyRegionalPint(part, locale).item.grams).toBe(expectedGrams);
});
