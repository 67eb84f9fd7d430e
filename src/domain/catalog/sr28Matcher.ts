import { getFoodAtRow } from './catalog';
import type { FoodContext, ScoredFood } from './food';
import { classifyTerm, parseMatchQuery } from './matchQuery';
import { getPreparation, isOtherState } from './preparation';
import { findSr28Rows, getSr28Name } from './sr28';
import { extractTerms } from './terms';

const MAX_SCORE = 0.9;
/** For each term of the description that the query does not have. */
const EXTRA_TERM_PENALTY = 0.015;
/** For a kind that the query does not name: "barbecue" in "Sauce, barbecue". */
const EXTRA_KIND_PENALTY = 0.15;
const OTHER_STATE_PENALTY = 0.06;
/** The most generic rows that are scored. */
const MAX_CANDIDATE_COUNT = 40;

/** Returns 0 unless `terms` include the whole first segment of `rowName`. */
function scoreRow(rowName: string, terms: readonly string[], context: FoodContext): number {
  const listExtraTerms = (text: string): string[] =>
    extractTerms(text).filter(term => !terms.includes(term));
  const [leadingName = '', kind = ''] = rowName.split(/[,(]/);
  if (listExtraTerms(leadingName).length > 0) {
    return 0;
  }
  const hasExtraKind = listExtraTerms(kind).some(term => classifyTerm(term) === 'content');
  const hasOtherState = !terms.some(getPreparation) && isOtherState(rowName, context);
  return (
    MAX_SCORE -
    EXTRA_TERM_PENALTY * listExtraTerms(rowName).length -
    (hasExtraKind ? EXTRA_KIND_PENALTY : 0) -
    (hasOtherState ? OTHER_STATE_PENALTY : 0)
  );
}

/** Returns the closest of the SR28 rows that have every content term of `name`. */
export function matchSr28Food(name: string, context: FoodContext): ScoredFood | undefined {
  const query = parseMatchQuery(name);
  const hasHead = query.some(({ role }) => role === 'head');
  // Descriptions have no reliable word order, so "rice with milk" would match "rice milk".
  if (!hasHead || query.some(({ isAccompaniment }) => isAccompaniment)) {
    return undefined;
  }
  const terms = query.map(({ term }) => term);
  const requiredTerms = query
    .filter(({ term, role }) => role === 'head' || role === 'content' || term === 'dried')
    .map(({ term }) => [term]);
  const [best] = findSr28Rows(requiredTerms)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(rowIndex => ({ rowIndex, score: scoreRow(getSr28Name(rowIndex), terms, context) }))
    .sort((first, second) => second.score - first.score);
  return best && { food: getFoodAtRow(best.rowIndex), score: best.score, omittedTerms: [] };
}
