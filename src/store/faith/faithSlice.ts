import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { LocalDate } from '../../domain/common/dates';
import { findDailyPassages } from '../../domain/faith/dailyVerse';
import { getWeekday, weekdaySchema } from '../../domain/faith/restDay';
import type { FileFormat } from '../../storage/fileFormat';

const faithStateSchema = z.object({
  /** Most recently saved first. */
  savedPassageIds: z.array(z.string()),
  /** Null when the user keeps no rest day. */
  restWeekday: weekdaySchema.nullable(),
});
type FaithState = z.infer<typeof faithStateSchema>;

export const faithFormat: FileFormat<FaithState> = { schema: faithStateSchema };

const initialState: FaithState = { savedPassageIds: [], restWeekday: null };

export const faithSlice = createSlice({
  name: 'faith',
  initialState,
  reducers: {
    /** `index` defaults to the start of the list. */
    passageSaved(
      state,
      { payload: { id, index = 0 } }: PayloadAction<{ id: string; index?: number }>,
    ) {
      if (!state.savedPassageIds.includes(id)) {
        state.savedPassageIds.splice(index, 0, id);
      }
    },
    passageRemoved(state, action: PayloadAction<string>) {
      state.savedPassageIds = state.savedPassageIds.filter(id => id !== action.payload);
    },
    restWeekdayChanged(state, action: PayloadAction<number | null>) {
      state.restWeekday = action.payload;
    },
  },
  selectors: {
    selectSavedPassageIds: state => state.savedPassageIds,
    selectRestWeekday: state => state.restWeekday,
    selectIsRestDay: (state, date: LocalDate) => state.restWeekday === getWeekday(date),
  },
});

export const { passageSaved, passageRemoved, restWeekdayChanged } = faithSlice.actions;
export const { selectSavedPassageIds, selectRestWeekday, selectIsRestDay } = faithSlice.selectors;

export const selectSavedPassages = createSelector([selectSavedPassageIds], findDailyPassages);
