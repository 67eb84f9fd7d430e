import type { TermSet } from '../../data/allergens/termSet';
import type { AllergenLevel } from '../allergens/allergen';
import { groupBy } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';

import {
  buildPhraseIndex,
  findPhrases,
  removeNestedMatches,
  type PhraseMatch,
} from './phraseIndex';
import {
  buildTextContext,
  getQualifiedClauseIndex,
  hasCompleteRecipe,
  hasSubIngredients,
  isNegated,
  startsFreeCompound,
  type TextContext,
} from './textContext';
import { tokenizeText } from './tokenize';

type TermKind = keyof TermSet;
type TermMatch = PhraseMatch<{ id: string; kind: TermKind }>;

interface Detection<Id> {
  id: Id;
  level: AllergenLevel;
}

type TermMatcher<Id> = (text: string) => Detection<Id>[];

/** Of two terms with the same range, the one whose kind is listed first applies. */
const TERM_KINDS: readonly TermKind[] = [
  'exemptions',
  'lookAlikes',
  'ingredients',
  'products',
  'possibleProducts',
];
const DEFINITE_KINDS: readonly TermKind[] = ['ingredients', 'products'];

export function getHighestLevel(
  levels: readonly (AllergenLevel | undefined)[],
): AllergenLevel | undefined {
  return levels.includes('contains') ? 'contains' : levels.find(level => level !== undefined);
}

/**
 * Returns whether the precautionary statement names several ids. Such a statement uses the terms of
 * labelling law, in which "nuts" excludes peanuts; "may contain nuts" alone can mean both.
 */
function isPrecautionItemised(matches: readonly TermMatch[], context: TextContext): boolean {
  const namedIds = matches
    .filter(
      ({ start, value }) => context.precautionFlags[start] && DEFINITE_KINDS.includes(value.kind),
    )
    .map(match => match.value.id);
  return new Set(namedIds).size > 1;
}

/** Returns the level that the matches of one TermSet establish. */
function resolveLevel(
  allMatches: readonly TermMatch[],
  context: TextContext,
  hasItemisedPrecaution: boolean,
): AllergenLevel | undefined {
  const validMatches = allMatches.filter(({ end }) => !startsFreeCompound(end - 1, context));
  const matches = removeNestedMatches(validMatches).filter(match => !isNegated(match, context));
  const exemptClauseIndexes = new Set(
    matches
      .filter(match => match.value.kind === 'exemptions')
      .map(match => getQualifiedClauseIndex(match, context)),
  );

  function getMatchLevel(match: TermMatch): AllergenLevel | undefined {
    const { kind } = match.value;
    const isExempt =
      exemptClauseIndexes.has(context.clauseIndexes[match.start] ?? 0) ||
      hasCompleteRecipe(match, context);
    const isPrecaution = context.precautionFlags[match.start];
    if (kind === 'ingredients' || (kind === 'products' && !isExempt)) {
      return isPrecaution ? 'may_contain' : 'contains';
    }
    if (kind !== 'possibleProducts' || isExempt) {
      return undefined;
    }
    const isSpecified =
      (isPrecaution && hasItemisedPrecaution) || hasSubIngredients(match, context);
    return isSpecified ? undefined : 'may_contain';
  }

  return getHighestLevel(matches.map(getMatchLevel));
}

/** Returns a function that detects the ids of `lexicons` in a text. It indexes them on first use. */
export function createTermMatcher<Id extends string>(
  ...lexicons: Record<Id, TermSet>[]
): TermMatcher<Id> {
  const getIndex = createLazyGetter(() =>
    buildPhraseIndex(
      lexicons.flatMap(termSets =>
        (Object.keys(termSets) as Id[]).flatMap(id =>
          TERM_KINDS.map(kind => ({ phrases: termSets[id][kind] ?? '', value: { id, kind } })),
        ),
      ),
    ),
  );

  return text => {
    const tokens = tokenizeText(text);
    const matches = findPhrases(getIndex(), tokens);
    if (matches.length === 0) {
      return [];
    }
    const context = buildTextContext(tokens);
    const hasItemisedPrecaution = isPrecautionItemised(matches, context);
    return [...groupBy(matches, match => match.value.id)].flatMap(([id, idMatches]) => {
      const level = resolveLevel(idMatches, context, hasItemisedPrecaution);
      return level ? [{ id, level }] : [];
    });
  };
}
