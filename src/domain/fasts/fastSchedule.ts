import { millisecondsInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isFriday } from 'date-fns/isFriday';
import { isSunday } from 'date-fns/isSunday';

import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '../common/dates';

import type { Fast, FastingHours } from './fast';

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

function isObservedWeekday(fast: Fast, day: Date): boolean {
  return fast.kind === 'meatless_fridays' ? isFriday(day) : !(fast.skipsSundays && isSunday(day));
}

function isPlannedDate(fast: Fast, date: LocalDate): boolean {
  return (
    date >= fast.startDate && date <= fast.endDate && isObservedWeekday(fast, parseLocalDate(date))
  );
}

/** Returns the days that `fast` was planned for, including those after an early end. */
export function listPlannedDates(fast: Fast): LocalDate[] {
  const interval = { start: parseLocalDate(fast.startDate), end: parseLocalDate(fast.endDate) };
  return eachDayOfInterval(interval)
    .filter(day => isObservedWeekday(fast, day))
    .map(toLocalDate);
}

/** Returns whether the rules of `fast` apply on `date`. They end on the day of an early end. */
export function isFastDate(fast: Fast, date: LocalDate): boolean {
  return (
    isPlannedDate(fast, date) &&
    (fast.endedAt === undefined || date < toLocalDate(new Date(fast.endedAt)))
  );
}

/** Returns the fasting hours that start on `date`, or the whole day without `hours`. */
export function getDailyRange(date: LocalDate, hours: FastingHours | undefined): TimeRange {
  const startMs = parseLocalDate(date).setHours(0, hours?.startMinute ?? 0);
  const endMs = hours
    ? startMs + hours.durationHours * millisecondsInHour
    : parseLocalDate(addLocalDays(date, 1)).getTime();
  return { startMs, endMs };
}

/** Returns the range from the first instant of `fast` to its planned or early end. */
export function getFastRange({ startDate, endDate, hours, endedAt }: Fast): TimeRange {
  return {
    startMs: getDailyRange(startDate, hours).startMs,
    endMs: endedAt === undefined ? getDailyRange(endDate, hours).endMs : Date.parse(endedAt),
  };
}

export function isFastCompleted(fast: Fast, nowMs: number): boolean {
  return fast.endedAt !== undefined || nowMs >= getFastRange(fast).endMs;
}

/** Returns the fasting hours of a timed fast that contain `instantMs`. They can cross midnight. */
export function findFastingRange(fast: Fast, instantMs: number): TimeRange | undefined {
  if (!fast.hours || instantMs >= getFastRange(fast).endMs) {
    return undefined;
  }
  const date = toLocalDate(new Date(instantMs));
  return [addLocalDays(date, -1), date]
    .filter(startDate => isPlannedDate(fast, startDate))
    .map(startDate => getDailyRange(startDate, fast.hours))
    .find(({ startMs, endMs }) => instantMs >= startMs && instantMs < endMs);
}
