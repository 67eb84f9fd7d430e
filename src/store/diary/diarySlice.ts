import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import { upsertById } from '../../domain/common/arrays';
import { getMonthKey, type LocalDate, type MonthKey } from '../../domain/common/dates';
import {
  EMPTY_DIARY_DAY,
  validateDiaryRecord,
  type DiaryCollection,
  type DiaryMonth,
  type DiaryRecord,
} from '../../domain/diary/diaryDay';

interface DiaryState {
  /** The months that have been read from storage. */
  months: Record<MonthKey, DiaryMonth>;
}

type AnyRecord = DiaryRecord['record'];

export type IndexedDiaryRecord = DiaryRecord & {
  /** The index of `record` in its collection. By default a new record is appended. */
  index?: number;
};

const initialState: DiaryState = { months: {} };

function updateCollection(
  state: DiaryState,
  date: LocalDate,
  collection: DiaryCollection,
  updateRecords: (records: readonly AnyRecord[]) => AnyRecord[],
): void {
  const month = state.months[getMonthKey(date)];
  if (!month) {
    throw new Error(`The diary month of date ${date} must be loaded before it is modified`);
  }
  const day = month[date] ?? EMPTY_DIARY_DAY;
  month[date] = { ...day, [collection]: updateRecords(day[collection]) };
}

function removeRecord(records: readonly AnyRecord[], record: AnyRecord): AnyRecord[] {
  return records.filter(({ id }) => id !== record.id);
}

function insertRecord(
  records: readonly AnyRecord[],
  record: AnyRecord,
  index: number,
): AnyRecord[] {
  const otherRecords = removeRecord(records, record);
  return [...otherRecords.slice(0, index), record, ...otherRecords.slice(index)];
}

/** Dispatch these actions through diaryThunks, which loads the month first. */
export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    monthLoaded(state, action: PayloadAction<{ monthKey: MonthKey; month: DiaryMonth }>) {
      // Immer does not traverse a frozen value. A concurrent read must not replace newer state.
      state.months[action.payload.monthKey] ??= freeze(action.payload.month);
    },
    recordSaved(state, action: PayloadAction<IndexedDiaryRecord>) {
      validateDiaryRecord(action.payload);
      const { collection, record, index } = action.payload;
      updateCollection(state, record.date, collection, records =>
        index === undefined ? upsertById(records, record) : insertRecord(records, record, index),
      );
    },
    recordRemoved(state, { payload: { collection, record } }: PayloadAction<DiaryRecord>) {
      updateCollection(state, record.date, collection, records => removeRecord(records, record));
    },
  },
});

export const { monthLoaded, recordSaved, recordRemoved } = diarySlice.actions;
