import { ML_PER_FL_OZ } from '../common/units';
import type { Measure } from '../food/foodItem';

import type { Food } from './food';

type FoodPortions = Pick<Food, 'measures' | 'defaultGrams' | 'defaultPortion' | 'gramsPerMl'>;

const FALLBACK_SERVING_GRAMS = 100;
/** A heavier first entry, such as a whole roast, is a measure but not a serving. */
const MAX_SERVING_GRAMS = 650;
const GRAM_LABEL = 'g';
const DRINK_LABELS = ['glass', 'mug', 'bottle'];
const DRINK_GRAMS_PER_ML = 1;
const ENTRY_PATTERN = /^(?:([\d.]+) )?([a-z][a-z -]*)(?:=([\d.]+))?$/;

const FL_OZ_BY_LABEL: ReadonlyMap<string, number> = new Map([
  ['cup', 8],
  ['fl oz', 1],
  ['tbsp', 1 / 2],
  ['tsp', 1 / 6],
]);

function parseEntry(text: string): Measure & { quantity: number } {
  const [, quantity = '1', label, grams = '1'] = ENTRY_PATTERN.exec(text) ?? [];
  if (label === undefined) {
    throw new SyntaxError(
      `A portion must have the form "2 slice=28" or "85 g", received "${text}"`,
    );
  }
  return { quantity: Number(quantity), label, grams: Number(grams) };
}

/** Uses the largest volume measure, whose weight has the smallest rounding error. */
function calculateGramsPerMl(measures: readonly Measure[]): number | undefined {
  for (const [label, volumeFlOz] of FL_OZ_BY_LABEL) {
    const measure = measures.find(other => other.label === label);
    if (measure) {
      return measure.grams / (volumeFlOz * ML_PER_FL_OZ);
    }
  }
  return measures.some(({ label }) => DRINK_LABELS.includes(label))
    ? DRINK_GRAMS_PER_ML
    : undefined;
}

/**
 * Parses a list such as "2 tbsp=16, cup=258". The number after "=" is the weight of one unit in
 * grams. The first entry is the default serving; it can also be a plain weight, "85 g".
 */
export function parsePortions(text: string): FoodPortions {
  const entries = text === '' ? [] : text.split(', ').map(parseEntry);
  const measures = entries
    .filter(({ label }) => label !== GRAM_LABEL)
    .map(({ label, grams }) => ({ label, grams }));
  const gramsPerMl = calculateGramsPerMl(measures);
  const [serving] = entries;
  if (!serving || serving.quantity * serving.grams > MAX_SERVING_GRAMS) {
    return { measures, gramsPerMl, defaultGrams: FALLBACK_SERVING_GRAMS };
  }
  const { quantity, label, grams } = serving;
  const defaultPortion = label === GRAM_LABEL ? undefined : { quantity, label };
  return { measures, gramsPerMl, defaultGrams: quantity * grams, defaultPortion };
}
