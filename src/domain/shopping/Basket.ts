import { GROCERIES, GROCERY_IDS, type GroceryId } from '../../data/groceries/groceries';
import { sumBy } from '../common/math';

import { countPacksToBuy } from './packs';
import { getPackPrice, type PriceList } from './prices';

/** Absorbs the floating-point residue of adding and removing the same amount. */
const EPSILON = 1e-9;

export interface GroceryAmount {
  groceryId: GroceryId;
  packsPerServing: number;
}

export interface BasketLine {
  groceryId: GroceryId;
  usedPackCount: number;
  packPrice: number;
  isStaple: boolean;
}

export interface BasketChange {
  /** The increase of the basket's cost. */
  cost: number;
  /** The increase of the value that is bought and not used; negative when remainders are used up. */
  waste: number;
  newLineCount: number;
}

/** A pantry staple is charged for the amount used, and any other grocery for whole packs. */
function countChargedPacks(usedPackCount: number, isStaple: boolean): number {
  if (usedPackCount < EPSILON) {
    return 0;
  }
  return isStaple ? usedPackCount : countPacksToBuy(usedPackCount);
}

/** Returns whole minor units, rounded up. */
export function calculateLineCost({ usedPackCount, isStaple, packPrice }: BasketLine): number {
  return Math.max(0, Math.ceil(countChargedPacks(usedPackCount, isStaple) * packPrice - EPSILON));
}

/** The merged groceries of a set of meals. It is the only source of a plan's or a list's cost. */
export class Basket {
  private readonly lines: Record<GroceryId, BasketLine>;

  constructor(prices: PriceList) {
    const entries = GROCERY_IDS.map((groceryId): [GroceryId, BasketLine] => [
      groceryId,
      {
        groceryId,
        usedPackCount: 0,
        packPrice: getPackPrice(groceryId, prices),
        isStaple: GROCERIES[groceryId].isStaple ?? false,
      },
    ]);
    this.lines = Object.fromEntries(entries) as Record<GroceryId, BasketLine>;
  }

  /** A negative `servingCount` removes what an earlier call added. */
  addServings(amounts: readonly GroceryAmount[], servingCount: number): void {
    for (const { groceryId, packsPerServing } of amounts) {
      this.lines[groceryId].usedPackCount += packsPerServing * servingCount;
    }
  }

  /** Returns the effect that `addServings` would have. */
  calculateChange(amounts: readonly GroceryAmount[], servingCount: number): BasketChange {
    let cost = 0;
    let usedValue = 0;
    let newLineCount = 0;
    for (const { groceryId, packsPerServing } of amounts) {
      const { usedPackCount, packPrice, isStaple } = this.lines[groceryId];
      const addedPackCount = packsPerServing * servingCount;
      const chargedPackCount = isStaple
        ? addedPackCount
        : countPacksToBuy(usedPackCount + addedPackCount) - countChargedPacks(usedPackCount, false);
      cost += chargedPackCount * packPrice;
      usedValue += addedPackCount * packPrice;
      newLineCount += usedPackCount < EPSILON ? 1 : 0;
    }
    return { cost, waste: cost - usedValue, newLineCount };
  }

  listLines(): BasketLine[] {
    return Object.values(this.lines).filter(line => line.usedPackCount >= EPSILON);
  }

  calculateCost(): number {
    return sumBy(this.listLines(), calculateLineCost);
  }
}
