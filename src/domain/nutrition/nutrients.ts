import { z } from 'zod';

import { roundToDecimals } from '../common/math';

export const MACRO_KEYS = ['proteinG', 'carbsG', 'fatG'] as const;
export const LABEL_NUTRIENT_KEYS = [...MACRO_KEYS, 'fibreG', 'sugarG', 'sodiumMg'] as const;
export const MICRO_KEYS = [
  'saturatedFatG',
  'cholesterolMg',
  'calciumMg',
  'ironMg',
  'magnesiumMg',
  'potassiumMg',
  'zincMg',
  'vitaminAMcg',
  'vitaminB6Mg',
  'vitaminB12Mcg',
  'vitaminCMg',
  'vitaminDMcg',
  'vitaminEMg',
  'vitaminKMcg',
  'folateMcg',
] as const;

export type MacroKey = (typeof MACRO_KEYS)[number];
export type LabelNutrientKey = (typeof LABEL_NUTRIENT_KEYS)[number];
export type MicroKey = (typeof MICRO_KEYS)[number];
export type NutrientKey = LabelNutrientKey | MicroKey;

const STORED_DECIMAL_COUNT = 4;

const amountSchema = z.number().nonnegative();

const MICRO_KEY_SET: ReadonlySet<string> = new Set(MICRO_KEYS);

/** One predicate instead of z.partialRecord, whose per-key schemas dominated the loading of a month. */
const microsSchema = z.custom<Partial<Record<MicroKey, number>>>(
  value =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(value).every(
      ([key, amount]) => MICRO_KEY_SET.has(key) && Number.isFinite(amount) && amount >= 0,
    ),
  'micros must map keys of MICRO_KEYS to finite, non-negative numbers',
);

/** An absent key means that the amount is unknown, which differs from 0. */
export const nutrientsSchema = z.object({
  kcal: amountSchema,
  proteinG: amountSchema.optional(),
  carbsG: amountSchema.optional(),
  fatG: amountSchema.optional(),
  fibreG: amountSchema.optional(),
  sugarG: amountSchema.optional(),
  sodiumMg: amountSchema.optional(),
  micros: microsSchema,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

const LABEL_NUTRIENT_KEY_SET: ReadonlySet<NutrientKey> = new Set(LABEL_NUTRIENT_KEYS);

export function isLabelNutrientKey(key: NutrientKey): key is LabelNutrientKey {
  return LABEL_NUTRIENT_KEY_SET.has(key);
}

export function getNutrientAmount(nutrients: Nutrients, key: NutrientKey): number | undefined {
  return isLabelNutrientKey(key) ? nutrients[key] : nutrients.micros[key];
}

export function getNutrientUnit(key: NutrientKey): 'g' | 'mg' | 'mcg' {
  if (key.endsWith('Mcg')) {
    return 'mcg';
  }
  return key.endsWith('Mg') ? 'mg' : 'g';
}

function addAmounts<Key extends string>(
  total: Partial<Record<Key, number>>,
  addend: Partial<Record<Key, number>>,
  keys: readonly Key[],
  factor: number,
): void {
  for (const key of keys) {
    const amount = addend[key];
    if (amount !== undefined) {
      total[key] = roundToDecimals((total[key] ?? 0) + amount * factor, STORED_DECIMAL_COUNT);
    }
  }
}

function sumScaledNutrients(addends: readonly Nutrients[], factor: number): Nutrients {
  const total: Nutrients = { kcal: 0, micros: {} };
  for (const addend of addends) {
    addAmounts(total, addend, ['kcal', ...LABEL_NUTRIENT_KEYS], factor);
    addAmounts(total.micros, addend.micros, MICRO_KEYS, factor);
  }
  return total;
}

/** Sums the known amounts. A nutrient is unknown in the result when it is unknown in every addend. */
export function sumNutrients(addends: readonly Nutrients[]): Nutrients {
  return sumScaledNutrients(addends, 1);
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  if (!Number.isFinite(factor) || factor < 0) {
    throw new RangeError(`factor must be a finite, non-negative number, received ${factor}`);
  }
  return sumScaledNutrients([nutrients], factor);
}
