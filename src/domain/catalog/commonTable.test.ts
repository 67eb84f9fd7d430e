import { ILLUSTRATION_NAMES } from '../../data/illustrationNames';

import { listCommonFoods } from './catalog';
import { listCommonEntries } from './commonTable';
import { matchFood } from './foodMatcher';
import { getSr28Food } from './sr28';

const entries = listCommonEntries();
const foods = listCommonFoods();

function listRepeatedValues(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listDescriptions(label: string) {
  return entries
    .flatMap(entry => entry.variants.filter(variant => variant.label === label))
    .flatMap(({ source }) => getSr28Food(source.replace('~', ''))?.description ?? []);
}

test('has at least 1,000 entries', () => {
  expect(entries.length).toBeGreaterThanOrEqual(1000);
});

test('gives every food a unique id', () => {
  expect(listRepeatedValues(foods.map(food => food.id))).toEqual([]);
});

test('gives every food a unique name', () => {
  expect(listRepeatedValues(foods.map(food => food.name))).toEqual([]);
});

test('uses only bundled illustrations', () => {
  const names = new Set<string>(ILLUSTRATION_NAMES);

  expect(entries.filter(entry => !names.has(entry.illustration))).toEqual([]);
});

test('repeats no measure label within a food', () => {
  const labels = foods.flatMap(food => listRepeatedValues(food.measures.map(({ label }) => label)));

  expect(labels).toEqual([]);
});

test('gives every measure a positive weight', () => {
  expect(foods.filter(food => !food.measures.every(({ grams }) => grams > 0))).toEqual([]);
});

test('orders the sizes of every food by weight', () => {
  const outliers = foods.filter(({ measures }) =>
    ['small', 'medium', 'large']
      .flatMap(size => measures.find(({ label }) => label === size)?.grams ?? [])
      .some((grams, index, weights) => grams >= weights[index + 1]),
  );

  expect(outliers.map(food => food.name)).toEqual([]);
});

test('gives a mixture the declared allergens of its components', () => {
  expect(matchFood('fish and chips', 'meal')?.food.allergens).toContainEqual({
    id: 'milk',
    level: 'may_contain',
  });
});

test('keeps every density between that of popcorn and that of syrup', () => {
  const outliers = foods.filter(({ gramsPerMl = 1 }) => gramsPerMl < 0.03 || gramsPerMl > 1.55);

  expect(outliers.map(food => food.name)).toEqual([]);
});

test('keeps every default serving at or under 1,100 kcal', () => {
  const outliers = foods.filter(food => !((food.per100g.kcal * food.defaultGrams) / 100 <= 1100));

  expect(outliers.map(food => food.name)).toEqual([]);
});

test.each([
  ['raw', /\bcooked\b/],
  ['dry', /\bcooked\b/],
  ['cooked', /\b(raw|uncooked|unprepared)$/],
  ['canned', /^(?!.*\bcanned\b)/],
  ['frozen', /^(?!.*\bfrozen\b)/],
])('has no %s variant whose SR28 description contradicts the label', (label, contradiction) => {
  expect(listDescriptions(label).filter(text => contradiction.test(text))).toEqual([]);
});

test('resolves every name and synonym to its own entry with score 1', () => {
  const unresolved = entries.flatMap(entry =>
    [entry.name, ...entry.synonyms].filter(text => {
      const match = matchFood(text, 'meal');
      return !(match?.score === 1 && `${match.food.name},`.startsWith(`${entry.name},`));
    }),
  );

  expect(unresolved).toEqual([]);
});
