import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const streakStateSchema = z.object({});
type StreakState = z.infer<typeof streakStateSchema>;

export const streakFormat: FileFormat<StreakState> = { schema: streakStateSchema };

const initialState: StreakState = {};

export const streakSlice = createSlice({ name: 'streak', initialState, reducers: {} });
