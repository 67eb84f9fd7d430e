import { matchCommonFood, MIN_MATCH_SCORE, MIN_STRONG_SCORE } from './commonMatcher';
import type { FoodContext, ScoredFood } from './food';
import { matchSr28Food } from './sr28Matcher';

export interface FoodMatch extends ScoredFood {
  /** False when the food leaves a part of the name unexplained, as "Pasta" for "lentil pasta". */
  isStrong: boolean;
}

/**
 * Returns the food that `name` refers to, or undefined when no food is close. `name` can include
 * preparation words, which override the default of `context`.
 */
export function matchFood(name: string, context: FoodContext): FoodMatch | undefined {
  const commonMatch = matchCommonFood(name, context);
  if (commonMatch && commonMatch.score >= MIN_STRONG_SCORE) {
    return { ...commonMatch, isStrong: true };
  }
  const sr28Match = matchSr28Food(name, context);
  const scoreToExceed = commonMatch?.score ?? MIN_MATCH_SCORE;
  const match = sr28Match && sr28Match.score > scoreToExceed ? sr28Match : commonMatch;
  return match && { ...match, isStrong: match.score >= MIN_STRONG_SCORE };
}
