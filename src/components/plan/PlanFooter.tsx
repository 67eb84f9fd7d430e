import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { LocalDate } from '../../domain/common/dates';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { generatePlanWeek, type GenerationResult } from '../../store/plan/planThunks';
import { Button } from '../common/Button';

/** Below this width, the icon would wrap the two buttons onto two lines. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

export function PlanFooter({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const showChangeToast = useChangeToast();
  const { formatMoney } = useFormatters();
  const { width } = useWindowDimensions();

  function describeResult({ change, shortfall }: GenerationResult): string {
    if (change?.added.length === 0) {
      return t('generated.unchanged');
    }
    return shortfall > 0
      ? t('generated.overBudget', { amount: formatMoney(shortfall) })
      : t('generated.withinBudget');
  }

  function generateMeals(): void {
    const result = dispatch(generatePlanWeek(weekStart));
    showChangeToast(result.change, describeResult(result));
  }

  return (
    <>
      <Button
        fill
        variant="secondary"
        icon={width >= MIN_WINDOW_WIDTH_FOR_ICON ? 'cart-outline' : undefined}
        label={t('actions.shoppingList')}
        onPress={() => navigator.navigate('ShoppingList', { weekStart })}
      />
      <Button fill label={t('actions.generate')} onPress={generateMeals} />
    </>
  );
}
