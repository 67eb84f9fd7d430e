import { z } from 'zod';

import { localDateSchema } from '../common/dates';
import { sumBy } from '../common/math';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients';

import { foodEntrySchema, type FoodEntry } from './foodEntry';
import {
  sleepEntrySchema,
  waterEntrySchema,
  weightEntrySchema,
  workoutSchema,
  type WaterEntry,
} from './records';

const diaryDaySchema = z.object({
  foods: z.array(foodEntrySchema),
  water: z.array(waterEntrySchema),
  workouts: z.array(workoutSchema),
  sleep: z.array(sleepEntrySchema),
  weights: z.array(weightEntrySchema),
});
export type DiaryDay = z.infer<typeof diaryDaySchema>;

/** The days of one month that have records, by date. */
export const diaryMonthSchema = z.record(localDateSchema, diaryDaySchema);
export type DiaryMonth = z.infer<typeof diaryMonthSchema>;

export type DiaryCollection = keyof DiaryDay;

/** A record together with the name of the collection that stores it. */
export type DiaryRecord = {
  [Collection in DiaryCollection]: { collection: Collection; record: DiaryDay[Collection][number] };
}[DiaryCollection];

export const EMPTY_DIARY_DAY: DiaryDay = {
  foods: [],
  water: [],
  workouts: [],
  sleep: [],
  weights: [],
};

/** Throws a ZodError for a record that would make its month file fail validation. */
export function validateDiaryRecord({ collection, record }: DiaryRecord): void {
  diaryDaySchema.shape[collection].element.parse(record);
}

export function filterSavedEntries(foods: readonly FoodEntry[]): FoodEntry[] {
  return foods.filter(entry => entry.status === 'saved');
}

/** Sums the entries with status `saved`; pending, failed and unreviewed photos do not count. */
export function sumSavedNutrients(foods: readonly FoodEntry[]): Nutrients {
  return sumNutrients(filterSavedEntries(foods).map(entry => entry.totals));
}

export function sumWaterMl(water: readonly WaterEntry[]): number {
  return sumBy(water, entry => entry.ml);
}
