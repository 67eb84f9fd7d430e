import { getMonthKey, type LocalDate, type MonthKey } from '../common/dates';
import { sumBy } from '../common/math';
import {
  EMPTY_DIARY_DAY,
  filterSavedEntries,
  type DiaryDay,
  type DiaryMonth,
} from '../diary/diaryDay';
import type { MealSlot } from '../diary/mealSlot';
import type { Fast } from '../fasts/fast';
import type { MacroKey, Nutrients } from '../nutrition/nutrients';
import { findTargetsOnDate, type DatedTargets, type MacroTargets } from '../targets/macroTargets';

import { mapFastingLevels, type FastingLevel } from './fastingLevel';
import { calculateNutrientTotal, MIN_COVERAGE_RATIO } from './nutrientTotal';

export type Metric = 'kcal' | MacroKey | 'waterMl' | 'trainingMinutes' | 'sleepMinutes';

/** A metric is undefined when it was not logged or, for a macro, when its coverage is too low. */
interface DayTotals extends Record<Metric | 'weightKg', number | undefined> {
  /** The nutrients of each saved item. An entry's totals would hide its partly unknown nutrients. */
  foods: Nutrients[];
  slots: MealSlot[];
}

export interface DaySummary extends DayTotals {
  date: LocalDate;
  targets: MacroTargets;
  fastingLevel: FastingLevel | undefined;
}

export interface DiarySource {
  months: Record<MonthKey, DiaryMonth>;
  targetHistory: readonly DatedTargets[];
  fasts: readonly Fast[];
}

function sumRecords<Item>(
  records: readonly Item[],
  getValue: (record: Item) => number,
): number | undefined {
  return records.length === 0 ? undefined : sumBy(records, getValue);
}

function sumMacro(foods: readonly Nutrients[], key: MacroKey): number | undefined {
  const { amount, coverageRatio } = calculateNutrientTotal(foods, key);
  return coverageRatio >= MIN_COVERAGE_RATIO ? amount : undefined;
}

function calculateDayTotals(day: DiaryDay): DayTotals {
  const entries = filterSavedEntries(day.foods);
  const foods = entries.flatMap(entry => entry.items).map(item => item.nutrients);
  return {
    foods,
    slots: entries.map(entry => entry.slot),
    kcal: sumRecords(foods, food => food.kcal),
    proteinG: sumMacro(foods, 'proteinG'),
    carbsG: sumMacro(foods, 'carbsG'),
    fatG: sumMacro(foods, 'fatG'),
    waterMl: sumRecords(day.water, entry => entry.ml),
    trainingMinutes: sumRecords(day.workouts, workout => workout.minutes),
    sleepMinutes: day.sleep[0]?.minutes,
    weightKg: day.weights[0]?.weightKg,
  };
}

/** Returns one summary for each of the consecutive `dates`, logged or not. */
export function summarizeDays(
  { months, targetHistory, fasts }: DiarySource,
  dates: readonly LocalDate[],
): DaySummary[] {
  const fastingLevels = mapFastingLevels(fasts, dates);
  return dates.map(date => {
    const targets = findTargetsOnDate(targetHistory, date);
    if (!targets) {
      throw new Error(`targetHistory has no record for date ${date}`);
    }
    const totals = calculateDayTotals(months[getMonthKey(date)]?.[date] ?? EMPTY_DIARY_DAY);
    return { ...totals, date, targets, fastingLevel: fastingLevels.get(date) };
  });
}
