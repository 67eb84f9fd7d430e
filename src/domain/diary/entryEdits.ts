import { buildFoodEntry, replaceEntryItems } from './buildFoodEntry';
import type { FoodEntry } from './foodEntry';

export const MAX_ENTRY_NAME_LENGTH = 120;

export type EntryEdits = Partial<Pick<FoodEntry, 'date' | 'slot' | 'items'>>;

function getDefaultName(entry: FoodEntry): string {
  return buildFoodEntry(entry.id, { ...entry, name: undefined }).name;
}

/** Applies `edits` and recomputes the totals. A name that only lists the items follows them. */
export function applyEntryEdits(entry: FoodEntry, edits: EntryEdits): FoodEntry {
  const editedEntry = replaceEntryItems({ ...entry, ...edits }, edits.items ?? entry.items);
  const hasDefaultName = entry.name === getDefaultName(entry);
  return hasDefaultName ? { ...editedEntry, name: getDefaultName(editedEntry) } : editedEntry;
}
