import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { isItemObtained } from '../../domain/shopping/shoppingItem';
import type { ShoppingRow } from '../../domain/shopping/shoppingList';
import { selectBudgetSummary } from '../../store/plan/planContextSelectors';
import { selectShoppingList } from '../../store/shopping/shoppingSelectors';
import { usePlanFormatters } from '../plan/usePlanFormatters';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

/** Returns the week's shopping list as plain text. */
export function useShoppingText(weekStart: LocalDate): { title: string; text: string } {
  const { t } = useTranslation(['shopping', 'plan']);
  const { formatMoney } = useFormatters();
  const { formatWeekRange } = usePlanFormatters();
  const list = useAppSelector(state => selectShoppingList(state, weekStart));
  const { budget } = useAppSelector(state => selectBudgetSummary(state, weekStart));

  function formatRow({ item, line, previousQuantity }: ShoppingRow): string {
    const costText = item.estCost !== undefined && formatMoney(item.estCost);
    const parts = [
      item.name,
      item.quantity,
      line?.restockCost !== undefined && t('text.uses', { quantity: line.usedQuantity }),
      item.isInStock ? t('text.inStock') : costText,
      previousQuantity && t('row.increased', { quantity: previousQuantity }),
    ];
    return `${isItemObtained(item) ? '[x]' : '[ ]'} ${parts.filter(Boolean).join(', ')}`;
  }

  const title = t('shareTitle', { range: formatWeekRange(weekStart) });
  const aisleTexts = list.sections.map(({ aisle, rows }) =>
    [t(`aisles.${aisle}`), ...rows.map(formatRow)].join('\n'),
  );
  const totalLines = [
    t('text.total', { total: formatMoney(list.total), budget: formatMoney(budget) }),
    list.total > budget && t('plan:budget.over', { amount: formatMoney(list.total - budget) }),
    list.unpricedCount > 0 && t('plan:budget.unpriced', { count: list.unpricedCount }),
    list.restockExtra > 0 && t('text.restock', { amount: formatMoney(list.restockExtra) }),
  ];
  const paragraphs = [title, ...aisleTexts, totalLines.filter(Boolean).join('\n')];
  return { title, text: paragraphs.join('\n\n') };
}
