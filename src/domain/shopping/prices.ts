import { z } from 'zod';

import { GROCERIES, type GroceryId } from '../../data/groceries/groceries';
import { MINOR_UNITS_PER_MAJOR } from '../common/units';
import { CURRENCIES, type Currency } from '../profile/profile';

export const GRAMS_PER_KG = 1000;

/**
 * The local shelf price of groceries that cost 1 USD in the United States. Each factor is an
 * estimate that combines the exchange rate and the local price level.
 */
export const CURRENCY_PRICE_FACTORS: Record<Currency, number> = {
  USD: 1,
  CAD: 1.35,
  GBP: 0.7,
  EUR: 0.85,
  AUD: 1.5,
};

/** In major currency units. */
export const PRICE_RANGE = { min: 0, max: 1000 };

export const priceOverrideSchema = z.object({
  /** The `itemKey` of a shopping line. */
  id: z.string(),
  currency: z.enum(CURRENCIES),
  /** Minor units of `currency` for one unit of the line's `magnitude`; may be fractional. */
  price: z.number().nonnegative(),
});
export type PriceOverride = z.infer<typeof priceOverrideSchema>;

export interface PriceList {
  currency: Currency;
  /** An override in another currency is ignored. */
  overrides: readonly PriceOverride[];
}

export function findPriceOverride(itemKey: string, prices: PriceList): number | undefined {
  return prices.overrides.find(({ id, currency }) => id === itemKey && currency === prices.currency)
    ?.price;
}

/** Returns minor units of `currency`, rounded up so that a price is never below its source. */
function estimatePrice(grams: number, usdPerKg: number, currency: Currency): number {
  const usd = (grams / GRAMS_PER_KG) * usdPerKg;
  return Math.ceil(usd * CURRENCY_PRICE_FACTORS[currency] * MINOR_UNITS_PER_MAJOR);
}

/** Returns the price of one pack in minor units. */
export function getPackPrice(groceryId: GroceryId, prices: PriceList): number {
  const { pack, usdPerKg } = GROCERIES[groceryId];
  return (
    findPriceOverride(groceryId, prices) ?? estimatePrice(pack.grams, usdPerKg, prices.currency)
  );
}
