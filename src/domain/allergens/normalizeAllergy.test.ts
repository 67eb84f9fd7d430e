import fc from 'fast-check';

import { isUnknownAllergy } from './allergySpelling';
import { parseAllergies } from './normalizeAllergy';

test.each([
  ['Dairy, kiwis', ['milk', 'kiwis']],
  ['Peanuts and EGGS', ['peanut', 'egg']],
  ['tree-nuts', ['tree_nuts']],
  ['peanuts eggs dairy', ['peanut', 'egg', 'milk']],
  ['pine nuts', ['pine nuts']],
  ['nuts', ['peanut', 'tree_nuts']],
  ['seafood', ['fish', 'shellfish']],
  ['cow’s milk; lactose intolerant', ['milk']],
  ["I'm allergic to wheat", ['gluten']],
  ['- soya\r\n- Passion  fruit\r\n', ['soy', 'passion fruit']],
  ['all dairy products', ['milk']],
  ['peanuts kiwi', ['peanut', 'kiwi']],
  ['pea protein', ['pea']],
  ['seeds', ['seeds']],
  ['corn syrup', ['corn syrup']],
  ['constructor', ['constructor']],
  ['花生', ['花生']],
  [' , none ', []],
])('parses %j as %j', (text, expected) => {
  expect(parseAllergies(text)).toEqual(expected);
});

test.each([
  ['penut', 'peanut'],
  ['peenuts', 'peanut'],
  ['shelfish', 'shellfish'],
  ['selfish', 'shellfish'],
  ['glutten', 'gluten'],
  ['glutin', 'gluten'],
  ['mlik', 'milk'],
  ['seseme seeds', 'sesame'],
])('corrects the misspelt %j to %s', (text, expected) => {
  expect(parseAllergies(text)).toEqual([expected]);
});

test('keeps a misspelt free-text allergy beside its correction', () => {
  expect(parseAllergies('pinapple')).toEqual(['pinapple', 'pineapple']);
});

test.each(['latex', 'custard', 'carmine'])('does not correct the word %j', text => {
  expect(parseAllergies(text)).toEqual([text]);
});

test.each([
  ['glootn', true],
  ['pinapple', false],
  ['kiwis', false],
])('reports whether %j is an unknown allergy: %s', (allergy, expected) => {
  expect(isUnknownAllergy(allergy)).toBe(expected);
});

test('returns distinct, non-blank allergies for arbitrary text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), text => {
      const allergies = parseAllergies(text);

      expect(allergies).toEqual([...new Set(allergies)].filter(allergy => allergy.trim()));
    }),
    { seed: 20270112, numRuns: 500 },
  );
});
