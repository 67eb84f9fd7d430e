import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { copyFoodEntries, removeFoodEntries } from '../../store/diary/entryThunks';
import { useAllergenGate } from '../allergens/useAllergenGate';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

import { useTargetLabel } from './useTargetLabel';

interface EntryCopier {
  /** Stops for allergens, copies, and shows a toast with Undo. */
  copyEntries: (entries: readonly FoodEntry[], target: LogTarget) => unknown;
  /** Render this element inside the screen or sheet. */
  allergenDialog: ReactNode;
}

export function useCopyEntries(onCopied?: () => void): EntryCopier {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const formatTarget = useTargetLabel();
  const { runAfterAllergenCheck, allergenDialog } = useAllergenGate();

  async function saveCopies(entries: readonly FoodEntry[], target: LogTarget): Promise<void> {
    const copies = await dispatch(copyFoodEntries(entries, target));
    showToast({
      message: t('copy.done', { destination: formatTarget(target) }),
      onUndo: () => dispatch(removeFoodEntries(copies)),
    });
    onCopied?.();
  }

  return {
    allergenDialog,
    copyEntries(entries, target) {
      const items = entries.flatMap(entry => entry.items);
      return runAfterAllergenCheck(items, () => saveCopies(entries, target));
    },
  };
}
