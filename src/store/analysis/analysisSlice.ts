import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const analysisStateSchema = z.object({});
type AnalysisState = z.infer<typeof analysisStateSchema>;

export const analysisFormat: FileFormat<AnalysisState> = { schema: analysisStateSchema };

const initialState: AnalysisState = {};

export const analysisSlice = createSlice({ name: 'analysis', initialState, reducers: {} });
