import type { ReactElement } from 'react';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { useAllergenCheck, type AllergenCheck } from '../allergens/useAllergenCheck';
import { useLogWithUndo } from '../allergens/useLogWithUndo';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNavigator } from '../useNavigator';

import type { TypedMeal } from './useTypedMeal';

interface MealSubmission {
  allergenCheck: AllergenCheck;
  canSubmit: boolean;
  /** Logs the meal and closes the sheet. Has no effect unless `canSubmit`. */
  submitMeal: () => void;
  discardDialog: ReactElement | undefined;
}

export function useMealSubmission(meal: TypedMeal, target: Required<LogTarget>): MealSubmission {
  const navigator = useNavigator();
  const logWithUndo = useLogWithUndo();
  const allergenCheck = useAllergenCheck(meal.items);
  const { discardDialog, disableGuard } = useDiscardGuard(meal.parts.length > 1);
  const canSubmit =
    meal.items.length > 0 && meal.unresolvedCount === 0 && !allergenCheck.isBlocking;

  async function logMeal(): Promise<void> {
    await logWithUndo({ ...target, source: 'manual', items: meal.items });
    disableGuard();
    navigator.goBack();
  }

  const submitMeal = useAsyncAction(canSubmit ? logMeal : undefined);
  return { allergenCheck, canSubmit, submitMeal, discardDialog };
}
