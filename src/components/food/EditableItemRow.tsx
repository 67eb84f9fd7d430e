import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/layout';
import type { FoodContext } from '../../domain/catalog/food';
import type { FoodItem } from '../../domain/food/foodItem';
import { convertItem } from '../../domain/food/loggableFood';
import { usePortionText } from '../../hooks/food/usePortionText';
import { Button } from '../common/Button';
import type { PortionEditorProps } from '../portion/PortionEditor';
import { PortionSheet } from '../portion/PortionSheet';

import { FoodPickerSheet } from './FoodPickerSheet';
import { FoodRow } from './FoodRow';

interface EditableItemRowProps extends Omit<PortionEditorProps, 'onChange'> {
  context: FoodContext;
  /** Replaces the household measure in the subtitle. */
  amountText?: string;
  /** Receives the rescaled or replacing item, with `edited` set. */
  onChange: (item: FoodItem) => unknown;
  onRemove?: () => unknown;
}

export function EditableItemRow({
  context,
  amountText,
  onChange,
  onRemove,
  ...editorProps
}: EditableItemRowProps): ReactElement {
  const { item, date } = editorProps;
  const { t } = useTranslation(['logFood', 'common']);
  const formatPortion = usePortionText();
  const [openSheet, setOpenSheet] = useState<'portion' | 'picker'>();
  const food = useMemo(() => convertItem(item), [item]);

  const hasWeight = item.grams > 0;
  const measureText = formatPortion({ grams: 0, portion: item.portion });
  const buttonText = hasWeight ? formatPortion({ ...item, portion: undefined }) : measureText;

  function confirmItem(nextItem: FoodItem): unknown {
    setOpenSheet(undefined);
    return nextItem === item ? undefined : onChange({ ...nextItem, edited: true });
  }

  function removeItem(): unknown {
    setOpenSheet(undefined);
    return onRemove?.();
  }

  return (
    <>
      <FoodRow
        food={food}
        date={date}
        amountText={amountText ?? (hasWeight && item.portion ? measureText : '')}
        onPress={() => setOpenSheet('portion')}
        trailing={
          <Button
            size="small"
            variant="outline"
            label={buttonText}
            aria-label={t('items.edit', { name: item.name, amount: buttonText })}
            onPress={() => setOpenSheet('portion')}
            style={styles.amount}
          />
        }
      />
      {openSheet && (
        <PortionSheet
          {...editorProps}
          confirmLabel={t('common:actions.done')}
          onConfirm={confirmItem}
          onClose={() => setOpenSheet(undefined)}
          onReplace={() => setOpenSheet('picker')}
          onRemove={onRemove && removeItem}
        >
          {openSheet === 'picker' && (
            <FoodPickerSheet
              context={context}
              initialQuery={item.name.split(',')[0]}
              initialGrams={item.grams}
              onSelect={confirmItem}
              onClose={() => setOpenSheet('portion')}
            />
          )}
        </PortionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '35%', borderRadius: RADIUS.tile } });
