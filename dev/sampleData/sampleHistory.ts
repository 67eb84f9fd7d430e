import { buildCatalogItem } from '../../src/domain/catalog/catalogItem';
import { matchFood } from '../../src/domain/catalog/foodMatcher';
import { addLocalDays, listDates, type LocalDate } from '../../src/domain/common/dates';
import { createLazyGetter } from '../../src/domain/common/lazy';
import { roundToDecimals, roundToStep } from '../../src/domain/common/math';
import { createRandomGenerator } from '../../src/domain/common/random';
import type { DiaryDay } from '../../src/domain/diary/diaryDay';
import type { FoodEntry } from '../../src/domain/diary/foodEntry';
import type { MealSlot } from '../../src/domain/diary/mealSlot';
import { scaleFoodItem } from '../../src/domain/food/foodItem';

import {
  buildEntry,
  buildSleepEntry,
  buildWaterEntry,
  buildWeightEntry,
  buildWorkout,
} from './builders';

const DAILY_FOODS: [slot: MealSlot, name: string, grams: number][] = [
  ['breakfast', 'oatmeal', 300],
  ['breakfast', 'greek yogurt', 170],
  ['breakfast', 'banana', 120],
  ['lunch', 'chicken breast', 140],
  ['lunch', 'brown rice', 260],
  ['lunch', 'avocado', 100],
  ['snack', 'almonds', 40],
  ['dinner', 'salmon', 160],
  ['dinner', 'sweet potato', 300],
  ['dinner', 'broccoli', 150],
];

const getDailyItems = createLazyGetter(() =>
  DAILY_FOODS.map(([slot, name, grams]) => {
    const match = matchFood(name, 'meal');
    if (!match) {
      throw new Error(`No catalog food matches name "${name}"`);
    }
    return { slot, item: buildCatalogItem(match.food, grams) };
  }),
);

/** Builds `dayCount` days that end on `lastDate`, each with ten food entries and the other records. */
export function buildSampleHistory(lastDate: LocalDate, dayCount: number): DiaryDay {
  const getRandom = createRandomGenerator(1);
  const pickNumber = (min: number, max: number, step: number): number =>
    roundToStep(min + getRandom() * (max - min), step);
  const dates = listDates(addLocalDays(lastDate, 1 - dayCount), dayCount);

  function buildFoods(date: LocalDate): FoodEntry[] {
    return getDailyItems().map(({ slot, item }) =>
      buildEntry({ date, slot, items: [scaleFoodItem(item, pickNumber(0.65, 1.3, 0.05))] }),
    );
  }

  return {
    foods: dates.flatMap(buildFoods),
    water: dates.flatMap(date =>
      Array.from({ length: pickNumber(4, 6, 1) }, () => buildWaterEntry({ date, ml: 500 })),
    ),
    workouts: dates
      .filter(() => getRandom() < 0.5)
      .map(date => buildWorkout({ date, minutes: pickNumber(25, 60, 5) })),
    sleep: dates.map(date => buildSleepEntry({ date, minutes: pickNumber(350, 510, 15) })),
    weights: dates.map((date, index) =>
      buildWeightEntry({
        date,
        weightKg: roundToDecimals(
          70 + 2 * Math.sin((dayCount - index) / 80) + pickNumber(-0.4, 0.4, 0.1),
          1,
        ),
      }),
    ),
  };
}
