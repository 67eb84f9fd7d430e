import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { parseLineGrams, type MealPart } from '../../domain/logFood/mealParts';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { IconTile } from '../common/Tile';
import { FoodPickerSheet } from '../food/FoodPickerSheet';

interface UnresolvedPartRowProps {
  part: MealPart;
  onChange: (item: FoodItem) => void;
  onRemove?: () => void;
}

export function UnresolvedPartRow({
  part,
  onChange,
  onRemove,
}: UnresolvedPartRowProps): ReactElement {
  const { t } = useTranslation('logFood');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        title={part.line}
        subtitle={
          <AppText variant="caption" weight="semibold" tone="warningText">
            {t('typedMeal.unresolved')}
          </AppText>
        }
        leading={<IconTile name="help" tint="warning" />}
        onPress={() => setIsPicking(true)}
        trailing={
          onRemove && (
            <IconButton
              icon="close"
              tone="textMuted"
              label={t('typedMeal.remove', { name: part.line })}
              onPress={onRemove}
            />
          )
        }
      />
      {isPicking && (
        <FoodPickerSheet
          context="meal"
          initialQuery={part.name}
          initialGrams={parseLineGrams(part.line)}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
