import fc from 'fast-check';

import { matchFood } from './foodMatcher';

test.each([
  ['rice', 'White rice, cooked', 'White rice, dry'],
  ['chicken thighs', 'Chicken thigh, cooked', 'Chicken thigh, raw'],
  ['beef chuck roast', 'Pot roast, cooked', 'Pot roast, raw'],
  ['oatmeal', 'Porridge, cooked', 'Porridge, dry'],
  ['chili', 'Chilli con carne', 'Red chilli, raw'],
])('reads "%s" as cooked in a meal and as raw in a recipe', (name, mealName, recipeName) => {
  expect(matchFood(name, 'meal')?.food.name).toBe(mealName);
  expect(matchFood(name, 'recipe')?.food.name).toBe(recipeName);
});

test.each([
  ['cooked white rice', 'White rice, cooked'],
  ['grilled chicken breast', 'Chicken breast, grilled'],
  ['steamed broccoli', 'Broccoli, cooked'],
  ['tinned chickpeas', 'Chickpeas, canned'],
  ['dry black beans', 'Black beans, dried'],
  ['dried black beans, cooked', 'Black beans, cooked'],
  ['pineapple chunks in juice', 'Pineapple, canned'],
  ['reduced-sodium soy sauce', 'Soy sauce, low-sodium'],
])('lets the words of "%s" override the recipe default', (name, expected) => {
  expect(matchFood(name, 'recipe')?.food.name).toBe(expected);
});

test.each([
  ['milk chocolate', 'Milk chocolate'],
  ['cold chocolate milk', 'Chocolate milk'],
  ['peanut sauce', 'Peanut sauce'],
  ['ground cloves', 'Cloves'],
  ['garlic cloves', 'Garlic'],
  ['pepper', 'Black pepper'],
  ['peppers', 'Green pepper'],
  ['oil, olive', 'Olive oil'],
  ['oil for frying', 'Vegetable oil'],
  ['rice with milk', 'White rice, cooked'],
  ['sugar-free cookies', 'Chocolate chip cookie'],
])('identifies the food that "%s" names', (name, expected) => {
  expect(matchFood(name, 'meal')?.food.name).toBe(expected);
});

test.each([
  'large ripe bananas, sliced',
  'boneless skinless chicken breast halves',
  'no-salt-added tomato sauce',
  'spagetti',
])('keeps the match strong for "%s"', name => {
  expect(matchFood(name, 'recipe')?.isStrong).toBe(true);
});

test.each(['chickpea pasta', 'toast with butter', 'dried pineapple'])(
  'marks the match as weak when a part of "%s" is unexplained',
  name => {
    expect(matchFood(name, 'meal')?.isStrong).toBe(false);
  },
);

test.each(['mac and cheese', 'Mac & Cheese', 'mac n cheese'])('scores 1 for "%s"', name => {
  expect(matchFood(name, 'meal')).toMatchObject({ food: { name: 'Macaroni cheese' }, score: 1 });
});

test('scores under 1 when only a stop word separates the name from a synonym', () => {
  expect(matchFood('chicken and salad', 'meal')?.score).toBeLessThan(1);
});

test('returns no dish as a weak match for a recipe ingredient', () => {
  expect(matchFood('massaman curry', 'recipe')).toBeUndefined();
});

test('falls back to an SR28 row in the state of the context', () => {
  expect(matchFood('elk', 'meal')?.food.name).toBe('Game meat, elk, cooked, roasted');
});

test.each([
  '',
  'asdfgh',
  'constructor',
  'finely chopped',
  'dried',
  'aluminium foil',
  'wooden skewers',
  'paper',
  'plate',
  'chicken wire',
])('returns undefined for "%s"', name => {
  expect(matchFood(name, 'recipe')).toBeUndefined();
});

test('returns undefined or a score between 0.5 and 1 for arbitrary text', () => {
  const word = fc.oneof(
    fc.constantFrom('egg', 'with', 'dried', 'fat', 'free', ',', '(', '2%', '__proto__'),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(fc.array(word), words => {
      const { score = 1 } = matchFood(words.join(' '), 'meal') ?? {};

      expect(score > 0.5 && score <= 1).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
