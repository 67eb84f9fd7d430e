import { buildProduct } from '../../../test/support/productFixtures';

import { getBottleMl } from './bottle';

const buildWater = overrides =>
  buildProduct({ product_name: 'Spring water', nutriments: {}, ...overrides });

test.each([
  [{ quantity: '24 x 16.9 fl oz' }, 500],
  [{ quantity: '16.9 oz' }, 500],
  [{ quantity: '6 x 33 cl', product_quantity: 1980 }, 330],
  [{ quantity: '2 l' }, 2000],
  [{ quantity: '1,5 l', serving_size: '250 ml' }, 1500],
  [{ quantity: '12 l', serving_size: '1 bottle (500 ml)' }, 500],
])('returns the volume of one bottle for %j', (overrides, expectedMl) => {
  expect(getBottleMl(buildWater(overrides))).toBe(expectedMl);
});

test.each([
  {},
  { quantity: '1.5 ml' },
  { serving_size: '100 ml' },
  { quantity: '5 l' },
  { quantity: '1 gal', serving_size: '1 cup (240 ml)' },
])('returns undefined for %j', overrides => {
  expect(getBottleMl(buildWater(overrides))).toBeUndefined();
});
