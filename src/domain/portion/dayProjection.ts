import type { MacroKey, Nutrients } from '../nutrition/nutrients';

interface DayChange {
  dayNutrients: Nutrients;
  addedNutrients: Nutrients;
  /** The part of `dayNutrients` that `addedNutrients` replaces. */
  replacedNutrients?: Nutrients;
}

/** Returns the day's known amount of `key` after the change, or undefined when none is known. */
export function projectDayAmount(
  key: MacroKey | 'kcal',
  { dayNutrients, addedNutrients, replacedNutrients }: DayChange,
): number | undefined {
  const keptAmount = Math.max(0, (dayNutrients[key] ?? 0) - (replacedNutrients?.[key] ?? 0));
  return keptAmount > 0 ? keptAmount + (addedNutrients[key] ?? 0) : addedNutrients[key];
}
