import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasFailedWrites: false, hasCorruptFile: false },
  reducers: {
    writesSettled(state, action: PayloadAction<{ hasFailedWrites: boolean }>) {
      state.hasFailedWrites = action.payload.hasFailedWrites;
    },
    corruptFileFound(state) {
      state.hasCorruptFile = true;
    },
    corruptFileAcknowledged(state) {
      state.hasCorruptFile = false;
    },
  },
});

export const { writesSettled, corruptFileFound, corruptFileAcknowledged } =
  storageStatusSlice.actions;
