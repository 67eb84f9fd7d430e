import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';

export const DAYS_PER_WEEK = 7;

export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

/** A calendar date in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;
/** A calendar month, as YYYY-MM. */
export type MonthKey = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local midnight of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  const start = parseLocalDate(startDate);
  return Array.from({ length: dayCount }, (_, index) => toLocalDate(addDays(start, index)));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 'YYYY-MM'.length);
}
