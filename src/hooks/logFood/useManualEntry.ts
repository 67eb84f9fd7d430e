import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchFood } from '../../domain/catalog/foodMatcher';
import type { MealSlot } from '../../domain/diary/mealSlot';
import { buildCustomFood, buildManualItem } from '../../domain/food/customFood';
import type { FoodItem } from '../../domain/food/foodItem';
import type { LogFoodRouteParams } from '../../navigation/routes/logFoodRoutes';
import { customFoodSaved, selectCustomFoodById } from '../../store/foodLibrary/foodLibrarySlice';
import { addCustomFood } from '../../store/foodLibrary/foodLibraryThunks';
import { useAllergenCheck, type AllergenCheck } from '../allergens/useAllergenCheck';
import { useLogWithUndo } from '../allergens/useLogWithUndo';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

import { useManualFoodForm, type ManualFoodForm } from './useManualFoodForm';
import type { ManualFoodValues } from './useManualFoodSchema';

interface ManualEntry {
  form: ManualFoodForm;
  previewItems: FoodItem[];
  allergenCheck: AllergenCheck;
  discardDialog: ReactElement | undefined;
  /** Updates the edited food, or logs a new one. */
  submitForm: () => Promise<void>;
}

export function useManualEntry(
  params: LogFoodRouteParams['ManualEntry'],
  slot: MealSlot,
): ManualEntry {
  const { t } = useTranslation('logFood');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const logWithUndo = useLogWithUndo();
  const editedFood = useAppSelector(state => selectCustomFoodById(state, params.customFoodId));
  const originalItem = editedFood?.item ?? params.productItem;
  const { form, previewItems } = useManualFoodForm({
    item: originalItem,
    name: params.name,
    barcode: editedFood?.barcode ?? params.barcode,
  });
  const allergenCheck = useAllergenCheck(previewItems);
  const { isDirty, dirtyFields } = form.formState;
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);

  async function saveValues({ barcode, shouldKeep, ...input }: ManualFoodValues): Promise<void> {
    // The field shows a rounded weight, so an unedited amount keeps its stored value.
    const { grams, isLiquid, portion } =
      originalItem && !dirtyFields.amount ? originalItem : input.amount;
    const item = {
      ...buildManualItem({ ...input, amount: { grams, isLiquid, portion } }, originalItem),
      illustration: matchFood(input.name, 'meal')?.food.illustration,
    };
    if (editedFood) {
      dispatch(customFoodSaved(buildCustomFood(editedFood.id, item, barcode)));
      showToast({ message: t('manual.updated', { name: item.name }) });
      disableGuard();
      navigator.goBack();
      return;
    }
    const loggedItem = shouldKeep ? dispatch(addCustomFood(item, barcode)).item : item;
    await logWithUndo({ date: params.date, slot, source: 'manual', items: [loggedItem], barcode });
    disableGuard();
    navigator.popToTop();
  }

  return {
    form,
    previewItems,
    allergenCheck,
    discardDialog,
    submitForm: form.handleSubmit(saveValues),
  };
}
