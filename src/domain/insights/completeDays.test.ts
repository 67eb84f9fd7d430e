import { YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { buildDays, buildMeal, repeatDay } from '../../../test/support/insightsBuilders';
import { addLocalDays } from '../common/dates';
import type { MealSlot } from '../diary/mealSlot';
import type { Fast } from '../fasts/fast';

import { filterCompleteDays } from './completeDays';

type SlotKcal = Partial<Record<MealSlot, number>>;

function buildMeals(kcalBySlot: SlotKcal) {
  return {
    foods: Object.entries(kcalBySlot).map(([slot, kcal]) =>
      buildMeal({ kcal }, { slot: slot as MealSlot }),
    ),
  };
}

/** Classifies yesterday, after six days of three meals and 2,100 kcal. */
function isComplete(kcalBySlot: SlotKcal, fasts: Fast[] = []) {
  const history = repeatDay(6, buildMeals({ breakfast: 500, lunch: 800, dinner: 800 }));
  const days = buildDays([...history, buildMeals(kcalBySlot)], { fasts });
  return filterCompleteDays(days).some(day => day.date === YESTERDAY);
}

function buildTimedFast(date: string, startMinute: number, durationHours: number) {
  return buildSampleFast('timed', {
    startDate: date,
    endDate: date,
    hours: { startMinute, durationHours },
  });
}

test('rejects a day under half of its target', () => {
  expect(isComplete({ breakfast: 300, lunch: 300, dinner: 300 })).toBe(false);
});

test('rejects a low day without a habitual meal', () => {
  expect(isComplete({ breakfast: 500, lunch: 800 })).toBe(false);
});

test('accepts a low day with every habitual meal', () => {
  expect(isComplete({ breakfast: 300, lunch: 500, dinner: 500 })).toBe(true);
});

test('accepts a usual intake without breakfast', () => {
  expect(isComplete({ lunch: 1000, dinner: 1000 })).toBe(true);
});

test('accepts one meal on the day on which a 24-hour fast ends', () => {
  expect(
    isComplete({ dinner: 600 }, [buildTimedFast(addLocalDays(YESTERDAY, -1), 18 * 60, 24)]),
  ).toBe(true);
});

test('rejects one small meal on the day of a 12-hour fast', () => {
  expect(isComplete({ dinner: 600 }, [buildTimedFast(YESTERDAY, 0, 12)])).toBe(false);
});
