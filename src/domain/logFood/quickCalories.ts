import { KJ_PER_KCAL } from '../common/units';
import type { FoodItem } from '../food/foodItem';
import { DEFAULT_PORTION } from '../portion/portionAmount';

export const MAX_PORTION_KCAL = 10_000;

const NUMBER = String.raw`[-−+]?\d[\d.,'’]*(?: \d{3})?`;
const UNIT = String.raw`(?:kcals?|cals?|(?:kilo)?calories)\b\.?`;
const BARE_NUMBER_PATTERN = new RegExp(`^~? ?(${NUMBER})$`);
/** Captures the text before the number, the number, and the text after its unit. */
const NAMED_NUMBER_PATTERN = new RegExp(String.raw`^(\D*?)(${NUMBER}) ?${UNIT}(\D*)$`, 'i');
/** A whole number of kilojoules, with or without a digit group separator. */
const KILOJOULE_PATTERN = /(?<![\d.,])(\d{1,2}[,. ]\d{3}|\d{1,6}) ?(?:kj|kilojoules?)\b/i;
const FILLER_PATTERN =
  /[()~:,=]|(?:^| )[-–—](?= |$)|^ *(?:of|for)\b|\b(?:about|around|roughly) *$/gi;

interface CalorieQuery {
  /** The number as typed, still to be validated. */
  kcalText: string;
  /** Empty when the query is only a number and its unit. */
  name: string;
}

function convertKilojoules(_match: string, kilojouleText: string): string {
  return `${Math.round(Number(kilojouleText.replace(/\D/g, '')) / KJ_PER_KCAL)} kcal`;
}

/** Recognises "450", "1,200 kJ" and "canteen pizza 450 kcal"; returns undefined for other text. */
export function parseCalorieQuery(query: string): CalorieQuery | undefined {
  const text = query
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(KILOJOULE_PATTERN, convertKilojoules)
    .trim();
  const bareNumber = BARE_NUMBER_PATTERN.exec(text)?.[1];
  if (bareNumber !== undefined) {
    return { kcalText: bareNumber, name: '' };
  }
  const [, prefix = '', kcalText, suffix = ''] = NAMED_NUMBER_PATTERN.exec(text) ?? [];
  const nameParts = [prefix, suffix].map(part => part.replace(FILLER_PATTERN, '').trim());
  return kcalText === undefined ? undefined : { kcalText, name: nameParts.join(' ').trim() };
}

/** Returns an item whose weight and other nutrients are unknown. */
export function buildCalorieItem(name: string, kcal: number): FoodItem {
  return {
    name,
    grams: 0,
    portion: DEFAULT_PORTION,
    nutrients: { kcal, micros: {} },
    edited: false,
    nutrientSource: 'user',
    illustration: 'high-voltage',
  };
}
