import type { FoodItem } from '../food/foodItem';
import { getNutrientAmount, type NutrientKey } from '../nutrition/nutrients';
import type { Goal } from '../profile/profile';
import { MIN_SUGGESTED_KCAL } from '../targets/macroTargets';

import { findSideEffects } from './nutrientFindings';
import type { RuleInput, Verdict } from './verdict';

/** The energy on which the FDA Daily Values are based. */
const REFERENCE_DAY_KCAL = 2000;
/** A day within this ratio of its calorie target is on target. */
export const TARGET_TOLERANCE_RATIO = 0.05;
/** Halving a smaller meal changes too little to recommend. */
const MIN_REDUCIBLE_KCAL = 150;
const MAX_SNACK_SHARE = 0.25;
/** The largest share of the calorie target for one main meal. */
const MAX_MEAL_SHARES: Record<Goal, number> = {
  lose_fat: 0.4,
  maintain: 0.5,
  performance: 0.5,
  gain_muscle: 0.6,
};
/** A side effect of these nutrients decides the verdict from this multiple of its limit. */
const DECISIVE_KEYS: readonly NutrientKey[] = ['sodiumMg', 'saturatedFatG', 'sugarG'];
const DECISIVE_LIMIT_RATIO = 1.25;

/** Returns the item with the most of `key`, or of kcal, and the amount that half of it supplies. */
function suggestHalving(
  items: readonly FoodItem[],
  key?: NutrientKey,
): Pick<Verdict, 'itemName' | 'change'> | undefined {
  return items
    .map(({ name, nutrients }) => ({
      itemName: name,
      change: (key ? (getNutrientAmount(nutrients, key) ?? 0) : nutrients.kcal) / 2,
    }))
    .sort((first, second) => second.change - first.change)[0];
}

/** A target under MIN_SUGGESTED_KCAL is neither praised when it is met nor enforced when it is passed. */
export function checkLowTarget({ totals, day }: RuleInput): Verdict | undefined {
  if (!day || day.targets.kcal >= MIN_SUGGESTED_KCAL) {
    return undefined;
  }
  const remainingKcal = day.targets.kcal - day.consumed.kcal - totals.kcal;
  return remainingKcal <= day.targets.kcal * TARGET_TOLERANCE_RATIO
    ? { situation: 'lowTarget', reference: MIN_SUGGESTED_KCAL }
    : undefined;
}

export function checkDayTarget({ items, totals, day }: RuleInput): Verdict | undefined {
  if (!day) {
    return undefined;
  }
  const amount = day.consumed.kcal + totals.kcal - day.targets.kcal;
  if (amount <= day.targets.kcal * TARGET_TOLERANCE_RATIO) {
    return undefined;
  }
  if (!day.canRestrictEnergy) {
    return { situation: 'overTargetUnrestricted', amount };
  }
  return totals.kcal < MIN_REDUCIBLE_KCAL
    ? { situation: 'smallExtra', amount }
    : { situation: 'overTarget', amount, ...suggestHalving(items) };
}

export function checkLargeMeal({ items, totals, goal, day }: RuleInput): Verdict | undefined {
  if (day && (!day.canRestrictEnergy || day.targets.kcal < MIN_SUGGESTED_KCAL)) {
    return undefined;
  }
  const maxShare = day?.slot === 'snack' ? MAX_SNACK_SHARE : MAX_MEAL_SHARES[goal];
  const reference = (day?.targets.kcal ?? REFERENCE_DAY_KCAL) * maxShare;
  return Math.round(totals.kcal) > Math.round(reference)
    ? { situation: 'largeMeal', reference, ...suggestHalving(items) }
    : undefined;
}

export function checkNutrientExcess({ items, totals }: RuleInput): Verdict | undefined {
  const excess = findSideEffects(totals).find(
    ({ key, amount, limit }) =>
      DECISIVE_KEYS.includes(key) && amount >= limit * DECISIVE_LIMIT_RATIO,
  );
  if (!excess) {
    return undefined;
  }
  const { key, amount, limit } = excess;
  return {
    situation: 'nutrientExcess',
    key,
    amount,
    reference: limit,
    ...suggestHalving(items, key),
  };
}
