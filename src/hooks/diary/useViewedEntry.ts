import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { selectFoodEntry } from '../../store/diary/diarySelectors';
import { useAppSelector } from '../useAppStore';
import { useRouteParams } from '../useNavigator';

/**
 * Returns the entry of the EntryDetail route. An entry that the screen moved or deleted remains
 * available during the exit transition.
 */
export function useViewedEntry(): FoodEntry | undefined {
  const { date, entryId } = useRouteParams<'EntryDetail'>();
  const storedEntry = useAppSelector(state => selectFoodEntry(state, date, entryId));
  const [initialEntry] = useState(storedEntry);
  const isFocused = useIsFocused();
  return isFocused ? storedEntry : (storedEntry ?? initialEntry);
}
