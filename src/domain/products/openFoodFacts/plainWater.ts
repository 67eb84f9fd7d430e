import type { Nutrients } from '../../nutrition/nutrients';
import type { Product } from '../product';

/** Labels and contributors write "less than" amounts for water, such as 0.5 g or 1 kcal. */
const MAX_KCAL = 1;
const MAX_CARBS_G = 0.5;

const WATER_CATEGORY_PATTERN =
  /^en:(?:(?:natural|mineral|spring|carbonated|drinking|table)-)*waters?$/;
const OTHER_DRINK_CATEGORY_PATTERN =
  /^en:(?:(?:artificially-)?sweetened-beverages|tonic-water|coconut-water|energy-drink|alcoholic-)/;
const WATER_NAME_PATTERN =
  /^water$|\b(?:spring|mineral|purified|drinking|sparkling|still|distilled|artesian|alkaline|bottled) water\b|\beau (?:min[ée]rale|de source|gazeuse)|mineralwasser|a(?:gu|cqu)a mineral/i;
/** In English, French, German, Spanish and Italian, the most common languages of the export. */
const ADDITION_PATTERN =
  /sugar|sucr|zucker|az[uú]car|zuccher|s[iy]r[ou]p|sweetener|[ée]dulcor|süßung|aspartam|ac[eé]sulfam|saccharin|st[eé]via|juice|\bjus\b|saft\b|zumo|succo|caf+[eé][iï]n|koffein|quinin|t[oó]nic|coco|kokos|alco[ho]/i;
const ABSENCE_CLAIM_PATTERN =
  /\b(?:no|zero|without|sans|ohne|sin|senza)(?: added)? \S+|\w+[ -]free/gi;
/** Without nutrients, "Lemon flavoured water" and "Tuna in spring water" cannot be presumed plain. */
const FLAVOUR_PATTERN = /flavou?r|ar[oô]m|\bin\b.*water/i;

interface WaterEvidence extends Pick<Product, 'name' | 'ingredientsText' | 'allergens' | 'traces'> {
  categories: readonly string[];
  nutrients: Nutrients | undefined;
}

function hasEnergy({ kcal, carbsG = 0, sugarG = 0 }: Nutrients): boolean {
  return kcal > MAX_KCAL || Math.max(carbsG, sugarG) > MAX_CARBS_G;
}

/**
 * Returns whether a product is unsweetened still or sparkling water. The category `en:waters` is
 * not sufficient, because it includes sweetened drinks. Water is logged without an allergen
 * check, so a product that declares an allergen is never plain water.
 */
export function isPlainWater(evidence: WaterEvidence): boolean {
  const { name, ingredientsText = '', allergens, traces, categories, nutrients } = evidence;
  const hasCategory = (pattern: RegExp): boolean => categories.some(tag => pattern.test(tag));
  if (!hasCategory(WATER_CATEGORY_PATTERN) && !WATER_NAME_PATTERN.test(name)) {
    return false;
  }
  const text = `${name}\n${ingredientsText}`.replace(ABSENCE_CLAIM_PATTERN, '');
  const canHaveEnergy = nutrients
    ? hasEnergy(nutrients)
    : hasCategory(FLAVOUR_PATTERN) || FLAVOUR_PATTERN.test(text);
  return (
    !canHaveEnergy &&
    !hasCategory(OTHER_DRINK_CATEGORY_PATTERN) &&
    !ADDITION_PATTERN.test(text) &&
    allergens.length + traces.length === 0
  );
}
