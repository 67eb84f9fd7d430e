import { COMPOUND_PARTS } from '../../data/allergens/foreignTerms';

export const CLAUSE_SEPARATOR = ',';
export const SENTENCE_SEPARATOR = '.';
export const COLON = ':';
export const OPENING_BRACKET = '(';
export const CLOSING_BRACKET = ')';

const SEPARATOR_BY_CHARACTER = new Map([
  [COLON, COLON] as const,
  ...[...',;/\n\r'].map(character => [character, CLAUSE_SEPARATOR] as const),
  ...[...'.!?'].map(character => [character, SENTENCE_SEPARATOR] as const),
  ...[...'([{'].map(character => [character, OPENING_BRACKET] as const),
  ...[...')]}'].map(character => [character, CLOSING_BRACKET] as const),
]);

/** Combining diacritics, apostrophes, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|['’`\u00ad\u200b\ufeff]/g;
/** A dash between spaces, a bullet, or a symbol that joins two foods. */
const LIST_SYMBOL_PATTERN = /\s[-–—]\s|[•·|+]/g;
/** The first of two words that a label joins without a space: "wholemilk", "wheatstarch". */
const JOINED_WORD_PATTERN = new RegExp(
  '(?:whole|skim|skimmed|fat|dried|condensed|cows?|goats?|sheeps?)(?=milk|egg)|' +
    '(?:contains?|from|organic|roasted|malted|durum)' +
    '(?=almond|barley|egg|fish|gluten|milk|peanut|sesame|soy|wheat)|' +
    '(?:almond|barley|cashew|egg|fish|milk|peanut|sesame|soya?|wheat|whey)' +
    '(?=butter|chocolate|flour|lecithin|malt|oil|paste|powder|protein|sauce|seed|solid|starch|yolk|' +
    'gluten|kern|noten)',
  'g',
);
const COMPOUND_PART_PATTERN = new RegExp(COMPOUND_PARTS.replace(/\s+/g, '|'), 'g');
/** An E number, a decimal number, a word of any alphabet, or one separator. */
const TOKEN_PATTERN =
  /e\d{3,4}|\d+(?:[.,]\d+)?|[a-z\u00df-\u1fff\u3040-\ud7ff]+|[,;:/\n\r.!?()[\]{}]/g;
const INFLECTED_ENDINGS = 'sei';

/**
 * Maps the singular and the plural of a noun to one key, which need not be a word: "cookie" and
 * "cookies" both give "cooky". `pluralize` gives different results for such pairs.
 */
function stemWord(word: string): string {
  if (!INFLECTED_ENDINGS.includes(word.charAt(word.length - 1))) {
    return word;
  }
  return word
    .replace(/([^s])s$/, '$1')
    .replace(/(ch|sh|ss|x|..o)e$/, '$1')
    .replace(/ie?$/, 'y');
}

/** Splits `text` into lower-case word stems and separator tokens. */
export function tokenizeText(text: string): string[] {
  const tokens = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(LIST_SYMBOL_PATTERN, CLAUSE_SEPARATOR)
    .replace(/&/g, ' and ')
    .replace(/œ/g, 'oe')
    .replace(JOINED_WORD_PATTERN, '$& ')
    .replace(COMPOUND_PART_PATTERN, ' $& ')
    .match(TOKEN_PATTERN);
  return (tokens ?? []).map(token => SEPARATOR_BY_CHARACTER.get(token) ?? stemWord(token));
}

/** Tokenizes one word of a lexicon. Most are plain, and need none of the normalisation of a text. */
export function tokenizeLexiconWord(word: string): string[] {
  return /^[a-z]+$/.test(word) ? [stemWord(word)] : tokenizeText(word);
}

export function isSeparator(token: string): boolean {
  return SEPARATOR_BY_CHARACTER.has(token);
}
