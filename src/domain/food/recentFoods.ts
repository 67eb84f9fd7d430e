import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../common/dates';
import { sumBy } from '../common/math';
import type { FoodEntry } from '../diary/foodEntry';
import { mealSlotSchema, type MealSlot } from '../diary/mealSlot';

import { convertItem, getFoodKey, loggableFoodSchema, type LoggableFood } from './loggableFood';

export const MAX_RECENT_FOOD_COUNT = 100;
export const MAX_USE_COUNT = 10;

const USE_HALF_LIFE_DAYS = 14;
/** Below 1 / MAX_USE_COUNT, so one use in the slot outranks any number of equally old uses outside it. */
const OTHER_SLOT_WEIGHT = 0.05;

const foodUseSchema = z.object({
  entryId: z.string(),
  date: localDateSchema,
  slot: mealSlotSchema,
});
type FoodUse = z.infer<typeof foodUseSchema>;

/** `food` has the last logged portion. `uses` is ordered from the most recently logged. */
export const recentFoodSchema = z.object({
  food: loggableFoodSchema,
  uses: z.array(foodUseSchema),
});
export type RecentFood = z.infer<typeof recentFoodSchema>;

function buildUse({ id, date, slot }: FoodEntry): FoodUse {
  return { entryId: id, date, slot };
}

/** Lists the entry as a whole and, for a typed meal, each of its foods. */
function listEntryFoods({ name, source, items, barcode }: FoodEntry): LoggableFood[] {
  if (items.length === 0) {
    return [];
  }
  // A repeated photo meal has no photo and no analysis of its own.
  const meal = { name, items, barcode, source: source === 'photo' ? 'manual' : source } as const;
  return source === 'manual' && items.length > 1 ? [meal, ...items.map(convertItem)] : [meal];
}

/** Moves the foods of `entry` to the front, and evicts the least recently logged beyond the limit. */
export function addEntryUses(recents: readonly RecentFood[], entry: FoodEntry): RecentFood[] {
  const use = buildUse(entry);
  const usesByKey = new Map(recents.map(({ food, uses }) => [getFoodKey(food), uses]));
  const loggedFoods = new Map(listEntryFoods(entry).map(food => [getFoodKey(food), food]));
  const updatedRecents = [...loggedFoods].map(([key, food]) => ({
    food,
    uses: [use, ...(usesByKey.get(key) ?? []).filter(({ entryId }) => entryId !== entry.id)].slice(
      0,
      MAX_USE_COUNT,
    ),
  }));
  const otherRecents = recents.filter(({ food }) => !loggedFoods.has(getFoodKey(food)));
  return [...updatedRecents, ...otherRecents].slice(0, MAX_RECENT_FOOD_COUNT);
}

/** Applies the date and slot of an edited entry to its uses, or adds its food when that is absent. */
export function updateEntryUses(recents: readonly RecentFood[], entry: FoodEntry): RecentFood[] {
  const entryKey = getFoodKey(entry);
  if (!recents.some(({ food }) => getFoodKey(food) === entryKey)) {
    return addEntryUses(recents, entry);
  }
  return recents.map(({ food, uses }) => ({
    food,
    uses: uses.map(use => (use.entryId === entry.id ? buildUse(entry) : use)),
  }));
}

/**
 * Removes the uses of a deleted entry, and each food that has no other use. The date must match,
 * because a move saves the entry on its new date before deleting it from the old one.
 */
export function removeEntryUses(
  recents: readonly RecentFood[],
  { id, date }: FoodEntry,
): RecentFood[] {
  return recents
    .map(({ food, uses }) => ({
      food,
      uses: uses.filter(use => use.entryId !== id || use.date !== date),
    }))
    .filter(({ uses }) => uses.length > 0);
}

/** Orders by frequency of use in `slot`, with an exponential decay by age. */
export function rankRecentFoods(
  recents: readonly RecentFood[],
  slot: MealSlot,
  today: LocalDate,
): LoggableFood[] {
  const todayMs = Date.parse(today);

  function scoreUse(use: FoodUse): number {
    const ageDays = Math.max(0, todayMs - Date.parse(use.date)) / millisecondsInDay;
    return (use.slot === slot ? 1 : OTHER_SLOT_WEIGHT) / 2 ** (ageDays / USE_HALF_LIFE_DAYS);
  }

  return recents
    .map(({ food, uses }, index) => ({ food, index, score: sumBy(uses, scoreUse) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ food }) => food);
}
