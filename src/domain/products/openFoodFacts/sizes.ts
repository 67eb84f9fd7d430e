import { BASIS_AMOUNT, type PackageSize, type Product, type Serving, type Size } from '../product';

import { readNumber, readText, type SourceObject } from './fields';
import { parsePackageText, parseServingPortion, parseServingText } from './sizeText';

// In grams or millilitres. A size outside these limits is a typing error.
const MIN_AMOUNT = 0.05;
const MAX_SERVING_AMOUNT = 2000;
const MAX_CONTAINER_AMOUNT = 50_000;

/** Above this, a serving as large as the package is the package size entered in the wrong field. */
const MAX_WHOLE_PACKAGE_SERVING_KCAL = 1000;

/** In "215 g (15 g + 200 ml of milk)", only the first addend is the product. */
const FIRST_ADDEND_PATTERN = /[^(+]*\d ?g(?= ?\+)/i;

type ProductSizes = Pick<Product, 'serving' | 'packageSize'>;

function isPlausibleSize(size: Size | undefined, maxAmount: number): size is Size {
  return size !== undefined && size.amount >= MIN_AMOUNT && size.amount <= maxAmount;
}

/** Reads the number that Open Food Facts derived from the text. For a multipack it is the total. */
function readDerivedSize(record: SourceObject, fieldName: string): Size | undefined {
  const amount = readNumber(record[fieldName]);
  const unit = readText(record[`${fieldName}_unit`]) ?? 'g';
  return amount !== undefined && (unit === 'g' || unit === 'ml') ? { amount, unit } : undefined;
}

export function readServing(record: SourceObject): Serving | undefined {
  const fullText = readText(record.serving_size) ?? '';
  const text = FIRST_ADDEND_PATTERN.exec(fullText)?.[0] ?? fullText;
  const size = parseServingText(text) ?? readDerivedSize(record, 'serving_quantity');
  return isPlausibleSize(size, MAX_SERVING_AMOUNT)
    ? { ...size, portion: parseServingPortion(text) }
    : undefined;
}

export function readPackageSize(record: SourceObject): PackageSize | undefined {
  const text = readText(record.quantity) ?? '';
  const size = parsePackageText(text) ?? readDerivedSize(record, 'product_quantity');
  return isPlausibleSize(size, MAX_CONTAINER_AMOUNT) ? { containerCount: 1, ...size } : undefined;
}

export function readFoodSizes(
  record: SourceObject,
  serving: Serving | undefined,
  kcalPer100g: number,
): ProductSizes {
  const packageSize = readPackageSize(record);
  const repeatsPackageSize =
    serving &&
    packageSize &&
    !serving.portion &&
    serving.amount >= packageSize.amount &&
    (kcalPer100g * serving.amount) / BASIS_AMOUNT > MAX_WHOLE_PACKAGE_SERVING_KCAL;
  return { serving: repeatsPackageSize ? undefined : serving, packageSize };
}

/** On a bottle of water, "oz" means fluid ounces. */
export function readWaterSizes(record: SourceObject): ProductSizes {
  const convertText = (value: unknown): string | undefined =>
    readText(value)?.replace(/(\d) ?(?:oz|onz|ounces?)\b/gi, '$1 fl oz');
  const convertedRecord = {
    ...record,
    quantity: convertText(record.quantity),
    serving_size: convertText(record.serving_size),
  };
  return { serving: readServing(convertedRecord), packageSize: readPackageSize(convertedRecord) };
}
