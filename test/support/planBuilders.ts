import { DAYS_PER_WEEK, listDates } from '../../src/domain/common/dates';
import { resolveIngredientLines } from '../../src/domain/ingredients/resolveLines';
import type { WeekRequest } from '../../src/domain/plan/generateWeek';
import type { PlanContext } from '../../src/domain/plan/planContext';
import type { PlannedMeal } from '../../src/domain/plan/plannedMeal';
import { buildRecipeIndex } from '../../src/domain/plan/planRecipe';
import type { Recipe } from '../../src/domain/recipes/recipe';

export const PLAN_WEEK_START = '2027-01-11';
export const PLAN_DATES = listDates(PLAN_WEEK_START, DAYS_PER_WEEK);

export function buildPlanContext(overrides: Partial<PlanContext> = {}): PlanContext {
  return {
    recipes: buildRecipeIndex([]),
    portionFactors: [1],
    prices: { currency: 'USD', overrides: [] },
    targets: { kcal: 2000, proteinG: 85 },
    allergies: [],
    preferences: [],
    fastExclusions: {},
    ...overrides,
  };
}

export function buildWeekRequest(overrides: Partial<WeekRequest> = {}): WeekRequest {
  const { seed = 1 } = overrides;
  let idCount = 0;
  return {
    dates: PLAN_DATES,
    meals: [],
    budgetPerWeek: 10_000,
    seed,
    createId: () => `meal-${seed}-${idCount++}`,
    ...overrides,
  };
}

export function buildPlannedMeal(overrides: Partial<PlannedMeal> = {}): PlannedMeal {
  return {
    id: 'meal',
    date: PLAN_WEEK_START,
    slot: 'dinner',
    recipeId: 'red-lentil-dal-rice',
    servings: 1,
    source: 'user',
    ...overrides,
  };
}

export function buildUserRecipe(id: string, lines: string[], servings = 1): Recipe {
  const ingredients = resolveIngredientLines(lines, 'recipe').map(({ name, measure, item }) => ({
    name,
    measure,
    item,
  }));
  return { id, title: id, servings, ingredients, instructions: '' };
}
