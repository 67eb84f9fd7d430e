import type { FoodContext } from '../catalog/food';

import { matchLine } from './matchLine';
import { isDescription } from './nameParts';
import { parseIngredientLine } from './parseLine';

/** A separator that precedes a number and is outside parentheses. */
const SEPARATOR_PATTERN = /(?:[,;] |,? (?:and|plus|&|\+) )(?=\d)(?![^(]*\))/gi;

function isMeasuredFood(text: string, context: FoodContext): boolean {
  const line = parseIngredientLine(text);
  return (
    line.measure !== '' && !isDescription(line.name) && matchLine(line, context)?.isStrong === true
  );
}

/** "1 cup" before "plus 2 tbsp flour" is incomplete, and so is a substitute: "or 1 cup water and 1 cube". */
function isComplete(text: string): boolean {
  return !/\bor \d/i.test(text) && parseIngredientLine(text).name !== '';
}

/** Splits a line that holds several ingredients, such as "2 eggs, 100 g flour and 1 cup milk". */
export function splitAtAmounts(line: string, context: FoodContext): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const separator of line.matchAll(SEPARATOR_PATTERN)) {
    const part = line.slice(startIndex, separator.index);
    const nextIndex = separator.index + separator[0].length;
    const [nextPart = ''] = line.slice(nextIndex).split(SEPARATOR_PATTERN, 1);
    if (isMeasuredFood(nextPart, context) && isComplete(part)) {
      parts.push(part);
      startIndex = nextIndex;
    }
  }
  return [...parts, line.slice(startIndex)];
}
