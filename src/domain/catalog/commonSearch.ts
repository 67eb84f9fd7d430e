import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';

import { getCommonFood } from './catalog';
import { findAliases, type Alias } from './commonIndex';
import { listCommonEntries, type CommonEntry, type CommonVariant } from './commonTable';
import type { Food, FoodContext } from './food';
import { getDefaultVariant, listLabelTerms } from './preparation';
import type { Expansion } from './vocabulary';

interface Hit {
  alias: Alias;
  score: number;
  /** The expansions that `alias` does not match, which a variant label must match. */
  unmatched: Expansion[];
}

// An alias scores the share of its terms that the query matches (0 to 1), plus these.
const COMPLETE_ALIAS_BONUS = 2;
const EXACT_TERMS_BONUS = 0.6;
const STAPLE_BONUS = 0.7;
const FIRST_TERM_BONUS = 0.1;
const PRIMARY_NAME_BONUS = 0.25;
const OTHER_VARIANT_PENALTY = 1.2;

const getAllLabelTerms = createLazyGetter(() =>
  removeDuplicates(listCommonEntries().flatMap(entry => entry.variants.flatMap(listLabelTerms))),
);

function scoreAlias(alias: Alias, expansions: readonly Expansion[]): Hit {
  const unmatched: Expansion[] = [];
  const remainingTerms = [...alias.terms];
  let hasOnlyExactTerms = true;
  for (const expansion of expansions) {
    const index = remainingTerms.findIndex(term => expansion.terms.has(term));
    if (index < 0) {
      unmatched.push(expansion);
    } else {
      hasOnlyExactTerms &&= remainingTerms[index] === expansion.exactTerm;
      remainingTerms.splice(index, 1);
    }
  }
  const score =
    1 -
    remainingTerms.length / alias.terms.length +
    (hasOnlyExactTerms ? EXACT_TERMS_BONUS : 0) +
    (hasOnlyExactTerms && remainingTerms.length === 0 ? COMPLETE_ALIAS_BONUS : 0) +
    (alias.entry.isStaple && alias.isPartOfName ? STAPLE_BONUS : 0) +
    (expansions[0]?.terms.has(alias.terms[0] ?? '') ? FIRST_TERM_BONUS : 0) +
    (alias.text === alias.entry.name ? PRIMARY_NAME_BONUS : 0);
  return { alias, score, unmatched };
}

function listMatchingVariants({ alias, unmatched }: Hit): CommonVariant[] {
  return alias.entry.variants.filter(variant =>
    unmatched.every(({ terms }) => listLabelTerms(variant).some(term => terms.has(term))),
  );
}

/** Every hit has a term of each expansion that no label can match, so the rarest one suffices. */
function listCandidateAliases(expansions: readonly Expansion[]): Alias[] {
  const listAliases = ({ terms }: Expansion): Alias[] => [...terms].flatMap(findAliases);
  const [fewestAliases] = expansions
    .filter(({ terms }) => !getAllLabelTerms().some(term => terms.has(term)))
    .map(listAliases)
    .sort((first, second) => first.length - second.length);
  const aliases = fewestAliases ?? expansions.flatMap(listAliases);
  // One letter is too little evidence for a synonym that the result does not show.
  const isSingleLetter = expansions.every(({ exactTerm }) => exactTerm.length === 1);
  return isSingleLetter ? aliases.filter(alias => alias.isPartOfName) : aliases;
}

/** Returns the best hit of each entry that matches every expansion, the highest score first. */
function findHits(expansions: readonly Expansion[]): Hit[] {
  const hitByEntry = new Map<CommonEntry, Hit>();
  for (const alias of listCandidateAliases(expansions)) {
    const hit = scoreAlias(alias, expansions);
    const bestScore = hitByEntry.get(alias.entry)?.score ?? 0;
    if (
      hit.score > bestScore &&
      (hit.unmatched.length === 0 || listMatchingVariants(hit).length > 0)
    ) {
      hitByEntry.set(alias.entry, hit);
    }
  }
  return [...hitByEntry.values()].sort(
    (first, second) =>
      second.score - first.score || first.alias.entryIndex - second.alias.entryIndex,
  );
}

export function searchCommonFoods(
  expansions: readonly Expansion[],
  context: FoodContext,
  limit: number,
): Food[] {
  return findHits(expansions)
    .slice(0, limit)
    .flatMap(hit => {
      const { entry } = hit.alias;
      const defaultVariant = getDefaultVariant(entry, context);
      return listMatchingVariants(hit).map(variant => {
        const score = hit.score - (variant === defaultVariant ? 0 : OTHER_VARIANT_PENALTY);
        return { entry, variant, score };
      });
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, limit)
    .map(({ entry, variant }) => getCommonFood(entry, variant));
}
