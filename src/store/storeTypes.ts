import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import type { JsonStorage } from '../storage/jsonStorage';

import type { RootState } from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreDependencies {
  services: Services;
  storage: JsonStorage;
  /** Resolves to whether every state change so far is on disk. */
  flushWrites: () => Promise<boolean>;
  /** Aborted when the store closes. Check it after each await that precedes a side effect. */
  closeSignal: AbortSignal;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
