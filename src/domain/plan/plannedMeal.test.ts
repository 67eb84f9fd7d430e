import { buildPlannedMeal, PLAN_DATES } from '../../../test/support/planBuilders';

import { findLeftoverSource, listLeftoverMeals } from './plannedMeal';

const dinner = buildPlannedMeal({ id: 'dinner' });
const lunch = buildPlannedMeal({
  id: 'lunch',
  date: PLAN_DATES[1],
  slot: 'lunch',
  leftoverOfId: 'dinner',
});

describe('findLeftoverSource', () => {
  test('returns the meal that leftoverOfId names', () => {
    expect(findLeftoverSource(lunch, [dinner, lunch])).toBe(dinner);
  });

  test.each([
    ['removed', []],
    ['swapped', [{ ...dinner, recipeId: 'koshari' }]],
    ['moved after the leftovers', [{ ...dinner, date: PLAN_DATES[1] }]],
    ['four days earlier', [{ ...dinner, date: '2027-01-08' }]],
  ])('returns undefined when the source is %s', (_, meals) => {
    expect(findLeftoverSource(lunch, meals)).toBeUndefined();
  });
});

test('listLeftoverMeals returns the meals that are cooked with a dinner', () => {
  expect(listLeftoverMeals(dinner, [dinner, lunch])).toEqual([lunch]);
});
