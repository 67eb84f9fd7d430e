import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getBarcodeKey } from '../../domain/barcode/barcode';
import { upsertById } from '../../domain/common/arrays';
import { customFoodSchema, type CustomFood } from '../../domain/food/customFood';
import {
  excludeFoods,
  getFoodKey,
  loggableFoodSchema,
  type LoggableFood,
} from '../../domain/food/loggableFood';
import type { FileFormat } from '../../storage/fileFormat';

const foodLibraryStateSchema = z.object({
  customFoods: z.array(customFoodSchema),
  favourites: z.array(loggableFoodSchema),
});
type FoodLibraryState = z.infer<typeof foodLibraryStateSchema>;

export const foodLibraryFormat: FileFormat<FoodLibraryState> = { schema: foodLibraryStateSchema };

const initialState: FoodLibraryState = { customFoods: [], favourites: [] };

export const foodLibrarySlice = createSlice({
  name: 'foodLibrary',
  initialState,
  reducers: {
    customFoodSaved(state, action: PayloadAction<CustomFood>) {
      state.customFoods = upsertById(state.customFoods, action.payload);
    },
    customFoodRemoved(state, action: PayloadAction<string>) {
      state.customFoods = state.customFoods.filter(food => food.id !== action.payload);
    },
    favouriteAdded(state, { payload: food }: PayloadAction<LoggableFood>) {
      state.favourites = [food, ...excludeFoods(state.favourites, [food])];
    },
    favouriteRemoved(state, { payload: food }: PayloadAction<LoggableFood>) {
      state.favourites = excludeFoods(state.favourites, [food]);
    },
  },
  selectors: {
    selectCustomFoods: state => state.customFoods,
    selectCustomFoodById: (state, id: string | undefined) =>
      state.customFoods.find(food => food.id === id),
    selectCustomFoodByBarcode: (state, barcode: string) => {
      const key = getBarcodeKey(barcode);
      return key === undefined ? undefined : state.customFoods.find(food => food.barcode === key);
    },
    selectStoredFavourites: state => state.favourites,
    selectIsFavourite: (state, food: LoggableFood) =>
      state.favourites.map(getFoodKey).includes(getFoodKey(food)),
  },
});

export const { customFoodSaved, customFoodRemoved, favouriteAdded, favouriteRemoved } =
  foodLibrarySlice.actions;
export const {
  selectCustomFoods,
  selectCustomFoodById,
  selectCustomFoodByBarcode,
  selectStoredFavourites,
  selectIsFavourite,
} = foodLibrarySlice.selectors;
