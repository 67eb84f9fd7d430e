import { useState } from 'react';

import { getMealSlotAtHour, type MealSlot } from '../../domain/diary/mealSlot';
import { useServices } from '../useServices';

/** Without `initialSlot`, the hour at mount selects the slot. */
export function useMealSlot(initialSlot?: MealSlot): [MealSlot, (slot: MealSlot) => void] {
  const { clock } = useServices();
  return useState(() => initialSlot ?? getMealSlotAtHour(clock.getNow().getHours()));
}
