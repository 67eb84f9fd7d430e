import { useMemo, useState } from 'react';

import type { MealSlot } from '../../domain/diary/mealSlot';
import type { FoodItem } from '../../domain/food/foodItem';
import type { LoggableFood } from '../../domain/food/loggableFood';
import type { BarcodeRouteParams } from '../../navigation/routes/barcodeRoutes';
import { useAllergenCheck, type AllergenCheck } from '../allergens/useAllergenCheck';
import { useLogWithUndo } from '../allergens/useLogWithUndo';
import { useMealSlot } from '../food/useMealSlot';
import { useNavigator } from '../useNavigator';

interface ScannedFoodState {
  /** The food at the last valid amount. */
  food: LoggableFood;
  slot: MealSlot;
  allergenCheck: AllergenCheck;
  canSave: boolean;
  setSlot: (slot: MealSlot) => void;
  changePortion: (item: FoodItem | undefined) => void;
  saveEntry: () => Promise<void>;
}

export function useScannedFood(params: BarcodeRouteParams['ScannedProduct']): ScannedFoodState {
  const navigator = useNavigator();
  const logWithUndo = useLogWithUndo();
  const [slot, setSlot] = useMealSlot(params.slot);
  const [item, setItem] = useState(params.item);
  const [isAmountValid, setIsAmountValid] = useState(true);
  const allergenCheck = useAllergenCheck(useMemo(() => [params.item], [params.item]));
  const { barcode, date } = params;
  const food: LoggableFood = { name: item.name, source: 'barcode', items: [item], barcode };

  return {
    food,
    slot,
    allergenCheck,
    canSave: isAmountValid && !allergenCheck.isBlocking,
    setSlot,
    changePortion(nextItem) {
      setIsAmountValid(nextItem !== undefined);
      setItem(nextItem ?? item);
    },
    async saveEntry() {
      await logWithUndo({ ...food, date, slot });
      navigator.popToTop();
    },
  };
}
