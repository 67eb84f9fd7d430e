import { shallowEqual } from 'react-redux';

import { isUnsavedPhoto } from '../../domain/analysis/photoEntry';
import { removeDuplicates } from '../../domain/common/arrays';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { selectIsDateLoaded, selectLoadedFoodEntries } from '../diary/diarySelectors';
import { loadDiaryDates } from '../diary/diaryThunks';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../storeTypes';

import { analysePhotoEntry, type AnalysisOutcome } from './analysisRequestThunks';
import { selectUnsavedPhotos } from './analysisSelectors';
import { queueDatesChanged } from './analysisSlice';

/** Loads the months of `queueDates` and recomputes it. A date whose month fails to load is kept. */
function refreshQueueDates(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.allSettled(
      getState().analysis.queueDates.map(date => dispatch(loadDiaryDates([date]))),
    );
    const state = getState();
    const unsavedPhotos = selectLoadedFoodEntries(state).filter(isUnsavedPhoto);
    const queueDates = removeDuplicates([
      ...state.analysis.queueDates.filter(date => !selectIsDateLoaded(state, date)),
      ...unsavedPhotos.map(entry => entry.date),
    ]);
    if (!shallowEqual(queueDates, state.analysis.queueDates)) {
      dispatch(queueDatesChanged(queueDates));
    }
  };
}

/** One request runs at a time, so the free count is known before the next photo is sent. */
function selectNextPhoto(state: RootState): FoodEntry | undefined {
  return state.analysisRequests.activeEntryIds.length > 0
    ? undefined
    : selectUnsavedPhotos(state).find(entry => entry.status === 'pending');
}

/** Analyses the pending photos, oldest first, until none is left or a request is blocked. */
export function processPhotoQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { closeSignal, flushWrites }) => {
    await dispatch(refreshQueueDates());
    if (selectNextPhoto(getState())) {
      // A pending entry that is on disk is retried when the process ends during its request.
      await flushWrites();
    }
    let entry = selectNextPhoto(getState());
    while (entry && !closeSignal.aborted) {
      const { status } = await dispatch(analysePhotoEntry(entry));
      entry = status === 'blocked' ? undefined : selectNextPhoto(getState());
    }
  };
}

/** Requests another estimate for `entry`, then resumes the photos that waited for that request. */
export function reanalysePhoto(entry: FoodEntry): AppThunk<Promise<AnalysisOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(analysePhotoEntry(entry));
    void dispatch(processPhotoQueue());
    return outcome;
  };
}
