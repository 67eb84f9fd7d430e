import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodContext } from '../../domain/catalog/food';
import type { LocalDate } from '../../domain/common/dates';
import type { FoodItem } from '../../domain/food/foodItem';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

import { EditableItemRow } from './EditableItemRow';
import { FoodPickerSheet } from './FoodPickerSheet';

interface EditableItemListProps {
  items: readonly FoodItem[];
  context: FoodContext;
  /** Shows fast conflicts, and the effect of the whole list on this day. */
  date?: LocalDate;
  /** The totals of the entry, when it already counts toward `date`. */
  replacedNutrients?: Nutrients;
  /** Never receives an empty list: the last item can be replaced but not removed. */
  onChange: (items: FoodItem[]) => unknown;
}

export function EditableItemList({
  items,
  onChange,
  ...rowProps
}: EditableItemListProps): ReactElement {
  const { t } = useTranslation('logFood');
  const [isAdding, setIsAdding] = useState(false);

  function addItem(item: FoodItem): unknown {
    setIsAdding(false);
    return onChange([...items, { ...item, edited: true }]);
  }

  return (
    <>
      <ListCard>
        {items.map((item, index) => {
          const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
          return (
            <EditableItemRow
              key={index}
              {...rowProps}
              item={item}
              otherItems={otherItems}
              onChange={nextItem =>
                onChange(
                  items.map((other, otherIndex) => (otherIndex === index ? nextItem : other)),
                )
              }
              onRemove={otherItems.length > 0 ? () => onChange(otherItems) : undefined}
            />
          );
        })}
        <ListRow
          title={t('items.add')}
          titleTone="action"
          aria-label={t('items.add')}
          leading={<Icon name="plus" tone="action" />}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      {isAdding && (
        <FoodPickerSheet
          context={rowProps.context}
          onSelect={addItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
