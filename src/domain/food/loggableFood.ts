import { z } from 'zod';

import { foodItemSchema, joinItemNames, type FoodItem } from './foodItem';

/** A food or a whole meal with its amount: an entry that lacks only a date and a slot. */
export const loggableFoodSchema = z.object({
  name: z.string(),
  source: z.enum(['barcode', 'manual', 'recipe']),
  items: z.array(foodItemSchema).min(1),
  barcode: z.string().optional(),
});
export type LoggableFood = z.infer<typeof loggableFoodSchema>;

/** Identifies the food of `item` regardless of its amount. */
export function getItemKey(item: FoodItem, barcode?: string): string {
  return item.foodId ?? `${item.nutrientSource}:${barcode ?? item.name.toLowerCase()}`;
}

/** Identifies `food` regardless of the amounts and the order of its items. */
export function getFoodKey({ items, barcode }: Pick<LoggableFood, 'items' | 'barcode'>): string {
  return items
    .map(item => getItemKey(item, barcode))
    .sort()
    .join('|');
}

/** Returns undefined for a meal of several items. */
export function getOnlyItem({ items }: LoggableFood): FoodItem | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function excludeFoods(
  foods: readonly LoggableFood[],
  excludedFoods: readonly LoggableFood[],
): LoggableFood[] {
  const excludedKeys = new Set(excludedFoods.map(getFoodKey));
  return foods.filter(food => !excludedKeys.has(getFoodKey(food)));
}

export function convertItem(item: FoodItem): LoggableFood {
  return { name: item.name, source: 'manual', items: [item] };
}

/** A name that lists the items follows the change; any other name is kept. */
export function replaceFoodItems(food: LoggableFood, items: FoodItem[]): LoggableFood {
  const name = food.name === joinItemNames(food.items) ? joinItemNames(items) : food.name;
  return { ...food, name, items };
}
