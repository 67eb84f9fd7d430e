import fc from 'fast-check';

import { buildProduct, buildRecord } from '../../../../test/support/productFixtures';
import { foodItemSchema, measureSchema } from '../../food/foodItem';
import { productSchema } from '../product';
import { buildProductItem, listProductMeasures } from '../productItem';

import { convertRecord } from './convertRecord';

test.each([
  [{ code: '036000291453' }, 'invalid_barcode'],
  [{ code: undefined }, 'invalid_barcode'],
  [{ product_name: ' ' }, 'missing_name'],
  [{ nutriments: {} }, 'missing_energy'],
])('rejects a record with %j as %s', (overrides, expectedReason) => {
  expect(convertRecord(buildRecord(overrides))).toBe(expectedReason);
});

test('restores the leading zeros of a numeric code', () => {
  expect(buildProduct({ code: 36000291452 }).barcode).toBe('0036000291452');
});

test('prefers the English name', () => {
  expect(buildProduct({ product_name: 'Lait', product_name_en: 'Milk' }).name).toBe('Milk');
});

test('uses any translation when the main name is empty', () => {
  expect(buildProduct({ product_name: '', product_name_de: 'Milch' }).name).toBe('Milch');
});

test('decodes HTML entities and removes allergen markup', () => {
  const product = buildProduct({ ingredients_text: 'Salt &amp; vinegar,\r\n_milk_, <b>egg</b>' });

  expect(product.ingredientsText).toBe('Salt & vinegar, milk, egg');
});

test('converts allergen tags to ids and keeps the names of other allergens', () => {
  const tags = ['en:nuts', 'en:crustaceans', 'en:molluscs', 'en:celery', 'en:none'];

  expect(buildProduct({ allergens_tags: tags }).allergens).toEqual([
    'tree_nuts',
    'shellfish',
    'celery',
  ]);
});

test('splits a tag that holds a list of traces', () => {
  const product = buildProduct({ traces_tags: ['en:en-eggs-en-lupin-en-sesame-seeds'] });

  expect(product.traces).toEqual(['egg', 'lupin', 'sesame']);
});

describe('isPlainWater', () => {
  const zeroKcal = { 'energy-kcal_100g': 0 };
  const buildDrink = overrides =>
    buildProduct({
      product_name: 'Alpine',
      categories_tags: ['en:waters'],
      nutriments: zeroKcal,
      ...overrides,
    });

  test.each([
    ['water without nutrients', { nutriments: {} }],
    ['water identified only by its name', { product_name: 'Spring water', categories_tags: [] }],
    ['unsweetened flavoured water', { ingredients_text: 'Carbonated water, natural flavour' }],
    ['water that claims to have no sugar', { product_name: 'Sugar-free water, no sweeteners' }],
  ])('is true for %s', (_, overrides) => {
    expect(buildDrink(overrides).isPlainWater).toBe(true);
  });

  test.each([
    ['tonic water with sugar', { product_name: 'Tonic water', nutriments: { energy_100g: 142 } }],
    ['coconut water', { product_name: 'Coconut water', nutriments: { energy_100g: 80 } }],
    ['a drink whose only evidence is its sugar', { nutriments: { ...zeroKcal, sugars_100g: 4 } }],
    ['a drink with sweetener', { ingredients_text: 'Water, citric acid, sucralose' }],
    ['a drink with caffeine', { ingredients_text: 'Eau, caféine' }],
    ['a drink that declares an allergen', { traces_tags: ['en:milk'] }],
    ['a drink of another category', { categories_tags: ['en:teas'] }],
  ])('is false for %s', (_, overrides) => {
    expect(buildDrink(overrides).isPlainWater).toBe(false);
  });

  test.each([
    { product_name: 'Tuna in spring water' },
    { categories_tags: ['en:waters', 'en:flavored-waters'] },
  ])('is not presumed for %j without nutrients', overrides => {
    expect(convertRecord(buildRecord({ ...overrides, nutriments: {} }))).toBe('missing_energy');
  });
});

test('returns a loggable product or a reason when fields hold arbitrary JSON', () => {
  const sizeText = fc
    .array(fc.constantFrom(...'0 1 25 999 , . / ½ x ( ) + - g ml oz cup'.split(' '), ' '))
    .map(parts => parts.join(''));
  const value = fc.oneof(fc.jsonValue(), fc.double(), fc.string({ unit: 'binary' }), sizeText);
  const nutrientKey = fc.constantFrom(
    'energy_100g',
    'energy-kcal_serving',
    'fat_100g',
    'salt_serving',
  );
  const fieldName = fc.constantFrom(
    ...'code product_name brands quantity product_quantity serving_size serving_quantity nutrition'.split(
      ' ',
    ),
    ...'ingredients_text allergens_tags traces_tags categories_tags'.split(' '),
  );
  const nutriments = fc.oneof(fc.constant({ energy_100g: 900 }), fc.dictionary(nutrientKey, value));

  fc.assert(
    fc.property(fc.dictionary(fieldName, value), nutriments, (fields, amounts) => {
      const product = convertRecord(buildRecord({ ...fields, nutriments: amounts }));
      fc.pre(typeof product !== 'string');

      expect(productSchema.safeParse(product).error).toBeUndefined();
      expect(foodItemSchema.safeParse(buildProductItem(product)).error).toBeUndefined();
      expect(measureSchema.array().safeParse(listProductMeasures(product)).error).toBeUndefined();
    }),
    { seed: 4, numRuns: 1000 },
  );
});
