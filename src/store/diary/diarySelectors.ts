import { createSelector } from '@reduxjs/toolkit';

import { getMonthKey, type LocalDate } from '../../domain/common/dates';
import {
  EMPTY_DIARY_DAY,
  sumSavedNutrients,
  sumWaterMl,
  type DiaryRecord,
  type DiaryDay,
} from '../../domain/diary/diaryDay';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { RootState } from '../rootReducer';

export function selectIsDateLoaded(state: RootState, date: LocalDate): boolean {
  return getMonthKey(date) in state.diary.months;
}

/** Returns EMPTY_DIARY_DAY for a date that has no records or is not loaded. */
export function selectDiaryDay(state: RootState, date: LocalDate): DiaryDay {
  return state.diary.months[getMonthKey(date)]?.[date] ?? EMPTY_DIARY_DAY;
}

export function selectFoodEntries(state: RootState, date: LocalDate): FoodEntry[] {
  return selectDiaryDay(state, date).foods;
}

export function selectFoodEntry(
  state: RootState,
  date: LocalDate,
  entryId: string,
): FoodEntry | undefined {
  return selectFoodEntries(state, date).find(entry => entry.id === entryId);
}

/** Scans every loaded month, so call it from thunks and listeners, not during a render. */
export function selectLoadedFoodEntries(state: RootState): FoodEntry[] {
  return Object.values(state.diary.months)
    .flatMap(month => Object.values(month))
    .flatMap(day => day.foods);
}

export const selectDayNutrients = createSelector([selectFoodEntries], sumSavedNutrients);

export function selectDayWaterMl(state: RootState, date: LocalDate): number {
  return sumWaterMl(selectDiaryDay(state, date).water);
}

export function selectRecordIndex(state: RootState, { collection, record }: DiaryRecord): number {
  return selectDiaryDay(state, record.date)[collection].findIndex(({ id }) => id === record.id);
}
