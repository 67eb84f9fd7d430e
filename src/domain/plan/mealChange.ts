import { upsertById } from '../common/arrays';

import type { PlannedMeal } from './plannedMeal';

/** A reversible edit of the plan. An edited meal is in both lists under one id. */
export interface MealChange {
  removed: PlannedMeal[];
  added: PlannedMeal[];
}

export type MealLocation = Pick<PlannedMeal, 'date' | 'slot'>;

/** Compares by reference, so `nextMeals` must share the unchanged elements of `meals`. */
export function diffMeals(
  meals: readonly PlannedMeal[],
  nextMeals: readonly PlannedMeal[],
): MealChange {
  return {
    removed: meals.filter(meal => !nextMeals.includes(meal)),
    added: nextMeals.filter(meal => !meals.includes(meal)),
  };
}

export function invertMealChange({ removed, added }: MealChange): MealChange {
  return { removed: added, added: removed };
}

/** An edited meal keeps its index, which orders the meals of one slot. */
export function applyMealChange(
  meals: readonly PlannedMeal[],
  { removed, added }: MealChange,
): PlannedMeal[] {
  const removedIds = new Set(removed.map(meal => meal.id));
  const addedIds = new Set(added.map(meal => meal.id));
  const keptMeals = meals.filter(({ id }) => addedIds.has(id) || !removedIds.has(id));
  return added.reduce<PlannedMeal[]>(upsertById, keptMeals);
}

export function isAtLocation(meal: MealLocation, { date, slot }: MealLocation): boolean {
  return meal.date === date && meal.slot === slot;
}

/** A moved meal counts as placed by the user, and is no longer part of a template's schedule. */
export function relocateMeal(meal: PlannedMeal, { date, slot }: MealLocation): PlannedMeal {
  return { ...meal, date, slot, source: 'user', templateId: undefined };
}
