import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const trainingStateSchema = z.object({});
type TrainingState = z.infer<typeof trainingStateSchema>;

export const trainingFormat: FileFormat<TrainingState> = { schema: trainingStateSchema };

const initialState: TrainingState = {};

export const trainingSlice = createSlice({ name: 'training', initialState, reducers: {} });
