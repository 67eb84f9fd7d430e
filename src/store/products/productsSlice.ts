import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { barcodeKeySchema } from '../../domain/barcode/barcode';
import type { FileFormat } from '../../storage/fileFormat';

export const MAX_BOTTLE_SIZE_COUNT = 200;

const bottleSizeSchema = z.object({ barcode: barcodeKeySchema, ml: z.int().positive() });
type BottleSize = z.infer<typeof bottleSizeSchema>;

const productsStateSchema = z.object({
  /** The amount that the user chose to log for each water barcode, most recently chosen first. */
  bottleSizes: z.array(bottleSizeSchema),
});
type ProductsState = z.infer<typeof productsStateSchema>;

export const productsFormat: FileFormat<ProductsState> = { schema: productsStateSchema };

const initialState: ProductsState = { bottleSizes: [] };

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {
    bottleSizeSaved(state, { payload: size }: PayloadAction<BottleSize>) {
      const otherSizes = state.bottleSizes.filter(({ barcode }) => barcode !== size.barcode);
      state.bottleSizes = [size, ...otherSizes].slice(0, MAX_BOTTLE_SIZE_COUNT);
    },
    bottleSizeRemoved(state, { payload: barcodeKey }: PayloadAction<string>) {
      state.bottleSizes = state.bottleSizes.filter(({ barcode }) => barcode !== barcodeKey);
    },
  },
  selectors: {
    selectSavedBottleMl: (state, barcodeKey: string) =>
      state.bottleSizes.find(({ barcode }) => barcode === barcodeKey)?.ml,
  },
});

export const { bottleSizeSaved, bottleSizeRemoved } = productsSlice.actions;
export const { selectSavedBottleMl } = productsSlice.selectors;
