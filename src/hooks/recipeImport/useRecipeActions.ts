import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { FoodItem } from '../../domain/food/foodItem';
import { convertToRecipe, type RecipeDraft } from '../../domain/recipeImport/recipeDraft';
import { listRecipeItems } from '../../domain/recipes/recipeItem';
import { recipeRemoved, recipeSaved, selectUserRecipe } from '../../store/recipes/recipesSlice';
import { useLogWithUndo } from '../allergens/useLogWithUndo';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

export interface RecipeActions {
  /** `changed` is a saved recipe with edits that are not saved. */
  saveStatus: 'new' | 'changed' | 'saved';
  saveRecipe: () => void;
  deleteRecipe: () => void;
  logServings: (item: FoodItem, target: Required<LogTarget>) => Promise<void>;
  discardDialog: ReactElement | undefined;
}

export function useRecipeActions(draft: RecipeDraft, onClose: () => void): RecipeActions {
  const { t } = useTranslation('recipeImport');
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const logWithUndo = useLogWithUndo();
  const storedRecipe = useAppSelector(state => selectUserRecipe(state, draft.id));
  const [baselineDraft, setBaselineDraft] = useState(draft);
  const hasChanges = draft !== baselineDraft;
  const { discardDialog, disableGuard } = useDiscardGuard(hasChanges);
  const storedStatus = hasChanges ? 'changed' : 'saved';
  const saveStatus = storedRecipe ? storedStatus : 'new';

  return {
    saveStatus,
    discardDialog,
    saveRecipe() {
      dispatch(recipeSaved(convertToRecipe(draft)));
      setBaselineDraft(draft);
      showToast({ message: t('result.savedToast') });
    },
    deleteRecipe() {
      dispatch(recipeRemoved(draft.id));
      disableGuard();
      onClose();
      showToast({
        message: t('result.deletedToast', { name: draft.title }),
        onUndo: () => storedRecipe && dispatch(recipeSaved(storedRecipe)),
      });
    },
    async logServings(item, target) {
      const edited = listRecipeItems(draft).some(ingredientItem => ingredientItem.edited);
      await logWithUndo({
        ...target,
        source: 'recipe',
        items: [{ ...item, edited }],
        confidence: draft.confidence,
      });
      // The entry does not save the edits of a stored recipe, so the guard still asks about them.
      if (saveStatus !== 'changed') {
        disableGuard();
      }
      navigator.popToTop();
    },
  };
}
