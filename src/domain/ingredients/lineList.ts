import { cleanLine } from './normalizeLine';
import { parseIngredientLine } from './parseLine';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_BULLET_PATTERN = /[•▢☐□◦▪]/;
const CODE_FENCE = '```';
const MAX_AMOUNT_LENGTH = 24;
const AMOUNT_REMAINDER_PATTERN = /^(?:small|medium|large|whole)?$/i;
const HEADING_PATTERNS = [
  /^\D*:$/,
  /^(?:for|to make) (?:the )?[^\d:,]*$/i,
  /^(?:[a-z]+ )?ingredients?(?: list| for .*| \(.*\))?$/i,
  /^(?:to (?:serve|garnish|decorate|finish)|the \w+|sauce|dressing|topping|filling|marinade|garnish|optional)s?$/i,
  // The header row of a table, and the scale and unit switches of a recipe site.
  /^(?:(?:ingredients?|item|name|food|amount|quantity|qty|units?|measure|notes?|\d+(?:[./]\d)?x|us|customary|metric|imperial)(?:[ ,;]+|$))+$/i,
];

/** Splits pasted text at every kind of line break, and at bullets that lost theirs. */
export function splitTextIntoLines(text: string): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .filter(line => !line.startsWith(CODE_FENCE))
    .flatMap(line => {
      const parts = line.split(INLINE_BULLET_PATTERN).filter(part => part.trim() !== '');
      return parts.length > 1 ? parts : [line];
    });
}

export function isHeading(line: string): boolean {
  const text = cleanLine(line);
  return /^\s*#+ /.test(line) || HEADING_PATTERNS.some(pattern => pattern.test(text));
}

export function isAmountOnly(line: string): boolean {
  return (
    line.length <= MAX_AMOUNT_LENGTH &&
    AMOUNT_REMAINDER_PATTERN.test(parseIngredientLine(line).name)
  );
}

function isAmountOf(line: string, nextLine: string): boolean {
  const isGarlicCount = /^[\d /]+cloves?$/i.test(line) && /^garlic/i.test(nextLine);
  return !/^[\d/.]+ ?[a-z]/i.test(nextLine) && (isGarlicCount || isAmountOnly(line));
}

/** Joins amounts that were copied onto a line of their own to the name after or before them. */
function joinAmountLines(lines: string[]): string[] {
  const isNameFirst = isAmountOnly(lines.at(-1) ?? '') && !isAmountOnly(lines[0] ?? '');
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const isContinuation =
      previous !== undefined && (isNameFirst ? isAmountOnly(line) : isAmountOf(previous, line));
    if (isContinuation) {
      joinedLines[joinedLines.length - 1] = `${previous} ${line}`;
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Returns the cleaned ingredient lines of `lines`, without headings and empty lines. */
export function listIngredientLines(lines: readonly string[]): string[] {
  const textLines = lines
    .flatMap(splitTextIntoLines)
    .filter(line => !isHeading(line))
    .map(cleanLine)
    .filter(line => /[\p{L}\p{N}]/u.test(line));
  return joinAmountLines(textLines);
}
