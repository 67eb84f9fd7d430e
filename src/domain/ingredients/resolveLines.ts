import { getFood } from '../catalog/catalog';
import { buildCatalogItem } from '../catalog/catalogItem';
import { isCommonName } from '../catalog/commonMatcher';
import type { FoodContext } from '../catalog/food';
import type { FoodMatch } from '../catalog/foodMatcher';
import type { FoodItem } from '../food/foodItem';

import { splitAtAmounts } from './compoundLine';
import { listIngredientLines } from './lineList';
import { weighLine } from './lineWeight';
import { matchLine } from './matchLine';
import { splitName } from './nameParts';
import { parseIngredientLine, type ParsedLine } from './parseLine';

export interface ResolvedLine {
  line: string;
  name: string;
  /** The amount as written; '' when the line has none and a default portion is assumed. */
  measure: string;
  /** Absent when no food matches, or when the amount cannot be converted to a plausible weight. */
  item?: FoodItem;
  /** From 0 to 1; lowered when the weight is assumed, and 0 for an unresolved line. */
  matchScore: number;
}

const ASSUMED_WEIGHT_SCORE_FACTOR = 0.7;
const MAX_LINE_GRAMS = 50_000;
/** "200 chicken" is a weight that lacks its unit rather than 200 pieces. */
const MAX_PLAIN_COUNT = 60;
/** "1 200 g" is either 1,200 g or one piece of 200 g. */
const AMBIGUOUS_MEASURE_PATTERN = /^\d \d{3} (?:g|ml)$/i;
const MALFORMED_NUMBER_PATTERN = /^\d+[./][\d./]* /;

function isPlausible({ amounts, measure, name }: ParsedLine, grams: number): boolean {
  const hasUnreadAmount = amounts.length === 0 && MALFORMED_NUMBER_PATTERN.test(name);
  const lacksUnit = amounts.some(({ quantity, unit }) => !unit && quantity > MAX_PLAIN_COUNT);
  const isAmbiguous = AMBIGUOUS_MEASURE_PATTERN.test(measure);
  return !hasUnreadAmount && !isAmbiguous && !lacksUnit && grams > 0 && grams <= MAX_LINE_GRAMS;
}

/** Keeps the written name for the allergen check, since an inexact match can omit an allergen of it. */
function addWrittenName(item: FoodItem, name: string): FoodItem {
  const texts = [splitName(name).foodText, item.ingredientsText];
  return { ...item, ingredientsText: texts.filter(Boolean).join('; ') };
}

function isAcceptableMatch(match: FoodMatch, line: ParsedLine, context: FoodContext): boolean {
  if (match.isStrong) {
    return true;
  }
  // A meal is logged without a review of weak matches, so only a word such as a brand may be
  // unexplained. A recipe line without an amount may be a remark rather than a food.
  return context === 'meal'
    ? match.food.isCommon && match.omittedTerms.length === 0
    : line.measure !== '';
}

/** A unit without a number is not an amount when it starts a food's name: "glass noodles". */
function parseFoodLine(line: string): ParsedLine {
  const parsedLine = parseIngredientLine(line);
  const isName = /^\D+$/.test(parsedLine.measure) && isCommonName(line);
  return isName ? { measure: '', name: line, amounts: [] } : parsedLine;
}

export function resolveLine(line: string, context: FoodContext): ResolvedLine {
  const parsedLine = parseFoodLine(line);
  const { name, measure } = parsedLine;
  const unresolvedLine = { line, name, measure, matchScore: 0 };
  const match = matchLine(parsedLine, context);
  if (!match || !isAcceptableMatch(match, parsedLine, context)) {
    return unresolvedLine;
  }
  const weight = weighLine(parsedLine, match.food, context);
  if (!weight || !isPlausible(parsedLine, weight.grams)) {
    return unresolvedLine;
  }
  const item = buildCatalogItem(match.food, weight.grams, weight.portion);
  return {
    ...unresolvedLine,
    item: match.score < 1 ? addWrittenName(item, name) : item,
    matchScore: match.score * (weight.isAssumed ? ASSUMED_WEIGHT_SCORE_FACTOR : 1),
  };
}

/** Returns the catalog food of `item` at the amount that `line` states, or else `item` itself. */
export function applyLineAmount(line: string, item: FoodItem): FoodItem {
  const parsedLine = parseIngredientLine(line);
  const food = item.foodId === undefined ? undefined : getFood(item.foodId);
  const weight = food && weighLine(parsedLine, food, 'recipe');
  return weight && isPlausible(parsedLine, weight.grams)
    ? buildCatalogItem(food, weight.grams, weight.portion)
    : item;
}

/** Matches each ingredient line to a catalog food and weighs it. Drops headings and empty lines. */
export function resolveIngredientLines(
  lines: readonly string[],
  context: FoodContext,
): ResolvedLine[] {
  return listIngredientLines(lines)
    .flatMap(line => splitAtAmounts(line, context))
    .map(line => resolveLine(line, context));
}
