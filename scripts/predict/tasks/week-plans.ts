import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { DAYS_PER_WEEK, listDates } from '../../../src/domain/common/dates';
import { summarizeDay } from '../../../src/domain/plan/dayTargets';
import { generateWeek } from '../../../src/domain/plan/generateWeek';
import type { PlanContext } from '../../../src/domain/plan/planContext';
import { buildRecipeIndex } from '../../../src/domain/plan/planRecipe';
import { DIET_PREFERENCES } from '../../../src/domain/profile/profile';
import { buildPlanLines } from '../../../src/domain/shopping/planLines';

// The task's input has no dates, seed or protein target.
const DATES = listDates('2027-01-11', DAYS_PER_WEEK);
const SEED = 1;
const PROTEIN_G_PER_KCAL = 0.04;

const inputSchema = z.object({
  targetKcal: z.number(),
  portionFactors: z.array(z.number()),
  allergies: z.array(z.string()),
  preferences: z.array(z.enum(DIET_PREFERENCES)),
  budgetCents: z.number(),
});

export function predictRow(input: unknown): object {
  const { targetKcal, budgetCents, ...household } = inputSchema.parse(input);
  const context: PlanContext = {
    ...household,
    recipes: buildRecipeIndex([]),
    targets: { kcal: targetKcal, proteinG: targetKcal * PROTEIN_G_PER_KCAL },
    fastExclusions: {},
    prices: { currency: 'USD', overrides: [] },
  };
  const week = generateWeek(
    { dates: DATES, meals: [], budgetPerWeek: budgetCents, seed: SEED, createId: randomUUID },
    context,
  );
  return {
    days: DATES.map(date => week.meals.filter(meal => meal.date === date)).map(meals => ({
      kcal: summarizeDay(meals, context).totals.kcal,
      recipeIds: meals.map(meal => meal.recipeId),
    })),
    costCents: week.cost,
    shortfallCents: week.shortfall,
    ingredientNames: buildPlanLines(week.meals, context, 'metric').map(line => line.name),
  };
}
