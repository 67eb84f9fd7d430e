import { DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { sumBy } from '../common/math';
import { buildPlanLines } from '../shopping/planLines';

import type { CostContext } from './planContext';
import type { PlannedMeal } from './plannedMeal';

export interface PlanPeriod {
  /** The dates that can still be planned, in ascending order; fewer than 7 in a week that has begun. */
  dates: readonly LocalDate[];
  /** Every meal of the week, including those on past dates. */
  meals: readonly PlannedMeal[];
  /** In minor units. */
  budgetPerWeek: number;
}

/** Amounts are in minor units. */
export interface BudgetSummary {
  cost: number;
  /** The share of the weekly budget for `dayCount` days. */
  budget: number;
  dayCount: number;
  shortfall: number;
  /** The foods that `cost` omits because their price is unknown. */
  unpricedNames: string[];
}

/** Returns the number of dates that can be planned or have a meal. */
function countBudgetDays({ dates, meals }: PlanPeriod): number {
  return new Set([...dates, ...meals.map(meal => meal.date)]).size;
}

export function summarizeBudget(period: PlanPeriod, context: CostContext): BudgetSummary {
  const lines = buildPlanLines(period.meals, context, 'metric');
  const cost = sumBy(lines, line => line.estCost ?? 0);
  const dayCount = countBudgetDays(period);
  const budget = Math.round((period.budgetPerWeek * dayCount) / DAYS_PER_WEEK);
  return {
    cost,
    budget,
    dayCount,
    shortfall: Math.max(0, cost - budget),
    unpricedNames: lines.filter(line => line.estCost === undefined).map(line => line.name),
  };
}
