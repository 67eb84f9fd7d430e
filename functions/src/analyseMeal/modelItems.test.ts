import { buildModelItem } from '../../../test/support/photoFixtures';

import { resolveModelItem } from './modelItems';

test('takes USDA nutrients, micronutrients included, when a strong match agrees on energy', () => {
  expect(resolveModelItem(buildModelItem(), 'meal')).toMatchObject({
    item: { nutrientSource: 'usda', nutrients: { kcal: 89, micros: { potassiumMg: 358 } } },
    confidence: 0.8,
  });
});

test('keeps the estimate and lowers the confidence when the energy disagrees', () => {
  expect(resolveModelItem(buildModelItem({ kcal: 250 }), 'meal')).toMatchObject({
    item: { nutrientSource: 'model', nutrients: { kcal: 250 } },
    confidence: expect.closeTo(0.6),
  });
});

test('leaves a null amount unknown for a food that the catalog lacks', () => {
  const { item } = resolveModelItem(buildModelItem({ name: 'zorble' }), 'meal');

  expect(item.nutrients).toEqual({ kcal: 95, proteinG: 1, carbsG: 23, fatG: 0, micros: {} });
});

test('tags an allergen in the name as contains, and one that the model suspects as may_contain', () => {
  const modelItem = buildModelItem({ name: 'peanut zorble', likelyAllergens: ['peanut', 'fish'] });

  expect(resolveModelItem(modelItem, 'meal').item.allergens).toEqual([
    { id: 'peanut', level: 'contains' },
    { id: 'fish', level: 'may_contain' },
  ]);
});

test.each([
  ['chicken breast', 'grilled', 'Grilled chicken breast'],
  ['fried egg', 'fried', 'Fried egg'],
  ['strawberries', 'raw', 'Raw strawberries'],
])('names %s with preparation %s "%s"', (name, preparation, expectedName) => {
  expect(resolveModelItem(buildModelItem({ name, preparation }), 'meal').item.name).toBe(
    expectedName,
  );
});
