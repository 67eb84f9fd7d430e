import { findBenefits, findSideEffects } from './nutrientFindings';

test.each([
  [9.9, []],
  [10, [{ key: 'proteinG', amount: 10, dailyValueRatio: 0.2 }]],
])('%d g of protein gives the benefits %j', (proteinG, expectedBenefits) => {
  expect(findBenefits({ kcal: 300, proteinG, micros: {} })).toEqual(expectedBenefits);
});

test('lists at most four benefits: protein, then the richest micronutrients', () => {
  const micros = { ironMg: 4, calciumMg: 650, vitaminCMg: 90, zincMg: 4 };

  expect(findBenefits({ kcal: 500, proteinG: 12, micros }).map(({ key }) => key)).toEqual([
    'proteinG',
    'vitaminCMg',
    'calciumMg',
    'zincMg',
  ]);
});

test('never lists saturated fat or cholesterol as a benefit', () => {
  expect(findBenefits({ kcal: 500, micros: { saturatedFatG: 20, cholesterolMg: 300 } })).toEqual(
    [],
  );
});

test.each([
  [undefined, []],
  [960, []],
  [961, [{ key: 'sodiumMg', amount: 961, limit: 960 }]],
])('%s mg of sodium gives the side effects %j', (sodiumMg, expectedSideEffects) => {
  expect(findSideEffects({ kcal: 300, sodiumMg, micros: {} })).toEqual(expectedSideEffects);
});
