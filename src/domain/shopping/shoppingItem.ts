import { z } from 'zod';

import { AISLES } from '../../data/groceries/grocery';
import { localDateSchema, type LocalDate } from '../common/dates';

export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_ITEM_QUANTITY_LENGTH = 30;

export const shoppingItemSchema = z.object({
  /** For a planned grocery, the same for as long as the week's plan needs it. */
  id: z.string(),
  weekStart: localDateSchema,
  name: z.string(),
  /** What to buy, for example "2 cans (15 oz)"; may be empty. */
  quantity: z.string(),
  /** For a planned item, a number that orders its quantities whatever their display units. */
  magnitude: z.number().nonnegative().optional(),
  aisle: z.enum(AISLES).catch('other'),
  /** In minor units; absent when the price is unknown, which differs from 0. */
  estCost: z.int().nonnegative().optional(),
  checked: z.boolean(),
  /** True when the household already has the item, so the total omits it. */
  isInStock: z.boolean(),
  source: z.enum(['plan', 'user']),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

export function isItemObtained({ checked, isInStock }: ShoppingItem): boolean {
  return checked || isInStock;
}

/** Returns the initial values of an item that the user adds. */
export function buildEmptyItem(id: string, weekStart: LocalDate): ShoppingItem {
  return {
    id,
    weekStart,
    name: '',
    quantity: '',
    aisle: 'other',
    checked: false,
    isInStock: false,
    source: 'user',
  };
}
