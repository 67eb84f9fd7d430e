import { createSlice, current } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  addEntryUses,
  recentFoodSchema,
  removeEntryUses,
  updateEntryUses,
} from '../../domain/food/recentFoods';
import type { FileFormat } from '../../storage/fileFormat';
import { recordRemoved, recordSaved } from '../diary/diarySlice';
import { foodLogged } from '../diary/diaryThunks';

const recentsStateSchema = z.object({ foods: z.array(recentFoodSchema) });
type RecentsState = z.infer<typeof recentsStateSchema>;

export const recentsFormat: FileFormat<RecentsState> = { schema: recentsStateSchema };

const initialState: RecentsState = { foods: [] };

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {},
  // `current` avoids creating an Immer draft for each food that the rules read.
  extraReducers: builder =>
    builder
      .addCase(foodLogged, (state, action) => {
        state.foods = addEntryUses(current(state).foods, action.payload);
      })
      .addCase(recordSaved, (state, { payload: { collection, record } }) => {
        if (collection === 'foods' && record.status === 'saved') {
          state.foods = updateEntryUses(current(state).foods, record);
        }
      })
      .addCase(recordRemoved, (state, { payload: { collection, record } }) => {
        if (collection === 'foods') {
          state.foods = removeEntryUses(current(state).foods, record);
        }
      }),
  selectors: { selectStoredRecents: state => state.foods },
});

export const { selectStoredRecents } = recentsSlice.selectors;
