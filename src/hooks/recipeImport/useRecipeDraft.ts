import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import {
  assignItem,
  type DraftIngredient,
  type RecipeDetails,
  type RecipeDraft,
} from '../../domain/recipeImport/recipeDraft';
import { usePortionText } from '../food/usePortionText';
import { useToast } from '../useToast';

export interface RecipeDraftEditor {
  draft: RecipeDraft;
  updateDetails: (details: Partial<RecipeDetails>) => void;
  setItem: (ingredient: DraftIngredient, item: FoodItem) => void;
  addItem: (item: FoodItem) => void;
  leaveOutIngredient: (ingredient: DraftIngredient) => void;
  removeIngredient: (ingredient: DraftIngredient) => void;
}

export function useRecipeDraft(initialDraft: RecipeDraft): RecipeDraftEditor {
  const { t } = useTranslation('recipeImport');
  const { showToast } = useToast();
  const formatPortion = usePortionText();
  const [draft, setDraft] = useState(initialDraft);

  function formatMeasure({ grams, isLiquid, portion }: FoodItem): string {
    return formatPortion(portion ? { grams: 0, portion } : { grams, isLiquid });
  }

  function updateIngredients(update: (ingredients: DraftIngredient[]) => DraftIngredient[]): void {
    setDraft(current => ({ ...current, ingredients: update(current.ingredients) }));
  }

  function replaceIngredient(ingredient: DraftIngredient, replacement: DraftIngredient): void {
    updateIngredients(all => all.map(other => (other === ingredient ? replacement : other)));
  }

  return {
    draft,
    updateDetails: details => setDraft(current => ({ ...current, ...details })),
    setItem: (ingredient, item) =>
      replaceIngredient(ingredient, assignItem(ingredient, item, formatMeasure(item))),
    addItem(item) {
      const ingredient: DraftIngredient = { name: item.name, measure: '', status: 'unresolved' };
      updateIngredients(all => [...all, assignItem(ingredient, item, formatMeasure(item))]);
    },
    leaveOutIngredient: ingredient =>
      replaceIngredient(ingredient, { ...ingredient, status: 'leftOut' }),
    removeIngredient(ingredient) {
      const index = draft.ingredients.indexOf(ingredient);
      updateIngredients(all => all.filter(other => other !== ingredient));
      showToast({
        message: t('result.removed', { name: ingredient.item?.name ?? ingredient.name }),
        onUndo: () =>
          updateIngredients(all => [...all.slice(0, index), ingredient, ...all.slice(index)]),
      });
    },
  };
}
