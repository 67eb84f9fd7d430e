import { shallowEqual } from 'react-redux';

import type { LocalDate } from '../../domain/common/dates';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { MealSlot } from '../../domain/diary/mealSlot';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { useAppSelector } from '../useAppStore';

export function useMealEntries(date: LocalDate, slot: MealSlot): FoodEntry[] {
  return useAppSelector(
    state => selectFoodEntries(state, date).filter(entry => entry.slot === slot),
    shallowEqual,
  );
}
