import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { upsertById } from '../../domain/common/arrays';
import { fastSchema, type Fast } from '../../domain/fasts/fast';
import type { FileFormat } from '../../storage/fileFormat';

const fastsStateSchema = z.object({ fasts: z.array(fastSchema) });
type FastsState = z.infer<typeof fastsStateSchema>;

export const fastsFormat: FileFormat<FastsState> = { schema: fastsStateSchema };

const initialState: FastsState = { fasts: [] };

export const fastsSlice = createSlice({
  name: 'fasts',
  initialState,
  reducers: {
    fastSaved(state, action: PayloadAction<Fast>) {
      state.fasts = upsertById(state.fasts, action.payload);
    },
    fastRemoved(state, action: PayloadAction<string>) {
      state.fasts = state.fasts.filter(fast => fast.id !== action.payload);
    },
  },
  selectors: {
    selectFasts: state => state.fasts,
    selectFastById: (state, fastId: string | undefined) =>
      state.fasts.find(fast => fast.id === fastId),
  },
});

export const { fastSaved, fastRemoved } = fastsSlice.actions;
export const { selectFasts, selectFastById } = fastsSlice.selectors;
