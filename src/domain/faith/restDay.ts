import { getISODay } from 'date-fns/getISODay';
import { z } from 'zod';

import { addLocalDays, DAYS_PER_WEEK, parseLocalDate, type LocalDate } from '../common/dates';

/** ISO 8601 day of the week: 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(DAYS_PER_WEEK);

export function getWeekday(date: LocalDate): number {
  return getISODay(parseLocalDate(date));
}

/** Returns the first date from `today`, inclusive, that falls on `restWeekday`. */
export function findNextRestDate(restWeekday: number, today: LocalDate): LocalDate {
  return addLocalDays(today, (restWeekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
