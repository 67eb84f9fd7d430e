import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { photoLimitReported } from '../entitlement/entitlementSlice';

interface AnalysisRequestsState {
  /** The entries whose request is in flight. */
  activeEntryIds: string[];
  /** The epoch milliseconds at which the server's rate limit ends. */
  retryAtMs?: number;
  /** The date on which the server applied the free limit, whatever the local entitlement says. */
  serverLimitDate?: LocalDate;
}

const initialState: AnalysisRequestsState = { activeEntryIds: [] };

export const analysisRequestsSlice = createSlice({
  name: 'analysisRequests',
  initialState,
  reducers: {
    requestStarted(state, action: PayloadAction<string>) {
      state.activeEntryIds.push(action.payload);
    },
    requestSettled(state, action: PayloadAction<string>) {
      state.activeEntryIds = state.activeEntryIds.filter(entryId => entryId !== action.payload);
    },
    rateLimitStarted(state, action: PayloadAction<{ retryAtMs: number }>) {
      state.retryAtMs = action.payload.retryAtMs;
    },
    rateLimitEnded(state) {
      state.retryAtMs = undefined;
    },
    serverLimitCleared(state) {
      state.serverLimitDate = undefined;
    },
  },
  extraReducers: builder =>
    builder.addCase(photoLimitReported, (state, action) => {
      state.serverLimitDate = action.payload;
    }),
  selectors: {
    selectIsAnalysing: (state, entryId: string) => state.activeEntryIds.includes(entryId),
    selectRetryAtMs: state => state.retryAtMs,
  },
});

export const {
  requestStarted,
  requestSettled,
  rateLimitStarted,
  rateLimitEnded,
  serverLimitCleared,
} = analysisRequestsSlice.actions;
export const { selectIsAnalysing, selectRetryAtMs } = analysisRequestsSlice.selectors;
