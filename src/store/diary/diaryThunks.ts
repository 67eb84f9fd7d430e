import { createAction, nanoid } from '@reduxjs/toolkit';

import { removeDuplicates } from '../../domain/common/arrays';
import { addLocalDays, getMonthKey, type LocalDate } from '../../domain/common/dates';
import { buildFoodEntry, type FoodEntryDraft } from '../../domain/diary/buildFoodEntry';
import type { DiaryRecord } from '../../domain/diary/diaryDay';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { WaterEntry } from '../../domain/diary/records';
import { diaryMonthFormat } from '../../storage/diaryFiles';
import { getDiaryMonthPath } from '../../storage/paths';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../storeTypes';

import { selectIsDateLoaded } from './diarySelectors';
import { monthLoaded, recordRemoved, recordSaved, type IndexedDiaryRecord } from './diarySlice';

/** Dispatched once for each entry that reaches status `saved`. */
export const foodLogged = createAction<FoodEntry>('diary/foodLogged');

/** Reads the month files of `dates` that are not in the store yet. */
export function loadDiaryDates(dates: readonly LocalDate[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const missingDates = dates.filter(date => !selectIsDateLoaded(getState(), date));
    await Promise.all(
      removeDuplicates(missingDates.map(getMonthKey)).map(async monthKey => {
        const month = await storage.readFile(getDiaryMonthPath(monthKey), diaryMonthFormat);
        dispatch(monthLoaded({ monthKey, month: month ?? {} }));
      }),
    );
  };
}

/** Loads yesterday and today, the two days that Home reads. */
export function loadRecentDiary(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    return dispatch(loadDiaryDates([addLocalDays(today, -1), today]));
  };
}

/** Adds the record, or replaces the one with the same id on the same date. */
export function saveDiaryRecord(diaryRecord: IndexedDiaryRecord): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadDiaryDates([diaryRecord.record.date]));
    dispatch(recordSaved(diaryRecord));
  };
}

export function removeDiaryRecord(diaryRecord: DiaryRecord): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadDiaryDates([diaryRecord.record.date]));
    dispatch(recordRemoved(diaryRecord));
  };
}

export function logFood(draft: FoodEntryDraft): AppThunk<Promise<FoodEntry>> {
  return async dispatch => {
    const entry = buildFoodEntry(nanoid(), draft);
    await dispatch(saveDiaryRecord({ collection: 'foods', record: entry }));
    if (entry.status === 'saved') {
      dispatch(foodLogged(entry));
    }
    return entry;
  };
}

export function logWater(draft: Omit<WaterEntry, 'id'>): AppThunk<Promise<WaterEntry>> {
  return async dispatch => {
    const entry = { ...draft, id: nanoid() };
    await dispatch(saveDiaryRecord({ collection: 'water', record: entry }));
    return entry;
  };
}
