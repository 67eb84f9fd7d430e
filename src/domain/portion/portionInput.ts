import { parseNumberInput } from '../common/numberInput';
import { GRAMS_PER_OZ, KG_PER_LB } from '../common/units';
import type { FoodItem } from '../food/foodItem';

import { singularizeMeasureLabel } from './measureText';
import { DEFAULT_PORTION, MAX_PORTION_GRAMS, MIN_QUANTITY } from './portionAmount';

const GRAMS_PER_KG = 1000;
const MAX_QUANTITY = 10_000;

const GRAMS_BY_UNIT = new Map([
  ['g', 1],
  ['gr', 1],
  ['gm', 1],
  ['gram', 1],
  ['kg', GRAMS_PER_KG],
  ['oz', GRAMS_PER_OZ],
  ['ounce', GRAMS_PER_OZ],
  ['lb', KG_PER_LB * GRAMS_PER_KG],
  ['pound', KG_PER_LB * GRAMS_PER_KG],
]);

const DIGIT = String.raw`[\d０-９¼-¾⅐-⅞]`;
const NUMBER = `[-−.]?${DIGIT}(?:[., /]?${DIGIT})*`;
const WEIGHT_PATTERN = new RegExp(
  String.raw`(${NUMBER}) ?(${[...GRAMS_BY_UNIT.keys()].join('|')})s?\b\.?`,
);
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMBER}`);
/** "2 x 45 g" and "2 (45 g) bars" do not say whether the weight is that of one or of both. */
const MULTIPLIER_PATTERN = new RegExp(`^${NUMBER}[ (]*$|(?:\\bx|[×*]|${DIGIT}x) ?$`);
const INVALID_LABEL_PATTERN = new RegExp(String.raw`${DIGIT}|.\beach\b`);

type ItemAmount = Pick<FoodItem, 'grams' | 'portion'>;
export type PortionInputResult =
  | { isValid: true; amount: ItemAmount }
  | { isValid: false; error: 'invalid' | 'ambiguous' | 'outOfRange' };

function isWithinRange(value: number, max: number): boolean {
  return value >= MIN_QUANTITY && value <= max;
}

/** Parses a measure, a weight or both: "1 bowl", "250 g", "2 bars (90 g)". Empty text is one serving. */
export function parsePortionInput(input: string, locale: string): PortionInputResult {
  const text = input
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  const weightMatch = WEIGHT_PATTERN.exec(text);
  const [weightText = '', weightNumberText = '0', weightUnit = 'g'] = weightMatch ?? [];
  const measureText = text
    .replace(weightText, '')
    .replace(/\( ?\)/, '')
    .replace(/^[ ,(/=]+|[ ,)/=-]+$|^(?:an?|one|per) /g, '');
  const quantityText = LEADING_NUMBER_PATTERN.exec(measureText)?.[0] ?? '';
  const label = measureText.slice(quantityText.length).trim();
  if (
    INVALID_LABEL_PATTERN.test(label) ||
    MULTIPLIER_PATTERN.test(text.slice(0, weightMatch?.index ?? 0))
  ) {
    return { isValid: false, error: 'invalid' };
  }

  const weight = parseNumberInput(weightNumberText, locale);
  const quantity = parseNumberInput(quantityText || '1', locale);
  if (!weight.isValid || !quantity.isValid) {
    const isAmbiguous = [weight, quantity].some(
      result => !result.isValid && result.error === 'ambiguous',
    );
    return { isValid: false, error: isAmbiguous ? 'ambiguous' : 'invalid' };
  }

  const grams = weight.value * (GRAMS_BY_UNIT.get(weightUnit) ?? 1);
  if (
    !isWithinRange(quantity.value, MAX_QUANTITY) ||
    (weightMatch && !isWithinRange(grams, MAX_PORTION_GRAMS))
  ) {
    return { isValid: false, error: 'outOfRange' };
  }
  const portion = {
    quantity: quantity.value,
    label: singularizeMeasureLabel(label) || DEFAULT_PORTION.label,
  };
  const isWeightOnly = grams > 0 && measureText === '';
  return { isValid: true, amount: isWeightOnly ? { grams } : { grams, portion } };
}
