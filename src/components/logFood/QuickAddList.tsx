import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { LoggableFood } from '../../domain/food/loggableFood';
import { useQuickLog } from '../../hooks/allergens/useQuickLog';
import { IconButton } from '../common/IconButton';
import { FoodRow } from '../food/FoodRow';
import { FoodSectionList, type FoodSectionListProps } from '../food/FoodSectionList';

import { FoodDetailSheet } from './FoodDetailSheet';

interface QuickAddListProps extends Omit<FoodSectionListProps, 'renderFood'> {
  target: Required<LogTarget>;
}

/** A list in which the plus button logs a food at once, and the row opens its portion. */
export function QuickAddList({ target, ...listProps }: QuickAddListProps): ReactElement {
  const { t } = useTranslation('logFood');
  const { quickLog, allergenDialog } = useQuickLog();
  const [selectedFood, setSelectedFood] = useState<LoggableFood>();
  return (
    <>
      <FoodSectionList
        {...listProps}
        renderFood={food => (
          <FoodRow
            food={food}
            date={target.date}
            onPress={() => {
              Keyboard.dismiss();
              setSelectedFood(food);
            }}
            trailing={
              <IconButton
                icon="plus"
                tint="action"
                label={t('food.add', { name: food.name })}
                onPress={() => quickLog({ ...food, ...target })}
              />
            }
          />
        )}
      />
      {selectedFood && (
        <FoodDetailSheet
          food={selectedFood}
          target={target}
          onClose={() => setSelectedFood(undefined)}
        />
      )}
      {allergenDialog}
    </>
  );
}
