import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { appForegrounded, dateChanged, networkReconnected } from '../device/deviceSlice';
import { recordRemoved, recordSaved } from '../diary/diarySlice';
import type { AppStartListening } from '../storeTypes';

import { rateLimitEnded, rateLimitStarted, serverLimitCleared } from './analysisRequestsSlice';
import { selectIsPhotoReferenced } from './analysisSelectors';
import { analysisConsentChanged, photoDeletionScheduled } from './analysisSlice';
import { deleteRemovedPhoto } from './photoEntryThunks';
import { processPhotoQueue } from './photoQueueThunks';

/** Longer than the toast that offers Undo. */
export const PHOTO_DELETION_DELAY_MS = 60_000;

const canUnblockQueue = isAnyOf(
  appForegrounded,
  dateChanged,
  networkReconnected,
  analysisConsentChanged,
  rateLimitEnded,
  serverLimitCleared,
);

function isPhotoEntrySaved(action: UnknownAction): boolean {
  return (
    recordSaved.match(action) &&
    action.payload.collection === 'foods' &&
    action.payload.record.source === 'photo'
  );
}

/** Resolves after `delayMs`. When `signal` aborts first, clears the timer and never resolves. */
function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });
}

function addQueueListeners(startListening: AppStartListening): void {
  startListening({
    predicate: action => isPhotoEntrySaved(action) || canUnblockQueue(action),
    effect: (_action, { dispatch }) => dispatch(processPhotoQueue()),
  });
  startListening({
    actionCreator: rateLimitStarted,
    effect: async ({ payload }, { dispatch, extra, signal }) => {
      await waitUnlessAborted(payload.retryAtMs - extra.services.clock.getNow().getTime(), signal);
      dispatch(rateLimitEnded());
    },
  });
  startListening({
    // In each of these cases the ID token can carry a newer premiumExpiresAt claim.
    predicate: (action, { entitlement, analysisRequests }, previousState) =>
      analysisRequests.serverLimitDate !== undefined &&
      (appForegrounded.match(action) ||
        entitlement.premium !== previousState.entitlement.premium ||
        entitlement.expiresAt !== previousState.entitlement.expiresAt),
    effect: (_action, { dispatch }) => {
      dispatch(serverLimitCleared());
    },
  });
}

function addPhotoFileListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: recordRemoved,
    effect: async ({ payload: { collection, record } }, listenerApi) => {
      const photoUri = collection === 'foods' ? record.photoUri : undefined;
      if (photoUri && !selectIsPhotoReferenced(listenerApi.getState(), photoUri)) {
        const photo = { date: record.date, photoUri };
        listenerApi.dispatch(photoDeletionScheduled(photo));
        await waitUnlessAborted(PHOTO_DELETION_DELAY_MS, listenerApi.signal);
        await listenerApi.dispatch(deleteRemovedPhoto(photo));
      }
    },
  });
  startListening({
    actionCreator: appForegrounded,
    // Runs once, for the deletions that the previous process left unfinished.
    effect: async (_action, listenerApi) => {
      listenerApi.unsubscribe();
      listenerApi.extra.services.photoPicker.deletePickedPhotos().catch(console.error);
      for (const photo of listenerApi.getState().analysis.removedPhotos) {
        await listenerApi.dispatch(deleteRemovedPhoto(photo));
      }
    },
  });
}

export function addAnalysisListeners(startListening: AppStartListening): void {
  addQueueListeners(startListening);
  addPhotoFileListeners(startListening);
}
