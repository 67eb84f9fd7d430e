import { roundToDecimals } from '../../common/math';
import { parseNumberInput } from '../../common/numberInput';
import { GRAMS_PER_OZ, ML_PER_FL_OZ } from '../../common/units';
import type { Portion } from '../../food/foodItem';
import { singularizeMeasureLabel } from '../../portion/measureText';
import type { PackageSize, Size } from '../product';

interface SizeUnit extends Size {
  spellings: string;
  isMetric?: boolean;
}

/** OZA and ONZ are the fluid ounce and the ounce in records that came from US manufacturers. */
const SIZE_UNITS: readonly SizeUnit[] = [
  { spellings: 'g|gr|gm|gram(?:me|[ao])?', amount: 1, unit: 'g', isMetric: true },
  { spellings: 'kg|kilo(?:gram)?', amount: 1000, unit: 'g', isMetric: true },
  { spellings: 'ml|millilit(?:re|er)', amount: 1, unit: 'ml', isMetric: true },
  { spellings: 'cl', amount: 10, unit: 'ml', isMetric: true },
  { spellings: 'dl', amount: 100, unit: 'ml', isMetric: true },
  { spellings: 'l|ltr?|lit(?:re|er|ro|ri)', amount: 1000, unit: 'ml', isMetric: true },
  { spellings: String.raw`fl\.? ?oz|fluid ounce|oza`, amount: ML_PER_FL_OZ, unit: 'ml' },
  { spellings: 'pt|pint', amount: 16 * ML_PER_FL_OZ, unit: 'ml' },
  { spellings: 'qt|quart', amount: 32 * ML_PER_FL_OZ, unit: 'ml' },
  { spellings: 'gal|gallon', amount: 128 * ML_PER_FL_OZ, unit: 'ml' },
  { spellings: 'oz|ounce|onz', amount: GRAMS_PER_OZ, unit: 'g' },
  { spellings: 'lb|pound', amount: 16 * GRAMS_PER_OZ, unit: 'g' },
];

const AMOUNT_DECIMAL_COUNT = 2;

const NUMBER = String.raw`(?:\d+ )?\d/\d\b|\d* ?[¼-¾⅐-⅞]|\b1 \d\d0|\b\d 000|\d*[.,]?\d+`;
/** Captures the number, then one group for each element of SIZE_UNITS. */
const SIZE_PATTERN = new RegExp(
  `(${NUMBER}) ?(?:${SIZE_UNITS.map(({ spellings }) => `(${spellings})`).join('|')})s?(?![a-wyzà-öø-ÿ])`,
  'g',
);
/** In "1,500 ml" and "1.000 g" the separator groups digits; in "1,500 l" and "28.349 g" it does not. */
const THOUSANDS_PATTERN = /^[1-9][., ]\d\d0$/;
const CONTAINER = '(?:pack|pk|ct|count|bottles|cans|bouteilles|flaschen|botellas|bottiglie)';
/** Matches the text before the size in "6 x 1.5 l", "24 - 16.9 fl oz" and "6 bottles of 500 ml". */
const LEADING_COUNT_PATTERN = new RegExp(
  String.raw`(?:^|[^\d.,])(\d{1,3}) ?(?:[x×*-]|-?${CONTAINER}(?: of| de| da| à| x|,)?) ?$`,
);
const TRAILING_COUNT_PATTERN = /^ ?[x×*] ?(\d{1,3})\b/;
/** Matches the text between the two parts of "1 lb 4 oz". */
const COMPOUND_GAP_PATTERN = /^\.? ?$/;
const PORTION_PATTERN = new RegExp(`^(${NUMBER}) ?([a-zà-ÿ]{2,12}(?: [a-zà-ÿ]{2,12})?)\\.?$`);
const SERVING_WORD_PATTERN = /^(?:serv|por[tczç])/;

interface StatedSize extends PackageSize {
  isMetric?: boolean;
}

/** Returns NaN for text that is not a number. A comma is a decimal separator. */
function parseQuantity(text: string): number {
  if (/^[\d.,]+$/.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const result = parseNumberInput(text, 'en');
  return result.isValid ? result.value : NaN;
}

/** Lists the weights and volumes in lower-case `text`, in order. */
function listStatedSizes(text: string): StatedSize[] {
  const sizes: StatedSize[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(SIZE_PATTERN)) {
    const [sizeText, numberText = '', ...unitTexts] = match;
    const sizeUnit = SIZE_UNITS.find((_, index) => unitTexts[index] !== undefined);
    const textBefore = text.slice(endIndex, match.index);
    endIndex = match.index + sizeText.length;
    if (!sizeUnit) {
      continue;
    }
    const { unit, isMetric } = sizeUnit;
    const isGrouped = sizeUnit.amount === 1 && THOUSANDS_PATTERN.test(numberText);
    const amount =
      parseQuantity(isGrouped ? numberText.replace(/\D/, '') : numberText) * sizeUnit.amount;
    const previousSize = sizes.at(-1);
    const isRemainder =
      previousSize?.unit === unit &&
      !previousSize.isMetric &&
      !isMetric &&
      amount < previousSize.amount &&
      COMPOUND_GAP_PATTERN.test(textBefore);
    if (isRemainder) {
      previousSize.amount += amount;
    } else {
      const count =
        LEADING_COUNT_PATTERN.exec(textBefore) ?? TRAILING_COUNT_PATTERN.exec(text.slice(endIndex));
      sizes.push({ amount, unit, isMetric, containerCount: Number(count?.[1]) || 1 });
    }
  }
  return sizes;
}

/** Prefers a metric size, because the US size beside it is rounded. */
function selectSize(sizes: readonly StatedSize[]): PackageSize | undefined {
  const size = sizes.find(({ isMetric }) => isMetric) ?? sizes[0];
  return (
    size && {
      amount: roundToDecimals(size.amount, AMOUNT_DECIMAL_COUNT),
      unit: size.unit,
      containerCount: size.containerCount,
    }
  );
}

/** Parses "400 g", "24 x 16.9 fl oz" or "9 l (6 x 1,5 l)". A multipack outranks its total. */
export function parsePackageText(text: string): PackageSize | undefined {
  const sizes = listStatedSizes(text.toLowerCase());
  return selectSize(sizes.filter(size => size.containerCount > 1)) ?? selectSize(sizes);
}

/** Parses the weight or volume in "30 g", "2 tbsp (28 g)" or "2 x 20 g". */
export function parseServingText(text: string): Size | undefined {
  const size = selectSize(listStatedSizes(text.toLowerCase().replaceAll('-', ' to ')));
  return size && { amount: size.amount * size.containerCount, unit: size.unit };
}

/** Parses the household measure in "2 tbsp (28 g)" or "57 g, 1 slice". */
export function parseServingPortion(text: string): Portion | undefined {
  const segments = text
    .toLowerCase()
    .replace(SIZE_PATTERN, '()')
    .split(/[()]|, /);
  const match = segments.map(segment => PORTION_PATTERN.exec(segment.trim())).find(Boolean);
  const [, quantityText = '', label = ''] = match ?? [];
  const quantity = parseQuantity(quantityText);
  return quantity > 0 && !SERVING_WORD_PATTERN.test(label)
    ? { quantity, label: singularizeMeasureLabel(label) }
    : undefined;
}
