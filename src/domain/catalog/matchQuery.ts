import {
  DESCRIPTOR_TERMS,
  MODIFIER_TERMS,
  QUALIFIABLE_TERMS,
  QUALIFIER_TERMS,
} from '../../data/foodWords';

import { findAliases, type Alias } from './commonIndex';
import { getPreparation } from './preparation';
import { convertWordToTerms, MAX_QUERY_LENGTH, splitWords } from './terms';
import { isKnownTerm, listCorrections } from './vocabulary';

/** `head` is the noun that names the food: "milk" in "cold low-fat chocolate milk". */
export type TermRole = 'head' | 'content' | 'modifier' | 'descriptor';

export interface QueryTerm {
  term: string;
  role: TermRole;
  /** Whether the term follows a preposition: "butter" in "toast with butter". */
  isAccompaniment: boolean;
}

const PREPOSITION_PATTERN = /\s(?:with|in|on|over|from)\s/i;
const PURPOSE_PATTERN = /\sfor\s[^,;()]*/gi;
/** Matches " without butter", but not a variety such as " no added salt". */
const OMISSION_PATTERN =
  /\s(?:with )?(?:no|without)\s(?!added|bake|fat|salt|sodium|sugar)[^,;()]*/gi;
const CANNING_LIQUID_PATTERN = /\sin (?:its |their )?(?:own |100% )?(?:juice|water|brine)s?\b/gi;
const CLAUSE_SEPARATOR_PATTERN = /[,;()]/;
const NUMBER_PATTERN = /^\d/;
/** Most shorter words are one edit away from an unrelated food. */
const MIN_CORRECTED_LENGTH = 5;

function correctWord(word: string): string[] {
  const terms = convertWordToTerms(word);
  const isKnown = terms.every(term => isKnownTerm(term) || getPreparation(term));
  if (isKnown || word.length < MIN_CORRECTED_LENGTH) {
    return terms;
  }
  const correction = listCorrections(word).find(
    term =>
      term.length >= MIN_CORRECTED_LENGTH &&
      term.startsWith(word.charAt(0)) &&
      (findAliases(term).length > 0 || DESCRIPTOR_TERMS.has(term) || getPreparation(term)),
  );
  return correction === undefined ? terms : [correction];
}

function isQualifier(term: string): boolean {
  return QUALIFIER_TERMS.has(term) || NUMBER_PATTERN.test(term);
}

export function classifyTerm(term: string, previous = '', next = ''): TermRole {
  if (DESCRIPTOR_TERMS.has(term) || getPreparation(term)) {
    return 'descriptor';
  }
  const isQualified = QUALIFIABLE_TERMS.has(term) && (isQualifier(previous) || next === 'free');
  return isQualified || MODIFIER_TERMS.has(term) || NUMBER_PATTERN.test(term)
    ? 'modifier'
    : 'content';
}

function parseClause(clause: string): QueryTerm[] {
  return clause.split(PREPOSITION_PATTERN).flatMap((phrase, phraseIndex) =>
    splitWords(phrase)
      .flatMap(correctWord)
      .map((term, index, terms) => ({
        term,
        role: classifyTerm(term, terms[index - 1], terms[index + 1]),
        isAccompaniment: phraseIndex > 0,
      })),
  );
}

/** Returns the terms of `name`. The head is the last content term of the first clause with one. */
export function parseMatchQuery(name: string): QueryTerm[] {
  const clauses = name
    .slice(0, MAX_QUERY_LENGTH)
    .replace(/\b(bone|skin) (in|on)\b/gi, '$1-$2')
    .replace(PURPOSE_PATTERN, '')
    .replace(OMISSION_PATTERN, '')
    .replace(CANNING_LIQUID_PATTERN, ' canned')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(parseClause);
  const head = clauses
    .map(terms => terms.filter(term => term.role === 'content' && !term.isAccompaniment).pop())
    .find(term => term !== undefined);
  return clauses.flat().map(term => (term === head ? { ...term, role: 'head' } : term));
}

/**
 * Returns whether `query` has every term of `alias` in the same sense. "rice with milk" does not
 * contain "rice milk", and "sugar-free cookie" does not contain "sugar cookie".
 */
export function containsAlias(query: readonly QueryTerm[], alias: Alias): boolean {
  const hasSameSense = ({ term, role, isAccompaniment }: QueryTerm): boolean => {
    if (isAccompaniment) {
      return PREPOSITION_PATTERN.test(alias.text);
    }
    return role !== 'modifier' || !QUALIFIABLE_TERMS.has(term) || alias.terms.some(isQualifier);
  };
  return alias.terms.every(term => query.some(other => other.term === term && hasSameSense(other)));
}
