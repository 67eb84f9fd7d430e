import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const planStateSchema = z.object({});
type PlanState = z.infer<typeof planStateSchema>;

export const planFormat: FileFormat<PlanState> = { schema: planStateSchema };

const initialState: PlanState = {};

export const planSlice = createSlice({ name: 'plan', initialState, reducers: {} });
