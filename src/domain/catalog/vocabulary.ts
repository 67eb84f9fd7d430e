// The term dictionary of the catalog, held in MiniSearch's radix tree.
import SearchableMap from 'minisearch/SearchableMap';

import { DESCRIPTOR_TERMS, MODIFIER_TERMS, WORD_EQUIVALENTS } from '../../data/foodWords';
import { createLazyGetter } from '../common/lazy';

import { findAliases, getAliasesByTerm } from './commonIndex';
import { listSr28Terms } from './sr28';
import { convertWordToTerms, getMaxEditDistance, listTranspositions } from './terms';

/** Maps each spelling to its term. A spelling of several terms maps to the last of them. */
const getTermsBySpelling = createLazyGetter(() => {
  const termsBySpelling = new SearchableMap<string>();
  const terms = new Set([
    ...getAliasesByTerm().keys(),
    ...listSr28Terms(),
    ...DESCRIPTOR_TERMS,
    ...MODIFIER_TERMS,
  ]);
  terms.forEach(term => termsBySpelling.set(term, term));
  WORD_EQUIVALENTS.forEach((equivalent, spelling) =>
    termsBySpelling.set(spelling, equivalent.slice(equivalent.lastIndexOf(' ') + 1)),
  );
  return termsBySpelling;
});

export function isKnownTerm(term: string): boolean {
  return getTermsBySpelling().has(term);
}

export function completePrefix(prefix: string): string[] {
  return [...getTermsBySpelling().atPrefix(prefix).values()];
}

/** Returns the terms at the smallest edit distance from `word`, the most frequent first. */
export function listCorrections(word: string): string[] {
  const maxDistance = getMaxEditDistance(word);
  const terms = listTranspositions(word).flatMap(convertWordToTerms).filter(isKnownTerm);
  for (let distance = 1; distance <= maxDistance && terms.length === 0; distance += 1) {
    for (const spelling of new Set([word, ...convertWordToTerms(word)])) {
      getTermsBySpelling()
        .fuzzyGet(spelling, distance)
        .forEach(([term]) => terms.push(term));
    }
  }
  return terms.sort((first, second) => findAliases(second).length - findAliases(first).length);
}
