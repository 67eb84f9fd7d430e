import { extractTerms } from '../catalog/terms';
import { sumBy } from '../common/math';
import { scaleFoodItem, type FoodItem } from '../food/foodItem';
import { removeSize } from '../ingredients/nameParts';
import { parseIngredientLine } from '../ingredients/parseLine';
import type { ResolvedLine } from '../ingredients/resolveLines';
import { resolveTypedMeal } from '../ingredients/typedMeal';
import { convertToBaseUnit, findUnit, hasUnitType, type Amount } from '../ingredients/units';
import { applyWeight, DEFAULT_PORTION } from '../portion/portionAmount';

import { buildCalorieItem, MAX_PORTION_KCAL, parseCalorieQuery } from './quickCalories';

/** A number whose value does not depend on the locale. */
const PLAIN_KCAL_PATTERN = /^\d{1,4}$/;

export interface MealPart {
  /** Unique in the meal, and unchanged by edits to other parts. */
  key: string;
  /** The text of the part. */
  line: string;
  /** The text without its amount. */
  name: string;
  /** Absent while the part is unresolved. */
  item?: FoodItem;
}

/** The items of the user's custom foods and recipes, by normalised name. */
type ItemsByName = ReadonlyMap<string, FoodItem>;

function normalizeName(name: string): string {
  return extractTerms(name).join(' ') || name;
}

/** Of several items with one name, the first is kept. */
export function indexItemsByName(items: readonly FoodItem[]): ItemsByName {
  return new Map(items.map(item => [normalizeName(item.name), item] as const).reverse());
}

function sumGrams(amounts: readonly Amount[]): number {
  const weights = amounts.flatMap(amount => convertToBaseUnit(amount, 'mass') ?? []);
  return weights.length === amounts.length ? sumBy(weights, grams => grams) : 0;
}

/** Returns the weight that `line` states, or 0 when it states none. */
export function parseLineGrams(line: string): number {
  return sumGrams(parseIngredientLine(line).amounts);
}

/** Returns undefined when `amounts` are in a unit that does not convert to the portion of `item`. */
function applyAmounts(item: FoodItem, amounts: readonly Amount[]): FoodItem | undefined {
  const [amount] = amounts;
  if (!amount) {
    return item;
  }
  if (amounts.length > 1 || hasUnitType(amount, 'mass')) {
    return applyWeight(item, sumGrams(amounts));
  }
  if (!(amount.quantity > 0)) {
    return undefined;
  }
  const { quantity, label } = item.portion ?? DEFAULT_PORTION;
  const ownAmount = { quantity, unit: findUnit(label) };
  // For a portion of "3 biscuits", a plain count is a number of biscuits rather than of portions.
  const isOwnUnit = amount.unit
    ? amount.unit === ownAmount.unit
    : !hasUnitType(ownAmount, 'volume');
  if (isOwnUnit) {
    return scaleFoodItem(item, amount.quantity / quantity);
  }
  const isPortionCount = amount.unit === undefined || amount.unit === DEFAULT_PORTION.label;
  return isPortionCount ? scaleFoodItem(item, amount.quantity) : undefined;
}

function resolveAuthoredItem(line: string, authoredItems: ItemsByName): FoodItem | undefined {
  const { name, amounts } = parseIngredientLine(line);
  const definition = authoredItems.get(normalizeName(name));
  const item = definition && applyAmounts(definition, amounts);
  return item && item.nutrients.kcal <= MAX_PORTION_KCAL ? item : undefined;
}

/** Stated calories take precedence, so that "sauce 40 kcal" is not read as 40 servings. */
function resolvePartItem(
  { line, item }: ResolvedLine,
  authoredItems: ItemsByName,
): FoodItem | undefined {
  const calorieQuery = parseCalorieQuery(line);
  if (!calorieQuery) {
    return resolveAuthoredItem(line, authoredItems) ?? item;
  }
  return PLAIN_KCAL_PATTERN.test(calorieQuery.kcalText)
    ? buildCalorieItem(calorieQuery.name || line, Number(calorieQuery.kcalText))
    : undefined;
}

/** A size or an omission, as in "large latte" and "toast, no butter", would be lost in a search. */
function isSearch(query: string, { measure, name, item }: ResolvedLine): boolean {
  const isPlainName = normalizeName(removeSize(name)) === normalizeName(query);
  return measure === '' && (isPlainName || !item);
}

/**
 * Splits `query` into foods with amounts; a name in `authoredItems` takes precedence over the
 * catalog. Returns no parts for one name without an amount, which is a search.
 */
export function listMealParts(query: string, authoredItems: ItemsByName): MealPart[] {
  if (query.trim() === '' || authoredItems.has(normalizeName(query))) {
    return [];
  }
  // An authored name may contain the words at which a meal is split, as "Rice and beans" does.
  const wholeItem = resolveAuthoredItem(query, authoredItems);
  if (wholeItem) {
    return [{ key: query, line: query, name: wholeItem.name, item: wholeItem }];
  }
  const lines = resolveTypedMeal(query);
  if (lines.length === 1 && lines.every(line => isSearch(query, line))) {
    return [];
  }
  return lines.map((resolvedLine, index) => {
    const { line, name } = resolvedLine;
    const repeatCount = lines.slice(0, index).filter(other => other.line === line).length;
    return {
      key: `${repeatCount}:${line}`,
      line,
      name,
      item: resolvePartItem(resolvedLine, authoredItems),
    };
  });
}
