import { nanoid } from '@reduxjs/toolkit';
import { millisecondsInSecond } from 'date-fns/constants';

import type { FailureCause } from '../../domain/analysis/failureCause';
import { appendAnalysis } from '../../domain/analysis/photoEntry';
import type { LocalDate } from '../../domain/common/dates';
import type { Analysis, FoodEntry } from '../../domain/diary/foodEntry';
import { analysePhoto } from '../../services/analysis.service';
import { FunctionError, type FunctionErrorCode } from '../../services/functions.service';
import { selectToday } from '../device/deviceSlice';
import { selectLoadedFoodEntries } from '../diary/diarySelectors';
import { recordSaved } from '../diary/diarySlice';
import { photoAnalysisCounted, photoLimitReported } from '../entitlement/entitlementSlice';
import { selectProfile } from '../profile/profileSlice';
import type { AppThunk } from '../storeTypes';

import { rateLimitStarted, requestSettled, requestStarted } from './analysisRequestsSlice';
import { selectAnalysisBlocker, type AnalysisBlocker } from './analysisSelectors';

export type AnalysisOutcome =
  | { status: 'analysed'; analysis: Analysis }
  | { status: 'blocked'; cause: AnalysisBlocker }
  | { status: 'failed'; cause: FailureCause };

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Any other error code is `unavailable`. */
const FAILURE_CAUSES: Partial<Record<FunctionErrorCode, FailureCause>> = {
  timeout: 'timeout',
  model_timeout: 'timeout',
  invalid_response: 'invalid_output',
  model_invalid_output: 'invalid_output',
  no_food_detected: 'no_food',
  invalid_image: 'unreadable_photo',
  payload_too_large: 'unreadable_photo',
};

function handleRequestError(error: FunctionError, today: LocalDate): AppThunk<AnalysisOutcome> {
  return (dispatch, _getState, { services }) => {
    switch (error.code) {
      case 'offline':
        return { status: 'blocked', cause: 'offline' };
      case 'photo_limit_reached':
        dispatch(photoLimitReported(today));
        return { status: 'blocked', cause: 'daily_limit' };
      case 'rate_limited': {
        const delaySeconds = error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
        const retryAtMs = services.clock.getNow().getTime() + delaySeconds * millisecondsInSecond;
        dispatch(rateLimitStarted({ retryAtMs }));
        return { status: 'blocked', cause: 'rate_limit' };
      }
      default:
        return { status: 'failed', cause: FAILURE_CAUSES[error.code] ?? 'unavailable' };
    }
  };
}

function requestAnalysis({ photoUri, photoNote }: FoodEntry): AppThunk<Promise<AnalysisOutcome>> {
  return async (dispatch, getState, { services, closeSignal }) => {
    const imageBase64 =
      photoUri && (await services.fileSystem.readBase64(photoUri).catch(() => undefined));
    // A request after the store has closed would sign in again and write a new credentials file.
    if (!imageBase64 || closeSignal.aborted) {
      return { status: 'failed', cause: 'unreadable_photo' };
    }
    const profile = selectProfile(getState());
    const today = selectToday(getState());
    try {
      const response = await analysePhoto(
        services,
        { imageBase64, note: photoNote, today },
        profile,
      );
      dispatch(photoAnalysisCounted(today));
      const analysis: Analysis = {
        id: nanoid(),
        createdAt: services.clock.getNow().toISOString(),
        coachId: profile.coachId,
        items: response.items,
        confidence: response.confidence,
        benefits: response.benefits,
        sideEffects: response.sideEffects,
        goalFit: response.goalFit,
      };
      return { status: 'analysed', analysis };
    } catch (error) {
      if (error instanceof FunctionError) {
        return dispatch(handleRequestError(error, today));
      }
      throw error;
    }
  };
}

/** Reads the entry again, because it can be edited, moved or removed during the request. */
function storeOutcome(entryId: string, outcome: AnalysisOutcome): AppThunk {
  return (dispatch, getState) => {
    const entry = selectLoadedFoodEntries(getState()).find(({ id }) => id === entryId);
    if (entry && outcome.status === 'analysed') {
      const record = appendAnalysis(entry, outcome.analysis);
      dispatch(recordSaved({ collection: 'foods', record }));
    } else if (entry?.status === 'pending' && outcome.status === 'failed') {
      const record: FoodEntry = { ...entry, status: 'failed', failureCause: outcome.cause };
      dispatch(recordSaved({ collection: 'foods', record }));
    }
  };
}

/** Analyses the photo of `entry`. An entry that already has an estimate is unchanged by a failure. */
export function analysePhotoEntry(entry: FoodEntry): AppThunk<Promise<AnalysisOutcome>> {
  return async (dispatch, getState, { closeSignal }) => {
    const blocker = selectAnalysisBlocker(getState());
    if (blocker) {
      return { status: 'blocked', cause: blocker };
    }
    dispatch(requestStarted(entry.id));
    try {
      const outcome = await dispatch(requestAnalysis(entry));
      if (!closeSignal.aborted) {
        dispatch(storeOutcome(entry.id, outcome));
      }
      return outcome;
    } finally {
      dispatch(requestSettled(entry.id));
    }
  };
}
