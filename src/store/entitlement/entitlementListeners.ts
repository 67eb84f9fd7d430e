import { isAnyOf } from '@reduxjs/toolkit';

import { serverLimitCleared } from '../analysis/analysisRequestsSlice';
import { appForegrounded, clockTicked, networkReconnected } from '../device/deviceSlice';
import { selectOptionalProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import type { AppStartListening } from '../storeTypes';

import { entitlementVerified, photoLimitReported, selectIsPremium } from './entitlementSlice';
import { syncEntitlement } from './entitlementThunks';

const isSyncEvent = isAnyOf(appForegrounded, networkReconnected);

function hasCompletedOnboarding(state: RootState, previousState: RootState): boolean {
  return selectOptionalProfile(state) !== null && selectOptionalProfile(previousState) === null;
}

export function addEntitlementListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isSyncEvent(action) ||
      hasCompletedOnboarding(state, previousState) ||
      (clockTicked.match(action) && selectIsPremium(previousState) && !selectIsPremium(state)),
    effect: async (_action, { dispatch }) => {
      await dispatch(syncEntitlement());
    },
  });
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, listenerApi) => {
      const { services, closeSignal } = listenerApi.extra;
      listenerApi.unsubscribe();
      const unsubscribeFromPurchases = services.billing.subscribeToPurchases(
        () => void listenerApi.dispatch(syncEntitlement()),
      );
      closeSignal.addEventListener('abort', unsubscribeFromPurchases);
    },
  });
  startListening({
    // The server treated a subscriber as free, so the anonymous user has lost its claim.
    predicate: (action, state) => photoLimitReported.match(action) && selectIsPremium(state),
    effect: async (_action, { dispatch }) => {
      await dispatch(syncEntitlement({ isForced: true }));
    },
  });
  startListening({
    predicate: action => entitlementVerified.match(action) && action.payload.premium,
    effect: (_action, { dispatch }) => {
      dispatch(serverLimitCleared());
    },
  });
}
