import { SR28_CATEGORY_PATTERN } from '../../data/foodWords';
import { sumBy } from '../common/math';

import { getCommonFood, getFoodAtRow } from './catalog';
import { findAliases, type Alias } from './commonIndex';
import type { Food, FoodContext } from './food';
import { parseMatchQuery, PREPOSITION_PATTERN, type QueryTerm, type TermRole } from './matchQuery';
import { getPreparation, isOtherState, listLabelTerms, selectVariant } from './preparation';
import { findSr28Rows, getSr28Description } from './sr28';
import { convertWordToTerms, extractTerms, MAX_QUERY_LENGTH, splitWords } from './terms';

export interface FoodMatch {
  food: Food;
  /** From 0 to 1; exactly 1 only for the name or a synonym of a common food. */
  score: number;
  isStrong: boolean;
}

interface Candidate {
  getFood: () => Food;
  score: number;
  /** Orders candidates whose scores are equal or nearly equal. */
  bonus: number;
}

const MIN_SCORE = 0.55;
const MIN_STRONG_SCORE = 0.8;
const MAX_INEXACT_SCORE = 0.98;

/** A common food scores the weighted share of the query's terms that it accounts for. */
const WEIGHT_BY_ROLE: Record<TermRole, number> = {
  head: 2,
  content: 0.7,
  modifier: 0.08,
  descriptor: 0.02,
};
/** Drying multiplies the energy density, so a fresh food is a weak match for a dried one. */
const MISSING_DRIED_VARIANT_FACTOR = 0.7;
const MIN_DRIED_KCAL_PER_100_G = 200;
const TIE_BONUS = 0.001;

/** An SR28 row loses score for each term of its description that the query does not have. */
const MAX_SR28_SCORE = 0.9;
const SR28_EXTRA_TERM_PENALTY = 0.025;
const SR28_OTHER_STATE_PENALTY = 0.06;
const MAX_SR28_CANDIDATE_COUNT = 60;

/** Keeps word order and stop words: "chicken and salad" is not "chicken salad". */
function normalizePhrase(text: string): string {
  return splitWords(text.replace(/ (?:&|'?n'?) /g, ' and '))
    .map(word => convertWordToTerms(word).join(' ') || word)
    .join(' ');
}

/** "rice with milk" does not contain "rice milk", but "tuna in olive oil" contains "tuna in oil". */
function containsAlias(query: readonly QueryTerm[], alias: Alias): boolean {
  return alias.terms.every(aliasTerm =>
    query.some(
      ({ term, isAccompaniment }) =>
        term === aliasTerm && (!isAccompaniment || PREPOSITION_PATTERN.test(alias.text)),
    ),
  );
}

function calculateCoverage(query: readonly QueryTerm[], coveredTerms: readonly string[]): number {
  const getWeight = ({ role }: QueryTerm): number => WEIGHT_BY_ROLE[role];
  const covered = query.filter(({ term }) => coveredTerms.includes(term));
  return sumBy(covered, getWeight) / sumBy(query, getWeight);
}

function scoreAlias(
  alias: Alias,
  name: string,
  query: readonly QueryTerm[],
  context: FoodContext,
): Candidate {
  const terms = query.map(({ term }) => term);
  const head = query.find(({ role }) => role === 'head');
  const variant = selectVariant(alias.entry, terms, context);
  const food = getCommonFood(alias.entry, variant);
  const coveredTerms = [...alias.terms, ...listLabelTerms(variant)];
  const lacksDriedVariant =
    terms.includes('dried') &&
    !coveredTerms.includes('dried') &&
    food.per100g.kcal < MIN_DRIED_KCAL_PER_100_G;
  const inexactScore = head
    ? MAX_INEXACT_SCORE *
      calculateCoverage(query, coveredTerms) *
      (lacksDriedVariant ? MISSING_DRIED_VARIANT_FACTOR : 1)
    : 0;
  const tieBreakers = [
    // "chocolate milk" before "milk chocolate".
    alias.terms.at(-1) === head?.term,
    // "peppers" are a vegetable and "pepper" is a spice.
    splitWords(alias.text).every(word => splitWords(name).includes(word)),
    // "chili" is a vegetable in a recipe and a dish in a meal.
    (getPreparation(variant.label) === 'raw') === (context === 'recipe'),
  ];
  return {
    getFood: () => food,
    score: normalizePhrase(alias.text) === normalizePhrase(name) ? 1 : inexactScore,
    bonus: TIE_BONUS * tieBreakers.filter(Boolean).length,
  };
}

function listCommonCandidates(
  name: string,
  query: readonly QueryTerm[],
  context: FoodContext,
): Candidate[] {
  const anchor = query.find(({ role }) => role === 'head') ?? query[0];
  return findAliases(anchor?.term ?? '')
    .filter(alias => containsAlias(query, alias))
    .map(alias => scoreAlias(alias, name, query, context));
}

/** A row qualifies when it has every content term and the query has the row's leading name. */
function listSr28Candidates(query: readonly QueryTerm[], context: FoodContext): Candidate[] {
  const terms = query.map(({ term }) => term);
  const required = query.filter(({ role }) => role === 'head' || role === 'content');
  const hasPreparation = terms.some(getPreparation);
  return findSr28Rows(required.map(({ term }) => [term]))
    .slice(0, MAX_SR28_CANDIDATE_COUNT)
    .flatMap(rowIndex => {
      const description = getSr28Description(rowIndex).replace(SR28_CATEGORY_PATTERN, '');
      const [leadingName = ''] = description.split(/[,(]/);
      if (!extractTerms(leadingName).every(term => terms.includes(term))) {
        return [];
      }
      const extraTerms = extractTerms(description).filter(term => !terms.includes(term));
      const isPenalised = !hasPreparation && isOtherState(description, context);
      return {
        getFood: () => getFoodAtRow(rowIndex),
        score: MAX_SR28_SCORE - SR28_EXTRA_TERM_PENALTY * extraTerms.length,
        bonus: isPenalised ? -SR28_OTHER_STATE_PENALTY : 0,
      };
    });
}

function findBestCandidate(candidates: readonly Candidate[]): Candidate | undefined {
  return candidates
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score + second.bonus - (first.score + first.bonus))[0];
}

/**
 * Returns the food that `name` refers to, or undefined when no food is close. `name` can include
 * preparation words, which override the default of `context`.
 */
export function matchFood(name: string, context: FoodContext): FoodMatch | undefined {
  const text = name.slice(0, MAX_QUERY_LENGTH);
  const query = parseMatchQuery(text);
  const candidates = listCommonCandidates(text, query, context);
  if (!candidates.some(({ score }) => score >= MIN_STRONG_SCORE)) {
    candidates.push(...listSr28Candidates(query, context));
  }
  const best = findBestCandidate(candidates);
  return (
    best && { food: best.getFood(), score: best.score, isStrong: best.score >= MIN_STRONG_SCORE }
  );
}
