import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeDuplicates } from '../../domain/common/arrays';
import type { LocalDate } from '../../domain/common/dates';
import {
  findPendingMilestone,
  INITIAL_STREAK,
  streakSchema,
  updateStreak,
  type Milestone,
  type Streak,
} from '../../domain/streak/streak';
import type { FileFormat } from '../../storage/fileFormat';

export const streakFormat: FileFormat<Streak> = { schema: streakSchema };

export const streakSlice = createSlice({
  name: 'streak',
  initialState: INITIAL_STREAK,
  reducers: {
    openDateRecorded: (state, action: PayloadAction<LocalDate>) =>
      updateStreak(state, action.payload),
    milestoneCelebrated(state, action: PayloadAction<Milestone>) {
      state.celebrated = removeDuplicates([...state.celebrated, action.payload]);
    },
  },
  selectors: {
    selectStreak: state => state,
    selectPendingMilestone: findPendingMilestone,
  },
});

export const { openDateRecorded, milestoneCelebrated } = streakSlice.actions;
export const { selectStreak, selectPendingMilestone } = streakSlice.selectors;
