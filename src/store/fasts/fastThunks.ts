import { fastSchema, type Fast } from '../../domain/fasts/fast';
import { selectNowMs } from '../device/deviceSlice';
import type { AppThunk } from '../storeTypes';

import { selectCompletedFasts } from './fastSelectors';
import { fastRemoved, fastSaved } from './fastsSlice';

export const MAX_COMPLETED_FAST_COUNT = 60;

/** Adds or replaces `fast`, and removes the completed fasts beyond MAX_COMPLETED_FAST_COUNT. */
export function saveFast(fast: Fast): AppThunk {
  return (dispatch, getState) => {
    dispatch(fastSaved(fastSchema.parse(fast)));
    for (const { id } of selectCompletedFasts(getState()).slice(MAX_COMPLETED_FAST_COUNT)) {
      dispatch(fastRemoved(id));
    }
  };
}

/** Ends `fast` before its planned end. Its rules stop applying immediately. */
export function endFast(fast: Fast): AppThunk {
  return (dispatch, getState) => {
    const endedAt = new Date(selectNowMs(getState())).toISOString();
    dispatch(saveFast({ ...fast, endedAt, isDismissed: true }));
  };
}
