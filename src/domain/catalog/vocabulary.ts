// The term dictionary of the catalog, held in MiniSearch's radix trees.
import SearchableMap from 'minisearch/SearchableMap';

import { DESCRIPTOR_TERMS, MODIFIER_TERMS, WORD_EQUIVALENTS } from '../../data/foodWords';
import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';

import { findAliases, getAliasesByTerm } from './commonIndex';
import { listSr28Terms } from './sr28';
import { convertWordToTerms, getMaxEditDistance, listTranspositions } from './terms';

/** One term of the query and the index terms that it can stand for. */
export interface Expansion {
  exactTerm: string;
  terms: ReadonlySet<string>;
}

/** Maps each spelling to its term. A spelling of several terms maps to the last of them. */
type Dictionary = SearchableMap<string>;

const MIN_COMPOUND_PART_LENGTH = 3;

/** Partitioned by first letter: a two-edit search of all terms is too slow for a keystroke. */
const getDictionariesByInitial = createLazyGetter(() => {
  const dictionaries = new Map<string, Dictionary>();
  const addSpelling = (spelling: string, term: string): void => {
    const dictionary = dictionaries.get(spelling.charAt(0)) ?? new SearchableMap<string>();
    dictionaries.set(spelling.charAt(0), dictionary.set(spelling, term));
  };
  const terms = new Set([
    ...getAliasesByTerm().keys(),
    ...listSr28Terms(),
    ...DESCRIPTOR_TERMS,
    ...MODIFIER_TERMS,
  ]);
  terms.forEach(term => addSpelling(term, term));
  WORD_EQUIVALENTS.forEach((equivalent, spelling) =>
    addSpelling(spelling, equivalent.slice(equivalent.lastIndexOf(' ') + 1)),
  );
  return dictionaries;
});

function getDictionary(word: string): Dictionary {
  return getDictionariesByInitial().get(word.charAt(0)) ?? new SearchableMap<string>();
}

function findSimilarTerms(dictionary: Dictionary, word: string, distance: number): string[] {
  return removeDuplicates([word, convertWordToTerms(word).join('')]).flatMap(spelling =>
    [...dictionary.fuzzyGet(spelling, distance).values()].map(([term]) => term),
  );
}

export function isKnownTerm(term: string): boolean {
  return getDictionary(term).has(term);
}

/**
 * Returns the terms at the smallest edit distance from `word`, the most frequent first. A term
 * that is two edits away must have the same first letter.
 */
export function listCorrections(word: string): string[] {
  const maxDistance = getMaxEditDistance(word);
  let terms = listTranspositions(word).flatMap(convertWordToTerms).filter(isKnownTerm);
  if (terms.length === 0 && maxDistance >= 1) {
    const dictionaries = [...getDictionariesByInitial().values()];
    terms = dictionaries.flatMap(dictionary => findSimilarTerms(dictionary, word, 1));
  }
  if (terms.length === 0 && maxDistance >= 2) {
    terms = findSimilarTerms(getDictionary(word), word, 2);
  }
  return terms.sort((first, second) => findAliases(second).length - findAliases(first).length);
}

/** Splits a word with a missing space, "peanutbutter", after its longest leading food term. */
function splitCompound(word: string): string[] {
  for (let index = word.length - 1; index >= MIN_COMPOUND_PART_LENGTH; index -= 1) {
    const [first, rest] = [word.slice(0, index), word.slice(index)];
    if (findAliases(first).length > 0 && getDictionary(rest).atPrefix(rest).size > 0) {
      return [first, rest];
    }
  }
  return [];
}

/** Reads `word` as a term or a prefix, and as a typo or two joined words when it is neither. */
export function expandWord(word: string): Expansion[] {
  const exactTerms = convertWordToTerms(word);
  if (exactTerms.length > 1) {
    return exactTerms.map(term => ({ exactTerm: term, terms: new Set([term]) }));
  }
  const [exactTerm = word] = exactTerms;
  const completions = new Set(getDictionary(word).atPrefix(word).values());
  if (completions.size > 0 || isKnownTerm(exactTerm)) {
    return [{ exactTerm, terms: completions.add(exactTerm) }];
  }
  const corrections = listCorrections(word);
  const parts = corrections.length === 0 ? splitCompound(word) : [];
  return parts.length > 0
    ? parts.flatMap(expandWord)
    : [{ exactTerm: corrections[0] ?? exactTerm, terms: new Set(corrections) }];
}
