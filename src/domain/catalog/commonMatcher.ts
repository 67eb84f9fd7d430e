import { DIET_TERMS } from '../../data/foodWords';
import { sumBy } from '../common/math';

import { getCommonFood } from './catalog';
import { findAliases, isFoodTerm, type Alias } from './commonIndex';
import type { FoodContext, ScoredFood } from './food';
import { containsAlias, parseMatchQuery, type QueryTerm, type TermRole } from './matchQuery';
import { listLabelTerms, selectVariant } from './preparation';
import { convertWordToTerms, MAX_QUERY_LENGTH, splitWords } from './terms';

interface Candidate extends ScoredFood {
  /** The number of tie-breakers that the candidate satisfies. */
  tieScore: number;
  isDish: boolean;
}

export const MIN_MATCH_SCORE = 0.55;
export const MIN_STRONG_SCORE = 0.8;

const MAX_INEXACT_SCORE = 0.98;
/** A food scores the weighted share of the query's terms that it accounts for. */
const WEIGHT_BY_ROLE: Record<TermRole, number> = {
  head: 100,
  content: 35,
  modifier: 4,
  descriptor: 1,
};
/** Drying multiplies the energy density, so a fresh food is a weak match for a dried one. */
const MISSING_DRIED_VARIANT_FACTOR = 0.7;
const MIN_DRIED_KCAL_PER_100_G = 200;

/** Keeps word order and stop words: "chicken and salad" is not "chicken salad". */
function normalizePhrase(text: string): string {
  return splitWords(text.replace(/ (?:&|'?n'?) /gi, ' and '))
    .map(word => convertWordToTerms(word).join(' ') || word)
    .join(' ');
}

function calculateCoverage(query: readonly QueryTerm[], coveredTerms: readonly string[]): number {
  const getWeight = ({ role }: QueryTerm): number => WEIGHT_BY_ROLE[role];
  const covered = query.filter(({ term }) => coveredTerms.includes(term));
  return sumBy(covered, getWeight) / sumBy(query, getWeight);
}

function scoreAlias(
  alias: Alias,
  words: readonly string[],
  query: readonly QueryTerm[],
  context: FoodContext,
): Candidate {
  const terms = query.map(({ term }) => term);
  const variant = selectVariant(alias.entry, terms, context);
  const food = getCommonFood(alias.entry, variant);
  const coveredTerms = [...alias.terms, ...listLabelTerms(variant)];
  const lacksDriedVariant =
    terms.includes('dried') &&
    !coveredTerms.includes('dried') &&
    !terms.includes('cooked') &&
    food.per100g.kcal < MIN_DRIED_KCAL_PER_100_G;
  const score = MAX_INEXACT_SCORE * calculateCoverage(query, coveredTerms);
  const tieBreakers = [
    // "chocolate milk" is not "milk chocolate".
    query.some(({ term, role }) => role === 'head' && term === alias.terms.at(-1)),
    // "peppers" are a vegetable and "pepper" is a spice.
    splitWords(alias.text).every(word => words.includes(word)),
    // "chili" is a vegetable in a recipe and a dish in a meal.
    (variant.label === 'raw') === (context === 'recipe'),
  ];
  return {
    food,
    score: lacksDriedVariant ? score * MISSING_DRIED_VARIANT_FACTOR : score,
    omittedTerms: query
      .filter(({ term, role }) => role === 'content' && !coveredTerms.includes(term))
      .map(({ term }) => term)
      .filter(term => isFoodTerm(term) || DIET_TERMS.has(term)),
    tieScore: tieBreakers.filter(Boolean).length,
    isDish: alias.entry.isDish,
  };
}

/** Returns the common food that has the head noun of `name` and accounts for most of its terms. */
export function matchCommonFood(name: string, context: FoodContext): ScoredFood | undefined {
  const text = name.slice(0, MAX_QUERY_LENGTH);
  const query = parseMatchQuery(text);
  const head = query.find(({ role }) => role === 'head');
  const aliases = findAliases((head ?? query[0])?.term ?? '');
  const phrase = normalizePhrase(text);
  const exactAliases = aliases.filter(
    alias =>
      alias.terms.every(term => phrase.includes(term)) && normalizePhrase(alias.text) === phrase,
  );
  const isExact = exactAliases.length > 0;
  const candidates =
    isExact || !head ? exactAliases : aliases.filter(alias => containsAlias(query, alias));
  const [best] = candidates
    .map(alias => scoreAlias(alias, splitWords(text), query, context))
    // An ingredient is rarely a finished dish: "massaman curry" is not a chicken curry.
    .filter(({ isDish, score }) => context === 'meal' || !isDish || score >= MIN_STRONG_SCORE)
    .sort((first, second) => second.score - first.score || second.tieScore - first.tieScore);
  const score = isExact ? 1 : (best?.score ?? 0);
  return best && score >= MIN_MATCH_SCORE
    ? { food: best.food, score, omittedTerms: best.omittedTerms }
    : undefined;
}

/** Returns whether `text` is exactly the name or a synonym of a common food. */
export function isCommonName(text: string): boolean {
  return matchCommonFood(text, 'meal')?.score === 1;
}
