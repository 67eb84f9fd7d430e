import { sumBy } from '../../common/math';
import { MINOR_UNITS_PER_MAJOR } from '../../common/units';
import { STANDARD_ADULT_KCAL } from '../../household/portions';
import type { BasketChange } from '../../shopping/Basket';
import { CURRENCY_PRICE_FACTORS } from '../../shopping/prices';
import type { PlanContext } from '../planContext';
import type { PlanNutrients, PlanRecipe } from '../planRecipe';

// Penalties share one scale, on which 1 is about the cost of a noticeable but acceptable flaw.
const KCAL_ERROR_WEIGHT = 250;
const PROTEIN_DEFICIT_WEIGHT = 250;
const PROTEIN_EXCESS_WEIGHT = 3;
const MAX_PROTEIN_TARGET_RATIO = 1.5;
const PRODUCE_DEFICIT_WEIGHT = 30;
/** Leaves room for the portion adjustment that follows the choice of recipes. */
const PRODUCE_MARGIN_RATIO = 1.05;
const EXTRA_MINUTE_WEIGHT = 0.2;
const WASTE_WEIGHT = 0.8;
/**
 * The share of a pack's remainder that is charged to the recipe that opens it. At 1, two recipes
 * that share an expensive pack each see it as free, and the search never removes it.
 */
const WASTE_COST_RATIO = 0.4;
const OVERSPEND_PENALTY = 1000;
const NEW_LINE_WEIGHT = 0.12;
/** Charged in the search for each ingredient without a price, so that it is never the free choice. */
const UNLISTED_INGREDIENT_USD = 0.75;

/** Returns the minor units that correspond to 1 USD for each standard adult of the household. */
export function calculateCostUnit({ portionFactors, targets, prices }: PlanContext): number {
  const adultCount = sumBy(portionFactors, factor => (factor * targets.kcal) / STANDARD_ADULT_KCAL);
  return adultCount * MINOR_UNITS_PER_MAJOR * CURRENCY_PRICE_FACTORS[prices.currency];
}

/** Penalises a day that misses a requirement: its calories or its fruit and vegetables. */
export function calculateRequirementPenalty(
  kcal: number,
  produceG: number,
  targets: PlanNutrients,
): number {
  const kcalError = kcal / targets.kcal - 1;
  const produceDeficit = PRODUCE_MARGIN_RATIO - produceG / targets.produceG;
  return (
    KCAL_ERROR_WEIGHT * kcalError * kcalError +
    (produceDeficit > 0 ? PRODUCE_DEFICIT_WEIGHT * produceDeficit : 0)
  );
}

export function calculateProteinPenalty(proteinG: number, targets: PlanNutrients): number {
  const ratio = targets.proteinG > 0 ? proteinG / targets.proteinG : 1;
  if (ratio < 1) {
    return PROTEIN_DEFICIT_WEIGHT * (1 - ratio) * (1 - ratio);
  }
  return ratio > MAX_PROTEIN_TARGET_RATIO
    ? PROTEIN_EXCESS_WEIGHT * (1 - MAX_PROTEIN_TARGET_RATIO / ratio)
    : 0;
}

export function calculateTimePenalty({ recipe }: PlanRecipe, preferredMinutes: number): number {
  const extraMinutes = (recipe.totalMinutes ?? 0) - preferredMinutes;
  return extraMinutes > 0 ? EXTRA_MINUTE_WEIGHT * extraMinutes : 0;
}

/** Penalises the cost, the unused remainders and the longer list that a recipe causes. */
export function calculateShoppingPenalty(
  planRecipe: PlanRecipe,
  change: BasketChange,
  costUnit: number,
  costWeight: number,
): number {
  const usedUsd =
    (change.cost - change.waste) / costUnit +
    planRecipe.unlistedIngredients.length * UNLISTED_INGREDIENT_USD;
  const wastedUsd = change.waste / costUnit;
  return (
    costWeight * (usedUsd + WASTE_COST_RATIO * wastedUsd) +
    WASTE_WEIGHT * wastedUsd +
    NEW_LINE_WEIGHT * change.newLineCount
  );
}

/** Outweighs every preference, but not the limits on repeating a recipe. */
export function calculateOverspendPenalty(excessCost: number, costUnit: number): number {
  return excessCost > 0 ? OVERSPEND_PENALTY * (1 + excessCost / costUnit) : 0;
}
