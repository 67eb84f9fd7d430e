import { buildItem } from '../../../dev/sampleData/builders';

import { projectDayAmount } from './dayProjection';
import { formatKitchenFraction, inflectMeasureLabel } from './measureText';
import {
  applyPortionAmount,
  applyWeight,
  decrementQuantity,
  getItemAmount,
  incrementQuantity,
  listPortionUnits,
} from './portionAmount';

const MEASURES = [{ label: 'cup', grams: 158 }];
const RICE = buildItem();
const SOUP = buildItem({
  grams: 0,
  portion: { quantity: 2, label: 'bowl' },
  nutrients: { kcal: 400, micros: {} },
});

function changeAmount(item, quantity, label) {
  const unit = listPortionUnits(item, MEASURES).find(other => other.label === label);
  return applyPortionAmount(item, { quantity, unit });
}

describe('applyPortionAmount', () => {
  test('doubles the calories when 100 g becomes 200 g', () => {
    expect(changeAmount(RICE, 200, 'g')).toMatchObject({ grams: 200, nutrients: { kcal: 260 } });
  });

  test('converts ounces to grams', () => {
    expect(changeAmount(RICE, 4, 'oz').grams).toBeCloseTo(113.398, 3);
  });

  test('records a household measure together with its weight', () => {
    expect(changeAmount(RICE, 1.5, 'cup')).toMatchObject({
      grams: 237,
      portion: { quantity: 1.5, label: 'cup' },
    });
  });

  test('drops the household measure when the amount becomes a weight', () => {
    expect(changeAmount(changeAmount(RICE, 1, 'cup'), 50, 'g').portion).toBeUndefined();
  });

  test('scales an item of unknown weight by its portion and keeps its macros unknown', () => {
    expect(changeAmount(SOUP, 3, 'bowl').nutrients).toEqual({ kcal: 600, micros: {} });
  });
});

describe('listPortionUnits', () => {
  test('offers only the own measure when the weight is unknown', () => {
    expect(listPortionUnits(SOUP, MEASURES).map(unit => unit.label)).toEqual(['bowl']);
  });

  test('offers servings when the item has neither a weight nor a portion', () => {
    expect(listPortionUnits(buildItem({ grams: 0 }), []).map(unit => unit.label)).toEqual([
      'serving',
    ]);
  });

  test('lists a measure once when the item already uses it', () => {
    const units = listPortionUnits(changeAmount(RICE, 1, 'cup'), MEASURES);

    expect(units.map(unit => unit.label)).toEqual(['cup', 'g', 'oz']);
  });
});

test.each([
  [100, 'metric', 'g'],
  [100, 'imperial', 'oz'],
  [2, 'imperial', 'g'],
])('getItemAmount states %d g for a %s user in %s', (grams, unitSystem, expectedLabel) => {
  expect(getItemAmount(buildItem({ grams }), unitSystem).unit.label).toBe(expectedLabel);
});

test('applyWeight returns undefined when the weight of the item is unknown', () => {
  expect(applyWeight(SOUP, 100)).toBeUndefined();
});

test.each([
  [0.25, 0, 0.5],
  [1, 0.75, 1.5],
  [2, 1.5, 3],
  [118, 110, 120],
])('steps quantity %d down to %d and up to %d', (quantity, expectedLower, expectedHigher) => {
  expect([decrementQuantity(quantity), incrementQuantity(quantity)]).toEqual([
    expectedLower,
    expectedHigher,
  ]);
});

test.each([
  [2, 'slice', 'slices'],
  [0.5, 'cup', 'cup'],
  [2, 'tbsp', 'tbsp'],
  [500, 'ml', 'ml'],
  [2, 'extra large', 'extra large'],
  [2, 'cup, chopped', 'cups, chopped'],
  [2, 'slice of cake', 'slices of cake'],
])('inflectMeasureLabel writes %d × "%s" as "%s"', (quantity, label, expectedLabel) => {
  expect(inflectMeasureLabel(label, quantity)).toBe(expectedLabel);
});

test.each([
  [1.5, '1½'],
  [0.33, '⅓'],
  [1.4, undefined],
  [1.51, undefined],
  [2, undefined],
])('formatKitchenFraction of %d is %s', (quantity, expectedText) => {
  expect(formatKitchenFraction(quantity)).toBe(expectedText);
});

test('projectDayAmount does not count the replaced amount', () => {
  const change = {
    dayNutrients: { kcal: 1000, micros: {} },
    replacedNutrients: { kcal: 130, micros: {} },
    addedNutrients: { kcal: 260, micros: {} },
  };

  expect(projectDayAmount('kcal', change)).toBe(1130);
});

test('projectDayAmount is undefined when neither the day nor the item has the macro', () => {
  const change = { dayNutrients: SOUP.nutrients, addedNutrients: SOUP.nutrients };

  expect(projectDayAmount('fatG', change)).toBeUndefined();
});
