import { SMALL_NUMBER_REWRITES } from './numberWords';

export type Rewrite = readonly [pattern: RegExp, replacement: string];

const LIST_MARKER_PATTERN =
  /^(?:[^\p{L}\p{N}(~.[]+|\[ ?[x✓]? ?\]|\(?\d{1,3}(?:\) ?|\. |\.(?=\p{L}))(?!$)|[a-z][.)] |o (?=\d))+/u;

const MARKUP_REWRITES: readonly Rewrite[] = [
  [/<\/?[a-z][^<>]{0,200}>|&nbsp;|\|/gi, ' '],
  [/&amp;/gi, '&'],
  [/&frac(\d)(\d);/g, ' $1/$2'],
  [/\[([^\][]{2,100})\]\(http[^()]*\)/g, '$1'],
  [/\p{Cf}|[®™]|\*\*|__/gu, ''],
  [/\d\uFE0F?\u20E3/g, ' '],
  // The space keeps "1½" from becoming "11/2" under NFKC.
  [/(\d)([¼-¾⅐-⅞¹²³])/g, '$1 $2'],
];

const PUNCTUATION_REWRITES: readonly Rewrite[] = [
  [/[⁄∕]/g, '/'],
  [/[‐-―−]/g, '-'],
  [/[‘’]/g, "'"],
  [/[\s\p{Cc}]+/gu, ' '],
  [/^([^"“]*\d)["”]/, '$1 inch'],
  [/["“”]/g, ''],
  [LIST_MARKER_PATTERN, ''],
  [/[ ,;]{1,20}$/, ''],
];

/** A number that is part of a food's name, as in "five spice" and "half and half". */
const NUMBERED_NAME_PATTERN =
  /^(half[ -](and|&|n)[ -]half|half[ -]fat|quarter[ -]pounder|(three|four|five|seven|[57])[ -]?(spice|bean|cheese|grain|up)\b(?!.*s$))/i;

const NUMBER_WORD_REWRITES: readonly Rewrite[] = [
  [/^(?:(?:about|approx\.?|approximately|around|roughly|up to|at least) |~ ?)/i, ''],
  [/^(?:some|a little|a bit of) /i, ''],
  [/^(?:an? )?(?:scant|generous|heaping|heaped) (?=\d)/i, ''],
  [/^(?:a )?couple (?:of )?/i, '2 '],
  [/^(?:(?:a )?few|several) /i, '3 '],
  [/^(?:a |one[ -])?half[ -](?:of )?(?:an? )?/i, '1/2 '],
  [/^(?:a |one[ -])third (?:of )?(?:an? )?/i, '1/3 '],
  [/^two[ -]thirds (?:of )?(?:an? )?/i, '2/3 '],
  [/^(?:a |one[ -])?quarter (?:of )?(?:an? )?/i, '1/4 '],
  [/^three[ -]quarters? (?:of )?(?:an? )?/i, '3/4 '],
  [/^an? /i, '1 '],
  ...SMALL_NUMBER_REWRITES,
  [/^(\d+) (?:and|&) (?:a )?half /i, '$1 1/2 '],
];

const NUMERAL_REWRITES: readonly Rewrite[] = [
  // Spreadsheet columns: "200,g,flour" and "flour; 200; g".
  [/(\d)[,;] ?(?=(?:k?g|m?l|oz|lbs?|cups?|tbsp|tsp|cans?|cloves?|slices?)(?:[,;]|$))/i, '$1 '],
  // Three digits after a separator are a digit group before grams or millilitres, and decimals elsewhere.
  [/\b([1-9])[.,'](\d{3})(?= ?(?:g|gr|grams?|ml)\b)/gi, '$1$2'],
  [/\b([1-9]) (0\d\d\b|\d{3} ?(?:g|ml)$)/g, '$1$2'],
  [/(\d),(\d)/g, '$1.$2'],
  [/(\d) ?\/ ?(\d)/g, '$1/$2'],
  [/(^|[^\d/])(\d+)(?:-| and | & )([1-7]\/[2-8])\b/g, '$1$2 $3'],
  [/(\d)-? ?(to|or)[ -](?=\d)/g, '$1 $2 '],
  [/(\d) ?[x×*](?=[ \d(]|$)/gi, '$1 x '],
  [/(?: x|×) ?(\d)/gi, ' x $1'],
  [/(\d)([a-z])/gi, '$1 $2'],
  [/([a-z]\.?) ?\/ ?(?=\d)/gi, '$1 / '],
  // "2-15 oz cans" is two cans, not a range.
  [
    /\b([1-6]) ?- ?(?=(?:\d\d|[89])[\d./ ]*-?[a-z]+\.? (?:can|tin|jar|pack|pkg|box|bag))/gi,
    '$1 x ',
  ],
  // "3 1/4-inch slices" is three slices.
  [/^(\d+) (\d\/\d-inch\S*)(?= (?:slices|pieces|rounds))/i, '$1 ($2)'],
  // The catalog's omelettes have two eggs each.
  [/^(?:1 )?([1-6])[ -]eggs? (?!white)(?=(?:\w+ )?omelet)/i, '$1/2 '],
  [/([,;:=+])(?=\d)/g, '$1 '],
  [/\(e?s\)/g, ''],
  [/ ?[([] ?/g, ' ('],
  [/ ?[)\]]/g, ')'],
  [/ {2,}/g, ' '],
];

const GROUP_LABEL_PATTERN =
  /^(?:(?:for|to|optional)\b[a-z ]*|sauce|dressing|toppings?|filling|marinade|garnish): /i;
/** Matches "juice of 2 lemons" and "leaves from a bunch of sage". */
const PART_OF_FOOD_PATTERN =
  /^([a-z ,]*\b(?:juice|zest|rind|peel|leaves|seeds|stalks|kernels|flesh)) (?:of|from) ((?:\d|(?:an?|one|two|three|four|half|about) ).*)$/i;

export function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .trim();
}

/** Removes what copying adds to a line: markup, bullets, checkboxes, numbering and special spaces. */
export function cleanLine(line: string): string {
  return applyRewrites(
    applyRewrites(line, MARKUP_REWRITES).normalize('NFKC'),
    PUNCTUATION_REWRITES,
  );
}

/** Rewrites the amounts of a cleaned line in the one notation that parse-ingredient reads. */
export function normalizeAmounts(line: string): string {
  const reordered = line.replace(GROUP_LABEL_PATTERN, '').replace(PART_OF_FOOD_PATTERN, '$2, $1');
  return startsWithNumberedName(reordered)
    ? applyRewrites(reordered, NUMERAL_REWRITES)
    : applyRewrites(applyRewrites(reordered, NUMBER_WORD_REWRITES), NUMERAL_REWRITES);
}

export function startsWithNumberedName(line: string): boolean {
  return NUMBERED_NAME_PATTERN.test(line);
}
