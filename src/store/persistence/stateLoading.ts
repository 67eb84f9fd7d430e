import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { PersistedState, rootReducer, RootState } from '../rootReducer';

export const stateLoaded = createAction<Partial<PersistedState>>('persistence/stateLoaded');

/** Wraps `reducer` so that stateLoaded replaces the slices in its payload. */
export function withLoadedState(reducer: typeof rootReducer): Reducer<RootState> {
  return (state, action) =>
    reducer(stateLoaded.match(action) ? { ...state, ...action.payload } : state, action);
}
