import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyEstimate,
  getSelectedAnalysisId,
  listEstimates,
  type Estimate,
  type ItemEdits,
} from '../../domain/analysis/photoEntry';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { MealSlot } from '../../domain/diary/mealSlot';
import type { FoodItem } from '../../domain/food/foodItem';
import { saveReviewedPhoto } from '../../store/analysis/photoEntryThunks';
import { useAllergenCheck, type AllergenCheck } from '../allergens/useAllergenCheck';
import { useAppDispatch } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

export interface EstimateReview {
  estimates: Estimate[];
  selectedEstimate: Estimate;
  slot: MealSlot;
  allergenCheck: AllergenCheck;
  discardDialog: ReactElement | undefined;
  disableGuard: () => void;
  selectEstimate: (estimateId: string) => void;
  changeItems: (items: FoodItem[]) => void;
  changeSlot: (slot: MealSlot) => void;
  saveEntry: () => Promise<void>;
}

/** Holds the selection and the edits of each estimate. The diary changes only on `saveEntry`. */
export function useEstimateReview(entry: FoodEntry): EstimateReview {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const [selectedId, setSelectedId] = useState(getSelectedAnalysisId(entry));
  const [itemEdits, setItemEdits] = useState<ItemEdits>(new Map());
  const [slot, setSlot] = useState(entry.slot);
  const { discardDialog, disableGuard } = useDiscardGuard(
    itemEdits.size > 0 || slot !== entry.slot || selectedId !== getSelectedAnalysisId(entry),
  );

  const estimates = listEstimates(entry, itemEdits);
  const selectedEstimate = estimates.find(({ id }) => id === selectedId) ?? estimates[0];
  if (!selectedEstimate) {
    throw new Error(`analysisVersions of entry ${entry.id} must not be empty`);
  }

  return {
    estimates,
    selectedEstimate,
    slot,
    allergenCheck: useAllergenCheck(selectedEstimate.items),
    discardDialog,
    disableGuard,
    selectEstimate: setSelectedId,
    changeItems: items => setItemEdits(new Map(itemEdits).set(selectedEstimate.id, items)),
    changeSlot: setSlot,
    async saveEntry() {
      await dispatch(saveReviewedPhoto({ ...applyEstimate(entry, selectedEstimate), slot }));
      disableGuard();
      if (entry.status === 'saved') {
        navigator.goBack();
      } else {
        navigator.popToTop();
      }
      showToast({ message: t('result.saved') });
    },
  };
}
