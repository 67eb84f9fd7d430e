import { sumBy } from '../common/math';
import { MEAL_SLOTS, type MealSlot } from '../diary/mealSlot';
import { KCAL_PER_GRAM } from '../targets/macroTargets';

import type { PlanContext } from './planContext';
import type { PlannedMeal } from './plannedMeal';
import type { PlanNutrients } from './planRecipe';

const KCAL_TOLERANCE_RATIO = 0.05;
export const SLOT_ENERGY_SHARES: Record<MealSlot, number> = {
  breakfast: 0.24,
  lunch: 0.31,
  dinner: 0.33,
  snack: 0.12,
};

/** The WHO minimum of 400 g a day, applied to 2,000 kcal. */
const PRODUCE_G_PER_KCAL = 400 / 2000;
const HIGH_PROTEIN_ENERGY_RATIO = 0.25;
const MIN_PROTEIN_TARGET_RATIO = 0.85;

export interface ServingAmount {
  planRecipe: PlanNutrients;
  servings: number;
}

export interface DaySummary {
  /** The user's own portions. */
  totals: PlanNutrients;
  /** The day's targets, less the share of each slot whose meals have no recipe. */
  targets: PlanNutrients;
  isKcalOnTarget: boolean;
  hasEnoughProtein: boolean;
  hasEnoughProduce: boolean;
}

export function sumServingAmounts(amounts: readonly ServingAmount[]): PlanNutrients {
  const totals = { kcal: 0, proteinG: 0, produceG: 0 };
  for (const { planRecipe, servings } of amounts) {
    totals.kcal += planRecipe.kcal * servings;
    totals.proteinG += planRecipe.proteinG * servings;
    totals.produceG += planRecipe.produceG * servings;
  }
  return totals;
}

export function listServingAmounts(
  meals: readonly PlannedMeal[],
  { recipes }: PlanContext,
): ServingAmount[] {
  return meals.flatMap(({ recipeId = '', servings }) => {
    const planRecipe = recipes.get(recipeId);
    return planRecipe ? { planRecipe, servings } : [];
  });
}

/** A slot that holds only a note is assumed to supply its usual share of the targets. */
export function calculateDayTargets(
  dayMeals: readonly PlannedMeal[],
  context: PlanContext,
): PlanNutrients {
  const { kcal, proteinG } = context.targets;
  const unknownSlots = MEAL_SLOTS.filter(slot => {
    const slotMeals = dayMeals.filter(meal => meal.slot === slot);
    return slotMeals.length > 0 && listServingAmounts(slotMeals, context).length === 0;
  });
  const share = Math.max(0, 1 - sumBy(unknownSlots, slot => SLOT_ENERGY_SHARES[slot]));
  const minProteinG = context.preferences.includes('high_protein')
    ? (kcal * HIGH_PROTEIN_ENERGY_RATIO) / KCAL_PER_GRAM.proteinG
    : 0;
  return {
    kcal: kcal * share,
    proteinG: Math.max(proteinG, minProteinG) * share,
    produceG: kcal * PRODUCE_G_PER_KCAL * share,
  };
}

export function compareWithTargets(totals: PlanNutrients, targets: PlanNutrients): DaySummary {
  return {
    totals,
    targets,
    isKcalOnTarget: Math.abs(totals.kcal - targets.kcal) <= targets.kcal * KCAL_TOLERANCE_RATIO,
    hasEnoughProtein: totals.proteinG >= targets.proteinG * MIN_PROTEIN_TARGET_RATIO,
    hasEnoughProduce: totals.produceG >= targets.produceG,
  };
}

/** `dayMeals` are the meals of one date. */
export function summarizeDay(dayMeals: readonly PlannedMeal[], context: PlanContext): DaySummary {
  return compareWithTargets(
    sumServingAmounts(listServingAmounts(dayMeals, context)),
    calculateDayTargets(dayMeals, context),
  );
}
