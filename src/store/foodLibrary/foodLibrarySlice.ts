import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const foodLibraryStateSchema = z.object({});
type FoodLibraryState = z.infer<typeof foodLibraryStateSchema>;

export const foodLibraryFormat: FileFormat<FoodLibraryState> = { schema: foodLibraryStateSchema };

const initialState: FoodLibraryState = {};

export const foodLibrarySlice = createSlice({ name: 'foodLibrary', initialState, reducers: {} });
