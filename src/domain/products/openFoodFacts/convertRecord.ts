import { parseBarcode, type ValidBarcode } from '../../barcode/barcode';
import type { Product } from '../product';

import { readAllergens } from './allergens';
import { getCategoryIllustration } from './categoryIllustration';
import { readTags, readText, readTranslatedText, type SourceObject } from './fields';
import { readNutrition, type Nutrition } from './nutrition';
import { isPlainWater } from './plainWater';
import { convertToFluidOunces, readPackageSize, readServing } from './sizes';

const MAX_INGREDIENTS_LENGTH = 8000;
const SHORT_CODE_LENGTH = 8;
const LONG_CODE_LENGTH = 13;

/** Bottled water needs no nutrition label in many countries. */
const WATER_NUTRITION: Nutrition = {
  nutrients: { kcal: 0, micros: {} },
  nutrientBasis: '100g',
  isPrepared: false,
};

export type RejectionReason = 'invalid_barcode' | 'missing_name' | 'missing_energy';

/** Restores the leading zeros that a code loses when it is stored as a number. */
function readBarcode(record: SourceObject): ValidBarcode | undefined {
  const code = readText(record.code) ?? '';
  const codeLength = code.length > SHORT_CODE_LENGTH ? LONG_CODE_LENGTH : SHORT_CODE_LENGTH;
  const result = parseBarcode(code.padStart(codeLength, '0'));
  return result.isValid && Number(result.key) > 0 ? result : undefined;
}

/** Converts one record of the Open Food Facts export, or returns why it is unusable. */
export function convertRecord(record: SourceObject): Product | RejectionReason {
  const barcode = readBarcode(record);
  if (!barcode) {
    return 'invalid_barcode';
  }
  const brand = readText(readText(record.brands)?.split(',')[0]);
  const name =
    readTranslatedText(record, 'product_name') ?? readTranslatedText(record, 'generic_name');
  if (name === undefined) {
    return 'missing_name';
  }
  const label = {
    barcode: barcode.key,
    sourceCode: barcode.digits,
    name,
    brand,
    ingredientsText: readTranslatedText(record, 'ingredients_text', MAX_INGREDIENTS_LENGTH),
    ...readAllergens(record),
  };
  const categories = readTags(record.categories_tags);
  const serving = readServing(record);
  const nutrition = readNutrition(record, serving);
  if (isPlainWater({ ...label, categories, nutrients: nutrition?.nutrients })) {
    const waterRecord = convertToFluidOunces(record);
    return {
      ...label,
      ...(nutrition ?? WATER_NUTRITION),
      serving: readServing(waterRecord),
      packageSize: readPackageSize(waterRecord),
      illustration: 'droplet',
      isPlainWater: true,
    };
  }
  if (!nutrition) {
    return 'missing_energy';
  }
  return {
    ...label,
    ...nutrition,
    serving,
    packageSize: readPackageSize(record),
    illustration: getCategoryIllustration(categories),
    isPlainWater: false,
  };
}
