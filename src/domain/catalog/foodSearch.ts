import { getFoodAtRow } from './catalog';
import { isCommonName, matchCommonFood } from './commonMatcher';
import { searchCommonFoods } from './commonSearch';
import type { Food, FoodContext } from './food';
import { isOtherState } from './preparation';
import { findSr28Rows, getSr28Name } from './sr28';
import { listQueryWords } from './terms';
import { expandWord, type Expansion } from './vocabulary';

const DEFAULT_LIMIT = 30;

/** The most generic SR28 rows that are ranked; the others are left out. */
const MAX_RANKED_ROW_COUNT = 100;

/** Ranks first the rows that are named by a query term, then those in the default state. */
function searchSr28Foods(
  expansions: readonly Expansion[],
  context: FoodContext,
  limit: number,
): Food[] {
  return findSr28Rows(expansions.map(({ terms }) => [...terms]))
    .slice(0, Math.max(limit, MAX_RANKED_ROW_COUNT))
    .map(rowIndex => {
      const name = getSr28Name(rowIndex).toLowerCase();
      const isNamed = expansions.some(({ exactTerm }) => name.startsWith(exactTerm));
      return { rowIndex, rank: (isNamed ? 0 : 2) + (isOtherState(name, context) ? 1 : 0) };
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, limit)
    .map(({ rowIndex }) => getFoodAtRow(rowIndex));
}

/**
 * Returns the foods that parts of `query` name, ignoring other words, as in "steamed fresh
 * broccoli". The serving with the most energy is first, so "shrimp marinara" is not led by a sauce.
 */
function listPartialMatches(query: string, context: FoodContext): Food[] {
  const match = matchCommonFood(query, context);
  if (!match) {
    return [];
  }
  const omittedName = match.omittedTerms.join(' ');
  const otherNames = isCommonName(omittedName) ? [omittedName] : match.omittedTerms;
  const otherFoods = otherNames.flatMap(name => matchCommonFood(name, context)?.food ?? []);
  const getServingKcal = (food: Food): number => (food.per100g.kcal * food.defaultGrams) / 100;
  return [match.food, ...otherFoods].sort(
    (first, second) => getServingKcal(second) - getServingKcal(first),
  );
}

/** Returns at most `limit` foods for a partly typed `query`: common foods, then other SR28 rows. */
export function searchFoods(query: string, context: FoodContext, limit = DEFAULT_LIMIT): Food[] {
  const expansions = listQueryWords(query).flatMap(expandWord);
  const foods = searchCommonFoods(expansions, context, limit);
  if (foods.length === 0) {
    foods.push(...listPartialMatches(query, context));
  }
  if (foods.length < limit) {
    foods.push(...searchSr28Foods(expansions, context, limit));
  }
  return [...new Map(foods.map(food => [food.id, food])).values()].slice(0, limit);
}
