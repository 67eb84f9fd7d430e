import { AISLES, type Aisle } from '../../data/groceries/grocery';
import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/math';
import type { UnitSystem } from '../common/units';
import type { CostContext } from '../plan/planContext';
import { listWeekMeals, type PlannedMeal } from '../plan/plannedMeal';

import { buildPlanLines, type PlanLine } from './planLines';
import type { ShoppingItem } from './shoppingItem';

export interface ShoppingRow {
  item: ShoppingItem;
  /** Absent for an item that the user added. */
  line?: PlanLine;
  /** The quantity at the time that the item was marked, when the plan has increased it since. */
  previousQuantity?: string;
}

export interface ShoppingList {
  sections: { aisle: Aisle; rows: ShoppingRow[] }[];
  /** The known costs of the items that are not in stock, in minor units. */
  total: number;
  /** The items that `total` omits because their price is unknown. */
  unpricedCount: number;
  /** What is paid on top of `total` if every pantry staple that is not in stock is bought whole. */
  restockExtra: number;
}

export interface ShoppingListRequest {
  weekStart: LocalDate;
  /** Meals of other weeks are ignored. */
  meals: readonly PlannedMeal[];
  /** The user's own items and the planned items that the user has marked, of any week. */
  savedItems: readonly ShoppingItem[];
  units: UnitSystem;
}

function buildPlanRow(line: PlanLine, { weekStart, savedItems }: ShoppingListRequest): ShoppingRow {
  const { name, quantity, magnitude, aisle, estCost } = line;
  const id = `${weekStart}:${line.itemKey}`;
  const savedItem = savedItems.find(item => item.id === id);
  const { checked = false, isInStock = false } = savedItem ?? {};
  const hasIncreased = magnitude > (savedItem?.magnitude ?? 0) && quantity !== savedItem?.quantity;
  return {
    item: {
      id,
      weekStart,
      name,
      quantity,
      magnitude,
      aisle,
      estCost,
      checked,
      isInStock,
      source: 'plan',
    },
    line,
    previousQuantity: (checked || isInStock) && hasIncreased ? savedItem?.quantity : undefined,
  };
}

export function buildShoppingList(
  request: ShoppingListRequest,
  context: CostContext,
): ShoppingList {
  const { weekStart, meals, savedItems, units } = request;
  const rows: ShoppingRow[] = [
    ...buildPlanLines(listWeekMeals(meals, weekStart), context, units).map(line =>
      buildPlanRow(line, request),
    ),
    ...savedItems
      .filter(item => item.source === 'user' && item.weekStart === weekStart)
      .map(item => ({ item })),
  ];
  rows.sort((first, second) => first.item.name.localeCompare(second.item.name));
  const rowsToBuy = rows.filter(({ item }) => !item.isInStock);
  return {
    sections: AISLES.map(aisle => ({
      aisle,
      rows: rows.filter(({ item }) => item.aisle === aisle),
    })).filter(section => section.rows.length > 0),
    total: sumBy(rowsToBuy, ({ item }) => item.estCost ?? 0),
    unpricedCount: rowsToBuy.filter(({ item }) => item.estCost === undefined).length,
    restockExtra: sumBy(rowsToBuy, ({ line }) =>
      Math.max(0, (line?.restockCost ?? 0) - (line?.estCost ?? 0)),
    ),
  };
}
