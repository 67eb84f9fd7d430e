import { detectItemAllergens } from '../allergens/detectAllergens';
import { joinItemNames, sumItemNutrients, type FoodItem } from '../food/foodItem';

import type { FoodEntry } from './foodEntry';

type DerivedFields = Pick<FoodEntry, 'items' | 'totals' | 'allergensDetected'>;

export type FoodEntryDraft = Pick<FoodEntry, 'date' | 'slot' | 'source' | 'items'> &
  Partial<Omit<FoodEntry, 'id' | 'totals' | 'allergensDetected'>>;

function deriveFields(items: FoodItem[]): DerivedFields {
  return {
    items,
    totals: sumItemNutrients(items),
    allergensDetected: detectItemAllergens(items).map(tag => tag.id),
  };
}

/** Completes `draft`. The defaults are status `saved` and a name that lists the items. */
export function buildFoodEntry(id: string, draft: FoodEntryDraft): FoodEntry {
  return {
    ...draft,
    ...deriveFields(draft.items),
    id,
    name: draft.name ?? joinItemNames(draft.items),
    confidence: draft.confidence ?? (draft.source === 'barcode' ? 1 : 0),
    analysisVersions: draft.analysisVersions ?? [],
    status: draft.status ?? 'saved',
  };
}

/** Returns `entry` with `items`, and with its totals and allergens recomputed. */
export function replaceEntryItems(entry: FoodEntry, items: FoodItem[]): FoodEntry {
  return { ...entry, ...deriveFields(items) };
}
