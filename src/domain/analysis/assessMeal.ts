import { findAllergenWarnings } from '../allergens/allergenWarnings';
import { sumItemNutrients, type FoodItem } from '../food/foodItem';
import { GOALS, type Goal } from '../profile/profile';

import {
  checkDayTarget,
  checkLargeMeal,
  checkLowTarget,
  checkNutrientExcess,
  TARGET_TOLERANCE_RATIO,
} from './excessRules';
import { findBenefits, findSideEffects, type Benefit, type SideEffect } from './nutrientFindings';
import { checkCarbs, checkFibre, checkProtein, checkSmallMeal } from './shortfallRules';
import type { MealInput, RuleInput, Verdict } from './verdict';

/** A smaller gap to the protein target is not mentioned. */
const MIN_REMAINING_PROTEIN_G = 10;

export interface Assessment {
  kcal: number;
  goal: Goal;
  verdict: Verdict;
  benefits: Benefit[];
  sideEffects: SideEffect[];
}

/** An unresolved line has no nutrients, but its text can name an allergen. */
function buildLineItem(name: string): FoodItem {
  return {
    name,
    grams: 0,
    nutrients: { kcal: 0, micros: {} },
    edited: false,
    nutrientSource: 'user',
  };
}

function checkAllergens({
  items,
  allergies,
  unresolvedLines = [],
}: RuleInput): Verdict | undefined {
  const [warning] = findAllergenWarnings(
    [...items, ...unresolvedLines.map(buildLineItem)],
    [{ allergies }],
  );
  return (
    warning && {
      situation: warning.level === 'contains' ? 'allergen' : 'possibleAllergen',
      allergy: warning.allergy,
      itemName: warning.itemNames[0],
    }
  );
}

function checkUnresolvedLines({ unresolvedLines = [] }: RuleInput): Verdict | undefined {
  return unresolvedLines.length > 0 ? { situation: 'unresolvedLine' } : undefined;
}

function checkUnknownMacros({ items }: RuleInput): Verdict | undefined {
  return items.some(({ nutrients }) => nutrients.kcal > 0 && nutrients.proteinG === undefined)
    ? { situation: 'unknownMacros' }
    : undefined;
}

/** By descending priority: the first rule that applies decides the verdict. */
const VERDICT_RULES = [
  checkAllergens,
  checkUnresolvedLines,
  checkLowTarget,
  checkDayTarget,
  checkLargeMeal,
  checkNutrientExcess,
  checkSmallMeal,
  checkUnknownMacros,
  checkProtein,
  checkCarbs,
  checkFibre,
];

function describeGoodFit({ totals, day }: RuleInput): Verdict {
  if (!day) {
    return { situation: 'balanced' };
  }
  if (day.isFasting) {
    return { situation: 'fasting' };
  }
  const remainingKcal = day.targets.kcal - day.consumed.kcal - totals.kcal;
  if (remainingKcal <= day.targets.kcal * TARGET_TOLERANCE_RATIO) {
    return { situation: 'dayComplete' };
  }
  const isDayProteinUnknown = day.consumed.kcal > 0 && day.consumed.proteinG === undefined;
  if (isDayProteinUnknown) {
    return { situation: 'balanced' };
  }
  const change = day.targets.proteinG - (day.consumed.proteinG ?? 0) - (totals.proteinG ?? 0);
  return change >= MIN_REMAINING_PROTEIN_G
    ? { situation: 'proteinRemaining', key: 'proteinG', change, remainingKcal }
    : { situation: 'caloriesRemaining', remainingKcal };
}

function findVerdict(meal: RuleInput): Verdict {
  return VERDICT_RULES.map(checkRule => checkRule(meal)).find(Boolean) ?? describeGoodFit(meal);
}

export function assessMeal(meal: MealInput): Assessment {
  const totals = sumItemNutrients(meal.items);
  // `maintain` has the least demanding thresholds, so any other goal takes precedence.
  const goal =
    GOALS.find(other => other !== 'maintain' && meal.goals.includes(other)) ?? 'maintain';
  return {
    kcal: totals.kcal,
    goal,
    verdict: findVerdict({ ...meal, totals, goal }),
    benefits: findBenefits(totals),
    sideEffects: findSideEffects(totals),
  };
}
