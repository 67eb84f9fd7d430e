import { CONTEXTUAL_NAMES } from '../../data/mealWords';
import { matchFood } from '../catalog/foodMatcher';

import { isAmountOnly, listIngredientLines } from './lineList';
import { MEAL_SEPARATOR_PATTERN, normalizeMealText } from './mealText';
import { isDescription, removeSize } from './nameParts';
import { parseIngredientLine } from './parseLine';
import { resolveLine, type ResolvedLine } from './resolveLines';

const OMISSION_PATTERN =
  /(?:,| and| with| but)? (?:without|w\/o|no|hold the) (?:added |any |the )?(?:\w+ (?:cream|cheese|sauce|dressing)|\w+)(?: or \w+)*(?=$|[,;]| and | with | no | \d)/gi;
const TRAILING_AMOUNTS_PATTERN = /^\D.*\d ?(?:k?g|m?l|oz)$/i;
const AFTER_AMOUNT_PATTERN = /(?<=\d ?(?:k?g|m?l|oz)) (?=[a-z])/i;
/** A calorie figure, as in "sauce 40 kcal", belongs to the name before it. */
const BEFORE_AMOUNT_PATTERN =
  /(?<=[a-z]{3})(?<!about|around|from) (?=(?:\d[\d./]* ?|(?:one|two|three|four|six) (?!bean|cheese))(?!k?cal(?:orie)?s?\b|kj\b|percent)[a-z]+\b)(?![^(]*\))/i;
const HOT_DRINK_PATTERN = /\b(?:coffee|tea|americano|espresso|long black|cold brew)s?\b/i;
const SWEETENER_PATTERN = /\b(?:sugar|sweetener|honey|stevia|splenda)s?$/i;
const DRINK_ADDITION_PATTERN = /\b(?:milk|(?<!ice )cream)$/i;
const DRINK_ADDITION_MEASURE = '2 tbsp';

interface Phrase {
  text: string;
  /** The separator that precedes the phrase. */
  separator: string;
}

/** Decides whether `phrase` continues `previous`, as in "mac and cheese" and "2 eggs, scrambled". */
function isContinuation(previous: string, { separator, text }: Phrase): boolean {
  const { measure, name } = parseIngredientLine(text);
  if (!/[a-z&]/i.test(separator)) {
    return isDescription(name) || isDescription(parseIngredientLine(previous).name);
  }
  if (isAmountOnly(previous)) {
    return true;
  }
  // The amounts of "1/2 avocado on toast" and "2 shots rum and coke" are of the first food only.
  const previousMeasure = parseIngredientLine(previous).measure;
  if ((/ on /i.test(separator) && previousMeasure !== '') || /shot/i.test(previousMeasure)) {
    return false;
  }
  const joinedName = removeSize(parseIngredientLine(previous + separator + text).name);
  return measure === '' && matchFood(joinedName, 'meal')?.score === 1;
}

/** Splits "2 eggs 1 banana" before each amount, and "oats 50 g milk 200 ml" after each. */
function splitUnpunctuated(text: string): string[] {
  return text.split(
    TRAILING_AMOUNTS_PATTERN.test(text) ? AFTER_AMOUNT_PATTERN : BEFORE_AMOUNT_PATTERN,
  );
}

function splitPhrases(line: string): Phrase[] {
  const foodText = line.replace(OMISSION_PATTERN, '');
  const phrases: Phrase[] = [];
  let separator = '';
  for (const [index, token] of foodText.split(MEAL_SEPARATOR_PATTERN).entries()) {
    if (index % 2 === 1) {
      separator = token;
      continue;
    }
    for (const text of splitUnpunctuated(token.trim()).filter(Boolean)) {
      phrases.push({ text, separator });
      separator = ' ';
    }
  }
  return phrases;
}

function joinContinuations(phrases: Phrase[]): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    if (previous && isContinuation(previous.text, phrase)) {
      previous.text += phrase.separator + phrase.text;
    } else {
      joined.push({ ...phrase });
    }
  }
  return joined;
}

/** The milk of "coffee with milk" is a small addition, not the glass that is its default portion. */
function isDrinkAddition({ text, separator }: Phrase, previousPhrases: Phrase[]): boolean {
  const previous = previousPhrases.filter(phrase => !SWEETENER_PATTERN.test(phrase.text)).at(-1);
  return (
    DRINK_ADDITION_PATTERN.test(text) &&
    /and|with|w\/|&/i.test(separator) &&
    HOT_DRINK_PATTERN.test(previous?.text ?? '')
  );
}

/** Returns `line` with the food that its name denotes in `mealText`. */
function applyContextualName({ line, name }: ResolvedLine, mealText: string): string {
  const foodText = removeSize(name);
  const rule = CONTEXTUAL_NAMES.find(
    ({ namePattern, mealPattern }) => namePattern.test(foodText) && mealPattern.test(mealText),
  );
  return rule ? line.replace(foodText, rule.foodName) : line;
}

/** Resolves `phrase` with the amount or the food that the rest of the meal implies. */
function resolvePhrase(phrase: Phrase, previousPhrases: Phrase[], mealText: string): ResolvedLine {
  const resolvedLine = resolveLine(phrase.text, 'meal');
  const { line, measure } = resolvedLine;
  const impliedLine =
    measure === '' && isDrinkAddition(phrase, previousPhrases)
      ? `${DRINK_ADDITION_MEASURE} ${line}`
      : applyContextualName(resolvedLine, mealText);
  return impliedLine === line
    ? resolvedLine
    : { ...resolveLine(impliedLine, 'meal'), line, measure };
}

/** Resolves a whole meal, such as "2 eggs, toast with butter and a banana", to one line a food. */
export function resolveTypedMeal(text: string): ResolvedLine[] {
  return listIngredientLines([normalizeMealText(text)]).flatMap(line => {
    const phrases = joinContinuations(splitPhrases(line));
    return phrases.map((phrase, index) => resolvePhrase(phrase, phrases.slice(0, index), line));
  });
}
