import type { FoodContext } from '../catalog/food';
import { matchFood, type FoodMatch } from '../catalog/foodMatcher';
import { removeDuplicates } from '../common/arrays';

import { splitName } from './nameParts';
import type { ParsedLine } from './parseLine';
import { hasUnitType } from './units';

/** Notes that change a food's nutrients, unlike "chopped" or "divided". */
const STATE_PATTERN =
  /\b(?:uncooked|raw|dried|canned|tinned|unsweetened|skinless|popped|(?:low|non|reduced|full)[ -]?fat|fat[ -]free|part[ -]skim|(?:semi[ -])?skim(?:med)?|\d+% (?:lean|fat)|[012]%)|^dry$/gi;
const COOKED_PATTERN = /^(?:pre-?)?cooked(?! (?:according|as|per|until|in|for|to|al)\b)/i;
const CANNED_PATTERN = /\b(?:cans?|tins?)\b(?! (?:also|use|be))/i;
const CITRUS_PATTERN = /\b(?:lemon|lime|orange|grapefruit)(?=s?$)/i;
const ALTERNATIVE_PATTERN = /,? (?:and\/)?or |(?<=[a-z])\/(?=[a-z])/i;

/** Reads "vegetable or chicken broth" as "vegetable broth" first, and "kale or collard greens" as "kale". */
function listReadings(foodText: string): string[] {
  const [first = '', ...others] = foodText.split(ALTERNATIVE_PATTERN);
  const lastWords = others.at(-1)?.split(' ') ?? [];
  const completed = lastWords
    .slice(1)
    .map((_, index) => [first, ...lastWords.slice(index + 1)].join(' '));
  return [...completed, first, ...others];
}

function listStateWords(line: ParsedLine, notes: string[], context: FoodContext): string[] {
  const words = notes.flatMap(note => note.match(STATE_PATTERN) ?? []);
  const details = [line.measure, ...notes].join(', ');
  if (CANNED_PATTERN.test(details)) {
    words.push('canned');
  }
  if (/\bskin removed|\bskinned/i.test(details)) {
    words.push('skinless');
  }
  // "2 cups rice, cooked" is measured after cooking, but "200 g rice, cooked" is weighed before it.
  const isMeasuredCooked =
    context === 'meal' || line.amounts.some(amount => hasUnitType(amount, 'volume'));
  if (isMeasuredCooked && notes.some(note => COOKED_PATTERN.test(note))) {
    words.push('cooked');
  }
  return removeDuplicates(words);
}

/** Rewrites "1 lemon, juiced" as "lemon juice", and "1 orange, zest only" as "orange zest". */
function findCitrusPart(foodText: string, notes: string[]): string | undefined {
  const fruit = CITRUS_PATTERN.exec(foodText)?.[0];
  const part = ['juice', 'zest'].find(word =>
    notes.some(note => note.toLowerCase().includes(word)),
  );
  return fruit && part && `${fruit} ${part}`;
}

/** Returns the best catalog match among the readings of `line`; the earliest reading wins a tie. */
export function matchLine(line: ParsedLine, context: FoodContext): FoodMatch | undefined {
  const { foodText, notes } = splitName(line.name);
  const stateWords = listStateWords(line, notes, context);
  let bestMatch: FoodMatch | undefined;
  for (const reading of listReadings(findCitrusPart(foodText, notes) ?? foodText)) {
    const match = matchFood([...stateWords, reading].join(' '), context);
    if (match && (!bestMatch || match.score > bestMatch.score)) {
      bestMatch = match;
    }
  }
  return bestMatch;
}
