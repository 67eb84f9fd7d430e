import { formatQuantity } from 'format-quantity';

import type { CookMeasure, Grocery } from '../../data/groceries/grocery';
import { roundToDecimals, roundToStep } from '../common/math';
import { GRAMS_PER_OZ, ML_PER_FL_OZ, type UnitSystem } from '../common/units';
import { inflectMeasureLabel } from '../portion/measureText';

const OZ_PER_LB = 16;
const TSP_PER_TBSP = 3;
const TSP_PER_CUP = 48;
const ML_PER_TSP = ML_PER_FL_OZ / 6;
const UNITS_PER_KILO = 1000;
const MAX_PINCH_TSP = 0.19;
const MIN_CUP_COUNT = 0.45;

/** Pairs of an exclusive upper limit and the rounding step below it, in ascending order. */
type RoundingScale = readonly (readonly [limit: number, step: number])[];

const COUNT_SCALE: RoundingScale = [
  [1, 0.25],
  [4, 0.5],
];
const SPOON_AND_CUP_SCALE: RoundingScale = [
  [5, 0.25],
  [10, 0.5],
];
const METRIC_SCALE: RoundingScale = [
  [20, 1],
  [250, 5],
  [UNITS_PER_KILO, 10],
  [Infinity, 50],
];
const WHOLE_NUMBER_SCALE: RoundingScale = [];

/** Rounds `value` to at least one step; to an integer above the last limit of `scale`. */
function roundOnScale(value: number, scale: RoundingScale): number {
  const step = scale.find(([limit]) => value < limit)?.[1] ?? 1;
  return Math.max(step, roundToStep(value, step));
}

/** Returns for example "1½ cups" for 1.45 and "cup", and "1½" when `label` is empty. */
export function formatCount(count: number, label = '', scale = COUNT_SCALE): string {
  const quantity = roundOnScale(count, scale);
  const quantityText = formatQuantity(quantity, { vulgarFractions: true });
  return `${quantityText} ${inflectMeasureLabel(label, quantity)}`.trim();
}

function formatMetricAmount(amount: number, unit: string, kiloUnit: string): string {
  const rounded = roundOnScale(amount, METRIC_SCALE);
  return rounded < UNITS_PER_KILO
    ? `${rounded} ${unit}`
    : `${roundToDecimals(rounded / UNITS_PER_KILO, 2)} ${kiloUnit}`;
}

export function formatWeight(grams: number, units: UnitSystem): string {
  if (units === 'metric') {
    return formatMetricAmount(grams, 'g', 'kg');
  }
  const ounces = grams / GRAMS_PER_OZ;
  return Math.round(ounces) < OZ_PER_LB
    ? formatCount(ounces, 'oz')
    : formatCount(ounces / OZ_PER_LB, 'lb', SPOON_AND_CUP_SCALE);
}

/** Returns a volume as a label states it. */
export function formatPackVolume(volumeMl: number, units: UnitSystem): string {
  return units === 'metric'
    ? formatMetricAmount(volumeMl, 'ml', 'l')
    : formatCount(volumeMl / ML_PER_FL_OZ, 'fl oz');
}

function formatSpoonsOrCups(teaspoonCount: number): string {
  if (teaspoonCount <= MAX_PINCH_TSP) {
    return formatCount(1, 'pinch');
  }
  if (roundOnScale(teaspoonCount, SPOON_AND_CUP_SCALE) < TSP_PER_TBSP) {
    return formatCount(teaspoonCount, 'tsp', SPOON_AND_CUP_SCALE);
  }
  return teaspoonCount / TSP_PER_CUP < MIN_CUP_COUNT
    ? formatCount(teaspoonCount / TSP_PER_TBSP, 'tbsp')
    : formatCount(teaspoonCount / TSP_PER_CUP, 'cup', SPOON_AND_CUP_SCALE);
}

/** Returns the number of units of `measure` that a cook uses for `grams`. */
export function countCookUnits(grams: number, measure: CookMeasure): number {
  return roundOnScale(
    grams / measure.grams,
    measure.isIndivisible ? WHOLE_NUMBER_SCALE : COUNT_SCALE,
  );
}

/** Returns `grams` of a grocery as a recipe states it: "2 cloves", "1½ cups", "250 g" or "3". */
export function formatCookAmount(
  grams: number,
  { measure, pack }: Grocery,
  units: UnitSystem,
): string {
  const amount = grams / measure.grams;
  const isMetric = units === 'metric';
  switch (measure.unit) {
    case 'g':
      return !isMetric && measure.gramsPerCup
        ? formatSpoonsOrCups((grams / measure.gramsPerCup) * TSP_PER_CUP)
        : formatWeight(grams, units);
    case 'ml':
      return isMetric ? formatPackVolume(amount, units) : formatSpoonsOrCups(amount / ML_PER_TSP);
    case 'tsp':
    case 'tbsp': {
      const teaspoonCount = measure.unit === 'tsp' ? amount : amount * TSP_PER_TBSP;
      if (!isMetric || teaspoonCount / TSP_PER_CUP < MIN_CUP_COUNT) {
        return formatSpoonsOrCups(teaspoonCount);
      }
      return pack.volumeMl
        ? formatPackVolume(teaspoonCount * ML_PER_TSP, units)
        : formatWeight(grams, units);
    }
    default:
      return formatCount(
        countCookUnits(grams, measure),
        measure.unit === 'piece' ? '' : measure.unit,
      );
  }
}
