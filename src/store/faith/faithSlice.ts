import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const faithStateSchema = z.object({});
type FaithState = z.infer<typeof faithStateSchema>;

export const faithFormat: FileFormat<FaithState> = { schema: faithStateSchema };

const initialState: FaithState = {};

export const faithSlice = createSlice({ name: 'faith', initialState, reducers: {} });
