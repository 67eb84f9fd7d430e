import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';

import { MealPickerSheet } from '../../components/plan/MealPickerSheet';
import type { MealLocation } from '../../domain/plan/mealChange';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import type { MealPosition } from '../../domain/plan/swapSuggestions';

export interface MealPicker {
  startAdding: (location: MealLocation) => void;
  startSwapping: (meal: PlannedMeal) => void;
  /** Render this element inside the screen. */
  sheet: ReactElement | undefined;
}

export function useMealPicker(): MealPicker {
  const [position, setPosition] = useState<MealPosition>();
  return {
    startAdding: location => setPosition({ ...location, id: nanoid() }),
    startSwapping: setPosition,
    sheet: position && (
      <MealPickerSheet
        position={position}
        onSlotChange={slot => setPosition({ ...position, slot })}
        onClose={() => setPosition(undefined)}
      />
    ),
  };
}
