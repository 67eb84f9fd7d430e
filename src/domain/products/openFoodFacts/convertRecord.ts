import { parseBarcode, type ValidBarcode } from '../../barcode/barcode';
import type { Product } from '../product';

import { readAllergens } from './allergens';
import { getCategoryIllustration } from './categoryIllustration';
import { readTags, readText, readTranslatedText, type SourceObject } from './fields';
import { readNutrition, type Nutrition } from './nutrition';
import { isPlainWater } from './plainWater';
import { readFoodSizes, readServing, readWaterSizes } from './sizes';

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
  const name =
    readTranslatedText(record, 'product_name') ?? readTranslatedText(record, 'generic_name');
  if (name === undefined) {
    return 'missing_name';
  }
  const ingredientsText = readTranslatedText(record, 'ingredients_text', MAX_INGREDIENTS_LENGTH);
  const { allergens, traces } = readAllergens(record);
  const categories = readTags(record.categories_tags);
  const serving = readServing(record);
  const statedNutrition = readNutrition(record, serving);
  const nutrients = statedNutrition?.nutrients;
  const isWater = isPlainWater({ name, ingredientsText, allergens, traces, categories, nutrients });
  const nutrition = statedNutrition ?? (isWater ? WATER_NUTRITION : undefined);
  if (!nutrition) {
    return 'missing_energy';
  }
  return {
    barcode: barcode.key,
    sourceCode: barcode.digits,
    name,
    brand: readText(readText(record.brands)?.split(',')[0]),
    illustration: isWater ? 'droplet' : getCategoryIllustration(categories),
    ingredientsText,
    allergens,
    traces,
    isPlainWater: isWater,
    ...nutrition,
    ...(isWater
      ? readWaterSizes(record)
      : readFoodSizes(record, serving, nutrition.nutrients.kcal)),
  };
}
