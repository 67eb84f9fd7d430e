import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { countHouseholdServings } from '../../domain/household/portions';
import {
  countServingsToCook,
  findLeftoverSource,
  listLeftoverMeals,
  type PlannedMeal,
} from '../../domain/plan/plannedMeal';
import { listViolatedRestrictions } from '../../domain/plan/restrictions';
import { selectPlanContext, selectPlanPeriod } from '../../store/plan/planContextSelectors';
import { useShoppingText } from '../shopping/useShoppingText';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

import { usePlanFormatters } from './usePlanFormatters';

/** Returns the week's remaining days, their meals and the shopping list as plain text. */
export function usePlanText(weekStart: LocalDate): { title: string; text: string } {
  const { t } = useTranslation(['plan', 'common']);
  const { formatDate, formatKcal } = useFormatters();
  const { formatAllergy, formatLocation, formatMealTitle, formatServings, formatWeekRange } =
    usePlanFormatters();
  const { dates, meals } = useAppSelector(state => selectPlanPeriod(state, weekStart));
  const context = useAppSelector(state => selectPlanContext(state, weekStart));
  const shoppingText = useShoppingText(weekStart).text;
  const { portionFactors } = context;

  function formatPreparation(meal: PlannedMeal): string {
    if (findLeftoverSource(meal, meals)) {
      return t('meal.leftovers').toLowerCase();
    }
    const servings = formatServings(countServingsToCook(meal, meals, portionFactors));
    return t('email.servings', { servings });
  }

  function formatLeftovers(leftoverMeal: PlannedMeal): string {
    const servings = formatServings(countHouseholdServings(leftoverMeal.servings, portionFactors));
    return t('recipe.cookExtra', { ...formatLocation(leftoverMeal), servings });
  }

  function formatMeal(meal: PlannedMeal): string {
    const planRecipe = context.recipes.get(meal.recipeId ?? '');
    const heading = `${t(`common:slots.${meal.slot}`)}: ${formatMealTitle(meal, planRecipe?.recipe)}`;
    if (!planRecipe) {
      return heading;
    }
    const allergens = listViolatedRestrictions(planRecipe, meal.date, context)
      .filter(({ kind }) => kind === 'allergy')
      .map(({ value }) => formatAllergy(value))
      .join(', ');
    const lines = [
      `${heading} (${formatKcal(planRecipe.kcal * meal.servings)}, ${formatPreparation(meal)})`,
      allergens && t('email.allergens', { allergens }),
      ...listLeftoverMeals(meal, meals).map(formatLeftovers),
      meal.note && t('email.note', { note: meal.note }),
    ];
    return lines.filter(Boolean).join('\n  ');
  }

  function formatDay(date: LocalDate): string {
    const mealTexts = meals.filter(meal => meal.date === date).map(formatMeal);
    return `${formatDate(date, 'full')}\n${mealTexts.join('\n') || t('email.emptyDay')}`;
  }

  const title = t('email.subject', { range: formatWeekRange(weekStart) });
  const paragraphs = [
    title,
    portionFactors.length > 1 && t('email.introduction', { count: portionFactors.length }),
    ...dates.map(formatDay),
    shoppingText,
    t('email.signature'),
  ];
  return { title, text: paragraphs.filter(Boolean).join('\n\n') };
}
