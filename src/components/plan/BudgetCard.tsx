import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_PER_WEEK, type LocalDate } from '../../domain/common/dates';
import { roundToStep } from '../../domain/common/math';
import { MINOR_UNITS_PER_MAJOR } from '../../domain/common/units';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectHouseholdSize } from '../../store/household/householdSelectors';
import { selectBudgetSummary } from '../../store/plan/planContextSelectors';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SummaryCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

interface BudgetCardProps {
  weekStart: LocalDate;
  /** In minor units. */
  cost: number;
  /** The number of items that `cost` omits. */
  unpricedCount: number;
}

export function BudgetCard({ weekStart, cost, unpricedCount }: BudgetCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigator = useNavigator();
  const { formatMoney } = useFormatters();
  const householdSize = useAppSelector(selectHouseholdSize);
  const { budget, dayCount } = useAppSelector(state => selectBudgetSummary(state, weekStart));
  const isOverBudget = cost > budget;
  // Whole units would hide a difference of less than one unit.
  const [roundingStep, decimalCount] =
    Math.abs(budget - cost) < MINOR_UNITS_PER_MAJOR ? [1, 2] : [MINOR_UNITS_PER_MAJOR, 0];
  const difference = Math.abs(roundToStep(budget, roundingStep) - roundToStep(cost, roundingStep));
  const differenceText = t(isOverBudget ? 'budget.over' : 'budget.under', {
    amount: formatMoney(difference, decimalCount),
  });
  const details = [
    t('budget.people', { count: householdSize }),
    dayCount < DAYS_PER_WEEK ? t('budget.prorated', { count: dayCount }) : t('budget.estimated'),
    unpricedCount > 0 && t('budget.unpriced', { count: unpricedCount }),
  ];

  return (
    <Touchable
      accessibilityHint={t('budget.openHousehold')}
      onPress={() => navigator.navigate('Household')}
    >
      <SummaryCard gap="sm">
        <Row gap="xs" justify="space-between" wrap>
          <AppText variant="heading" tone="onSummary">
            {formatMoney(cost, decimalCount)}
            {unpricedCount > 0 && '+'}{' '}
            <AppText variant="caption" tone="onSummaryMuted">
              {t('budget.of', { budget: formatMoney(budget, decimalCount) })}
            </AppText>
          </AppText>
          {cost > 0 && (
            <Badge
              tint={isOverBudget ? 'warning' : 'action'}
              label={difference === 0 ? t('budget.exact') : differenceText}
            />
          )}
        </Row>
        <ProgressBar
          progress={cost / budget}
          tone={isOverBudget ? 'gold' : 'calories'}
          trackTone="summaryTrack"
        />
        <Row gap="xs">
          <AppText variant="caption" tone="onSummaryMuted" fill>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          <Icon name="chevron-right" size={18} tone="onSummaryMuted" />
        </Row>
      </SummaryCard>
    </Touchable>
  );
}
