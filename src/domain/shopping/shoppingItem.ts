import { z } from 'zod';

import { AISLES } from '../../data/groceries/grocery';
import { localDateSchema } from '../common/dates';

export const shoppingItemSchema = z.object({
  /** For a planned grocery, the same for as long as the week's plan needs it. */
  id: z.string(),
  weekStart: localDateSchema,
  name: z.string(),
  /** What to buy, for example "2 cans (15 oz)"; may be empty. */
  quantity: z.string(),
  aisle: z.enum(AISLES).catch('other'),
  /** In minor units; absent when the price is unknown, which differs from 0. */
  estCost: z.int().nonnegative().optional(),
  checked: z.boolean(),
  /** True when the household already has the item, so the total omits it. */
  isInStock: z.boolean(),
  source: z.enum(['plan', 'user']),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
