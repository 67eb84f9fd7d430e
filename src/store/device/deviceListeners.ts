import { loadRecentDiary } from '../diary/diaryThunks';
import type { AppStartListening } from '../storeTypes';

import { dateChanged, networkReconnected, selectIsOnline, selectToday } from './deviceSlice';

export function addDeviceListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectToday(state) !== selectToday(previousState),
    effect: async (_action, { dispatch }) => {
      dispatch(dateChanged());
      await dispatch(loadRecentDiary());
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(networkReconnected());
    },
  });
}
