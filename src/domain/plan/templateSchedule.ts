import { removeDuplicates } from '../common/arrays';
import type { LocalDate } from '../common/dates';
import { MEAL_SLOTS, type MealSlot } from '../diary/mealSlot';

import { isAtLocation } from './mealChange';
import type { PlannedMeal } from './plannedMeal';
import type { PrepTemplate, TemplateMeal } from './prepTemplate';

/** The slots of the dates on which a template is applied or removed. */
export interface TemplateScope {
  dates: readonly LocalDate[];
  slots: readonly MealSlot[];
}

function isInScope({ date, slot }: PlannedMeal, { dates, slots }: TemplateScope): boolean {
  return dates.includes(date) && slots.includes(slot);
}

function isProtected(meal: PlannedMeal): boolean {
  return meal.loggedEntryId !== undefined || Boolean(meal.note);
}

/** Removes the template's meals in `scope`. One that is logged or has a note is only detached. */
export function removeTemplateMeals(
  templateId: string,
  scope: TemplateScope,
  meals: readonly PlannedMeal[],
): PlannedMeal[] {
  return meals.flatMap(meal => {
    if (meal.templateId !== templateId || !isInScope(meal, scope)) {
      return meal;
    }
    return isProtected(meal) ? { ...meal, templateId: undefined } : [];
  });
}

/** Replaces the meals of each slot that `template` fills, except those logged or with a note. */
export function addTemplateMeals(
  template: PrepTemplate,
  scope: TemplateScope,
  meals: readonly PlannedMeal[],
  createId: () => string,
): PlannedMeal[] {
  const templateMeals = template.meals.filter(({ slot }) => scope.slots.includes(slot));
  const filledScope = { ...scope, slots: templateMeals.map(({ slot }) => slot) };
  const keptMeals = meals.filter(meal => !isInScope(meal, filledScope) || isProtected(meal));
  const newMeals = scope.dates.flatMap(date =>
    templateMeals.map((meal): PlannedMeal => ({
      ...meal,
      id: createId(),
      date,
      templateId: template.id,
      source: 'user',
    })),
  );
  const isDuplicate = (meal: PlannedMeal): boolean =>
    keptMeals.some(kept => isAtLocation(kept, meal) && kept.recipeId === meal.recipeId);
  return [...keptMeals, ...newMeals.filter(meal => !isDuplicate(meal))];
}

/** Returns the slots whose recipes or portions differ between two versions of a template. */
export function listChangedSlots(first: PrepTemplate, second: PrepTemplate): MealSlot[] {
  const buildSlotKey = ({ meals }: PrepTemplate, slot: MealSlot): string =>
    meals
      .filter(meal => meal.slot === slot)
      .map(({ recipeId, servings }) => `${recipeId}:${servings}`)
      .join();
  return MEAL_SLOTS.filter(slot => buildSlotKey(first, slot) !== buildSlotKey(second, slot));
}

/** Returns the slots in which the user placed a meal that is not from the template. */
export function listOverriddenSlots(
  templateId: string,
  dayMeals: readonly PlannedMeal[],
): MealSlot[] {
  return dayMeals
    .filter(meal => meal.source === 'user' && meal.templateId !== templateId)
    .map(meal => meal.slot);
}

export function isTemplateMealPlanned(
  { slot, recipeId, servings }: TemplateMeal,
  dayMeals: readonly PlannedMeal[],
): boolean {
  return dayMeals.some(
    meal => meal.slot === slot && meal.recipeId === recipeId && meal.servings === servings,
  );
}

/** A template is scheduled on each date that has one of its meals. */
export function listScheduledDates(templateId: string, meals: readonly PlannedMeal[]): LocalDate[] {
  const dates = meals.filter(meal => meal.templateId === templateId).map(meal => meal.date);
  return removeDuplicates(dates).sort();
}

export function listUpcomingDates(template: PrepTemplate, today: LocalDate): LocalDate[] {
  return template.scheduledDates.filter(date => date >= today);
}

/** Omits the meals that are only a note. */
export function convertToTemplateMeals(dayMeals: readonly PlannedMeal[]): TemplateMeal[] {
  return dayMeals.flatMap(({ slot, recipeId, servings }) =>
    recipeId === undefined ? [] : { slot, recipeId, servings },
  );
}
