import { isContainerUnit } from '../ingredients/units';

import type { Product } from './product';

/** A smaller volume is a typing error in the source, such as "1.5 ml". */
const MIN_BOTTLE_ML = 100;
/** A larger container is not emptied at once. */
const MAX_BOTTLE_ML = 2000;

/** A scanned container of water. `product` is absent when only the user identified it as water. */
export interface Bottle {
  barcode: string;
  product?: Product;
}

/** Returns the volume of one bottle, or undefined when the user must be asked for it. */
export function getBottleMl({ packageSize, serving }: Product): number | undefined {
  const bottleServing = isContainerUnit(serving?.portion?.label) ? serving : undefined;
  return [packageSize, bottleServing]
    .map(size => Math.round(size?.amount ?? 0))
    .find(volumeMl => volumeMl >= MIN_BOTTLE_ML && volumeMl <= MAX_BOTTLE_ML);
}

export function isLargeContainer({ packageSize }: Product): boolean {
  return packageSize !== undefined && packageSize.amount > MAX_BOTTLE_ML;
}
