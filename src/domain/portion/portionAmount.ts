import { roundToDecimals } from '../common/math';
import { GRAMS_PER_OZ, ML_PER_FL_OZ, type UnitSystem } from '../common/units';
import {
  scaleFoodItem,
  type FoodItem,
  type ItemAmount,
  type Measure,
  type Portion,
} from '../food/foodItem';

export const DEFAULT_PORTION: Portion = { quantity: 1, label: 'serving' };
export const MIN_QUANTITY = 0.01;
/** Large enough for an ingredient of a batch recipe. */
export const MAX_PORTION_GRAMS = 20_000;

/** The largest multiple of an item whose weight is unknown. */
const MAX_SCALE_FACTOR = 100;
/** Smaller amounts stay metric for imperial users, because they would round to 0.1 or 0.2 oz. */
const MIN_GRAMS_FOR_OUNCES = 7;
const GRAMS_DECIMAL_COUNT = 4;
const GRAMS_PER_STANDARD_UNIT = { g: 1, oz: GRAMS_PER_OZ, ml: 1, 'fl oz': ML_PER_FL_OZ };

const SMALLEST_STEP = 0.25;
const QUANTITY_STEPS = [
  { minQuantity: 50, step: 10 },
  { minQuantity: 20, step: 5 },
  { minQuantity: 2, step: 1 },
  { minQuantity: 1, step: 0.5 },
];

type StandardUnit = keyof typeof GRAMS_PER_STANDARD_UNIT;

/** A unit in which the amount of one particular item can be stated. */
export type PortionUnit = {
  /** The multiple of that item which a quantity of 1 represents. */
  scaleFactor: number;
} & ({ kind: 'standard'; label: StandardUnit } | { kind: 'measure'; label: string });

interface PortionAmount {
  quantity: number;
  unit: PortionUnit;
}

function getStandardUnits({ isLiquid }: ItemAmount): Record<UnitSystem, StandardUnit> {
  return isLiquid ? { metric: 'ml', imperial: 'fl oz' } : { metric: 'g', imperial: 'oz' };
}

/** Returns the weight or the volume of `item` in the unit that a user of `unitSystem` reads. */
export function convertToStandardUnit(
  item: ItemAmount,
  unitSystem: UnitSystem,
): Portion & { label: StandardUnit } {
  const label = getStandardUnits(item)[item.grams >= MIN_GRAMS_FOR_OUNCES ? unitSystem : 'metric'];
  return { quantity: item.grams / GRAMS_PER_STANDARD_UNIT[label], label };
}

/** Returns the household portion of `item`; an item of unknown weight always has one. */
export function getItemPortion(item: ItemAmount): Portion | undefined {
  return item.portion ?? (item.grams > 0 ? undefined : DEFAULT_PORTION);
}

function buildStandardUnit(item: FoodItem, label: StandardUnit): PortionUnit {
  return { kind: 'standard', label, scaleFactor: GRAMS_PER_STANDARD_UNIT[label] / item.grams };
}

export function getItemAmount(item: FoodItem, unitSystem: UnitSystem): PortionAmount {
  const portion = getItemPortion(item);
  if (portion) {
    const { quantity, label } = portion;
    return { quantity, unit: { kind: 'measure', label, scaleFactor: 1 / quantity } };
  }
  const { quantity, label } = convertToStandardUnit(item, unitSystem);
  return { quantity, unit: buildStandardUnit(item, label) };
}

/** Lists the item's own unit, its standard units and `measures`. Without a weight, only the first applies. */
export function listPortionUnits(item: FoodItem, measures: readonly Measure[]): PortionUnit[] {
  const ownUnit = getItemAmount(item, 'metric').unit;
  if (item.grams === 0) {
    return [ownUnit];
  }
  const units = [
    ownUnit,
    ...Object.values(getStandardUnits(item)).map(label => buildStandardUnit(item, label)),
    ...measures.map(({ label, grams }): PortionUnit => ({
      kind: 'measure',
      label,
      scaleFactor: grams / item.grams,
    })),
  ];
  return units.filter(
    (unit, index) => units.findIndex(({ label }) => label === unit.label) === index,
  );
}

/** `unit` must have been built for `item`. Scaling from that item keeps repeated edits exact. */
export function applyPortionAmount(item: FoodItem, { quantity, unit }: PortionAmount): FoodItem {
  const scaledItem = scaleFoodItem(item, quantity * unit.scaleFactor);
  return {
    ...scaledItem,
    grams: roundToDecimals(scaledItem.grams, GRAMS_DECIMAL_COUNT),
    portion: unit.kind === 'measure' ? { quantity, label: unit.label } : undefined,
  };
}

/** Rescales `item` to `grams`. Returns undefined when either weight is 0, which means unknown. */
export function applyWeight(item: FoodItem, grams: number): FoodItem | undefined {
  return item.grams > 0 && grams > 0
    ? applyPortionAmount(item, { quantity: grams, unit: buildStandardUnit(item, 'g') })
    : undefined;
}

export function getMaxQuantity(item: FoodItem, unit: PortionUnit): number {
  const maxScaleFactor =
    item.grams > 0 ? Math.max(1, MAX_PORTION_GRAMS / item.grams) : MAX_SCALE_FACTOR;
  return Math.max(1, Math.round(maxScaleFactor / unit.scaleFactor));
}

/** Returns the next round quantity above `quantity`; the step grows with the quantity. */
export function incrementQuantity(quantity: number): number {
  const step = QUANTITY_STEPS.find(rule => quantity >= rule.minQuantity)?.step ?? SMALLEST_STEP;
  return (Math.floor(quantity / step) + 1) * step;
}

/** Returns the next round quantity below `quantity`, which is 0 below the smallest step. */
export function decrementQuantity(quantity: number): number {
  const step = QUANTITY_STEPS.find(rule => quantity > rule.minQuantity)?.step ?? SMALLEST_STEP;
  return (Math.ceil(quantity / step) - 1) * step;
}
