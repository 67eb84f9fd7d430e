import { readPackageSize, readServing } from './sizes';

describe('readPackageSize', () => {
  test.each([
    ['975 g e', 1, 975, 'g'],
    ['5,60 Kg', 1, 5600, 'g'],
    ['33cl', 1, 330, 'ml'],
    ['1,500 L', 1, 1500, 'ml'],
    ['1,500 ml', 1, 1500, 'ml'],
    ['1.000 g', 1, 1000, 'g'],
    ['1\u202f500 ml', 1, 1500, 'ml'],
    ['1/2 litre', 1, 500, 'ml'],
    ['12 oz (340g)', 1, 340, 'g'],
    ['1 lb 4 oz', 1, 566.99, 'g'],
    ['1 PT 0.9 FL. OZ.', 1, 499.79, 'ml'],
    ['5x40g', 5, 40, 'g'],
    ['9 l (6 × 1,5 l)', 6, 1500, 'ml'],
    ['500mlx6', 6, 500, 'ml'],
    ['6 bouteilles de 50 cl', 6, 500, 'ml'],
    ['24 - 16.9 fl oz', 24, 499.79, 'ml'],
  ])('reads "%s" as %d × %d %s', (quantity, containerCount, amount, unit) => {
    expect(readPackageSize({ quantity })).toEqual({ containerCount, amount, unit });
  });

  test.each(['330', '12 lonchas', '0 g', '500 kg'])('returns undefined for "%s"', quantity => {
    expect(readPackageSize({ quantity })).toBeUndefined();
  });

  test('uses product_quantity when the unit of the text is unknown', () => {
    expect(readPackageSize({ quantity: '350 грама', product_quantity: '350' }).amount).toBe(350);
  });
});

describe('readServing', () => {
  test.each([
    ['12,5 g', 12.5],
    ['1 package (28.349 g)', 28.35],
    ['8 OZA (240 ml)', 240],
    ['2 x 20 g', 40],
    ['30-40 g', 40],
    ['250 ml (1,5 L = 6 x 250 ml)', 250],
    ['215 g (1 cup (15 g + 200 ml milk))', 15],
  ])('reads the amount of "%s" as %d', (text, expectedAmount) => {
    expect(readServing({ serving_size: text }).amount).toBe(expectedAmount);
  });

  test.each([
    ['2 tbsp (28 g)', { quantity: 2, label: 'tbsp' }],
    ['1/4 cup (20 g)', { quantity: 0.25, label: 'cup' }],
    ['57 g, 1 slice', { quantity: 1, label: 'slice' }],
    ['3 COOKIES 30 g', { quantity: 3, label: 'cookie' }],
    ['1 portion (100 g)', undefined],
    ['2 ONZ (56 g)', undefined],
  ])('reads the household measure of "%s"', (text, expectedPortion) => {
    expect(readServing({ serving_size: text }).portion).toEqual(expectedPortion);
  });

  test('returns undefined for a number without a unit', () => {
    expect(readServing({ serving_size: '10' })).toBeUndefined();
  });
});
