import { createSelector, createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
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

/** A custom food whose other fields have not been validated. */
type StoredCustomFood = Pick<CustomFood, 'id'>;

function hasId(value: unknown): boolean {
  return (
    typeof value === 'object' && value !== null && 'id' in value && typeof value.id === 'string'
  );
}

const foodLibraryStateSchema = z.object({
  /** Unbounded, so the selectors validate each food on first use instead of at start-up. */
  customFoods: z.custom<StoredCustomFood[]>(value => Array.isArray(value) && value.every(hasId)),
  favourites: z.array(loggableFoodSchema),
});
type FoodLibraryState = z.infer<typeof foodLibraryStateSchema>;

export const foodLibraryFormat: FileFormat<FoodLibraryState> = { schema: foodLibraryStateSchema };

const initialState: FoodLibraryState = { customFoods: [], favourites: [] };

const parseCustomFood = weakMapMemoize(
  (food: StoredCustomFood) => customFoodSchema.safeParse(food).data,
);

/** Omits an invalid food, which remains in the file. */
const selectValidCustomFoods = createSelector(
  [(state: FoodLibraryState) => state.customFoods],
  foods => foods.flatMap(food => parseCustomFood(food) ?? []),
);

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
    selectCustomFoods: selectValidCustomFoods,
    selectCustomFoodById: (state, id: string | undefined) =>
      selectValidCustomFoods(state).find(food => food.id === id),
    selectCustomFoodByBarcode: (state, barcode: string) => {
      const key = getBarcodeKey(barcode);
      return key === undefined
        ? undefined
        : selectValidCustomFoods(state).find(food => food.barcode === key);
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
