import { applyEntryEdits } from '../diary/entryEdits';
import type { Analysis, FoodEntry } from '../diary/foodEntry';
import type { FoodItem } from '../food/foodItem';

/** An analysis version as the user sees it, with their edits. */
export interface Estimate extends Pick<Analysis, 'id' | 'items' | 'confidence'> {
  /** The 1-based position in `analysisVersions`. */
  position: number;
  isEdited: boolean;
}

/** Unsaved item edits, by analysis id. */
export type ItemEdits = ReadonlyMap<string, FoodItem[]>;

export function isUnsavedPhoto(entry: FoodEntry): boolean {
  return entry.source === 'photo' && entry.status !== 'saved';
}

export function getSelectedAnalysisId(entry: FoodEntry): string | undefined {
  return entry.selectedAnalysisId ?? entry.analysisVersions.at(-1)?.id;
}

/** Returns `entry` with the items and confidence of the estimate. */
export function applyEstimate(
  entry: FoodEntry,
  { id, items, confidence }: Pick<Estimate, 'id' | 'items' | 'confidence'>,
): FoodEntry {
  return { ...applyEntryEdits(entry, { items }), confidence, selectedAnalysisId: id };
}

/** The first analysis supplies the entry's items. A later one changes nothing until it is selected. */
export function appendAnalysis(entry: FoodEntry, analysis: Analysis): FoodEntry {
  const analysisVersions = [...entry.analysisVersions, analysis];
  if (entry.status === 'analysed' || entry.status === 'saved') {
    return { ...entry, analysisVersions, selectedAnalysisId: getSelectedAnalysisId(entry) };
  }
  return applyEstimate(
    { ...entry, analysisVersions, status: 'analysed', failureCause: undefined },
    analysis,
  );
}

/**
 * `analysisVersions` keeps each estimate as it arrived; the saved edits are in `entry.items`.
 * An entry without versions is its own single estimate.
 */
export function listEstimates(entry: FoodEntry, itemEdits: ItemEdits): Estimate[] {
  const versions = entry.analysisVersions.length > 0 ? entry.analysisVersions : [entry];
  return versions.map(({ id, confidence, items: originalItems }, index) => {
    const storedItems = id === getSelectedAnalysisId(entry) ? entry.items : originalItems;
    const items = itemEdits.get(id) ?? storedItems;
    const isEdited = items.length !== originalItems.length || items.some(item => item.edited);
    return { id, confidence, items, isEdited, position: index + 1 };
  });
}

/** Returns whether the user has changed, added or removed an item of the selected estimate. */
export function hasEditedItems(entry: FoodEntry): boolean {
  const selectedId = getSelectedAnalysisId(entry);
  return listEstimates(entry, new Map()).some(({ id, isEdited }) => id === selectedId && isEdited);
}
