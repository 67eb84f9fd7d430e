import MiniSearch, { type Query } from 'minisearch';

import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';

import {
  convertWordToTerms,
  getMaxEditDistance,
  listQueryWords,
  listTranspositions,
  splitWords,
} from './terms';

/** Matches `word` as a prefix or by its terms. */
function buildExactQuery(word: string): Query {
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], prefix: true },
      { queries: convertWordToTerms(word), combineWith: 'AND' },
    ],
  };
}

/** Matches `word` as a typo when its exact query finds nothing. */
function buildTolerantQuery(index: MiniSearch, word: string): Query {
  const exactQuery = buildExactQuery(word);
  if (index.search(exactQuery).length > 0) {
    return exactQuery;
  }
  return {
    combineWith: 'OR',
    queries: [{ queries: [word], fuzzy: getMaxEditDistance(word) }, ...listTranspositions(word)],
  };
}

/**
 * Returns a search over `items` that tolerates prefixes, typos, plurals and UK names. Results are
 * ordered by relevance; a query without words has none. The index is built on the first search.
 */
export function createNameSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const getIndex = createLazyGetter(() => {
    const index = new MiniSearch({
      fields: ['text'],
      tokenize: splitWords,
      processTerm: word => removeDuplicates([word, ...convertWordToTerms(word)]),
      searchOptions: { processTerm: term => term },
    });
    index.addAll(items.map((item, id) => ({ id, text: getText(item) })));
    return index;
  });

  return query => {
    const index = getIndex();
    const words = listQueryWords(query);
    let results = index.search({ combineWith: 'AND', queries: words.map(buildExactQuery) });
    if (results.length === 0) {
      const queries = words.map(word => buildTolerantQuery(index, word));
      results = index.search({ combineWith: 'AND', queries });
    }
    return results.map(result => items[Number(result.id)]).filter(item => item !== undefined);
  };
}
