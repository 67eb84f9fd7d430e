import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { splitName } from '../../domain/ingredients/nameParts';
import { applyLineAmount } from '../../domain/ingredients/resolveLines';
import { formatIngredientLine } from '../../domain/recipeImport/recipeDraft';
import type { RecipeIngredient } from '../../domain/recipes/recipe';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { PortionSheet } from '../portion/PortionSheet';

interface IngredientPickerProps {
  /** The line to find a food for; it supplies the initial query and amount. */
  ingredient?: RecipeIngredient;
  onSelect: (item: FoodItem) => void;
  onClose: () => void;
}

/** Asks for a food, and then for its amount. */
export function IngredientPicker({
  ingredient,
  onSelect,
  onClose,
}: IngredientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [pickedItem, setPickedItem] = useState<FoodItem>();

  function pickItem(item: FoodItem): void {
    setPickedItem(ingredient ? applyLineAmount(formatIngredientLine(ingredient), item) : item);
  }

  function confirmItem(item: FoodItem): void {
    onClose();
    onSelect(item);
  }

  return (
    <FoodPickerSheet
      context="recipe"
      initialQuery={ingredient && splitName(ingredient.name).foodText}
      onSelect={pickItem}
      onClose={onClose}
    >
      {pickedItem && (
        <PortionSheet
          item={pickedItem}
          confirmLabel={t('actions.done')}
          onConfirm={confirmItem}
          onClose={() => setPickedItem(undefined)}
        />
      )}
    </FoodPickerSheet>
  );
}
