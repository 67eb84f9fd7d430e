/** The month whose US price level every grocery price states, as YYYY-MM. */
export const PRICE_BASIS_MONTH = '2026-08';

const POUNDS_PER_KG = 2.20463;
const HECTOGRAMS_PER_KG = 10;
const INFLATION_FACTOR_SINCE_2022 = 1.12;
const INFLATION_FACTOR_SINCE_2018 = 1.344;

// Each function returns USD per kg as bought, at PRICE_BASIS_MONTH.

/** Source: US Bureau of Labor Statistics, average prices, August 2026. */
export function convertBlsPrice(usdPerLb: number): number {
  return usdPerLb * POUNDS_PER_KG;
}

/** Source: USDA ERS, Fruit and Vegetable Prices, 2022. */
export function convertProducePrice(usdPerLb: number): number {
  return usdPerLb * POUNDS_PER_KG * INFLATION_FACTOR_SINCE_2022;
}

/**
 * Source: USDA ERS, Purchase to Plate, 2017–2018, which prices food as eaten.
 * `yieldRatio` is the weight as eaten divided by the weight as bought.
 */
export function convertPlatePrice(usdPer100g: number, yieldRatio = 1): number {
  return usdPer100g * HECTOGRAMS_PER_KG * yieldRatio * INFLATION_FACTOR_SINCE_2018;
}
