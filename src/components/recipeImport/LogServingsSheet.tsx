import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { Recipe } from '../../domain/recipes/recipe';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { useMealSlot } from '../../hooks/food/useMealSlot';
import type { RecipeActions } from '../../hooks/recipeImport/useRecipeActions';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { MealSlotPicker } from '../food/MealSlotPicker';
import { PortionSheet } from '../portion/PortionSheet';

interface LogServingsSheetProps {
  recipe: Recipe;
  target: LogTarget;
  onLog: RecipeActions['logServings'];
  onClose: () => void;
}

export function LogServingsSheet({
  recipe,
  target,
  onLog,
  onClose,
}: LogServingsSheetProps): ReactElement {
  const { t } = useTranslation('logFood');
  const [serving] = useState(() => buildRecipeItem(recipe, 1));
  const [slot, setSlot] = useMealSlot(target.slot);
  return (
    <PortionSheet
      item={serving}
      date={target.date}
      confirmLabel={t(`addTo.${slot}`)}
      onConfirm={item => {
        onClose();
        return onLog(item, { date: target.date, slot });
      }}
      onClose={onClose}
    >
      <Row justify="space-between">
        <AppText variant="label">{t('slotPicker.name')}</AppText>
        <MealSlotPicker slot={slot} onChange={setSlot} />
      </Row>
    </PortionSheet>
  );
}
