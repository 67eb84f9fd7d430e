import { groupBy, removeDuplicates } from '../common/arrays';
import { DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { MEAL_SLOTS, type MealSlot } from '../diary/mealSlot';

import type { PlanContext } from './planContext';
import {
  createAllowedRecipeFilter,
  listViolatedRestrictions,
  type Restriction,
} from './restrictions';

const MIN_RECIPES_PER_WEEK = 12;
const MIN_RECIPES_PER_SLOT = MIN_RECIPES_PER_WEEK / MEAL_SLOTS.length;

export interface RecipeShortage {
  slots: MealSlot[];
  /** The restrictions that exclude recipes of `slots`; the one that excludes the most is first. */
  restrictions: Restriction[];
}

export function calculateMinRecipeCount(dayCount: number): number {
  return Math.ceil(MIN_RECIPES_PER_WEEK * Math.min(1, dayCount / DAYS_PER_WEEK));
}

/** Returns undefined when the restrictions leave enough recipes for a varied week on every date. */
export function findRecipeShortage(
  dates: readonly LocalDate[],
  context: PlanContext,
): RecipeShortage | undefined {
  const listAllowedRecipes = createAllowedRecipeFilter(context);
  const shortSlots = dates.flatMap(date => {
    const allowedRecipes = listAllowedRecipes(date);
    return MEAL_SLOTS.filter(
      slot =>
        allowedRecipes.length < MIN_RECIPES_PER_WEEK ||
        allowedRecipes.filter(({ slots }) => slots.includes(slot)).length < MIN_RECIPES_PER_SLOT,
    ).map(slot => ({ date, slot }));
  });
  if (shortSlots.length === 0) {
    return undefined;
  }
  const violations = shortSlots.flatMap(({ date, slot }) =>
    [...context.recipes.values()]
      .filter(({ slots }) => slots.includes(slot))
      .flatMap(planRecipe => listViolatedRestrictions(planRecipe, date, context)),
  );
  return {
    slots: removeDuplicates(shortSlots.map(({ slot }) => slot)),
    restrictions: [...groupBy(violations, ({ kind, value }) => `${kind}:${value}`).values()]
      .sort((first, second) => second.length - first.length)
      .flatMap(group => group.slice(0, 1)),
  };
}
