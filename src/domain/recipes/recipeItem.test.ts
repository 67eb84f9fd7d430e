import { buildItem } from '../../../dev/sampleData/builders';
import { detectItemAllergens } from '../allergens/detectAllergens';

import type { RecipeIngredient } from './recipe';
import { buildRecipeItem } from './recipeItem';

const STEW = {
  name: 'stew',
  measure: '1.2 kg',
  item: buildItem({ grams: 1200, nutrients: { kcal: 1585, micros: {} } }),
};

function buildServings(ingredients: RecipeIngredient[], servingCount = 1) {
  return buildRecipeItem(
    { id: 'recipe-1', title: 'Supper', servings: 6, instructions: '', ingredients },
    servingCount,
  );
}

test('gives 264 kcal for one of 6 servings of 1,585 kcal', () => {
  expect(Math.round(buildServings([STEW]).nutrients.kcal)).toBe(264);
});

test('states the amount in servings, without a weight', () => {
  expect(buildServings([STEW], 1.5)).toMatchObject({
    grams: 0,
    portion: { quantity: 1.5, label: 'serving' },
  });
});

test('keeps the allergen of an ingredient that has no match', () => {
  const item = buildServings([STEW, { name: 'satay paste', measure: '1 jar' }]);

  expect(detectItemAllergens([item]).map(({ id }) => id)).toContain('peanut');
});

test('keeps the higher level when two ingredients declare one allergen', () => {
  const ingredients = (['may_contain', 'contains'] as const).map(level => ({
    ...STEW,
    item: buildItem({ allergens: [{ id: 'soy', level }] }),
  }));

  expect(buildServings(ingredients).allergens).toEqual([{ id: 'soy', level: 'contains' }]);
});

test('keeps the allergen of one ingredient when another is free of it', () => {
  const item = buildServings([
    { name: 'gluten-free oats', measure: '1 cup' },
    { name: 'flour', measure: '1 cup' },
  ]);

  expect(detectItemAllergens([item])).toContainEqual({ id: 'gluten', level: 'contains' });
});
