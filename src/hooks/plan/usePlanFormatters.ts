import { formatQuantity } from 'format-quantity';
import { useTranslation } from 'react-i18next';

import { isAllergenId } from '../../domain/allergens/allergen';
import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../../domain/common/dates';
import type { MealSlot } from '../../domain/diary/mealSlot';
import type { MealLocation } from '../../domain/plan/mealChange';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import type { Recipe } from '../../domain/recipes/recipe';
import { useFormatters } from '../useFormatters';

interface PlanFormatters {
  formatWeekRange: (weekStart: LocalDate) => string;
  /** The slot's name for use inside a sentence. */
  formatSlotWord: (slot: MealSlot) => string;
  /** The `slot` and `day` placeholders of a sentence such as "for lunch on Tuesday". */
  formatLocation: (location: MealLocation) => { slot: string; day: string };
  /** "1½" */
  formatServingCount: (servings: number) => string;
  /** "1½ servings" */
  formatServings: (servings: number) => string;
  formatMealTitle: (meal: Pick<PlannedMeal, 'recipeId' | 'note'>, recipe?: Recipe) => string;
  formatAllergy: (allergy: string) => string;
}

function formatServingCount(servings: number): string {
  return formatQuantity(servings, { vulgarFractions: true }) ?? '';
}

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate } = useFormatters();
  const formatSlotWord = (slot: MealSlot): string => t(`common:slots.${slot}`).toLowerCase();
  return {
    formatWeekRange: weekStart =>
      t('week.range', {
        start: formatDate(weekStart, 'monthDay'),
        end: formatDate(addLocalDays(weekStart, DAYS_PER_WEEK - 1), 'monthDay'),
      }),
    formatSlotWord,
    formatLocation: ({ slot, date }) => ({
      slot: formatSlotWord(slot),
      day: formatDate(date, 'weekday'),
    }),
    formatServingCount,
    // A fraction of one serving takes the singular form.
    formatServings: servings =>
      t('recipe.servings', { amount: formatServingCount(servings), count: Math.ceil(servings) }),
    formatMealTitle: ({ recipeId, note = '' }, recipe) =>
      recipeId === undefined ? note : (recipe?.title ?? t('meal.deletedRecipe')),
    formatAllergy: allergy => (isAllergenId(allergy) ? t(`common:allergens.${allergy}`) : allergy),
  };
}
