import { useTranslation } from 'react-i18next';

import { invertMealChange, type MealChange } from '../../domain/plan/mealChange';
import { mealsChanged } from '../../store/plan/planSlice';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

/**
 * Returns a function that reports the result of a MealThunk: `message` with Undo, or the refusal.
 * Without `message` it hides the current toast, whose Undo would discard the newer change.
 */
export function useChangeToast(): (change: MealChange | undefined, message?: string) => void {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const { showToast, hideToast } = useToast();
  return (change, message) => {
    if (!change) {
      showToast({ message: t('pastDate') });
    } else if (message === undefined) {
      hideToast();
    } else {
      showToast({ message, onUndo: () => dispatch(mealsChanged(invertMealChange(change))) });
    }
  };
}
