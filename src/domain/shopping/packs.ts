import type { Grocery, Pack } from '../../data/groceries/grocery';
import { convertToKg, type UnitSystem } from '../common/units';

import { formatCount, formatPackVolume, formatWeight } from './amountText';
import { GRAMS_PER_KG } from './prices';

/** A cook does not buy another pack for less than this fraction of one. */
const PACK_TOLERANCE = 0.05;
const UNLABELLED_PACK_UNITS: readonly Pack['unit'][] = ['bulb', 'bunch', 'head', 'loaf'];

export function getPackEdibleGrams({ pack }: Grocery): number {
  return pack.edibleGrams ?? pack.grams;
}

export function countPacksToBuy(usedPackCount: number): number {
  return usedPackCount <= 1 ? 1 : Math.ceil(usedPackCount - PACK_TOLERANCE);
}

/** Returns the packs that a shelf price buys: loose food is priced by the kilogram or the pound. */
export function countPricedPacks({ pack }: Grocery, units: UnitSystem): number {
  return pack.unit === 'loose' ? Math.round(convertToKg(1, units) * GRAMS_PER_KG) / pack.grams : 1;
}

/** Returns for example "6", "1½ lb", "2 bunches" or "3 cans (15 oz)". */
export function formatPackQuantity(packCount: number, grocery: Grocery, units: UnitSystem): string {
  const { pack, measure } = grocery;
  if (pack.unit === 'piece') {
    return formatCount((packCount * getPackEdibleGrams(grocery)) / measure.grams);
  }
  if (pack.unit === 'loose') {
    return formatWeight(packCount * pack.grams, units);
  }
  const packsText = formatCount(packCount, pack.unit);
  if (UNLABELLED_PACK_UNITS.includes(pack.unit)) {
    return packsText;
  }
  const sizeText = pack.volumeMl
    ? formatPackVolume(pack.volumeMl, units)
    : formatWeight(pack.grams, units);
  return `${packsText} (${sizeText})`;
}
