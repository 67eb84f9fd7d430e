import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectToday } from '../../store/device/deviceSlice';
import { selectDayMeals } from '../../store/plan/mealSelectors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { LogMealButton } from './LogMealButton';
import { PlannedMealRow } from './PlannedMealRow';

export function PlannedMealList({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('plan');
  const navigator = useNavigator();
  const meals = useAppSelector(state => selectDayMeals(state, date));
  const isToday = useAppSelector(state => selectToday(state) === date);
  const title = t(isToday ? 'list.todayTitle' : 'list.title');

  if (meals.length === 0) {
    return (
      <Section title={title}>
        <Card>
          <EmptyState
            isCompact
            illustration="pot-of-food"
            tint="warning"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          >
            <Button
              variant="secondary"
              size="small"
              icon="calendar-month"
              label={t('list.start')}
              onPress={() => navigator.navigate('Plan', { date })}
            />
          </EmptyState>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{
        label: t('list.open'),
        onPress: () => navigator.navigate('Plan', { date, view: 'day' }),
      }}
    >
      <ListCard>
        {meals.map(meal => (
          <PlannedMealRow key={meal.id} meal={meal} action={<LogMealButton meal={meal} />} />
        ))}
      </ListCard>
    </Section>
  );
}
