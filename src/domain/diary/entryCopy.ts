import type { FoodEntryDraft } from './buildFoodEntry';
import { filterSavedEntries } from './diaryDay';
import type { LogTarget } from './entryLocation';
import type { FoodEntry } from './foodEntry';

/**
 * Builds a draft on `target.date` for each saved entry; without `target.slot`, each keeps its slot.
 * The photo, its analyses and the planned meal belong to the original and are not copied.
 */
export function buildEntryCopies(
  entries: readonly FoodEntry[],
  target: LogTarget,
): FoodEntryDraft[] {
  return filterSavedEntries(entries).map(({ slot, source, name, items, confidence, barcode }) => ({
    date: target.date,
    slot: target.slot ?? slot,
    source,
    name,
    items,
    confidence,
    barcode,
  }));
}
