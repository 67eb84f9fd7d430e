import { nanoid } from '@reduxjs/toolkit';

import { removeDuplicates } from '../../domain/common/arrays';
import { toLocalDate, type LocalDate } from '../../domain/common/dates';
import type { SleepEntry, WeightEntry, Workout } from '../../domain/diary/records';
import { findLatestWeight } from '../../domain/training/latestWeight';
import { listDiaryMonths } from '../../storage/diaryFiles';
import { selectToday } from '../device/deviceSlice';
import { selectDiaryDay } from '../diary/diarySelectors';
import { loadDiaryDates, removeDiaryRecord, saveDiaryRecord } from '../diary/diaryThunks';
import { selectProfile } from '../profile/profileSlice';
import { updateProfile } from '../profile/profileThunks';
import type { AppThunk } from '../storeTypes';

import { profileWeightReplaced, selectInitialWeightKg, workoutSaved } from './trainingSlice';

/** Adds a workout, or replaces the one with `id`. */
export function saveWorkout(draft: Omit<Workout, 'id'>, id = nanoid()): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(saveDiaryRecord({ collection: 'workouts', record: { ...draft, id } }));
    dispatch(workoutSaved(draft));
  };
}

/** Resolves to the id of the only record that `collection` may have on `date`. */
function loadDailyRecordId(
  collection: 'sleep' | 'weights',
  date: LocalDate,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    await dispatch(loadDiaryDates([date]));
    return selectDiaryDay(getState(), date)[collection][0]?.id ?? `${collection}-${date}`;
  };
}

/** Adds or replaces the sleep entry of `draft.date`. */
export function logSleep(draft: Omit<SleepEntry, 'id'>): AppThunk<Promise<void>> {
  return async dispatch => {
    const id = await dispatch(loadDailyRecordId('sleep', draft.date));
    await dispatch(saveDiaryRecord({ collection: 'sleep', record: { ...draft, id } }));
  };
}

/**
 * Resolves to the entry that determines the profile weight: the latest from onboarding to today.
 * An entry dated before onboarding is older than the weight that onboarding collected.
 */
function loadCurrentWeight(): AppThunk<Promise<WeightEntry | undefined>> {
  return async (dispatch, getState, { services }) => {
    const today = selectToday(getState());
    const onboardingDate = toLocalDate(new Date(selectProfile(getState()).createdAt));
    const startDate = onboardingDate < today ? onboardingDate : today;
    const storedMonthKeys = await listDiaryMonths(services.fileSystem);
    const loadedMonthKeys = Object.keys(getState().diary.months);
    const monthKeys = removeDuplicates([...storedMonthKeys, ...loadedMonthKeys]);

    for (const monthKey of monthKeys.sort().reverse()) {
      await dispatch(loadDiaryDates([`${monthKey}-01`]));
      const entry = findLatestWeight(getState().diary.months[monthKey] ?? {}, startDate, today);
      if (entry) {
        return entry;
      }
    }
    return undefined;
  };
}

/** Adds or replaces the weight of `draft.date`. The latest entry updates the profile and water goal. */
export function logWeight(draft: Omit<WeightEntry, 'id'>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = await dispatch(loadDailyRecordId('weights', draft.date));
    await dispatch(saveDiaryRecord({ collection: 'weights', record: { ...draft, id } }));
    const currentEntry = await dispatch(loadCurrentWeight());
    if (currentEntry?.date === draft.date) {
      dispatch(profileWeightReplaced({ previousWeightKg: selectProfile(getState()).weightKg }));
      dispatch(updateProfile({ weightKg: draft.weightKg }));
    }
  };
}

/** Removes `entry`. When it was the latest, the profile returns to the weight before it. */
export function removeWeight(entry: WeightEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const currentEntry = await dispatch(loadCurrentWeight());
    await dispatch(removeDiaryRecord({ collection: 'weights', record: entry }));
    if (currentEntry?.id !== entry.id) {
      return;
    }
    const previousEntry = await dispatch(loadCurrentWeight());
    const weightKg = previousEntry?.weightKg ?? selectInitialWeightKg(getState());
    if (weightKg !== undefined) {
      dispatch(updateProfile({ weightKg }));
    }
  };
}
