import { SR28_CATEGORY_PATTERN } from '../../data/foodWords';

import { getCommonFood, getFoodAtRow } from './catalog';
import { findAliases, type Alias } from './commonIndex';
import type { CommonEntry, CommonVariant } from './commonTable';
import type { Food, FoodContext } from './food';
import { matchFood } from './foodMatcher';
import { getDefaultVariant, isOtherState, listLabelTerms } from './preparation';
import { findSr28Rows, getSr28Description } from './sr28';
import { convertWordToTerms, listQueryWords } from './terms';
import { completePrefix, isKnownTerm, listCorrections } from './vocabulary';

/** One term of the query and the index terms that it can stand for. */
interface Expansion {
  exactTerm: string;
  terms: ReadonlySet<string>;
}

interface Hit {
  alias: Alias;
  score: number;
  /** The expansions that `alias` does not match, which a variant label must match. */
  unmatched: Expansion[];
}

const DEFAULT_LIMIT = 30;

// An alias scores the share of its terms that the query matches (0 to 1), plus these.
const COMPLETE_ALIAS_BONUS = 2;
const EXACT_TERMS_BONUS = 0.6;
const STAPLE_BONUS = 0.7;
const FIRST_TERM_BONUS = 0.1;
const PRIMARY_NAME_BONUS = 0.25;
const OTHER_VARIANT_PENALTY = 1.2;

/** The most generic SR28 rows that are ranked; the others are left out. */
const MAX_RANKED_ROW_COUNT = 100;

/** Reads `word` as a term or a prefix, and as a typo only when it is neither. */
function expandWord(word: string): Expansion[] {
  const exactTerms = convertWordToTerms(word);
  if (exactTerms.length > 1) {
    return exactTerms.map(term => ({ exactTerm: term, terms: new Set([term]) }));
  }
  const [exactTerm = word] = exactTerms;
  const completions = completePrefix(word);
  if (completions.length > 0 || isKnownTerm(exactTerm)) {
    return [{ exactTerm, terms: new Set(completions).add(exactTerm) }];
  }
  const corrections = listCorrections(word);
  return [{ exactTerm: corrections[0] ?? exactTerm, terms: new Set(corrections) }];
}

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
    (alias.entry.isStaple ? STAPLE_BONUS : 0) +
    (expansions[0]?.terms.has(alias.terms[0] ?? '') ? FIRST_TERM_BONUS : 0) +
    (alias.text === alias.entry.name ? PRIMARY_NAME_BONUS : 0);
  return { alias, score, unmatched };
}

function listMatchingVariants({ alias, unmatched }: Hit): CommonVariant[] {
  return alias.entry.variants.filter(variant =>
    unmatched.every(({ terms }) => listLabelTerms(variant).some(term => terms.has(term))),
  );
}

/** Returns the best hit of each entry that matches every expansion, the highest score first. */
function findHits(expansions: readonly Expansion[]): Hit[] {
  const hitByEntry = new Map<CommonEntry, Hit>();
  const aliases = new Set(expansions.flatMap(({ terms }) => [...terms].flatMap(findAliases)));
  for (const alias of aliases) {
    const hit = scoreAlias(alias, expansions);
    const bestScore = hitByEntry.get(alias.entry)?.score ?? 0;
    if (hit.score > bestScore && listMatchingVariants(hit).length > 0) {
      hitByEntry.set(alias.entry, hit);
    }
  }
  return [...hitByEntry.values()].sort(
    (first, second) =>
      second.score - first.score || first.alias.entryIndex - second.alias.entryIndex,
  );
}

function searchCommonFoods(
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

/** Ranks first the rows that are named by a query term, then those in the default state. */
function searchSr28Foods(
  expansions: readonly Expansion[],
  context: FoodContext,
  limit: number,
): Food[] {
  return findSr28Rows(expansions.map(({ terms }) => [...terms]))
    .slice(0, Math.max(limit, MAX_RANKED_ROW_COUNT))
    .map(rowIndex => {
      const name = getSr28Description(rowIndex).replace(SR28_CATEGORY_PATTERN, '').toLowerCase();
      const isNamed = expansions.some(({ exactTerm }) => name.startsWith(exactTerm));
      return { rowIndex, rank: (isNamed ? 0 : 2) + (isOtherState(name, context) ? 1 : 0) };
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, limit)
    .map(({ rowIndex }) => getFoodAtRow(rowIndex));
}

/** Returns at most `limit` foods for a partly typed `query`: common foods, then other SR28 rows. */
export function searchFoods(query: string, context: FoodContext, limit = DEFAULT_LIMIT): Food[] {
  const expansions = listQueryWords(query).flatMap(expandWord);
  const foods = searchCommonFoods(expansions, context, limit);
  if (foods.length === 0) {
    // The matcher ignores words that no alias has, as in "steamed fresh broccoli".
    const match = matchFood(query, context);
    foods.push(...(match ? [match.food] : []));
  }
  if (foods.length < limit) {
    foods.push(...searchSr28Foods(expansions, context, limit));
  }
  return [...new Map(foods.map(food => [food.id, food])).values()].slice(0, limit);
}
