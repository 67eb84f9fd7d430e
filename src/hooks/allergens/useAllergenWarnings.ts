import { useMemo } from 'react';

import {
  findAllergenWarnings,
  type AllergenWarning,
} from '../../domain/allergens/allergenWarnings';
import type { FoodItem } from '../../domain/food/foodItem';
import { selectAllergyProfiles } from '../../store/allergens/allergenSelectors';
import { useAppSelector } from '../useAppStore';

/** Checks `items` against the current allergies of the user and the household. */
export function useAllergenWarnings(items: readonly FoodItem[]): AllergenWarning[] {
  const people = useAppSelector(selectAllergyProfiles);
  return useMemo(() => findAllergenWarnings(items, people), [items, people]);
}
