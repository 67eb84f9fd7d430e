import { useMemo } from 'react';

import type { LocalDate } from '../../domain/common/dates';
import { findExcludedCategories } from '../../domain/diets/foodCategories';
import type { FoodCategory } from '../../domain/food/foodCategory';
import type { FoodItem } from '../../domain/food/foodItem';
import { selectFastExclusions } from '../../store/fasts/fastSelectors';
import { useAppSelector } from '../useAppStore';

export interface DatedItems {
  items: readonly FoodItem[];
  date: LocalDate;
}

/** Returns the categories of `items` that a fast excludes on `date`. */
export function useFastConflicts({ items, date }: DatedItems): FoodCategory[] {
  const exclusions = useAppSelector(state => selectFastExclusions(state, date));
  return useMemo(() => findExcludedCategories(items, exclusions), [items, exclusions]);
}
