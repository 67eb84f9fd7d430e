import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekStart } from '../../domain/common/dates';
import { getDefaultSlot } from '../../domain/plan/plannedMeal';
import type { TemplateMeal } from '../../domain/plan/prepTemplate';
import type { RecipeChoiceRequest } from '../../hooks/recipes/useRecipeChoices';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/device/deviceSlice';
import { selectPlanContext } from '../../store/plan/planContextSelectors';
import { MealSlotControl } from '../diary/MealSlotControl';
import { RecipePickerSheet } from '../recipes/RecipePickerSheet';

interface TemplateMealPickerProps {
  meals: readonly TemplateMeal[];
  onSelect: (meal: TemplateMeal) => void;
  onClose: () => void;
}

export function TemplateMealPicker({
  meals,
  onSelect,
  onClose,
}: TemplateMealPickerProps): ReactElement {
  const { t } = useTranslation('plan');
  const date = useAppSelector(selectToday);
  const context = useAppSelector(state => selectPlanContext(state, getWeekStart(date)));
  const [slot, setSlot] = useState(getDefaultSlot(meals));
  // A template has no date, so its recipes are ranked as one day without a fast.
  const request = useMemo(
    (): RecipeChoiceRequest => ({
      position: { id: String(meals.length), date, slot },
      meals: meals.map((meal, index) => ({ ...meal, id: String(index), date, source: 'user' })),
      context: { ...context, fastExclusions: {} },
    }),
    [meals, date, slot, context],
  );
  return (
    <RecipePickerSheet
      title={t('actions.addMeal')}
      request={request}
      header={<MealSlotControl slot={slot} onChange={setSlot} />}
      onSelect={({ planRecipe, servings }) =>
        onSelect({ slot, recipeId: planRecipe.recipe.id, servings })
      }
      onClose={onClose}
    />
  );
}
