import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { isItemObtained } from '../../domain/shopping/shoppingItem';
import type { ShoppingRow } from '../../domain/shopping/shoppingList';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { itemSaved } from '../../store/shopping/shoppingSlice';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

interface ShoppingItemRowProps {
  row: ShoppingRow;
  onEdit: (row: ShoppingRow) => void;
}

/** Checking one item rebuilds every ShoppingRow, so rows are compared by value. */
function arePropsEqual(previous: ShoppingItemRowProps, next: ShoppingItemRowProps): boolean {
  return (
    previous.onEdit === next.onEdit &&
    previous.row.previousQuantity === next.row.previousQuantity &&
    shallowEqual(previous.row.item, next.row.item) &&
    shallowEqual(previous.row.line, next.row.line)
  );
}

export const ShoppingItemRow = memo(function ShoppingItemRow({
  row,
  onEdit,
}: ShoppingItemRowProps): ReactElement {
  const { item, line, previousQuantity } = row;
  const { t } = useTranslation('shopping');
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatters();
  const isObtained = isItemObtained(item);
  const costText = item.estCost === undefined ? t('row.addPrice') : formatMoney(item.estCost);
  const priceText = item.isInStock ? t('row.inStock') : costText;
  return (
    <Row align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isObtained}
        onPress={() => dispatch(itemSaved({ ...item, checked: !isObtained, isInStock: false }))}
        style={styles.checkbox}
      >
        {isObtained ? (
          <Icon name="checkbox-marked" tone="action" />
        ) : (
          <Icon name="checkbox-blank-outline" tone="outline" />
        )}
        <Column fill>
          <Row wrap align="baseline" style={styles.title}>
            <AppText
              variant="label"
              tone={isObtained ? 'textMuted' : 'text'}
              style={isObtained && previousQuantity === undefined && styles.obtained}
            >
              {item.name}
            </AppText>
            <AppText variant="caption" tone="textMuted">
              {item.quantity}
            </AppText>
          </Row>
          {line?.restockCost !== undefined && (
            <AppText variant="caption" tone="textMuted">
              {t('row.uses', { quantity: line.usedQuantity })}
            </AppText>
          )}
          {previousQuantity !== undefined && (
            <AppText variant="caption" weight="semibold" tone="warningText">
              {t('row.increased', { quantity: previousQuantity })}
            </AppText>
          )}
        </Column>
      </Touchable>
      <Touchable
        aria-label={t('row.edit', { name: item.name, price: priceText })}
        onPress={() => onEdit(row)}
        style={styles.price}
      >
        <AppText variant="caption" tone="textMuted">
          {priceText}
        </AppText>
        <Icon name="chevron-right" size={18} tone="outline" />
      </Touchable>
    </Row>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { columnGap: SPACING.sm },
  obtained: { textDecorationLine: 'line-through' },
  price: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
});
