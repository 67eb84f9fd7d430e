import type { Food } from '../catalog/food';
import type { Measure, Portion } from '../food/foodItem';

import { findCountMeasure, findMeasure, getHeadNoun } from './foodMeasures';
import type { NameParts, Size } from './nameParts';
import { getTypicalAmount, SIZE_FACTORS } from './typicalAmounts';
import { convertToBaseUnit, findUnit, type Amount } from './units';

export interface Weight {
  grams: number;
  portion?: Portion;
  /** True when neither the line nor the catalog gives the weight, so a typical one is used. */
  isAssumed: boolean;
}

/** Between chopped vegetables (about 0.6) and liquids (1). */
const ASSUMED_GRAMS_PER_ML = 0.8;
/** A larger count of a food without an item weight, such as "12 cashews", is not a number of servings. */
const MAX_ASSUMED_SERVING_COUNT = 4;
const SLICES_PER_ITEM = 8;
const MM_PER_INCH = 25.4;

const PORTION_LABEL_BY_UNIT: Record<string, string> = {
  cup: 'cup',
  'fluid ounce': 'fl oz',
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
};
const COUNTABLE_LABELS = ['slice', 'stick', 'spear', 'rib', 'sheet'];
/** These hold one serving of a food whose density is unknown. */
const TABLEWARE_UNITS = ['bowl', 'plate'];

function weighVolume(amount: Amount, ml: number, food: Food): Weight {
  const label = PORTION_LABEL_BY_UNIT[amount.unit ?? ''];
  const measure = food.measures.find(other => other.label === label);
  return {
    grams: measure
      ? amount.quantity * measure.grams
      : ml * (food.gramsPerMl ?? ASSUMED_GRAMS_PER_ML),
    portion: label ? { quantity: amount.quantity, label } : { quantity: ml, label: 'ml' },
    isAssumed: food.gramsPerMl === undefined,
  };
}

/** Returns the unit that ends a name such as "garlic cloves" or "celery stalks". */
function findTrailingUnit(foodText: string): string | undefined {
  const unit = findUnit(getHeadNoun(foodText));
  return unit && getTypicalAmount(unit) ? unit : undefined;
}

function getSizeFactor(size: Size | undefined, measureLabel: string): number {
  return size === undefined || measureLabel.includes(size) ? 1 : SIZE_FACTORS[size];
}

function weighMeasure(quantity: number, measure: Measure, size: Size | undefined): Weight {
  const sizeFactor = getSizeFactor(size, measure.label);
  return {
    grams: quantity * measure.grams * sizeFactor,
    portion: sizeFactor === 1 ? { quantity, label: measure.label } : undefined,
    isAssumed: false,
  };
}

function estimateUnitGrams(unit: string, food: Food, name: NameParts): number | undefined {
  if (TABLEWARE_UNITS.includes(unit) && food.gramsPerMl === undefined) {
    return food.defaultGrams;
  }
  const typicalAmount = getTypicalAmount(unit);
  const grams = typicalAmount && weighAmount(typicalAmount, food, name)?.grams;
  const slicedItem = unit === 'slice' ? findMeasure(food, 'medium') : undefined;
  return slicedItem ? slicedItem.grams / SLICES_PER_ITEM : grams;
}

function weighCount(amount: Amount, food: Food, name: NameParts): Weight | undefined {
  const { quantity } = amount;
  const unit = amount.unit ?? findTrailingUnit(name.foodText);
  const measure = findCountMeasure(food, unit, name);
  if (measure) {
    return weighMeasure(quantity, measure, name.size);
  }
  const unitGrams = unit && estimateUnitGrams(unit, food, name);
  if (unitGrams) {
    return {
      ...weighMeasure(quantity, { label: unit, grams: unitGrams }, name.size),
      isAssumed: true,
    };
  }
  // "12 bread" counts slices, and "2 fish fingers" counts sticks.
  const defaultLabel = COUNTABLE_LABELS.find(label => label === food.defaultPortion?.label);
  const countedMeasure = findMeasure(food, defaultLabel);
  if (countedMeasure && unit !== 'serving') {
    return weighMeasure(quantity, countedMeasure, name.size);
  }
  if (quantity > MAX_ASSUMED_SERVING_COUNT && unit !== 'serving') {
    return undefined;
  }
  const weight = weighServings(quantity, food);
  return name.size ? { grams: weight.grams * SIZE_FACTORS[name.size], isAssumed: true } : weight;
}

/** Weighs "a 5 cm piece of ginger" by its length, and "a 9-inch pie crust" as one item. */
function weighLength(lengthMm: number, food: Food, name: NameParts): Weight | undefined {
  const measure = findMeasure(food, 'inch');
  const inches = lengthMm / MM_PER_INCH;
  const weight = measure
    ? { grams: inches * measure.grams }
    : weighCount({ quantity: 1 }, food, name);
  return weight && { ...weight, isAssumed: true };
}

export function weighServings(
  servingCount: number,
  { defaultGrams, defaultPortion }: Food,
): Weight {
  return {
    grams: servingCount * defaultGrams,
    portion: defaultPortion && {
      ...defaultPortion,
      quantity: servingCount * defaultPortion.quantity,
    },
    isAssumed: true,
  };
}

/** Converts one mass, volume or count of `food` to grams. */
export function weighAmount(amount: Amount, food: Food, name: NameParts): Weight | undefined {
  const grams = convertToBaseUnit(amount, 'mass');
  if (grams !== undefined) {
    return { grams, isAssumed: false };
  }
  const pint = amount.unit?.endsWith('pint') ? findMeasure(food, amount.unit) : undefined;
  if (pint) {
    return weighMeasure(amount.quantity, pint, undefined);
  }
  const ml = convertToBaseUnit(amount, 'volume');
  if (ml !== undefined) {
    return weighVolume(amount, ml, food);
  }
  const lengthMm = convertToBaseUnit(amount, 'length');
  return lengthMm === undefined
    ? weighCount(amount, food, name)
    : weighLength(lengthMm, food, name);
}
