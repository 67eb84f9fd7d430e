import { matchFood } from '../catalog/foodMatcher';

import { isAmountOnly, listIngredientLines } from './lineList';
import { isDescription, removeSize } from './nameParts';
import { parseIngredientLine } from './parseLine';
import { resolveLine, type ResolvedLine } from './resolveLines';

/** Captures a separator outside parentheses. A comma between digits is a decimal comma. */
const SEPARATOR_PATTERN =
  /((?:(?<!\d),|,(?!\d)|[;+]) ?(?:and )?| (?:and|with|plus|then|on|in|&) | w\/ ?)(?![^(]*\))/i;
const NARRATION_PATTERN =
  /^(?:for )?(?:breakfast|lunch|dinner|snack)(?:[:,] ?| (?=i ))|\b(?:i (?:just )?)?(?:had|ate|drank) | for (?:breakfast|lunch|dinner|a snack)\b|[.!]+$| (?:and|with|plus|&)$/gim;
const OMISSION_PATTERN =
  /(?:,| and| with| but)? (?:without|no|hold the) (?:added )?\w+(?=$|[,;]| and | with )/gi;
const TRAILING_AMOUNTS_PATTERN = /^\D.*\d ?(?:k?g|m?l|oz)$/i;
const AFTER_AMOUNT_PATTERN = /(?<=\d ?(?:k?g|m?l|oz)) (?=[a-z])/i;
/** A calorie figure, as in "sauce 40 kcal", belongs to the name before it. */
const BEFORE_AMOUNT_PATTERN =
  /(?<=[a-z]{3})(?<!about|around|from) (?=\d[\d./]* ?(?!k?cal(?:orie)?s?\b|percent)[a-z]+\b)(?![^(]*\))/i;
const HOT_DRINK_PATTERN = /\b(?:coffee|tea|americano|espresso)s?\b/i;
const DRINK_ADDITION_PATTERN = /\b(?:milk|cream)$/i;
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
  // The amount of "1/2 avocado on toast" is of the avocado, not of the dish.
  if (/ on /i.test(separator) && parseIngredientLine(previous).measure !== '') {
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
  for (const [index, token] of foodText.split(SEPARATOR_PATTERN).entries()) {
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

/** The milk of "coffee with milk" is a splash, not the glass that is its default portion. */
function resolvePhrase({ text, separator }: Phrase, previous: Phrase | undefined): ResolvedLine {
  const line = resolveLine(text, 'meal');
  const isDrinkAddition =
    line.measure === '' &&
    /with|w\//i.test(separator) &&
    HOT_DRINK_PATTERN.test(previous?.text ?? '') &&
    DRINK_ADDITION_PATTERN.test(text);
  return isDrinkAddition
    ? { ...line, item: resolveLine(`${DRINK_ADDITION_MEASURE} ${text}`, 'meal').item }
    : line;
}

/** Resolves a whole meal, such as "2 eggs, toast with butter and a banana", to one line a food. */
export function resolveTypedMeal(text: string): ResolvedLine[] {
  return listIngredientLines([text.trim().replace(NARRATION_PATTERN, '')]).flatMap(line => {
    const phrases = joinContinuations(splitPhrases(line));
    return phrases.map((phrase, index) => resolvePhrase(phrase, phrases[index - 1]));
  });
}
