import { CHILLED_GROCERIES } from './chilled';
import type { Grocery } from './grocery';
import { PACKAGED_GROCERIES } from './packaged';
import { PRODUCE_GROCERIES } from './produce';
import { STAPLE_GROCERIES } from './staples';

const GROCERY_TABLE = {
  ...PRODUCE_GROCERIES,
  ...CHILLED_GROCERIES,
  ...PACKAGED_GROCERIES,
  ...STAPLE_GROCERIES,
};

/** Stored in price overrides and shopping items, so an id is never renamed. */
export type GroceryId = keyof typeof GROCERY_TABLE;

/** A `usdPerKg` that is a plain number is an estimate: the sources list no price, or a lower one. */
export const GROCERIES: Record<GroceryId, Grocery> = GROCERY_TABLE;
export const GROCERY_IDS = Object.keys(GROCERIES) as GroceryId[];
