import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekStart } from '../../domain/common/dates';
import type { MealSlot } from '../../domain/diary/mealSlot';
import type { MealPosition, SwapSuggestion } from '../../domain/plan/swapSuggestions';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectBudgetSummary,
  selectPlanContext,
  selectWeekMeals,
} from '../../store/plan/planContextSelectors';
import { selectPlannedMeal } from '../../store/plan/planSlice';
import { assignRecipe } from '../../store/plan/planThunks';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { MealSlotControl } from '../diary/MealSlotControl';
import { RecipePickerSheet } from '../recipes/RecipePickerSheet';

import { NoteSheet } from './NoteSheet';

interface MealPickerSheetProps {
  position: MealPosition;
  onSlotChange: (slot: MealSlot) => void;
  onClose: () => void;
}

/** Puts a recipe or a note at `position`, as a new meal or instead of the one that has its id. */
export function MealPickerSheet({
  position,
  onSlotChange,
  onClose,
}: MealPickerSheetProps): ReactElement {
  const { id, date, slot } = position;
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const showChangeToast = useChangeToast();
  const { formatDate } = useFormatters();
  const { formatSlotWord } = usePlanFormatters();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const weekStart = getWeekStart(date);
  const meals = useAppSelector(state => selectWeekMeals(state, weekStart));
  const context = useAppSelector(state => selectPlanContext(state, weekStart));
  const { budget, cost } = useAppSelector(state => selectBudgetSummary(state, weekStart));
  const replacedMeal = useAppSelector(state => selectPlannedMeal(state, id));

  function planChoice(choice: SwapSuggestion): void {
    const message = t('meal.added', { name: choice.planRecipe.recipe.title });
    showChangeToast(dispatch(assignRecipe(choice, position)), message);
    onClose();
  }

  return (
    <RecipePickerSheet
      title={
        replacedMeal
          ? t('picker.swapTitle', { slot: formatSlotWord(slot) })
          : t('picker.addTitle', { day: formatDate(date, 'weekday') })
      }
      request={{ position, meals, context, remainingBudget: budget - cost }}
      date={date}
      header={
        <Column gap="sm">
          {!replacedMeal && <MealSlotControl slot={slot} onChange={onSlotChange} />}
          <Button
            variant="outline"
            size="small"
            icon="note-edit-outline"
            label={t('picker.writeNote')}
            onPress={() => setIsWritingNote(true)}
          />
        </Column>
      }
      onSelect={planChoice}
      onClose={onClose}
    >
      {isWritingNote && (
        <NoteSheet
          meal={{ id, date, slot, servings: 1, source: 'user', note: replacedMeal?.note }}
          onSaved={onClose}
          onClose={() => setIsWritingNote(false)}
        />
      )}
    </RecipePickerSheet>
  );
}
