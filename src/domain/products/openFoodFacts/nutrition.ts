import { KJ_PER_KCAL } from '../../common/units';
import {
  getNutrientUnit,
  LABEL_NUTRIENT_KEYS,
  MICRO_KEYS,
  scaleNutrients,
  type NutrientKey,
} from '../../nutrition/nutrients';
import { calculateMacroKcal } from '../../targets/macroTargets';
import { BASIS_AMOUNT, type Product, type Serving } from '../product';

import type { SourceObject } from './fields';
import { listNutrientSets, type NutrientSet } from './nutrientSets';

/** Regulation (EU) 1169/2011, Annex I: salt = sodium × 2.5. */
const SALT_PER_SODIUM = 2.5;
const UNITS_PER_GRAM = { g: 1, mg: 1e3, mcg: 1e6 };

/** Pure fat has 900 kcal per 100 g; the rounding of a small serving adds up to 50. */
const MAX_KCAL_PER_100G = 950;
/** The limits per 100 g are applied to a serving of unknown size as if it had this weight. */
const MAX_UNKNOWN_SERVING_GRAMS = 300;
/** Energy values of one label that differ by less than this are consistent. */
const ENERGY_TOLERANCE_RATIO = 0.2;

/**
 * `maxGrams` per 100 g is well above any food. It removes values that were entered in the wrong
 * unit, such as 5 g of vitamin D for 5 µg.
 */
const SOURCE_NUTRIENTS: Record<NutrientKey, { ids: string[]; maxGrams: number }> = {
  proteinG: { ids: ['proteins'], maxGrams: 105 },
  carbsG: { ids: ['carbohydrates', 'carbohydrates-total'], maxGrams: 105 },
  fatG: { ids: ['fat'], maxGrams: 105 },
  fibreG: { ids: ['fiber'], maxGrams: 105 },
  sugarG: { ids: ['sugars'], maxGrams: 105 },
  sodiumMg: { ids: ['sodium', 'salt'], maxGrams: 42 },
  saturatedFatG: { ids: ['saturated-fat'], maxGrams: 105 },
  cholesterolMg: { ids: ['cholesterol'], maxGrams: 4 },
  calciumMg: { ids: ['calcium'], maxGrams: 10 },
  ironMg: { ids: ['iron'], maxGrams: 0.2 },
  magnesiumMg: { ids: ['magnesium'], maxGrams: 5 },
  potassiumMg: { ids: ['potassium'], maxGrams: 55 },
  zincMg: { ids: ['zinc'], maxGrams: 0.2 },
  vitaminAMcg: { ids: ['vitamin-a'], maxGrams: 0.04 },
  vitaminB6Mg: { ids: ['vitamin-b6'], maxGrams: 0.1 },
  vitaminB12Mcg: { ids: ['vitamin-b12'], maxGrams: 0.0003 },
  vitaminCMg: { ids: ['vitamin-c'], maxGrams: 5 },
  vitaminDMcg: { ids: ['vitamin-d'], maxGrams: 0.0005 },
  vitaminEMg: { ids: ['vitamin-e'], maxGrams: 0.5 },
  vitaminKMcg: { ids: ['vitamin-k', 'phylloquinone'], maxGrams: 0.005 },
  folateMcg: { ids: ['folates', 'vitamin-b9'], maxGrams: 0.01 },
};

export type Nutrition = Pick<Product, 'nutrients' | 'nutrientBasis' | 'isPrepared'>;

/** `limitFactor` is the amount that `set` describes, as a multiple of 100 g. */
function readAmounts<Key extends NutrientKey>(
  set: NutrientSet,
  keys: readonly Key[],
  limitFactor: number,
): Partial<Record<Key, number>> {
  function getGrams(nutrientId: string): number {
    return (set.getAmount(nutrientId) ?? NaN) / (nutrientId === 'salt' ? SALT_PER_SODIUM : 1);
  }

  const amounts: Partial<Record<Key, number>> = {};
  for (const key of keys) {
    const { ids, maxGrams } = SOURCE_NUTRIENTS[key];
    const grams = ids.map(getGrams).find(value => value <= maxGrams * limitFactor);
    if (grams !== undefined) {
      amounts[key] = grams * UNITS_PER_GRAM[getNutrientUnit(key)];
    }
  }
  return amounts;
}

/** Prefers the stated kcal, unless only the stated kJ agree with `macroKcal`. */
function selectKcal(set: NutrientSet, macroKcal: number, limitFactor: number): number | undefined {
  const statedKj = set.getAmount('energy-kj') ?? set.getAmount('energy');
  const statedKcal = set.getAmount('energy-kcal') ?? NaN;
  const convertedKcal = (statedKj ?? NaN) / KJ_PER_KCAL;
  const isNear = (kcal: number, referenceKcal: number): boolean =>
    Math.abs(kcal - referenceKcal) < referenceKcal * ENERGY_TOLERANCE_RATIO;
  const isStatedKcalInconsistent =
    isNear(convertedKcal, macroKcal) &&
    !isNear(statedKcal, macroKcal) &&
    !isNear(statedKcal, convertedKcal);
  const candidates = isStatedKcalInconsistent ? [convertedKcal] : [statedKcal, convertedKcal];
  return [...candidates, macroKcal].find(kcal => kcal <= MAX_KCAL_PER_100G * limitFactor);
}

function convertSet(set: NutrientSet, serving: Serving | undefined): Nutrition | undefined {
  const setGrams = set.nutrientBasis === '100g' ? BASIS_AMOUNT : serving?.amount;
  const limitFactor = (setGrams ?? MAX_UNKNOWN_SERVING_GRAMS) / BASIS_AMOUNT;
  const amounts = readAmounts(set, LABEL_NUTRIENT_KEYS, limitFactor);
  // NaN stands for an unknown amount: it propagates through the sum and fails each comparison.
  const { proteinG = NaN, carbsG = NaN, fatG = NaN } = amounts;
  const kcal = selectKcal(set, calculateMacroKcal({ proteinG, carbsG, fatG }), limitFactor);
  if (kcal === undefined) {
    return undefined;
  }
  const nutrients = { kcal, ...amounts, micros: readAmounts(set, MICRO_KEYS, limitFactor) };
  return {
    nutrients: scaleNutrients(nutrients, setGrams === undefined ? 1 : BASIS_AMOUNT / setGrams),
    nutrientBasis: setGrams === undefined ? 'serving' : '100g',
    isPrepared: set.isPrepared,
  };
}

/** Returns the first nutrient set of `record` that has a plausible energy value. */
export function readNutrition(
  record: SourceObject,
  serving: Serving | undefined,
): Nutrition | undefined {
  for (const set of listNutrientSets(record)) {
    const nutrition = convertSet(set, serving);
    if (nutrition) {
      return nutrition;
    }
  }
  return undefined;
}
