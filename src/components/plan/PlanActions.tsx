import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MealLocation } from '../../domain/plan/mealChange';
import { getDefaultSlot } from '../../domain/plan/plannedMeal';
import { usePlanSelection } from '../../hooks/plan/usePlanSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectDayMeals } from '../../store/plan/mealSelectors';
import { selectWeekMeals } from '../../store/plan/planContextSelectors';
import { ActionButtonRow } from '../common/ActionButtonRow';

import { SendPlanSheet } from './SendPlanSheet';

export function PlanActions({ onAdd }: { onAdd: (location: MealLocation) => void }): ReactElement {
  const { t } = useTranslation('plan');
  const navigator = useNavigator();
  const { date, weekStart } = usePlanSelection();
  const [isSending, setIsSending] = useState(false);
  const isWeekEmpty = useAppSelector(state => selectWeekMeals(state, weekStart).length === 0);
  const dayMeals = useAppSelector(state => selectDayMeals(state, date));
  return (
    <>
      <ActionButtonRow
        actions={[
          {
            icon: 'plus',
            label: t('actions.addMeal'),
            onPress: () => onAdd({ date, slot: getDefaultSlot(dayMeals) }),
          },
          {
            icon: 'content-copy',
            label: t('actions.templates'),
            onPress: () => navigator.navigate('Templates', { date }),
          },
          {
            icon: 'email-outline',
            label: t('actions.email'),
            disabled: isWeekEmpty,
            onPress: () => setIsSending(true),
          },
        ]}
      />
      {isSending && <SendPlanSheet weekStart={weekStart} onClose={() => setIsSending(false)} />}
    </>
  );
}
