import { useTranslation } from 'react-i18next';

import { isAllergenId } from '../../domain/allergens/allergen';
import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../../domain/common/dates';
import type { MealSlot } from '../../domain/diary/mealSlot';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import { formatKitchenFraction } from '../../domain/portion/measureText';
import type { Recipe } from '../../domain/recipes/recipe';
import { usePortionText } from '../food/usePortionText';
import { useFormatters } from '../useFormatters';

interface PlanFormatters {
  formatWeekRange: (weekStart: LocalDate) => string;
  /** The slot's name for use inside a sentence. */
  formatSlotWord: (slot: MealSlot) => string;
  /** "1½" */
  formatServingCount: (servings: number) => string;
  /** "1½ servings" */
  formatServings: (servings: number) => string;
  formatMealTitle: (meal: Pick<PlannedMeal, 'recipeId' | 'note'>, recipe?: Recipe) => string;
  formatAllergy: (allergy: string) => string;
}

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate, formatNumber } = useFormatters();
  const formatPortion = usePortionText();
  return {
    formatWeekRange: weekStart =>
      t('week.range', {
        start: formatDate(weekStart, 'monthDay'),
        end: formatDate(addLocalDays(weekStart, DAYS_PER_WEEK - 1), 'monthDay'),
      }),
    formatSlotWord: slot => t(`common:slots.${slot}`).toLowerCase(),
    formatServingCount: servings => formatKitchenFraction(servings) ?? formatNumber(servings, 2),
    formatServings: quantity =>
      formatPortion({ grams: 0, portion: { quantity, label: 'serving' } }),
    formatMealTitle: ({ recipeId, note = '' }, recipe) =>
      recipeId === undefined ? note : (recipe?.title ?? t('meal.deletedRecipe')),
    formatAllergy: allergy => (isAllergenId(allergy) ? t(`common:allergens.${allergy}`) : allergy),
  };
}
