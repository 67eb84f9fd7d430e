import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  addRecentWorkout,
  recentWorkoutSchema,
  type RecentWorkout,
} from '../../domain/training/workoutTypes';
import type { FileFormat } from '../../storage/fileFormat';

const trainingStateSchema = z.object({
  /** The last workout of each recent type, most recent first. */
  recentWorkouts: z.array(recentWorkoutSchema),
  /** The profile weight that the first weight entry replaced. */
  initialWeightKg: z.number().positive().optional(),
});
type TrainingState = z.infer<typeof trainingStateSchema>;

export const trainingFormat: FileFormat<TrainingState> = { schema: trainingStateSchema };

const initialState: TrainingState = { recentWorkouts: [] };

export const trainingSlice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    workoutSaved(state, action: PayloadAction<RecentWorkout>) {
      state.recentWorkouts = addRecentWorkout(state.recentWorkouts, action.payload);
    },
    profileWeightReplaced(state, action: PayloadAction<{ previousWeightKg: number }>) {
      state.initialWeightKg ??= action.payload.previousWeightKg;
    },
  },
  selectors: {
    selectRecentWorkouts: state => state.recentWorkouts,
    selectInitialWeightKg: state => state.initialWeightKg,
  },
});

export const { workoutSaved, profileWeightReplaced } = trainingSlice.actions;
export const { selectRecentWorkouts, selectInitialWeightKg } = trainingSlice.selectors;
