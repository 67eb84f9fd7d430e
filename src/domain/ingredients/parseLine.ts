import type { Measurement } from 'parse-ingredient';

import { findMeasurements, readAmountPhrase, type AmountPhrase } from './amountPhrase';
import { cleanLine, normalizeAmounts, startsWithNumberedName } from './normalizeLine';
import { hasUnitType, isContainerUnit, isMassOrVolume, type Amount } from './units';

/** Characters beyond this length are not parsed. */
const MAX_LINE_LENGTH = 300;

/** A restatement of a line's amount by mass or volume, such as the size of a can. */
export interface Equivalent {
  amounts: Amount[];
  /** Whether `amounts` apply to each counted unit or to all of them. */
  scope: 'each' | 'total' | 'unstated';
}

export interface ParsedLine {
  /** The amount as written, or '' when the line has none. */
  measure: string;
  /** The rest of the line: the food with its preparation notes. */
  name: string;
  /** The amounts that add up to the total, as in "1 lb 4 oz". Empty when the line has none. */
  amounts: Amount[];
  equivalent?: Equivalent;
}

/** Text from this point on is about a substitute, a second ingredient or a count of packages. */
const UNRELATED_AMOUNT_PATTERN =
  /\(\d+ \(|\b(?:or (?:use |about )?\(?\d|substitut|plus\b|from\b|(?:dissolved|soaked|mixed|beaten|cut|divided) (?:in|into|with) \d[\d /.-]*(?![\d /.-]|in|cm))/i;
const NOTE_START_PATTERN =
  /(?:[(,;-]|\b(?:about|approx\.?|approximately|around|weighing|each)) ?$/i;
const NUMBER_START_PATTERN = /[ (-](?=\.?\d)|[,(:-] ?(?=(?:a )?(?:pinch|dash|handful|splash))/gi;
const CLAUSE_END_PATTERN = /^(?: x| small| medium| large)? ?(?:$|[,;()])/i;

function trimName(name: string): string {
  return name
    .replace(/\( ?[,;]? ?/g, '(')
    .replace(/[,;]? ?\)/g, ')')
    .replace(/ ?\(\)/g, '')
    .replace(/ ?, ?,| ,/g, ',')
    .replace(/^(?:[ ,;:.)-]|(?:x|of|an?|each|approximately)\b(?![-.]))+/i, '')
    .replace(/(?:[ ,;:=-]|\bx){1,9}$/i, '');
}

/** Finds a mass or volume that a note restates, as in "1 potato (about 400 g)". */
function findNotedAmounts(text: string, measurements: Measurement[], fromIndex: number): Amount[] {
  const measurement = measurements.find(({ startIndex, quantity, unitOfMeasureID: unit }) => {
    const precedingText = text.slice(fromIndex, startIndex);
    return (
      isMassOrVolume({ quantity, unit }) &&
      NOTE_START_PATTERN.test(precedingText) &&
      !UNRELATED_AMOUNT_PATTERN.test(precedingText)
    );
  });
  const phrase = measurement && readAmountPhrase(text, measurements, measurement.startIndex);
  return phrase?.amounts ?? [];
}

function getScope(text: string, phrase: AmountPhrase): Equivalent['scope'] {
  if (/\b(?:total|in all|altogether)\b/i.test(text)) {
    return 'total';
  }
  const isPackageSize = isContainerUnit(phrase.amounts[0]?.unit) && !/\babout \d/i.test(text);
  const isPerUnit =
    phrase.isEquivalentPerUnit || isPackageSize || /\b(?:each|apiece)\b/i.test(text);
  return isPerUnit ? 'each' : 'unstated';
}

function buildParsedLine(
  text: string,
  measurements: Measurement[],
  startIndex: number,
  phrase: AmountPhrase,
): ParsedLine {
  const amounts =
    phrase.equivalents.length > 0
      ? phrase.equivalents
      : findNotedAmounts(text, measurements, phrase.endIndex);
  const textBefore = text.slice(0, startIndex).replace(/(?: x| ?[:=-]|,? about)? ?$/i, '');
  return {
    measure: text.slice(startIndex, phrase.endIndex),
    name: trimName(textBefore + text.slice(phrase.endIndex)),
    amounts: phrase.amounts,
    equivalent: amounts.length > 0 ? { amounts, scope: getScope(text, phrase) } : undefined,
  };
}

/** Parses "milk 0.5 l", "eggs: 2" and "salt (optional, 1 tsp)". */
function parseTrailingAmount(text: string, measurements: Measurement[]): ParsedLine | undefined {
  for (const match of text.matchAll(NUMBER_START_PATTERN)) {
    const startIndex = match.index + match[0].length;
    const phrase = readAmountPhrase(text, measurements, startIndex);
    const amount = phrase?.amounts[0];
    if (!phrase || !amount || hasUnitType(amount, 'length')) {
      continue;
    }
    const isCount = amount.quantity > 0 && CLAUSE_END_PATTERN.test(text.slice(phrase.endIndex));
    if (amount.unit !== undefined || isCount) {
      return buildParsedLine(text, measurements, startIndex, phrase);
    }
  }
  return undefined;
}

/** Splits one ingredient line, as typed or pasted, into its amount and its name. */
export function parseIngredientLine(line: string): ParsedLine {
  const text = normalizeAmounts(cleanLine(line).slice(0, MAX_LINE_LENGTH));
  const measurements = findMeasurements(text);
  const phrase = startsWithNumberedName(text) ? undefined : readAmountPhrase(text, measurements, 0);
  const leading = phrase && buildParsedLine(text, measurements, 0, phrase);
  if (leading && (/\d/.test(leading.measure) || leading.equivalent)) {
    return leading;
  }
  // A unit without a number can be part of the name, as in "leaf spinach 200 g".
  const withoutAmount = { measure: '', name: text, amounts: [] };
  return parseTrailingAmount(text, measurements) ?? leading ?? withoutAmount;
}
