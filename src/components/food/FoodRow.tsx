import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { sumItemNutrients } from '../../domain/food/foodItem';
import { getOnlyItem, type LoggableFood } from '../../domain/food/loggableFood';
import { usePortionText } from '../../hooks/food/usePortionText';
import { useFormatters } from '../../hooks/useFormatters';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { FastConflictLabel } from '../fasts/FastConflictLabel';

import { FoodTile } from './FoodTile';

interface FoodRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  food: LoggableFood;
  /** Labels a conflict with the fast of this date. */
  date?: LocalDate;
  /** Replaces the amount in the subtitle; an empty string omits it. */
  amountText?: string;
}

export function FoodRow({ food, date, amountText, ...rowProps }: FoodRowProps): ReactElement {
  const { t } = useTranslation('logFood');
  const { formatKcal } = useFormatters();
  const formatPortion = usePortionText();
  const onlyItem = getOnlyItem(food);
  const details = [
    amountText ??
      (onlyItem ? formatPortion(onlyItem) : t('food.itemCount', { count: food.items.length })),
    formatKcal(sumItemNutrients(food.items).kcal),
  ];
  return (
    <ListRow
      {...rowProps}
      title={food.name}
      leading={<FoodTile item={food.items[0]} />}
      subtitle={
        <>
          {details.filter(Boolean).join(' · ')}
          <AllergenLabel items={food.items} />
          {date !== undefined && <FastConflictLabel items={food.items} date={date} />}
        </>
      }
    />
  );
}
