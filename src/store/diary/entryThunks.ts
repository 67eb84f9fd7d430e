import type { LocalDate } from '../../domain/common/dates';
import { buildEntryCopies } from '../../domain/diary/entryCopy';
import type { LogTarget } from '../../domain/diary/entryLocation';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { AppThunk } from '../storeTypes';

import { logFood, removeDiaryRecord, saveDiaryRecord } from './diaryThunks';

/**
 * Replaces the entry stored on `storedDate` with `entry`, and resolves to whether it is now on
 * `entry.date`. The new date is on disk before the old record is removed, so a termination at any
 * step leaves at least one record. After a failed write the edited entry stays on `storedDate`.
 */
export function updateFoodEntry(
  storedDate: LocalDate,
  entry: FoodEntry,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { flushWrites }) => {
    const unmovedEntry = { ...entry, date: storedDate };
    await dispatch(saveDiaryRecord({ collection: 'foods', record: unmovedEntry }));
    if (entry.date === storedDate) {
      return true;
    }
    await dispatch(saveDiaryRecord({ collection: 'foods', record: entry }));
    const isWritten = await flushWrites();
    const redundantEntry = isWritten ? unmovedEntry : entry;
    await dispatch(removeDiaryRecord({ collection: 'foods', record: redundantEntry }));
    return isWritten;
  };
}

/** Logs a copy of each saved entry to `target` and resolves to the copies. */
export function copyFoodEntries(
  entries: readonly FoodEntry[],
  target: LogTarget,
): AppThunk<Promise<FoodEntry[]>> {
  return async dispatch => {
    const copies: FoodEntry[] = [];
    // Sequential, so the copies keep the order of `entries`.
    for (const draft of buildEntryCopies(entries, target)) {
      copies.push(await dispatch(logFood(draft)));
    }
    return copies;
  };
}

export function removeFoodEntries(entries: readonly FoodEntry[]): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all(
      entries.map(record => dispatch(removeDiaryRecord({ collection: 'foods', record }))),
    );
  };
}
