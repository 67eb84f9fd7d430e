import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { getOnlyItem, type LoggableFood } from '../../domain/food/loggableFood';
import {
  customFoodRemoved,
  customFoodSaved,
  selectCustomFoodById,
} from '../../store/foodLibrary/foodLibrarySlice';
import { recipeRemoved, recipeSaved, selectUserRecipes } from '../../store/recipes/recipesSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

interface AuthoredFoodActions {
  editLabel: string;
  openEditor: () => void;
  deleteFood: () => void;
}

/** Returns undefined unless `food` is one of the user's custom foods or recipes. */
export function useAuthoredFoodActions(
  food: LoggableFood,
  target: LogTarget,
): AuthoredFoodActions | undefined {
  const { t } = useTranslation('logFood');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const foodId = getOnlyItem(food)?.foodId;
  const customFood = useAppSelector(state => selectCustomFoodById(state, foodId));
  const recipe = useAppSelector(state => selectUserRecipes(state).find(({ id }) => id === foodId));

  function deleteWithUndo(deleteAction: UnknownAction, undoAction: UnknownAction): void {
    dispatch(deleteAction);
    showToast({
      message: t('food.deleted', { name: food.name }),
      onUndo: () => dispatch(undoAction),
    });
  }

  if (customFood) {
    return {
      editLabel: t('food.editFood'),
      openEditor: () =>
        navigator.navigate('ManualEntry', { ...target, customFoodId: customFood.id }),
      deleteFood: () =>
        deleteWithUndo(customFoodRemoved(customFood.id), customFoodSaved(customFood)),
    };
  }
  return (
    recipe && {
      editLabel: t('food.editRecipe'),
      openEditor: () => navigator.navigate('ImportRecipe', { ...target, recipeId: recipe.id }),
      deleteFood: () => deleteWithUndo(recipeRemoved(recipe.id), recipeSaved(recipe)),
    }
  );
}
