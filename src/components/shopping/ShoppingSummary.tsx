import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { ShoppingList } from '../../domain/shopping/shoppingList';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../common/Banner';
import { Column } from '../common/Layout';
import { BudgetCard } from '../plan/BudgetCard';

interface ShoppingSummaryProps {
  weekStart: LocalDate;
  list: ShoppingList;
}

export function ShoppingSummary({ weekStart, list }: ShoppingSummaryProps): ReactElement {
  const { t } = useTranslation('shopping');
  const { formatMoney } = useFormatters();
  return (
    <Column gap="md">
      <BudgetCard weekStart={weekStart} cost={list.total} unpricedCount={list.unpricedCount} />
      {list.restockExtra > 0 && (
        <Banner
          tint="water"
          icon="cupboard-outline"
          title={t('restockTitle', { amount: formatMoney(list.restockExtra) })}
          message={t('restockMessage')}
        />
      )}
    </Column>
  );
}
