import { millisecondsInWeek } from 'date-fns/constants';

import type { LocalDate } from '../../domain/common/dates';
import type { WaterEntry } from '../../domain/diary/records';
import type { FoodItem } from '../../domain/food/foodItem';
import { getBottleMl, type Bottle } from '../../domain/products/bottle';
import type { Product } from '../../domain/products/product';
import { buildProductItem } from '../../domain/products/productItem';
import { fetchProduct } from '../../services/products.service';
import { logWater } from '../diary/diaryThunks';
import { selectCustomFoodByBarcode } from '../foodLibrary/foodLibrarySlice';
import type { RootState } from '../rootReducer';
import type { AppThunk, StoreDependencies } from '../storeTypes';

import { readCacheEntry, writeCacheEntry } from './productCache';
import { bottleSizeSaved, selectSavedBottleMl } from './productsSlice';

/** An older cache entry is used and then fetched again, so that label corrections arrive. */
const REFRESH_AGE_MS = millisecondsInWeek;

/** `product` is absent for a food that the user entered. */
export interface ScannedFood {
  barcode: string;
  item: FoodItem;
  product?: Product;
}

export type ScanResult =
  | { kind: 'food'; food: ScannedFood }
  | { kind: 'water'; bottle: Bottle; ml: number | undefined }
  | { kind: 'unknown' };

/** Returns the amount that a scan of `bottle` logs, or undefined when the user must be asked. */
export function selectBottleMl(state: RootState, { barcode, product }: Bottle): number | undefined {
  return selectSavedBottleMl(state, barcode) ?? (product && getBottleMl(product));
}

/** A failure of the cache or of a refresh must not fail a scan that can succeed without it. */
function ignoreError(): undefined {
  return undefined;
}

async function fetchAndCacheProduct(
  dependencies: StoreDependencies,
  barcodeKey: string,
): Promise<Product | undefined> {
  const { clock, functions } = dependencies.services;
  const product = await fetchProduct(functions, barcodeKey);
  if (product) {
    const entry = { product, fetchedAtMs: clock.getNow().getTime() };
    await writeCacheEntry(dependencies, entry).catch(ignoreError);
  }
  return product;
}

async function findProduct(
  dependencies: StoreDependencies,
  barcodeKey: string,
): Promise<Product | undefined> {
  const entry = await readCacheEntry(dependencies, barcodeKey).catch(ignoreError);
  if (!entry) {
    return fetchAndCacheProduct(dependencies, barcodeKey);
  }
  if (dependencies.services.clock.getNow().getTime() - entry.fetchedAtMs > REFRESH_AGE_MS) {
    fetchAndCacheProduct(dependencies, barcodeKey).catch(ignoreError);
  }
  return entry.product;
}

/** The user's own food or bottle size outranks the catalog. Rejects with FunctionError. */
export function resolveBarcode(barcode: string): AppThunk<Promise<ScanResult>> {
  return async (_dispatch, getState, dependencies) => {
    const customFood = selectCustomFoodByBarcode(getState(), barcode);
    if (customFood) {
      return { kind: 'food', food: { barcode, item: customFood.item } };
    }
    const hasSavedSize = selectSavedBottleMl(getState(), barcode) !== undefined;
    const product = hasSavedSize
      ? (await readCacheEntry(dependencies, barcode).catch(ignoreError))?.product
      : await findProduct(dependencies, barcode);
    if (hasSavedSize || product?.isPlainWater) {
      const bottle = { barcode, product };
      return { kind: 'water', bottle, ml: selectBottleMl(getState(), bottle) };
    }
    return product
      ? { kind: 'food', food: { barcode, item: buildProductItem(product), product } }
      : { kind: 'unknown' };
  };
}

/** Logs `ml` and makes it the amount that later scans of `bottle` log. */
export function logNewBottle(
  { barcode }: Bottle,
  ml: number,
  date: LocalDate,
): AppThunk<Promise<WaterEntry>> {
  return dispatch => {
    dispatch(bottleSizeSaved({ barcode, ml }));
    return dispatch(logWater({ date, ml, source: 'scan' }));
  };
}
