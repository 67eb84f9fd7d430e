import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../common/dates';
import { sumBy } from '../common/math';
import { MACRO_KEYS, type MacroKey } from '../nutrition/nutrients';

export const KCAL_TARGET_RANGE = { min: 800, max: 6000 };
export const MACRO_TARGET_RANGE_G = { min: 0, max: 1500 };
export const WATER_TARGET_RANGE_ML = { min: 500, max: 8000 };
/** The app never suggests less; a lower typed target is accepted with a caution. */
export const MIN_SUGGESTED_KCAL = 1200;
/** Atwater general factors. */
export const KCAL_PER_GRAM: Record<MacroKey, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

const MISMATCH_TOLERANCE_RATIO = 0.1;

export const macroTargetsSchema = z.object({
  kcal: z.int().positive(),
  proteinG: z.int().nonnegative(),
  carbsG: z.int().nonnegative(),
  fatG: z.int().nonnegative(),
  waterMl: z.int().positive(),
  waterOverride: z.boolean(),
});
export type MacroTargets = z.infer<typeof macroTargetsSchema>;

export const datedTargetsSchema = z.object({
  startDate: localDateSchema,
  targets: macroTargetsSchema,
});
export type DatedTargets = z.infer<typeof datedTargetsSchema>;

export function calculateMacroKcal(macros: Record<MacroKey, number>): number {
  return sumBy(MACRO_KEYS, key => macros[key] * KCAL_PER_GRAM[key]);
}

export function hasMacroMismatch(targets: Record<MacroKey | 'kcal', number>): boolean {
  const differenceKcal = Math.abs(calculateMacroKcal(targets) - targets.kcal);
  return differenceKcal > targets.kcal * MISMATCH_TOLERANCE_RATIO;
}

/** `history` is sorted by startDate. A date before the first record uses that record. */
export function findTargetsOnDate(
  history: readonly DatedTargets[],
  date: LocalDate,
): MacroTargets | undefined {
  return (history.filter(record => record.startDate <= date).pop() ?? history[0])?.targets;
}

/**
 * Returns `history` with `record` in effect from its startDate; earlier days keep their targets.
 * Later records exist only after the clock moved back. They are kept, and the last takes the new targets.
 */
export function appendTargets(
  history: readonly DatedTargets[],
  record: DatedTargets,
): DatedTargets[] {
  const earlierRecords = history.filter(({ startDate }) => startDate < record.startDate);
  const laterRecords = history
    .filter(({ startDate }) => startDate > record.startDate)
    .map(later => (later === history.at(-1) ? { ...later, targets: record.targets } : later));
  return [...earlierRecords, record, ...laterRecords];
}
