import { buildCatalogItem } from '../catalog/catalogItem';
import type { FoodContext } from '../catalog/food';
import type { FoodItem } from '../food/foodItem';

import { listIngredientLines } from './lineList';
import { weighLine } from './lineWeight';
import { matchLine } from './matchLine';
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

const MIN_MATCH_SCORE = 0.4;
const ASSUMED_WEIGHT_SCORE_FACTOR = 0.7;
const MAX_LINE_GRAMS = 50_000;
/** "200 chicken" is a weight that lacks its unit rather than 200 pieces. */
const MAX_PLAIN_COUNT = 60;

function isPlausible({ amounts }: ParsedLine, grams: number): boolean {
  const lacksUnit = amounts.some(({ quantity, unit }) => !unit && quantity > MAX_PLAIN_COUNT);
  return !lacksUnit && grams > 0 && grams <= MAX_LINE_GRAMS;
}

export function resolveLine(line: string, context: FoodContext): ResolvedLine {
  const parsedLine = parseIngredientLine(line);
  const { name, measure } = parsedLine;
  const unresolvedLine = { line, name, measure, matchScore: 0 };
  const match = matchLine(parsedLine, context);
  // A line without an amount may be a remark rather than a food, so it needs a strong match.
  if (!match || match.score < MIN_MATCH_SCORE || (measure === '' && !match.isStrong)) {
    return unresolvedLine;
  }
  const weight = weighLine(parsedLine, match.food, context);
  if (!weight || !isPlausible(parsedLine, weight.grams)) {
    return unresolvedLine;
  }
  return {
    ...unresolvedLine,
    item: buildCatalogItem(match.food, weight.grams, weight.portion),
    matchScore: match.score * (weight.isAssumed ? ASSUMED_WEIGHT_SCORE_FACTOR : 1),
  };
}

/** Matches each ingredient line to a catalog food and weighs it. Drops headings and empty lines. */
export function resolveIngredientLines(
  lines: readonly string[],
  context: FoodContext,
): ResolvedLine[] {
  return listIngredientLines(lines).map(line => resolveLine(line, context));
}
