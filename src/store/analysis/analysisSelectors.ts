import type { FailureCause } from '../../domain/analysis/failureCause';
import { isUnsavedPhoto } from '../../domain/analysis/photoEntry';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { selectIsOnline, selectToday } from '../device/deviceSlice';
import { selectFoodEntries, selectLoadedFoodEntries } from '../diary/diarySelectors';
import { selectRemainingPhotoCount } from '../entitlement/entitlementSlice';
import type { RootState } from '../rootReducer';

import { selectIsAnalysing, selectRetryAtMs } from './analysisRequestsSlice';
import { selectHasAnalysisConsent } from './analysisSlice';

export type AnalysisLimit = 'daily_limit' | 'rate_limit';
/** A condition under which no photo is sent. A pending entry stays pending until it ends. */
export type AnalysisBlocker = AnalysisLimit | 'no_consent' | 'offline';
/** The reason that a photo entry has no estimate. */
export type PhotoStatus = 'analysing' | AnalysisBlocker | FailureCause;

export function isAnalysisLimit(status: PhotoStatus | undefined): status is AnalysisLimit {
  return status === 'daily_limit' || status === 'rate_limit';
}

export function selectAnalysisBlocker(state: RootState): AnalysisBlocker | undefined {
  if (!selectHasAnalysisConsent(state)) {
    return 'no_consent';
  }
  if (
    selectRemainingPhotoCount(state) === 0 ||
    state.analysisRequests.serverLimitDate === selectToday(state)
  ) {
    return 'daily_limit';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  return selectRetryAtMs(state) === undefined ? undefined : 'rate_limit';
}

/** Returns undefined for an entry with status `analysed` or `saved`. */
export function selectPhotoStatus(state: RootState, entry: FoodEntry): PhotoStatus | undefined {
  if (entry.status === 'failed') {
    return entry.failureCause ?? 'unavailable';
  }
  if (entry.status !== 'pending') {
    return undefined;
  }
  return selectIsAnalysing(state, entry.id)
    ? 'analysing'
    : (selectAnalysisBlocker(state) ?? 'analysing');
}

/** Returns the pending, failed and unreviewed photo entries, oldest first, as a new array. */
export function selectUnsavedPhotos(state: RootState): FoodEntry[] {
  return [...state.analysis.queueDates]
    .sort()
    .flatMap(date => selectFoodEntries(state, date).filter(isUnsavedPhoto));
}

export function selectIsPhotoReferenced(state: RootState, photoUri: string): boolean {
  return selectLoadedFoodEntries(state).some(entry => entry.photoUri === photoUri);
}
