import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toLocalDate } from '../../domain/common/dates';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { nowMs: 0, isOnline: true },
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.nowMs = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    /** Epoch milliseconds, updated each minute and on each return to the foreground. */
    selectNowMs: state => state.nowMs,
    selectIsOnline: state => state.isOnline,
  },
});

export const { clockTicked, networkChanged } = deviceSlice.actions;
export const { selectNowMs, selectIsOnline } = deviceSlice.selectors;

/** Dispatched when the UI starts and each time that it returns to the foreground. */
export const appForegrounded = createAction('device/appForegrounded');
/** Dispatched when the local date differs from that of the previous clock tick. */
export const dateChanged = createAction('device/dateChanged');
export const networkReconnected = createAction('device/networkReconnected');

export const selectToday = createSelector([selectNowMs], nowMs => toLocalDate(new Date(nowMs)));
export const selectHour = createSelector([selectNowMs], nowMs => new Date(nowMs).getHours());
