import type { Product } from '../product';

import { readNumber, readObject, type SourceObject } from './fields';

/** The factor from each unit of the `nutrition` layout to grams; energy keeps its own unit. */
const FACTORS_BY_UNIT = new Map<unknown, number>([
  [undefined, 1],
  ['kcal', 1],
  ['kJ', 1],
  ['g', 1],
  ['mg', 1e-3],
  ['µg', 1e-6],
  ['mcg', 1e-6],
]);

/** One column of a nutrition label. */
export interface NutrientSet extends Pick<Product, 'nutrientBasis' | 'isPrepared'> {
  /** Takes an Open Food Facts nutrient id. Returns grams, or kcal or kJ for an energy id. */
  getAmount: (nutrientId: string) => number | undefined;
}

/** Reads the newer layout, `nutrition.aggregated_set`, without values estimated from ingredients. */
function readAggregatedSet(record: SourceObject): NutrientSet {
  const { nutrients, per, preparation } = readObject(readObject(record.nutrition).aggregated_set);
  return {
    nutrientBasis: per === 'serving' ? 'serving' : '100g',
    isPrepared: preparation === 'prepared',
    getAmount(nutrientId) {
      const { value, unit, source } = readObject(readObject(nutrients)[nutrientId]);
      const amount = source === 'estimate' ? undefined : readNumber(value);
      const factor = FACTORS_BY_UNIT.get(unit);
      return amount === undefined || factor === undefined ? undefined : amount * factor;
    },
  };
}

/** Reads the older layout, whose keys are spelled like `fat_100g` and `fat_prepared_serving`. */
function readNutrimentsSet(
  record: SourceObject,
  { nutrientBasis, isPrepared }: Omit<NutrientSet, 'getAmount'>,
): NutrientSet {
  const nutriments = readObject(record.nutriments);
  const suffix = `${isPrepared ? '_prepared' : ''}_${nutrientBasis}`;
  return {
    nutrientBasis,
    isPrepared,
    getAmount: nutrientId => readNumber(nutriments[nutrientId + suffix]),
  };
}

/** Lists every set that a record can have, in order of preference. Most are empty. */
export function listNutrientSets(record: SourceObject): NutrientSet[] {
  return [
    readNutrimentsSet(record, { nutrientBasis: '100g', isPrepared: false }),
    readAggregatedSet(record),
    readNutrimentsSet(record, { nutrientBasis: 'serving', isPrepared: false }),
    readNutrimentsSet(record, { nutrientBasis: '100g', isPrepared: true }),
    readNutrimentsSet(record, { nutrientBasis: 'serving', isPrepared: true }),
  ];
}
