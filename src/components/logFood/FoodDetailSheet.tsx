import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { sumItemNutrients, type FoodItem } from '../../domain/food/foodItem';
import { getOnlyItem, replaceFoodItems, type LoggableFood } from '../../domain/food/loggableFood';
import { useAllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import { useLogWithUndo } from '../../hooks/allergens/useLogWithUndo';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FastConflictNotice } from '../fasts/FastConflictNotice';
import { EditableItemList } from '../food/EditableItemList';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';
import { NutrientTable } from '../nutrition/NutrientTable';
import { PortionEditor } from '../portion/PortionEditor';

import { AuthoredFoodActions } from './AuthoredFoodActions';
import { FavouriteButton } from './FavouriteButton';

interface FoodDetailSheetProps {
  food: LoggableFood;
  target: Required<LogTarget>;
  onClose: () => void;
}

/** Adjusts the amount of a food, or the items of a meal, and logs it. */
export function FoodDetailSheet({ food, target, onClose }: FoodDetailSheetProps): ReactElement {
  const { t } = useTranslation('logFood');
  const logWithUndo = useLogWithUndo();
  const [items, setItems] = useState(food.items);
  const [isAmountValid, setIsAmountValid] = useState(true);
  const [isTableVisible, setIsTableVisible] = useState(false);
  const allergenCheck = useAllergenCheck(items);
  const onlyItem = getOnlyItem(food);
  const editedFood = replaceFoodItems(food, items);

  function changePortion(item: FoodItem | undefined): void {
    setIsAmountValid(item !== undefined);
    setItems(item ? [item] : items);
  }

  async function logEditedFood(): Promise<void> {
    await logWithUndo({ ...editedFood, ...target });
    onClose();
  }

  return (
    <BottomSheet
      title={editedFood.name}
      onClose={onClose}
      footer={
        <>
          <FavouriteButton food={editedFood} />
          <Button
            fill
            label={t(`addTo.${target.slot}`)}
            disabled={!isAmountValid || allergenCheck.isBlocking}
            onPress={logEditedFood}
          />
        </>
      }
    >
      <AllergenBanner check={allergenCheck} isSingleFood={onlyItem !== undefined} />
      <FastConflictNotice items={items} date={target.date} />
      {onlyItem ? (
        <PortionEditor item={onlyItem} date={target.date} onChange={changePortion} />
      ) : (
        <>
          <MealSummaryCard nutrients={sumItemNutrients(items)} />
          <EditableItemList items={items} context="meal" date={target.date} onChange={setItems} />
        </>
      )}
      <AuthoredFoodActions food={food} target={target} onAction={onClose} />
      <Button
        size="small"
        variant="text"
        icon={isTableVisible ? 'chevron-up' : 'chevron-down'}
        label={t(isTableVisible ? 'food.hideNutrients' : 'food.showNutrients')}
        aria-expanded={isTableVisible}
        onPress={() => setIsTableVisible(!isTableVisible)}
      />
      {isTableVisible && <NutrientTable items={items} />}
    </BottomSheet>
  );
}
