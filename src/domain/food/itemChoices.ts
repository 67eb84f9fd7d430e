import { applyWeight } from '../portion/portionAmount';

import { convertItem, getOnlyItem, type LoggableFood } from './loggableFood';

/** Returns the single-item foods, each rescaled to `grams` when both weights are known. */
export function listItemChoices(foods: readonly LoggableFood[], grams: number): LoggableFood[] {
  return foods
    .flatMap(food => getOnlyItem(food) ?? [])
    .map(item => convertItem(applyWeight(item, grams) ?? item));
}
