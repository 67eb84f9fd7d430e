import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PlannedMealDetail } from '../../components/plan/PlannedMealDetail';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRouteParams } from '../../hooks/useNavigator';
import { selectPlannedMeal } from '../../store/plan/planSlice';

export function PlannedMealScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { mealId } = useRouteParams<'PlannedMeal'>();
  const meal = useAppSelector(state => selectPlannedMeal(state, mealId));
  return meal ? (
    <PlannedMealDetail meal={meal} />
  ) : (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <EmptyState
        illustration="spiral-calendar"
        title={t('meal.missingTitle')}
        message={t('meal.missingMessage')}
      />
    </ScrollScreen>
  );
}
