import { buildUserRecipe } from '../../../test/support/planBuilders';
import { getLibraryRecipe } from '../recipes/library';

import { scaleIngredients } from './scaledIngredients';

const listLines = (recipe, servingCount, units) =>
  scaleIngredients(recipe, servingCount, units).map(({ measure, name }) => `${measure} ${name}`);

test.each([
  [4, 'metric', '280 g red lentils'],
  [4, 'imperial', '1½ cups red lentils'],
  [2, 'metric', '1 onion'],
  [10, 'metric', '5 onions'],
  [10, 'metric', '2 l water'],
  [10, 'metric', '2½ cans chopped tomatoes'],
  [12, 'metric', '135 ml canola oil'],
  [9, 'imperial', '3 tbsp curry powder'],
  [0.5, 'metric', '1 clove garlic'],
  [0.5, 'metric', '1 pinch salt'],
])('lists for %d servings of dal in %s units "%s"', (servingCount, units, expected) => {
  expect(listLines(getLibraryRecipe('red-lentil-dal-rice'), servingCount, units)).toContain(
    expected,
  );
});

test('rounds eggs to a whole number', () => {
  expect(listLines(getLibraryRecipe('whole-wheat-banana-pancakes'), 5.5, 'metric')).toContain(
    '3 eggs',
  );
});

test.each([
  ['340 g chicken breast', '1½ lb chicken breast'],
  ['2 tbsp lemon juice', '4 tbsp lemon juice'],
  ['3 leeks', '6 leeks'],
  ['1 cup zzqx', '2 × 1 cup zzqx'],
])('doubles "%s" of a user recipe to "%s"', (line, expected) => {
  expect(listLines(buildUserRecipe('own', [line]), 2, 'imperial')).toEqual([expected]);
});
