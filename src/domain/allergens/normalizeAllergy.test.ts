import fc from 'fast-check';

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
  ['constructor', ['constructor']],
  ['花生', ['花生']],
  [' , none ', []],
])('parses %j as %j', (text, expected) => {
  expect(parseAllergies(text)).toEqual(expected);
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
