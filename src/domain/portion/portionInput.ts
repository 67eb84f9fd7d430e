import { parseNumberInput } from '../common/numberInput';
import type { ItemAmount } from '../food/foodItem';
import { normalizeAmounts } from '../ingredients/normalizeLine';
import { convertToBaseUnit, findUnit } from '../ingredients/units';

import { singularizeMeasureLabel } from './measureText';
import { DEFAULT_PORTION, MAX_PORTION_GRAMS, MIN_QUANTITY } from './portionAmount';

const MAX_QUANTITY = 10_000;
/** A larger number without a label is more probably a weight than a count of servings. */
const MAX_UNLABELLED_QUANTITY = 10;

const DIGIT = String.raw`[\d０-９¼-¾⅐-⅞]`;
const NUMBER = `[-−.]?${DIGIT}(?:[., /]?${DIGIT})*`;
const DIGIT_PATTERN = new RegExp(DIGIT);
const WEIGHT_PATTERN = new RegExp(
  String.raw`(${NUMBER}) ?(g|gr|gm|gram|kg|oz|ounce|lb|pound)s?\b\.?`,
);
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMBER}`);
/** Matches the text before the weight in "2 x 45 g" and "2 (45 g) bars", where it is not the total. */
const MULTIPLIER_PATTERN = new RegExp(String.raw`^${NUMBER}[ (]*$|(?:\bx|[×*]|${DIGIT}x) ?$`);
const PER_UNIT_PATTERN = /.\beach\b/;
const SEPARATOR_PATTERN = /^[ ,(/=]+|[ ,()/=-]+$|\( ?\)/g;

type PortionInputError = 'invalid' | 'ambiguous' | 'outOfRange' | 'missingUnit';
type PortionInputResult =
  { isValid: true; amount: ItemAmount } | { isValid: false; error: PortionInputError };

/** Returns the number in `text` times `unitSize`, which must be within [MIN_QUANTITY, max]. */
function parseAmount(
  text: string,
  unitSize: number,
  max: number,
  locale: string,
): number | PortionInputError {
  const result = parseNumberInput(text, locale);
  if (!result.isValid) {
    return result.error === 'ambiguous' ? 'ambiguous' : 'invalid';
  }
  const amount = result.value * unitSize;
  return amount >= MIN_QUANTITY && amount <= max ? amount : 'outOfRange';
}

function parseWeight(
  [, numberText = '', unit = '']: RegExpExecArray,
  locale: string,
): number | PortionInputError {
  const unitGrams = convertToBaseUnit({ quantity: 1, unit: findUnit(unit) }, 'mass') ?? 1;
  return parseAmount(numberText, unitGrams, MAX_PORTION_GRAMS, locale);
}

function parseMeasure(input: string, grams: number, locale: string): PortionInputResult {
  // normalizeAmounts converts number words, as in "half a pizza".
  const text = DIGIT_PATTERN.test(input) ? input : normalizeAmounts(input);
  const quantityText = LEADING_NUMBER_PATTERN.exec(text)?.[0] ?? '';
  const label = singularizeMeasureLabel(text.slice(quantityText.length).trim());
  const quantity = parseAmount(quantityText || '1', 1, MAX_QUANTITY, locale);
  if (DIGIT_PATTERN.test(label) || PER_UNIT_PATTERN.test(label)) {
    return { isValid: false, error: 'invalid' };
  }
  if (typeof quantity === 'string') {
    return { isValid: false, error: quantity };
  }
  if (label === '' && quantity > MAX_UNLABELLED_QUANTITY) {
    return { isValid: false, error: 'missingUnit' };
  }
  return {
    isValid: true,
    amount: { grams, portion: { quantity, label: label || DEFAULT_PORTION.label } },
  };
}

/** Parses a measure, a weight or both: "1 bowl", "250 g", "2 bars (90 g)". Empty text is one serving. */
export function parsePortionInput(input: string, locale: string): PortionInputResult {
  const text = input
    .toLowerCase()
    .replace(/\p{Cf}|^\s*per\s/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  const weightMatch = WEIGHT_PATTERN.exec(text);
  if (!weightMatch) {
    return parseMeasure(text, 0, locale);
  }
  const isWeightPerUnit = MULTIPLIER_PATTERN.test(text.slice(0, weightMatch.index));
  const grams = isWeightPerUnit ? 'invalid' : parseWeight(weightMatch, locale);
  if (typeof grams === 'string') {
    return { isValid: false, error: grams };
  }
  const measureText = text.replace(weightMatch[0], '').replace(SEPARATOR_PATTERN, '');
  return measureText === ''
    ? { isValid: true, amount: { grams } }
    : parseMeasure(measureText, grams, locale);
}
