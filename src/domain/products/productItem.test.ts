import { buildProduct } from '../../../test/support/productFixtures';
import { findAllergenWarnings } from '../allergens/allergenWarnings';

import { listProductAllergens } from './productAllergens';
import { buildProductItem, listProductMeasures } from './productItem';

const buildItem = overrides => buildProductItem(buildProduct(overrides));

describe('buildProductItem', () => {
  test('returns 129 kcal for a serving of 2 tbsp (28 g) at 462 kcal per 100 g', () => {
    const item = buildItem({
      serving_size: '2 tbsp (28 g)',
      nutriments: { 'energy-kcal_100g': 462 },
    });

    expect(Math.round(item.nutrients.kcal)).toBe(129);
  });

  test.each([
    ['330 ml', 330, { quantity: 1, label: 'container' }],
    ['4 x 125 g', 125, { quantity: 1, label: 'item' }],
    ['1 kg', 100, undefined],
    ['1 l', 100, undefined],
  ])('defaults a package of %s without a serving size to %d', (quantity, grams, portion) => {
    const item = buildItem({ quantity, nutriments: { 'energy-kcal_100g': 60 } });

    expect(item).toMatchObject({ grams, portion });
  });

  test.each([{ quantity: '150 g' }, { quantity: '500 g', serving_size: '500g' }])(
    'defaults to 100 g when the whole package of %j has too many calories for a serving',
    sizes => {
      expect(buildItem({ ...sizes, nutriments: { 'energy-kcal_100g': 530 } }).grams).toBe(100);
    },
  );

  test('leaves the weight unknown when only values per serving exist', () => {
    expect(buildItem({ nutriments: { 'energy-kcal_serving': 210 } })).toMatchObject({
      grams: 0,
      portion: { quantity: 1, label: 'serving' },
      nutrients: { kcal: 210 },
    });
  });

  test.each([
    ['peanut', { allergens_tags: ['en:peanuts'] }, 'contains'],
    ['peanut', { traces_tags: ['en:peanuts'] }, 'may_contain'],
    ['tree_nuts', { traces_tags: ['en:may-contain-hazelnuts'] }, 'may_contain'],
    ['celery', { allergens_tags: ['en:celery'], ingredients_text: 'May contain egg.' }, 'contains'],
    ['mustard', { traces_tags: ['en:mustard'] }, 'may_contain'],
  ])('triggers a %s allergy for %j at level %s', (allergy, overrides, level) => {
    expect(findAllergenWarnings([buildItem(overrides)], [{ allergies: [allergy] }])).toMatchObject([
      { allergy, level },
    ]);
  });
});

describe('listProductMeasures', () => {
  test('lists the household measure and the pack', () => {
    const product = buildProduct({ serving_size: '2 tbsp (28 g)', quantity: '340 g' });

    expect(listProductMeasures(product)).toEqual([
      { label: 'tbsp', grams: 14 },
      { label: 'pack', grams: 340 },
    ]);
  });

  test('omits a pack that is sold by volume when the serving is a weight', () => {
    expect(listProductMeasures(buildProduct({ serving_size: '60 g', quantity: '900 ml' }))).toEqual(
      [],
    );
  });

  test('omits the pack when the nutrients describe the prepared food', () => {
    const product = buildProduct({ quantity: '80 g', nutriments: { energy_prepared_100g: 150 } });

    expect(listProductMeasures(product)).toEqual([]);
  });
});

test('listProductAllergens adds the allergens that only the ingredients reveal', () => {
  const product = buildProduct({
    product_name: 'Spread',
    ingredients_text: 'Tahini, salt',
    allergens_tags: ['en:celery'],
  });

  expect(listProductAllergens(product).contains).toEqual(['sesame', 'celery']);
});
