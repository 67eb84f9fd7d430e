import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectBudgetSummary, selectRecipeShortage } from '../../store/plan/planContextSelectors';
import { Banner } from '../common/Banner';

import { BudgetCard } from './BudgetCard';
import { RecipeShortageBanner } from './RecipeShortageBanner';

/** The week's cost against the budget, and what prevents a better week. */
export function WeekSummary({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const { t } = useTranslation('plan');
  const { formatMoney } = useFormatters();
  const { cost, shortfall, unpricedNames } = useAppSelector(state =>
    selectBudgetSummary(state, weekStart),
  );
  const shortage = useAppSelector(state => selectRecipeShortage(state, weekStart));
  return (
    <>
      <BudgetCard weekStart={weekStart} cost={cost} unpricedCount={unpricedNames.length} />
      {shortfall > 0 && (
        <Banner
          icon="wallet-outline"
          title={t('budget.shortfallTitle', { amount: formatMoney(shortfall) })}
          message={t('budget.shortfallMessage')}
        />
      )}
      {shortage && <RecipeShortageBanner shortage={shortage} />}
    </>
  );
}
