import { useTranslation } from 'react-i18next';

import type { FoodEntryDraft } from '../../domain/diary/buildFoodEntry';
import { logFood, removeDiaryRecord } from '../../store/diary/diaryThunks';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

/** Saves an entry and offers Undo. The caller must have shown the allergen warnings. */
export function useLogWithUndo(): (draft: FoodEntryDraft) => Promise<void> {
  const { t } = useTranslation('allergens');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return async draft => {
    const entry = await dispatch(logFood(draft));
    showToast({
      message: t(`logged.${entry.slot}`, { name: entry.name }),
      onUndo: () => dispatch(removeDiaryRecord({ collection: 'foods', record: entry })),
    });
  };
}
