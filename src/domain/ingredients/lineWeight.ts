import type { Food, FoodContext } from '../catalog/food';
import { sumBy } from '../common/math';

import { weighAmount, weighServings, type Weight } from './amountWeight';
import { calculateEdibleShare } from './edibleShare';
import { isWholeItem } from './foodMeasures';
import { findSize, splitName, type NameParts } from './nameParts';
import type { Equivalent, ParsedLine } from './parseLine';
import { hasUnitType, isContainerUnit, type Amount } from './units';

const SEASONING_PATTERN = /^(?:spices|salt)\b/i;
const SEASONING_TO_TASTE: Amount = { quantity: 0.25, unit: 'teaspoon' };
const DIAMETER_PATTERN = /(\d+)[ -]?in(?:ch)?\b/i;
/** Fits SR28's tortillas of 8, 10 and 12 inches (49, 72 and 117 g) within 8%. */
const TORTILLA_GRAMS_PER_SQUARED_DIAMETER = 0.75;
/** In "1 cup peas (about 1 lb)", a mass this far above the volume's is the weight before shelling. */
const MAX_RESTATEMENT_RATIO = 2;
const PACKAGE_LABELS = ['bag', 'packet', 'package', 'pack', 'pouch', 'pot', 'container', 'box'];
const PLURAL_PATTERN = /[^su]s$/i;
/** A plural without a number, as in "eggs on toast", is this many items of at most this weight. */
const UNSTATED_PLURAL = { count: 2, maxItemGrams: 80 };

function weighSum(amounts: Amount[], food: Food, name: NameParts): Weight | undefined {
  const weights = amounts.flatMap(amount => weighAmount(amount, food, name) ?? []);
  if (weights.length <= 1) {
    return weights[0];
  }
  return {
    grams: sumBy(weights, weight => weight.grams),
    isAssumed: weights.some(weight => weight.isAssumed),
  };
}

/** Decides whether the 6 oz of "4 fillets (6 oz)" is per fillet, by which reading is nearer the estimate. */
function isPerUnit(
  { scope }: Equivalent,
  statedGrams: number,
  count: number,
  estimatedGrams: number | undefined,
): boolean {
  if (scope !== 'unstated' || estimatedGrams === undefined) {
    return scope === 'each';
  }
  const getDeviation = (grams: number): number => Math.abs(Math.log(grams / estimatedGrams));
  return getDeviation(statedGrams * count) < getDeviation(statedGrams);
}

function isPluralOfDefaultItem(food: Food, { foodText }: NameParts): boolean {
  const [measure] = food.measures;
  return (
    measure?.grams === food.defaultGrams &&
    measure.grams <= UNSTATED_PLURAL.maxItemGrams &&
    isWholeItem(measure) &&
    PLURAL_PATTERN.test(foodText) &&
    // The name of a food such as "Snickers" is not a plural.
    !food.name.endsWith('s')
  );
}

/** In a meal, "a bag of popcorn" is an individual package rather than a recipe's family size. */
function weighIndividualPackage(amount: Amount, food: Food, name: NameParts): Weight | undefined {
  const label = [amount.unit, ...PACKAGE_LABELS].find(other =>
    food.measures.some(measure => measure.label === other),
  );
  // A fraction, as in "half a pack of biscuits", implies a package of several servings.
  const isIndividual =
    PACKAGE_LABELS.includes(amount.unit ?? '') && (label !== undefined || amount.quantity >= 1);
  return isIndividual
    ? weighAmount({ ...amount, unit: label ?? 'serving' }, food, name)
    : undefined;
}

function weighWithoutAmount(line: ParsedLine, food: Food, name: NameParts): Weight | undefined {
  if (SEASONING_PATTERN.test(food.description)) {
    return weighAmount(SEASONING_TO_TASTE, food, name);
  }
  // Only the user knows whether an optional ingredient was used at all.
  if (/\boptional\b/i.test(line.name)) {
    return undefined;
  }
  if (isPluralOfDefaultItem(food, name)) {
    return weighServings(UNSTATED_PLURAL.count, food);
  }
  return name.size ? weighAmount({ quantity: 1 }, food, name) : weighServings(1, food);
}

/** Weighs "8 (6-inch) tortillas" by their diameter. */
function weighTortillas(line: ParsedLine, amount: Amount, food: Food): Weight | undefined {
  const diameterInches = Number(DIAMETER_PATTERN.exec(`${line.measure} ${line.name}`)?.[1]);
  const grams = amount.quantity * diameterInches ** 2 * TORTILLA_GRAMS_PER_SQUARED_DIAMETER;
  const isApplicable = !amount.unit && grams > 0 && /^tortillas/i.test(food.description);
  return isApplicable ? { grams, isAssumed: false } : undefined;
}

/** Returns the total that `equivalent` states, or undefined when `estimate` is the better figure. */
function selectStatedGrams(
  amount: Amount,
  equivalent: Equivalent,
  statedGrams: number,
  estimate: Weight | undefined,
): number | undefined {
  if (hasUnitType(amount, 'mass')) {
    return undefined;
  }
  if (hasUnitType(amount, 'volume')) {
    const isUntrimmed =
      estimate?.isAssumed === false && statedGrams > estimate.grams * MAX_RESTATEMENT_RATIO;
    return isStatedByMass(equivalent) && !isUntrimmed ? statedGrams : undefined;
  }
  const isMultiple = isPerUnit(equivalent, statedGrams, amount.quantity, estimate?.grams);
  return isMultiple ? statedGrams * amount.quantity : statedGrams;
}

function isStatedByMass({ amounts }: Equivalent): boolean {
  return amounts.some(amount => hasUnitType(amount, 'mass'));
}

/** Returns the edible weight of `food` that `line` describes, or undefined when it cannot be derived. */
export function weighLine(line: ParsedLine, food: Food, context: FoodContext): Weight | undefined {
  const nameParts = splitName(line.name);
  const name = { ...nameParts, size: findSize(line.measure) ?? nameParts.size };
  const { amounts, equivalent } = line;
  const [amount] = amounts;
  if (!amount) {
    return weighWithoutAmount(line, food, name);
  }

  const edibleShare = calculateEdibleShare(line, name, food, context);
  const estimate =
    weighTortillas(line, amount, food) ??
    (context === 'meal' ? weighIndividualPackage(amount, food, name) : undefined) ??
    weighSum(amounts, food, name);
  const stated = equivalent && weighSum(equivalent.amounts, food, name);
  const statedGrams = stated && selectStatedGrams(amount, equivalent, stated.grams, estimate);
  if (stated && statedGrams !== undefined) {
    const grams = statedGrams * (isStatedByMass(equivalent) ? edibleShare : 1);
    return { grams, isAssumed: stated.isAssumed };
  }

  // The catalog's measures are already edible weights.
  const isPurchasedWeight =
    hasUnitType(amount, 'mass') || (isContainerUnit(amount.unit) && estimate?.isAssumed);
  return estimate && isPurchasedWeight
    ? { ...estimate, grams: estimate.grams * edibleShare }
    : estimate;
}
