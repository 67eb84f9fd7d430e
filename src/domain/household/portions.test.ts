import { countHouseholdServings, listPortionFactors, listPortions } from './portions';

describe('listPortionFactors', () => {
  test('counts each person without a member record as a standard adult', () => {
    const members = [{ portionFactor: 0.5 }];

    expect(listPortionFactors({ householdSize: 4, members, targetKcal: 2000 })).toEqual([
      1, 0.5, 1, 1,
    ]);
  });

  test('includes every member when there are more than householdSize', () => {
    const members = [{ portionFactor: 1 }, { portionFactor: 1 }];

    expect(listPortionFactors({ householdSize: 1, members, targetKcal: 2000 })).toHaveLength(3);
  });

  test.each([1400, 3600])('gives an adult member 2,000 kcal when targetKcal is %i', targetKcal => {
    const [, factor] = listPortionFactors({ householdSize: 2, members: [], targetKcal });

    expect(factor * targetKcal).toBeCloseTo(2000);
  });
});

describe('listPortions', () => {
  test('rounds each portion to a quarter serving', () => {
    expect(listPortions(1.25, [1, 0.75, 1.43])).toEqual([1.25, 1, 1.75]);
  });

  test('gives a small eater at least a quarter serving', () => {
    expect(listPortions(0.25, [1, 0.25])).toEqual([0.25, 0.25]);
  });
});

test('countHouseholdServings returns the sum of the rounded portions', () => {
  expect(countHouseholdServings(1.25, [1, 0.75, 1.43])).toBe(4);
});
