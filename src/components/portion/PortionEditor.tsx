import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/common/dates';
import { sumItemNutrients, type FoodItem, type Measure } from '../../domain/food/foodItem';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { usePortionText } from '../../hooks/food/usePortionText';
import { usePortionEditor } from '../../hooks/portion/usePortionEditor';
import { Column } from '../common/Layout';
import { FoodTile, SUMMARY_TILE_SIZE } from '../food/FoodTile';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';

import { AmountField } from './AmountField';
import { DayEffectCard } from './DayEffectCard';

export interface PortionEditorProps {
  /** Read once, at mount. Change the element's `key` to edit another item. */
  item: FoodItem;
  /** Defaults to the measures of the item's catalog food. */
  measures?: readonly Measure[];
  /** Shows the effect on the totals of this day. */
  date?: LocalDate;
  /** The part of the day's totals that saving replaces. */
  replacedNutrients?: Nutrients;
  /** The rest of the meal, which is saved together with `item`. */
  otherItems?: readonly FoodItem[];
  /** Focuses the amount and selects its text, so that typing replaces it. */
  autoFocus?: boolean;
  /** Receives undefined while the amount is invalid. */
  onChange: (item: FoodItem | undefined) => void;
}

export function PortionEditor({
  item,
  measures,
  date,
  replacedNutrients,
  otherItems = [],
  autoFocus,
  onChange,
}: PortionEditorProps): ReactElement {
  const formatPortion = usePortionText();
  const editor = usePortionEditor(item, measures, onChange);
  const { currentItem } = editor;
  return (
    <Column gap="md">
      <MealSummaryCard
        nutrients={currentItem.nutrients}
        caption={formatPortion(currentItem)}
        leading={<FoodTile item={currentItem} size={SUMMARY_TILE_SIZE} />}
      />
      <AmountField editor={editor} autoFocus={autoFocus} />
      {date !== undefined && (
        <DayEffectCard
          date={date}
          addedNutrients={sumItemNutrients([currentItem, ...otherItems])}
          replacedNutrients={replacedNutrients}
        />
      )}
    </Column>
  );
}
