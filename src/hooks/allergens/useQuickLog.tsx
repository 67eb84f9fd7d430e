import type { ReactElement } from 'react';

import type { FoodEntryDraft } from '../../domain/diary/buildFoodEntry';

import { useAllergenGate } from './useAllergenGate';
import { useLogWithUndo } from './useLogWithUndo';

interface QuickLog {
  /** Return its result from `onPress`, so that a double tap logs once. */
  quickLog: (draft: FoodEntryDraft) => unknown;
  /** Render this element inside the screen or the sheet. */
  allergenDialog: ReactElement | undefined;
}

/** One-tap logging: stops for allergen warnings, saves the entry, and offers Undo. */
export function useQuickLog(): QuickLog {
  const logWithUndo = useLogWithUndo();
  const { runAfterAllergenCheck, allergenDialog } = useAllergenGate();
  return {
    quickLog: draft => runAfterAllergenCheck(draft.items, () => logWithUndo(draft)),
    allergenDialog,
  };
}
