import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { upsertById } from '../../domain/common/arrays';
import { getWeekStart } from '../../domain/common/dates';
import { getFirstRetainedDate } from '../../domain/plan/planDates';
import { priceOverrideSchema, type PriceOverride } from '../../domain/shopping/prices';
import {
  isItemObtained,
  shoppingItemSchema,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem';
import type { FileFormat } from '../../storage/fileFormat';
import { pastWeeksPruned } from '../plan/planSlice';

const shoppingStateSchema = z.object({
  /** The user's own items and the planned items that the user has marked. */
  items: z.array(shoppingItemSchema),
  priceOverrides: z.array(priceOverrideSchema),
});
type ShoppingState = z.infer<typeof shoppingStateSchema>;

export const shoppingFormat: FileFormat<ShoppingState> = { schema: shoppingStateSchema };

const initialState: ShoppingState = { items: [], priceOverrides: [] };

export const shoppingSlice = createSlice({
  name: 'shopping',
  initialState,
  reducers: {
    itemSaved(state, action: PayloadAction<ShoppingItem>) {
      state.items = upsertById(state.items, action.payload);
    },
    itemRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
    },
    priceOverrideSaved(state, action: PayloadAction<PriceOverride>) {
      state.priceOverrides = upsertById(state.priceOverrides, action.payload);
    },
    priceOverrideRemoved(state, action: PayloadAction<string>) {
      state.priceOverrides = state.priceOverrides.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers(builder) {
    // The user's own items that are still to be bought move to the current week.
    builder.addCase(pastWeeksPruned, (state, { payload: { today } }) => {
      const currentWeekStart = getWeekStart(today);
      for (const item of state.items) {
        if (item.source === 'user' && item.weekStart < currentWeekStart && !isItemObtained(item)) {
          item.weekStart = currentWeekStart;
        }
      }
      const firstDate = getFirstRetainedDate(today);
      if (state.items.some(item => item.weekStart < firstDate)) {
        state.items = state.items.filter(item => item.weekStart >= firstDate);
      }
    });
  },
  selectors: {
    selectSavedItems: state => state.items,
    selectPriceOverrides: state => state.priceOverrides,
  },
});

export const { itemSaved, itemRemoved, priceOverrideSaved, priceOverrideRemoved } =
  shoppingSlice.actions;
export const { selectSavedItems, selectPriceOverrides } = shoppingSlice.selectors;
