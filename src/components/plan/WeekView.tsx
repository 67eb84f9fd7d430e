import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MealPicker } from '../../hooks/plan/useMealPicker';
import { usePlanSelection } from '../../hooks/plan/usePlanSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlanPeriod } from '../../store/plan/planContextSelectors';
import { Banner } from '../common/Banner';

import { DaySection } from './DaySection';
import { PlanActions } from './PlanActions';
import { WeekGrid } from './WeekGrid';

export function WeekView({ picker }: { picker: MealPicker }): ReactElement {
  const { t } = useTranslation('plan');
  const { weekStart } = usePlanSelection();
  const { dates, meals } = useAppSelector(state => selectPlanPeriod(state, weekStart));
  const plannedDates = dates.filter(date => meals.some(meal => meal.date === date));
  return (
    <>
      <WeekGrid onAdd={picker.startAdding} />
      {plannedDates.length === 0 && (
        <Banner
          tint="action"
          icon="sprout"
          title={t('week.emptyTitle')}
          message={t('week.emptyMessage')}
        />
      )}
      <PlanActions onAdd={picker.startAdding} />
      {plannedDates.map(date => (
        <DaySection key={date} date={date} picker={picker} />
      ))}
    </>
  );
}
