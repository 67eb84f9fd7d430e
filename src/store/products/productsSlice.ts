import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const productsStateSchema = z.object({});
type ProductsState = z.infer<typeof productsStateSchema>;

export const productsFormat: FileFormat<ProductsState> = { schema: productsStateSchema };

const initialState: ProductsState = {};

export const productsSlice = createSlice({ name: 'products', initialState, reducers: {} });
