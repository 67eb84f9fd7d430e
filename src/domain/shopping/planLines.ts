import pluralize from 'pluralize';

import { GROCERIES } from '../../data/groceries/groceries';
import { groupBy } from '../common/arrays';
import { sumBy } from '../common/math';
import { capitalizeText } from '../common/text';
import type { UnitSystem } from '../common/units';
import type { CostContext } from '../plan/planContext';
import { buildBasket, listBatches } from '../plan/planCost';
import type { PlannedMeal } from '../plan/plannedMeal';

import { estimateAisle } from './aisleEstimate';
import { formatCookAmount } from './amountText';
import { calculateLineCost, type BasketLine } from './Basket';
import { buildNameKey } from './groceryLookup';
import { formatIngredientTotal, type IngredientUse } from './ingredientTotal';
import { countPacksToBuy, formatPackQuantity, getPackEdibleGrams } from './packs';
import { findPriceOverride, type PriceList } from './prices';
import type { ShoppingItem } from './shoppingItem';

export interface PlanLine extends Pick<ShoppingItem, 'name' | 'quantity' | 'aisle' | 'estCost'> {
  /** Identifies the food across weeks. */
  itemKey: string;
  magnitude: number;
  /** The amount that the recipes use, which `quantity` covers. */
  usedQuantity: string;
  /** The quantity that `price` buys. */
  priceQuantity: string;
  price?: number;
  /** For a pantry staple, the price of the whole `quantity`; `estCost` is that of the amount used. */
  restockCost?: number;
}

function buildGroceryLine(line: BasketLine, units: UnitSystem): PlanLine {
  const grocery = GROCERIES[line.groceryId];
  const { name, measure } = grocery;
  const packCount = countPacksToBuy(line.usedPackCount);
  return {
    itemKey: line.groceryId,
    name: capitalizeText(measure.unit === 'piece' ? pluralize.plural(name) : name),
    quantity: formatPackQuantity(packCount, grocery, units),
    magnitude: packCount,
    usedQuantity: formatCookAmount(
      line.usedPackCount * getPackEdibleGrams(grocery),
      measure,
      units,
    ),
    aisle: grocery.aisle,
    estCost: calculateLineCost(line),
    priceQuantity: formatPackQuantity(1, grocery, units),
    price: line.packPrice,
    restockCost: line.isStaple ? packCount * line.packPrice : undefined,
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
    const price = findPriceOverride(itemKey, prices);
    return {
      itemKey,
      name: capitalizeText(name),
      quantity,
      // An amount without a weight counts in multiples of itself.
      magnitude: sumBy(foodUses, use => (use.ingredient.item?.grams || 1) * use.factor),
      usedQuantity: quantity,
      aisle: estimateAisle(foodUses[0]?.ingredient.item?.foodId),
      estCost: price,
      priceQuantity: quantity,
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
