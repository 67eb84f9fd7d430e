import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { isItemObtained } from '../../domain/shopping/shoppingItem';
import type { ShoppingList, ShoppingRow } from '../../domain/shopping/shoppingList';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { CardSectionList } from '../common/CardSectionList';
import { EmptyState } from '../common/EmptyState';

import { PriceNote } from './PriceNote';
import { ShoppingItemRow } from './ShoppingItemRow';
import { ShoppingSummary } from './ShoppingSummary';

interface AisleListProps {
  weekStart: LocalDate;
  list: ShoppingList;
  onEdit: (row: ShoppingRow) => void;
}

export function AisleList({ weekStart, list, onEdit }: AisleListProps): ReactElement {
  const { t } = useTranslation('shopping');
  const navigator = useNavigator();
  const isEmpty = list.sections.length === 0;
  return (
    <CardSectionList
      sections={list.sections.map(({ aisle, rows }) => ({
        key: aisle,
        title: t(`aisles.${aisle}`),
        detail: t('progress', {
          obtainedCount: rows.filter(({ item }) => isItemObtained(item)).length,
          itemCount: rows.length,
        }),
        data: rows,
      }))}
      getKey={row => row.item.id}
      renderRow={row => <ShoppingItemRow row={row} onEdit={onEdit} />}
      header={isEmpty ? undefined : <ShoppingSummary weekStart={weekStart} list={list} />}
      footer={isEmpty ? undefined : <PriceNote />}
      emptyState={
        <EmptyState illustration="basket" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('backToPlan')} onPress={() => navigator.goBack()} />
        </EmptyState>
      }
    />
  );
}
