import pluralize from 'pluralize';

import { GROCERIES } from '../../data/groceries/groceries';
import { groupBy } from '../common/arrays';
import { sumBy } from '../common/math';
import { capitalizeText } from '../common/text';
import type { UnitSystem } from '../common/units';
import type { CostContext } from '../plan/planContext';
import { buildBasket, listBatches } from '../plan/planCost';
import type { PlannedMeal } from '../plan/plannedMeal';
import type { Currency } from '../profile/profile';

import { estimateAisle } from './aisleEstimate';
import { formatCookAmount } from './amountText';
import { calculateLineCost, type BasketLine } from './Basket';
import { buildNameKey } from './groceryLookup';
import { formatIngredientTotal, type IngredientUse } from './ingredientTotal';
import { countPacksToBuy, countPricedPacks, formatPackQuantity, getPackEdibleGrams } from './packs';
import { findPriceOverride, type PriceList, type PriceOverride } from './prices';
import type { ShoppingItem } from './shoppingItem';

export interface PlanLine extends Pick<ShoppingItem, 'name' | 'quantity' | 'aisle' | 'estCost'> {
  /** Identifies the food across weeks. */
  itemKey: string;
  /** `quantity` as a number: packs of a grocery, and grams of any other food. */
  magnitude: number;
  /** The amount that the recipes use, which `quantity` covers. */
  usedQuantity: string;
  /** The quantity that `price` buys. */
  priceQuantity: string;
  /** `priceQuantity` in the unit of `magnitude`. */
  priceMagnitude: number;
  price?: number;
  /** For a pantry staple, the price of the whole `quantity`; `estCost` is that of the amount used. */
  restockCost?: number;
}

function buildGroceryLine(line: BasketLine, units: UnitSystem): PlanLine {
  const grocery = GROCERIES[line.groceryId];
  const { name, measure } = grocery;
  const packCount = countPacksToBuy(line.usedPackCount);
  const pricedPackCount = countPricedPacks(grocery, units);
  return {
    itemKey: line.groceryId,
    name: capitalizeText(measure.unit === 'piece' ? pluralize.plural(name) : name),
    quantity: formatPackQuantity(packCount, grocery, units),
    magnitude: packCount,
    usedQuantity: formatCookAmount(
      line.usedPackCount * getPackEdibleGrams(grocery),
      grocery,
      units,
    ),
    aisle: grocery.aisle,
    estCost: calculateLineCost(line),
    priceQuantity: formatPackQuantity(pricedPackCount, grocery, units),
    priceMagnitude: pricedPackCount,
    price: Math.round(line.packPrice * pricedPackCount),
    restockCost: line.isStaple ? Math.round(packCount * line.packPrice) : undefined,
  };
}

/** A food outside the grocery table has a cost only after the user states one for its line. */
function buildUnlistedLines(
  uses: readonly IngredientUse[],
  prices: PriceList,
  units: UnitSystem,
): PlanLine[] {
  const usesByKey = groupBy(
    uses,
    ({ ingredient }) => `unlisted:${ingredient.item?.foodId ?? buildNameKey(ingredient.name)}`,
  );
  return [...usesByKey].map(([itemKey, foodUses]) => {
    const [name = ''] = foodUses.map(({ ingredient }) => ingredient.item?.name ?? ingredient.name);
    const quantity = formatIngredientTotal(foodUses, units);
    // An amount without a weight counts in multiples of itself.
    const magnitude = sumBy(foodUses, use => (use.ingredient.item?.grams || 1) * use.factor);
    const unitPrice = findPriceOverride(itemKey, prices);
    const price = unitPrice === undefined ? undefined : Math.round(unitPrice * magnitude);
    return {
      itemKey,
      name: capitalizeText(name),
      quantity,
      magnitude,
      usedQuantity: quantity,
      aisle: estimateAisle(foodUses[0]?.ingredient.item?.foodId),
      estCost: price,
      priceQuantity: quantity,
      priceMagnitude: magnitude,
      price,
    };
  });
}

/** Returns one line for each food that `meals` need for the whole household. */
export function buildPlanLines(
  meals: readonly PlannedMeal[],
  context: CostContext,
  units: UnitSystem,
): PlanLine[] {
  const unlistedUses = listBatches(meals, context).flatMap(({ planRecipe, servingCount }) =>
    planRecipe.unlistedIngredients.map(ingredient => ({
      ingredient,
      factor: servingCount / planRecipe.recipe.servings,
    })),
  );
  return [
    ...buildBasket(meals, context)
      .listLines()
      .map(line => buildGroceryLine(line, units)),
    ...buildUnlistedLines(unlistedUses, context.prices, units),
  ];
}

/** `price` is that of `line.priceQuantity`, in minor units. */
export function buildPriceOverride(
  line: PlanLine,
  price: number,
  currency: Currency,
): PriceOverride {
  return { id: line.itemKey, currency, price: price / line.priceMagnitude };
}
