import pluralize from 'pluralize';

import { STOP_WORDS, WORD_EQUIVALENTS } from '../../data/foodWords';

/** Longer text is truncated, which bounds the cost of a search or a match. */
export const MAX_QUERY_LENGTH = 160;

const WORD_PATTERN = /[a-z]+|\d+|[\u0370-\u1fff\u3040-\ud7ff]+/g;
const DIACRITIC_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['’]/g;
/** The plurals whose final "e" belongs to the singular; `pluralize` gives "cooky" and "quich". */
const SILENT_E_PLURAL_PATTERN =
  /(?:(?:blond|brown|cook|hoag|smooth|toast|vegg)i|(?:brio|qui)ch|mouss)es$/i;
const MIN_PLURAL_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Returns the lower-case words of `text`, without diacritics or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').toLowerCase();
  return plainText.replace(DIACRITIC_OR_APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? [];
}

export function singularizeWord(word: string): string {
  if (!/s$/i.test(word)) {
    return word;
  }
  return SILENT_E_PLURAL_PATTERN.test(word) ? word.slice(0, -1) : pluralize.singular(word);
}

/** Returns the index terms of a lower-case `word`: singular and in US usage; none for a stop word. */
export function convertWordToTerms(word: string): string[] {
  if (STOP_WORDS.has(word)) {
    return [];
  }
  const singular = word.length >= MIN_PLURAL_LENGTH ? singularizeWord(word) : word;
  const equivalent = WORD_EQUIVALENTS.get(word) ?? WORD_EQUIVALENTS.get(singular);
  return equivalent === undefined ? [singular] : equivalent.split(' ');
}

export function extractTerms(text: string): string[] {
  return splitWords(text).flatMap(convertWordToTerms);
}

/** Drops stop words, unless they are the whole query and so may be the start of another word. */
export function listQueryWords(query: string): string[] {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns the Levenshtein distance within which another word counts as a spelling of `word`. */
export function getMaxEditDistance(word: string): number {
  if (word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  return word.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** Returns `word` with each pair of adjacent letters swapped: one typo, but two Levenshtein edits. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
