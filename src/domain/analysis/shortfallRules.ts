import type { LabelNutrientKey } from '../nutrition/nutrients';
import type { Goal } from '../profile/profile';
import { KCAL_PER_GRAM } from '../targets/macroTargets';

import type { RuleInput, Verdict, VerdictSituation } from './verdict';

/** Within the 10–35% range of the National Academies' Dietary Reference Intakes. */
const PROTEIN_ENERGY_SHARES: Record<Goal, number> = {
  maintain: 0.1,
  performance: 0.15,
  lose_fat: 0.2,
  gain_muscle: 0.2,
};
/** The lower bound of the 45–65% range of the Dietary Reference Intakes. */
const CARBS_ENERGY_SHARE = 0.45;
/** Dietary Guidelines for Americans 2020–2025, table A1-2. */
const FIBRE_G_PER_KCAL = 14 / 1000;

/** A smaller gap is within the error of an estimate. */
const MIN_GAPS_G = { proteinG: 5, carbsG: 25, fibreG: 5 } satisfies Partial<
  Record<LabelNutrientKey, number>
>;
/** The composition of a smaller meal is not judged. */
const MIN_JUDGED_KCAL = 250;
/** Shares of the calorie target: a main meal is small below the first, and typical at the second. */
const SMALL_MEAL_SHARE = 0.15;
const TYPICAL_MEAL_SHARE = 0.25;

function checkShortfall(
  { items, totals, day }: RuleInput,
  situation: VerdictSituation,
  key: keyof typeof MIN_GAPS_G,
  gramsPerKcal: number,
): Verdict | undefined {
  const isKnown = items.every(item => item.nutrients[key] !== undefined);
  if (!isKnown || totals.kcal < MIN_JUDGED_KCAL || day?.isFasting) {
    return undefined;
  }
  // Rounded first, so the three stated figures add up.
  const amount = Math.round(totals[key] ?? 0);
  const reference = Math.round(totals.kcal * gramsPerKcal);
  const change = reference - amount;
  return change >= MIN_GAPS_G[key] ? { situation, key, amount, reference, change } : undefined;
}

export function checkProtein(meal: RuleInput): Verdict | undefined {
  const gramsPerKcal = PROTEIN_ENERGY_SHARES[meal.goal] / KCAL_PER_GRAM.proteinG;
  return checkShortfall(meal, 'lowProtein', 'proteinG', gramsPerKcal);
}

export function checkCarbs(meal: RuleInput): Verdict | undefined {
  return meal.goals.includes('performance')
    ? checkShortfall(meal, 'lowCarbs', 'carbsG', CARBS_ENERGY_SHARE / KCAL_PER_GRAM.carbsG)
    : undefined;
}

export function checkFibre(meal: RuleInput): Verdict | undefined {
  return checkShortfall(meal, 'lowFibre', 'fibreG', FIBRE_G_PER_KCAL);
}

export function checkSmallMeal({ totals, day }: RuleInput): Verdict | undefined {
  if (!day || day.isFasting || day.slot === 'snack') {
    return undefined;
  }
  const amount = day.slotKcal + totals.kcal;
  const change = day.targets.kcal * TYPICAL_MEAL_SHARE - amount;
  const fitsTarget = day.consumed.kcal + totals.kcal + change <= day.targets.kcal;
  return fitsTarget && amount < day.targets.kcal * SMALL_MEAL_SHARE
    ? { situation: 'smallMeal', amount, change }
    : undefined;
}
