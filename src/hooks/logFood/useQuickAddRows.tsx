import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FoodRow } from '../../components/food/FoodRow';
import { FoodDetailSheet } from '../../components/logFood/FoodDetailSheet';
import { QuickAddButton } from '../../components/logFood/QuickAddButton';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { getFoodKey, type LoggableFood } from '../../domain/food/loggableFood';
import { useQuickLog } from '../allergens/useQuickLog';

interface QuickAddRows {
  renderFood: (food: LoggableFood) => ReactElement;
  /** Render this element outside the list, which unmounts rows that move or scroll away. */
  dialogs: ReactElement;
}

/** Provides rows whose plus button logs the food at once, and whose text opens its portion. */
export function useQuickAddRows(target: Required<LogTarget>): QuickAddRows {
  const { quickLog, allergenDialog } = useQuickLog();
  const [selectedFood, setSelectedFood] = useState<LoggableFood>();

  function selectFood(food: LoggableFood): void {
    Keyboard.dismiss();
    setSelectedFood(food);
  }

  return {
    renderFood: food => (
      <FoodRow
        key={getFoodKey(food)}
        food={food}
        date={target.date}
        onPress={() => selectFood(food)}
        trailing={
          <QuickAddButton
            food={food}
            target={target}
            onPress={() => quickLog({ ...food, ...target })}
          />
        }
      />
    ),
    dialogs: (
      <>
        {selectedFood && (
          <FoodDetailSheet
            food={selectedFood}
            target={target}
            onClose={() => setSelectedFood(undefined)}
          />
        )}
        {allergenDialog}
      </>
    ),
  };
}
