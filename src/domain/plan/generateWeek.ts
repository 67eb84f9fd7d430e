import type { LocalDate } from '../common/dates';
import { createRandomGenerator } from '../common/random';

import { summarizeBudget, type BudgetSummary, type PlanPeriod } from './budget';
import type { PlanContext } from './planContext';
import { compareMeals, findLeftoverSource, type PlannedMeal } from './plannedMeal';
import { calculateMinRecipeCount, findRecipeShortage, type RecipeShortage } from './recipeShortage';
import { listViolatedRestrictions } from './restrictions';
import { buildDraft } from './search/buildDraft';
import type { Dish, DraftMeal } from './search/draft';
import { optimizeDraft } from './search/optimizeDraft';
import { RecipeScorer } from './search/RecipeScorer';

export interface WeekRequest extends PlanPeriod {
  /** An integer. The same seed and inputs give the same week. */
  seed: number;
  createId: () => string;
}

export interface GeneratedWeek extends BudgetSummary {
  /** Replaces the request's `meals`: those that stay and the new ones, by date and slot. */
  meals: PlannedMeal[];
  recipeShortage?: RecipeShortage;
}

function isMealFixed(meal: PlannedMeal, dates: readonly LocalDate[]): boolean {
  return (
    meal.source === 'user' ||
    Boolean(meal.note) ||
    meal.loggedEntryId !== undefined ||
    !dates.includes(meal.date)
  );
}

/** The leftovers of a fixed meal may be cooked already, so they stay unless a restriction forbids. */
function listKeptMeals({ meals, dates }: PlanPeriod, context: PlanContext): PlannedMeal[] {
  return meals.filter(meal => {
    const source = findLeftoverSource(meal, meals);
    const planRecipe = context.recipes.get(meal.recipeId ?? '');
    return (
      isMealFixed(meal, dates) ||
      (source &&
        planRecipe &&
        isMealFixed(source, dates) &&
        listViolatedRestrictions(planRecipe, meal.date, context).length === 0)
    );
  });
}

function buildPlannedMeal({ day, slot, planRecipe, servings }: DraftMeal, id: string): PlannedMeal {
  return {
    id,
    date: day.date,
    slot,
    recipeId: planRecipe.recipe.id,
    servings,
    source: 'generated',
  };
}

function buildDishMeals({ meal, leftoverMeal }: Dish, createId: () => string): PlannedMeal[] {
  const cookedMeal = buildPlannedMeal(meal, createId());
  return leftoverMeal
    ? [cookedMeal, { ...buildPlannedMeal(leftoverMeal, createId()), leftoverOfId: cookedMeal.id }]
    : [cookedMeal];
}

function generateMeals(request: WeekRequest, context: PlanContext): PlannedMeal[] {
  const { dates, meals, seed, createId } = request;
  const [firstDate] = dates;
  if (firstDate === undefined) {
    return [];
  }
  const random = createRandomGenerator(seed);
  const scorer = new RecipeScorer(meals, firstDate, calculateMinRecipeCount(dates.length), context);
  const { budget, cost } = summarizeBudget(request, context);
  const unlistedFoodCost = cost - scorer.basket.calculateCost();
  const draft = buildDraft(dates, meals, context, random);
  return optimizeDraft(draft, scorer, budget - unlistedFoodCost, random).flatMap(dish =>
    buildDishMeals(dish, createId),
  );
}

/**
 * Fills every slot of `request.dates` that holds no meal that the user placed, annotated or logged.
 * Restrictions are never relaxed and calories are never cut: a budget that cannot be met results in
 * a `shortfall`, and a slot without an allowed recipe stays empty and is named in `recipeShortage`.
 */
export function generateWeek(request: WeekRequest, context: PlanContext): GeneratedWeek {
  const keptMeals = listKeptMeals(request, context);
  const meals = [...keptMeals, ...generateMeals({ ...request, meals: keptMeals }, context)].sort(
    compareMeals,
  );
  return {
    meals,
    ...summarizeBudget({ ...request, meals }, context),
    recipeShortage: findRecipeShortage(request.dates, context),
  };
}
