import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const shoppingStateSchema = z.object({});
type ShoppingState = z.infer<typeof shoppingStateSchema>;

export const shoppingFormat: FileFormat<ShoppingState> = { schema: shoppingStateSchema };

const initialState: ShoppingState = {};

export const shoppingSlice = createSlice({ name: 'shopping', initialState, reducers: {} });
