import { getFood } from '../catalog/catalog';
import type { FoodItem } from '../food/foodItem';
import { applyPortionAmount, listPortionUnits } from '../portion/portionAmount';

import type { MealPart } from './mealParts';

const US_LOCALE_PATTERN = /-US\b/;
const IMPERIAL_PINT_PATTERN = /\b(?:imperial|british|uk) pint/i;
const AMERICAN_PINT_PATTERN = /\b(?:american|us) pint/i;

function convertToAmericanPint(item: FoodItem): FoodItem {
  const { foodId, portion } = item;
  if (foodId === undefined || portion?.label !== 'imperial pint') {
    return item;
  }
  const units = listPortionUnits(item, getFood(foodId)?.measures ?? []);
  const unit = units.find(({ label }) => label === 'american pint');
  return unit ? applyPortionAmount(item, { quantity: portion.quantity, unit }) : item;
}

/** The catalog reads a pint of beer or cider as 568 ml. In the United States it is 473 ml. */
export function applyRegionalPint(part: MealPart, locale: string): MealPart {
  const isAmerican = US_LOCALE_PATTERN.test(locale)
    ? !IMPERIAL_PINT_PATTERN.test(part.line)
    : AMERICAN_PINT_PATTERN.test(part.line);
  return isAmerican && part.item ? { ...part, item: convertToAmericanPint(part.item) } : part;
}
