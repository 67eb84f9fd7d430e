import { isWeekend } from 'date-fns/isWeekend';

import { parseLocalDate, type LocalDate } from '../common/dates';
import type { MealSlot } from '../diary/mealSlot';

const WEEKDAY_MINUTES: Record<MealSlot, number> = {
  breakfast: 15,
  lunch: 20,
  dinner: 40,
  snack: 8,
};
const WEEKEND_MINUTES: Record<MealSlot, number> = {
  breakfast: 35,
  lunch: 30,
  dinner: 120,
  snack: 30,
};

export function isWeekday(date: LocalDate): boolean {
  return !isWeekend(parseLocalDate(date));
}

/** Returns the preparation time above which a recipe is penalised. */
export function getPreferredMinutes(date: LocalDate, slot: MealSlot): number {
  return (isWeekday(date) ? WEEKDAY_MINUTES : WEEKEND_MINUTES)[slot];
}
