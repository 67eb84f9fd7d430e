import {
  buildEntry,
  buildItem,
  buildSleepEntry,
  buildTargets,
  buildWaterEntry,
  buildWeightEntry,
  buildWorkout,
  YESTERDAY,
} from '../../dev/sampleData/builders';
import { getMonthKey } from '../../src/domain/common/dates';
import type { DiaryDay } from '../../src/domain/diary/diaryDay';
import type { FoodEntry } from '../../src/domain/diary/foodEntry';
import { summarizeDays, type DiarySource } from '../../src/domain/insights/daySummary';
import { buildTrailingRange, listRangeDates } from '../../src/domain/insights/period';
import type { Nutrients } from '../../src/domain/nutrition/nutrients';

/** The records of one day. `kcal` and the other nutrients make one entry, unless `foods` is set. */
export interface DayValues extends Partial<Nutrients> {
  foods?: FoodEntry[];
  waterMl?: number;
  trainingMinutes?: number;
  sleepMinutes?: number;
  weightKg?: number;
}

export function buildMeal(
  nutrients: Partial<Nutrients>,
  overrides: Parameters<typeof buildEntry>[0] = {},
) {
  const item = buildItem({ nutrients: { kcal: 0, micros: {}, ...nutrients } });
  return buildEntry({ items: [item], ...overrides });
}

function buildDiaryDay(values: DayValues): DiaryDay {
  const { foods, waterMl, trainingMinutes, sleepMinutes, weightKg, ...nutrients } = values;
  return {
    foods: foods ?? (nutrients.kcal === undefined ? [] : [buildMeal(nutrients)]),
    water: waterMl ? [buildWaterEntry({ ml: waterMl })] : [],
    workouts: trainingMinutes ? [buildWorkout({ minutes: trainingMinutes })] : [],
    sleep: sleepMinutes ? [buildSleepEntry({ minutes: sleepMinutes })] : [],
    weights: weightKg ? [buildWeightEntry({ weightKg })] : [],
  };
}

export function repeatDay(dayCount: number, values: DayValues): DayValues[] {
  return Array(dayCount).fill(values);
}

/** Summarises consecutive days that end on `endDate`, by default with the targets of buildTargets. */
export function buildDays(
  days: DayValues[],
  { endDate = YESTERDAY, ...source }: Partial<DiarySource> & { endDate?: string } = {},
) {
  const dates = listRangeDates(buildTrailingRange(endDate, days.length));
  const months: DiarySource['months'] = {};
  dates.forEach((date, index) => {
    (months[getMonthKey(date)] ??= {})[date] = buildDiaryDay(days[index]);
  });
  const targetHistory = [{ startDate: dates[0], targets: buildTargets() }];
  return summarizeDays({ months, targetHistory, fasts: [], ...source }, dates);
}
