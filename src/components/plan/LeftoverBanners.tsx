import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countHouseholdServings } from '../../domain/household/portions';
import {
  findLeftoverSource,
  listLeftoverMeals,
  type PlannedMeal,
} from '../../domain/plan/plannedMeal';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPortionFactors } from '../../store/household/householdSelectors';
import { selectPlannedMeals } from '../../store/plan/planSlice';
import { Banner } from '../common/Banner';

/** States when `meal` is cooked, or how much of it to keep for a later meal. */
export function LeftoverBanners({ meal }: { meal: PlannedMeal }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatLocation, formatServings } = usePlanFormatters();
  const meals = useAppSelector(selectPlannedMeals);
  const portionFactors = useAppSelector(selectPortionFactors);
  const source = findLeftoverSource(meal, meals);

  return (
    <>
      {source && (
        <Banner
          tint="water"
          icon="fridge-outline"
          title={t('meal.leftovers')}
          message={t('recipe.cookedEarlier', formatLocation(source))}
        />
      )}
      {listLeftoverMeals(meal, meals).map(leftoverMeal => (
        <Banner
          key={leftoverMeal.id}
          tint="water"
          icon="fridge-outline"
          title={t('recipe.cookExtraTitle')}
          message={t('recipe.cookExtra', {
            ...formatLocation(leftoverMeal),
            servings: formatServings(countHouseholdServings(leftoverMeal.servings, portionFactors)),
          })}
        />
      ))}
    </>
  );
}
