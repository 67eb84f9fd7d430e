import type { Aisle } from '../../data/groceries/grocery';
import { getFood } from '../catalog/catalog';

/** Matched against the NDB number, whose first two digits are the food group, and the description. */
const AISLE_PATTERNS: readonly (readonly [Aisle, RegExp])[] = [
  ['frozen', /, frozen\b/],
  ['canned', /^06|, canned\b/],
  ['oils_spices', /^0[24](?!.*, fresh)|Leavening/],
  ['dry_goods', /^(08|12|19|20)|, dried\b/],
  ['produce', /^(02|09|11)/],
  ['dairy_eggs', /^01/],
  ['meat_fish', /^(05|07|10|13|15|17|23)/],
  ['bakery', /^18/],
];

/** Returns the likely aisle of a catalog food that is not in the grocery table. */
export function estimateAisle(foodId = ''): Aisle {
  const text = `${foodId} ${getFood(foodId)?.description ?? ''}`;
  return AISLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
