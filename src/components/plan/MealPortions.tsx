import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listPortions } from '../../domain/household/portions';
import { isMealEditable, type PlannedMeal } from '../../domain/plan/plannedMeal';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/device/deviceSlice';
import { selectPortionFactors } from '../../store/household/householdSelectors';
import { selectHouseholdMembers } from '../../store/household/householdSlice';
import { saveMeals } from '../../store/plan/planThunks';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ServingsStepper } from '../recipes/ServingsStepper';

/** Each person's servings of `meal`. The others' are derived from the user's. */
export function MealPortions({ meal }: { meal: PlannedMeal }): ReactElement {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const showChangeToast = useChangeToast();
  const { formatServings } = usePlanFormatters();
  const members = useAppSelector(selectHouseholdMembers);
  const isEditable = useAppSelector(state => isMealEditable(meal, selectToday(state)));
  const otherPortions = listPortions(meal.servings, useAppSelector(selectPortionFactors)).slice(1);
  const unnamedCount = otherPortions.length - members.length;

  function changeServings(servings: number): void {
    showChangeToast(dispatch(saveMeals([{ ...meal, servings, source: 'user' }])));
  }

  return (
    <Section
      title={t('recipe.portions')}
      detail={otherPortions.length > 0 ? t('recipe.portionsHint') : undefined}
    >
      <ListCard>
        <ListRow
          title={t('recipe.yourPortion')}
          subtitle={formatServings(meal.servings)}
          trailing={
            isEditable && (
              <ServingsStepper
                label={t('recipe.portionLabel')}
                value={meal.servings}
                onChange={changeServings}
              />
            )
          }
        />
        {/* Unnamed adults have equal portions, so they share the last row. */}
        {otherPortions.slice(0, members.length + 1).map((servings, index) => (
          <ListRow
            key={index}
            title={members[index]?.name ?? t('recipe.otherAdults', { count: unnamedCount })}
            value={formatServings(servings)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
