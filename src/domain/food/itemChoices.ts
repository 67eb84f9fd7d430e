import { applyWeight } from '../portion/portionAmount';

import { getOnlyItem, type LoggableFood } from './loggableFood';

/** Returns the single-item foods, each rescaled to `grams` when both weights are known. */
export function listItemChoices(foods: readonly LoggableFood[], grams: number): LoggableFood[] {
  return foods.flatMap(food => {
    const item = getOnlyItem(food);
    return item ? { ...food, items: [applyWeight(item, grams) ?? item] } : [];
  });
}
