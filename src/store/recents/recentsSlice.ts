import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const recentsStateSchema = z.object({});
type RecentsState = z.infer<typeof recentsStateSchema>;

export const recentsFormat: FileFormat<RecentsState> = { schema: recentsStateSchema };

const initialState: RecentsState = {};

export const recentsSlice = createSlice({ name: 'recents', initialState, reducers: {} });
