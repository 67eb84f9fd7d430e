import { nanoid } from '@reduxjs/toolkit';

import { buildCustomFood, findReplacedFood, type CustomFood } from '../../domain/food/customFood';
import type { FoodItem } from '../../domain/food/foodItem';
import type { AppThunk } from '../storeTypes';

import { customFoodSaved, selectCustomFoods } from './foodLibrarySlice';

/** Adds `item` to the custom foods, unless findReplacedFood finds one for it to replace. */
export function addCustomFood(item: FoodItem, barcode?: string): AppThunk<CustomFood> {
  return (dispatch, getState) => {
    const id = findReplacedFood(selectCustomFoods(getState()), item, barcode)?.id ?? nanoid();
    return dispatch(customFoodSaved(buildCustomFood(id, item, barcode))).payload;
  };
}
