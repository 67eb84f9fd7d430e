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
  /** Whether the entry's name has every term: true for "rice" in "White rice". */
  isPartOfName: boolean;
}

export const getAliasesByTerm = createLazyGetter((): ReadonlyMap<string, readonly Alias[]> => {
  const aliasesByTerm = new Map<string, Alias[]>();
  listCommonEntries().forEach((entry, entryIndex) => {
    const nameTerms = extractTerms(entry.name);
    for (const text of [entry.name, ...entry.synonyms]) {
      const terms = text === entry.name ? nameTerms : extractTerms(text);
      const isPartOfName = terms.every(term => nameTerms.includes(term));
      const alias = { entry, entryIndex, text, terms, isPartOfName };
      for (const term of terms) {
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

/** Returns whether `term` alone is the name or a synonym of a common food. */
export function isFoodTerm(term: string): boolean {
  return findAliases(term).some(alias => alias.terms.length === 1);
}
