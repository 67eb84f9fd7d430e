const SMALL_NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SMALL = `(?:${SMALL_NUMBER_WORDS.join('|')})\\b`;
const TENS = `(?:${TENS_WORDS.join('|')})(?:[ -]${SMALL})?\\b`;
const HUNDREDS = `(?:a|${SMALL}) hundred\\b(?: (?:and )?(?:${TENS}|${SMALL}))?`;
const LARGE_NUMBER_PATTERN = new RegExp(`\\b(?:${HUNDREDS}|${TENS})`, 'gi');

/** Rewrites a number word under 20 that starts a line or ends a leading range, as in "1 or two". */
export const SMALL_NUMBER_REWRITES = SMALL_NUMBER_WORDS.map(
  (word, index) =>
    [
      new RegExp(`^(?<rangeStart>\\d+ (?:or|to) )?${word}(?: |$)`, 'i'),
      `$<rangeStart>${index + 1} `,
    ] as const,
);

function addNumberWord(total: number, word: string): number {
  if (word === 'hundred') {
    return Math.max(total, 1) * 100;
  }
  const tensIndex = TENS_WORDS.indexOf(word);
  return total + (tensIndex >= 0 ? (tensIndex + 2) * 10 : SMALL_NUMBER_WORDS.indexOf(word) + 1);
}

/** Rewrites the number words from 20 up as digits: "one hundred and fifty" gives "150". */
export function convertLargeNumberWords(text: string): string {
  return text.replace(LARGE_NUMBER_PATTERN, words =>
    String(words.toLowerCase().split(/[ -]/).reduce(addNumberWord, 0)),
  );
}
