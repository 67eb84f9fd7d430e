import { FOOD_NAME_BY_EMOJI } from '../../data/mealWords';

import { applyRewrites, type Rewrite } from './normalizeLine';
import { convertLargeNumberWords } from './numberWords';

/** Captures a separator outside parentheses. A comma between digits is a decimal comma. */
export const MEAL_SEPARATOR_PATTERN =
  /((?:(?<!\d),|,(?!\d)|[;+]) ?(?:and )?| (?:and|with|plus|then|on|in|&) | w\/ ?)(?![^(]*\))/i;

const EMOJI_PATTERN = /([☕\u{1F300}-\u{1FAFF}])\uFE0F?/gu;
const WORD_PATTERN = /[a-z]{2}/i;

const NARRATION_REWRITES: readonly Rewrite[] = [
  [/\b(?:um+|uh+|erm|also|maybe|please|today|tonight|this morning)\b,? ?/gi, ''],
  [/^(?:for )?(?:breakfast|brunch|lunch|dinner|supper|snack)(?:[:,] ?| - | was | (?=i ))/gim, ''],
  [/\b(?:i(?:['’]ve| have| just)? )?(?:had|ate|drank) |^(?:log|add|just) /gim, ''],
  [
    / for (?:breakfast|brunch|lunch|dinner|tea|supper|dessert|a snack)\b| on (?:the side|top)\b(?! of)/gi,
    '',
  ],
  [/\b(?:a )?side of |\b(?:topped|served) (?=with )|(?<= and )then /gi, ''],
  [/[.!]+$| (?:and|with|plus|&)$/gim, ''],
];

const MEASURE_REWRITES: readonly Rewrite[] = [
  [/\b(?:an?|one|1) (\w+) and a half\b(?= of |$|,)/gi, '1 1/2 $1'],
  [/\bpots? of (?!tea|coffee)/gi, 'container of '],
  [/\bspoon(?:ful)?s? (?:of )?(?=sugar)/gi, 'tsp '],
  [/\bspoons? of /gi, 'tbsp '],
  [
    /\b(?:a )?double (?:shot (?:of )?)?(?=vodka|gin\b|rum\b|whisk|bourbon|brandy|tequila|espresso)/gi,
    '2 shots ',
  ],
  [/\ba (?:bite|mouthful|sip) of /gi, '15 g '],
  [/\ba (\d+|four|six|twelve)[ -]pack of /gi, '$1 '],
  // The catalog's subs are six inches long.
  [/\b(?:a )?foot[ -]?long (?=[a-z ]{0,30}sub\b)/gi, '2 '],
  // Coffee shop sizes.
  [/\b(?:a )?tall (?=[a-z ]{0,30}(?:latte|ccino|mocha|americano|macchiato|coffee))/gi, '12 fl oz '],
  [/\b(?:a )?grande (?!and |with )(?=[a-z])/gi, '16 fl oz '],
  [/\b(?:a )?venti (?=[a-z])/gi, '20 fl oz '],
];

const FOOD_REWRITES: readonly Rewrite[] = [
  // These omissions make a different food.
  [/\b(?:ham|beef ?)?burger,? (?:with no|without|no) (?:the |a )?bun\b/gi, 'burger patty'],
  [/\bcheeseburger,? (?:with no|without|no) (?:the )?cheese\b/gi, 'hamburger'],
  [
    /\b(?:sugar[ -]free|zero sugar) (?=coke|cola|pepsi|soda|lemonade|sprite|fanta|squash)/gi,
    'diet ',
  ],
  [/\b(coke|cola|pepsi|sprite) no sugar\b/gi, 'diet $1'],
  [/ made with water\b/gi, ''],
  [/\bbuttered (toast|bread|roll|bagel|crumpets?)\b/gi, '$1 with butter'],
  [
    /\b(peanut butter|pb|jam|nutella|marmite|vegemite|cream cheese) (toast|bagel)\b/gi,
    '$2 with $1',
  ],
  // The milk of a latte is a part of the drink, not an addition.
  [
    /\b(latte|cappuccino|flat white) (?:with|w\/) ?(?:(oat|soya?|almond|skim(?:med)?)|[\w%-]+) milk\b/gi,
    '$2 $1',
  ],
];

/** An emoji beside a word is a decoration, as in "banana 🍌"; without one it names a food. */
function replaceEmoji(phrase: string): string {
  const hasWord = WORD_PATTERN.test(phrase);
  return phrase.replace(EMOJI_PATTERN, (match, emoji: string) => {
    const name = FOOD_NAME_BY_EMOJI[emoji];
    return name && !hasWord ? ` ${name},` : match;
  });
}

/** Rewrites a typed or dictated meal as foods and amounts, without the narration around them. */
export function normalizeMealText(text: string): string {
  const namedText = text.trim().split(MEAL_SEPARATOR_PATTERN).map(replaceEmoji).join('');
  const foodText = applyRewrites(namedText, NARRATION_REWRITES);
  return applyRewrites(convertLargeNumberWords(foodText), [...MEASURE_REWRITES, ...FOOD_REWRITES]);
}
