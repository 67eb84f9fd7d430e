import { roundToStep, sumBy } from '../common/math';

import type { HouseholdMember } from './householdMember';

/** The daily energy of `portionFactor` 1: the reference intake of US food labels (21 CFR 101.9). */
export const STANDARD_ADULT_KCAL = 2000;
export const SERVING_STEP = 0.25;

export interface HouseholdInput {
  householdSize: number;
  members: readonly Pick<HouseholdMember, 'portionFactor'>[];
  /** The user's daily calorie target. */
  targetKcal: number;
}

/**
 * Returns each person's portion relative to the user's: the user, then `members`, then one standard
 * adult for each remaining person of `householdSize`. The others' calories do not depend on
 * `targetKcal`, so they inherit neither the user's deficit nor a surplus.
 */
export function listPortionFactors({
  householdSize,
  members,
  targetKcal,
}: HouseholdInput): number[] {
  const otherCount = Math.max(householdSize - 1, members.length);
  const otherFactors = Array.from(
    { length: otherCount },
    (_, index) => ((members[index]?.portionFactor ?? 1) * STANDARD_ADULT_KCAL) / targetKcal,
  );
  return [1, ...otherFactors];
}

/** Rounds to a positive multiple of SERVING_STEP. */
export function roundServings(servings: number): number {
  return Math.max(SERVING_STEP, roundToStep(servings, SERVING_STEP));
}

/** Returns each person's servings of a meal of which the user eats `userServings`. */
export function listPortions(userServings: number, portionFactors: readonly number[]): number[] {
  return portionFactors.map(factor => roundServings(userServings * factor));
}

export function countHouseholdServings(
  userServings: number,
  portionFactors: readonly number[],
): number {
  return sumBy(portionFactors, factor => roundServings(userServings * factor));
}
