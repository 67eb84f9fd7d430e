import { z } from 'zod';

import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  localDateSchema,
  type LocalDate,
} from '../common/dates';
import { sumBy } from '../common/math';
import { MEAL_SLOTS, mealSlotSchema, type MealSlot } from '../diary/mealSlot';
import { countHouseholdServings, roundServings, SERVING_STEP } from '../household/portions';

export const MAX_SERVINGS = 8;
export const MAX_NOTE_LENGTH = 200;
/** Cooked food is not planned for later than this many days after it is made. */
const MAX_LEFTOVER_AGE_DAYS = 3;

export const servingsSchema = z
  .number()
  .min(SERVING_STEP)
  .max(MAX_SERVINGS)
  .multipleOf(SERVING_STEP);

export const plannedMealSchema = z.object({
  id: z.string(),
  date: localDateSchema,
  slot: mealSlotSchema,
  /** Absent for a meal that is only a note, such as "Dinner at church". */
  recipeId: z.string().optional(),
  templateId: z.string().optional(),
  note: z.string().optional(),
  /** The user's own portion. The household's portions are derived from it. */
  servings: servingsSchema,
  /** Generating again replaces only meals whose source is `generated`. */
  source: z.enum(['user', 'generated']),
  /** The meal at which this one is cooked. Read it through `findLeftoverSource`. */
  leftoverOfId: z.string().optional(),
  /** The diary entry that logged the user's portion. */
  loggedEntryId: z.string().optional(),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

type SlottedMeal = Pick<PlannedMeal, 'slot'>;

export function compareSlots(first: SlottedMeal, second: SlottedMeal): number {
  return MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot);
}

/** Returns the slot that a new meal is offered for: the first one without a meal, else `snack`. */
export function getDefaultSlot(dayMeals: readonly SlottedMeal[]): MealSlot {
  return MEAL_SLOTS.find(slot => !dayMeals.some(meal => meal.slot === slot)) ?? 'snack';
}

/** Orders meals by date, then by slot. */
export function compareMeals(first: PlannedMeal, second: PlannedMeal): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return compareSlots(first, second);
}

export function listWeekMeals(meals: readonly PlannedMeal[], weekStart: LocalDate): PlannedMeal[] {
  const nextWeekStart = addLocalDays(weekStart, DAYS_PER_WEEK);
  return meals.filter(({ date }) => date >= weekStart && date < nextWeekStart).sort(compareMeals);
}

/**
 * Returns the meal whose leftovers `meal` is. Returns undefined when `meal` is cooked fresh, which
 * includes the case that either meal has since been removed, swapped or moved out of range.
 */
export function findLeftoverSource(
  meal: PlannedMeal,
  meals: readonly PlannedMeal[],
): PlannedMeal | undefined {
  return meals.find(
    source =>
      source.id === meal.leftoverOfId &&
      source.recipeId === meal.recipeId &&
      compareMeals(source, meal) < 0 &&
      countDaysBetween(source.date, meal.date) <= MAX_LEFTOVER_AGE_DAYS,
  );
}

/** Returns the later meals that are cooked together with `meal`. */
export function listLeftoverMeals(meal: PlannedMeal, meals: readonly PlannedMeal[]): PlannedMeal[] {
  return meals.filter(other => findLeftoverSource(other, [meal]));
}

/** Returns the household's servings of `meal` and of its leftovers among `meals`. */
export function countServingsToCook(
  meal: PlannedMeal,
  meals: readonly PlannedMeal[],
  portionFactors: readonly number[],
): number {
  return sumBy([meal, ...listLeftoverMeals(meal, meals)], ({ servings }) =>
    countHouseholdServings(servings, portionFactors),
  );
}

/** The recipe and the portion of a meal are final once it is logged or its date has passed. */
export function isMealEditable(meal: PlannedMeal, today: LocalDate): boolean {
  return meal.date >= today && meal.loggedEntryId === undefined;
}

/** Multiplies the user's portion by `factor`, within the range and the step of servingsSchema. */
export function scaleMealServings<Meal extends Pick<PlannedMeal, 'servings'>>(
  meal: Meal,
  factor: number,
): Meal {
  return { ...meal, servings: Math.min(MAX_SERVINGS, roundServings(meal.servings * factor)) };
}
