import { createLazyGetter } from '../common/lazy';

import { listCommonEntries, type CommonEntry } from './commonTable';
import { extractTerms } from './terms';

/** The name or one synonym of a common food. */
export interface Alias {
  entry: CommonEntry;
  /** The position of `entry` in the table; the lower index wins a tie. */
  entryIndex: number;
  text: string;
  terms: string[];
}

export const getAliasesByTerm = createLazyGetter((): ReadonlyMap<string, readonly Alias[]> => {
  const aliasesByTerm = new Map<string, Alias[]>();
  listCommonEntries().forEach((entry, entryIndex) => {
    for (const text of [entry.name, ...entry.synonyms]) {
      const alias = { entry, entryIndex, text, terms: extractTerms(text) };
      for (const term of alias.terms) {
        const aliases = aliasesByTerm.get(term) ?? [];
        aliases.push(alias);
        aliasesByTerm.set(term, aliases);
      }
    }
  });
  return aliasesByTerm;
});

export function findAliases(term: string): readonly Alias[] {
  return getAliasesByTerm().get(term) ?? [];
}
