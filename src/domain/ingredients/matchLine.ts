import type { FoodContext } from '../catalog/food';
import { matchFood, type FoodMatch } from '../catalog/foodMatcher';
import { removeDuplicates } from '../common/arrays';

import { isDescription, splitName } from './nameParts';
import { applyRewrites, type Rewrite } from './normalizeLine';
import type { ParsedLine } from './parseLine';
import { hasUnitType } from './units';

/** Notes that change a food's nutrients, unlike "chopped" or "divided". */
const STATE_PATTERN =
  /\b(?:uncooked|raw|dried|canned|tinned|unsweetened|skinless|popped|(?:low|non|reduced|full)[ -]?fat|fat[ -]free|part[ -]skim|(?:semi[ -])?skim(?:med)?|\d+% (?:lean|fat)|[012]%)|^dry$/gi;
const COOKED_PATTERN = /^(?:pre-?)?cooked(?! (?:according|as|per|until|in|for|to|al)\b)/i;
const CANNED_PATTERN = /\b(?:cans?|tins?)\b(?! (?:also|use|be))/i;
const CITRUS_PATTERN = /\b(?:lemon|lime|orange|grapefruit)(?=s?$)/i;
const ALTERNATIVE_PATTERN = /,? (?:and\/)?or |(?<=[a-z])\/(?=[a-z])/i;
const VARIETY_PATTERN = /^[a-z-]+(?: [a-z-]+)?$/i;
const INSTRUCTION_PATTERN = /(?<!flavou?r|sweeten|evaporat|condens|powder|\br)ed$/i;
const QUALIFICATION_PATTERN =
  / (?:(?:with|in|about) .*|\w+ removed|pods?|tips|tops|flakes|slivers|cutlets?)$/i;
/** The names of dishes that denote an ingredient in a recipe. */
const INGREDIENT_REWRITES: readonly Rewrite[] = [
  [/\bhamburger$/i, 'ground beef'],
  [/\bhot ?dogs?$/i, 'frankfurter'],
  [/\blasagn[ae]$/i, 'lasagne sheets'],
  [/^(?:mild |hot |ground )?curry$/i, 'curry powder'],
];
const TIE_SCORE_MARGIN = 0.1;
const SIMPLIFIED_NAME_SCORE_FACTOR = 0.7;

/** Reads "vegetable or chicken broth" as "vegetable broth" first, and "kale or collard greens" as "kale". */
function listAlternatives(foodText: string): string[] {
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
  if (context === 'meal') {
    return removeDuplicates([...words, ...notes.filter(isDescription)]);
  }
  // "2 cups rice, cooked" is measured after cooking, but "200 g rice, cooked" is weighed before it.
  const isWeighed = [...line.amounts, ...(line.equivalent?.amounts ?? [])].some(amount =>
    hasUnitType(amount, 'mass'),
  );
  if (!isWeighed && notes.some(note => COOKED_PATTERN.test(note))) {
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

/** Rewrites "sea salt and freshly ground pepper" as "salt and pepper", and "1 chicken" as a whole one. */
function normalizeFoodText(foodText: string, { amounts: [amount] }: ParsedLine): string {
  if (/\bsalt (?:and|&) .*pepper$/i.test(foodText)) {
    return 'salt and pepper';
  }
  return amount && !amount.unit && /^chickens?$/i.test(foodText)
    ? 'whole chicken'
    : applyRewrites(foodText, INGREDIENT_REWRITES);
}

/** Returns the alternative of `foodText` that matches best; the earliest one wins a tie. */
function selectAlternative(foodText: string, context: FoodContext): string {
  const alternatives = listAlternatives(foodText);
  if (alternatives.length === 1) {
    return foodText;
  }
  const scores = alternatives.map(alternative => matchFood(alternative, context)?.score ?? 0);
  const minScore = Math.max(...scores) - TIE_SCORE_MARGIN;
  return alternatives[scores.findIndex(score => score >= minScore)] ?? foodText;
}

/** Restores the word order of "sugar, brown" and "flour (whole wheat)". */
function prependVariety(foodText: string, notes: string[], context: FoodContext): string {
  const names = notes.filter(note => VARIETY_PATTERN.test(note)).map(note => `${note} ${foodText}`);
  return names.find(name => matchFood(name, context)?.score === 1) ?? foodText;
}

/** Matches "pineapple chunks in 100% juice" as "pineapple chunks", never strongly. */
function matchSimplifiedName(name: string, context: FoodContext): FoodMatch | undefined {
  const match = matchFood(name.replace(QUALIFICATION_PATTERN, ''), context);
  return (
    match && {
      ...match,
      score: match.score * SIMPLIFIED_NAME_SCORE_FACTOR,
      isStrong: false,
    }
  );
}

/** Returns the catalog food that `line` names, in the state that its notes describe. */
export function matchLine(line: ParsedLine, context: FoodContext): FoodMatch | undefined {
  const { foodText, notes } = splitName(line.name);
  const alternative = selectAlternative(
    findCitrusPart(foodText, notes) ??
      (context === 'recipe' ? normalizeFoodText(foodText, line) : foodText),
    context,
  );
  // In a recipe, "potatoes, mashed" is an instruction; in a meal it is what was eaten.
  const varietyNotes =
    context === 'meal' ? notes : notes.filter(note => !INSTRUCTION_PATTERN.test(note));
  const name = prependVariety(alternative, varietyNotes, context);
  const stateWords = listStateWords(line, notes, context).filter(word => !name.includes(word));
  const match = matchFood([...stateWords, name].join(' '), context);
  return match ?? matchSimplifiedName(name, context);
}
