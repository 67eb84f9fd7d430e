import fc from 'fast-check';

import { parseCalorieQuery } from './quickCalories';

test.each([
  '450',
  '450 kcal',
  '450kcal',
  ' 450 Calories\n',
  '450 cal.',
  '４５０',
  '~450',
  'about 450 kcal',
])('reads %j as 450 kcal without a name', query => {
  expect(parseCalorieQuery(query)).toEqual({ kcalText: '450', name: '' });
});

test.each(['pizza 450 kcal', 'pizza (450 kcal)', 'pizza - 450 cal', '450 calories of pizza'])(
  'reads %j as 450 kcal of pizza',
  query => {
    expect(parseCalorieQuery(query)).toEqual({ kcalText: '450', name: 'pizza' });
  },
);

test.each(['', '2 eggs', '450 g', '2 calzones', '7up', '100 calorie popcorn'])(
  'does not read %j as calories',
  query => {
    expect(parseCalorieQuery(query)).toBeUndefined();
  },
);

test('returns undefined or text with a digit for an arbitrary query', () => {
  const token = fc.constantFrom('4', '0', ',', ' ', 'kcal', 'of', '(', '-', 'pie');

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: token })), query => {
      const result = parseCalorieQuery(query);
      return result === undefined || /\d/.test(result.kcalText);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['1200 kJ', '1,200kj', '1200 kilojoules'])('converts %j to 287 kcal', query => {
  expect(parseCalorieQuery(query)).toEqual({ kcalText: '287', name: '' });
});
