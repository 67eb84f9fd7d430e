import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const fastsStateSchema = z.object({});
type FastsState = z.infer<typeof fastsStateSchema>;

export const fastsFormat: FileFormat<FastsState> = { schema: fastsStateSchema };

const initialState: FastsState = {};

export const fastsSlice = createSlice({ name: 'fasts', initialState, reducers: {} });
