import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  listDates,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../common/dates';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

const PERIOD_DAY_COUNTS = { week: DAYS_PER_WEEK, month: 30 };

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface Period extends DateRange {
  kind: PeriodKind;
}

function clampDate(date: LocalDate, maxDate: LocalDate): LocalDate {
  return date < maxDate ? date : maxDate;
}

export function buildTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

/** Adds `dayCount` days at both ends of `range`, ending no later than `today`. */
export function extendRange(range: DateRange, dayCount: number, today: LocalDate): DateRange {
  return {
    startDate: addLocalDays(range.startDate, -dayCount),
    endDate: clampDate(addLocalDays(range.endDate, dayCount), today),
  };
}

export function listRangeDates({ startDate, endDate }: DateRange): LocalDate[] {
  return listDates(startDate, countDaysBetween(startDate, endDate) + 1);
}

export function filterByRange<Item extends { date: LocalDate }>(
  items: readonly Item[],
  { startDate, endDate }: DateRange,
): Item[] {
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the 7 days, 30 days or 12 calendar months that end on `endDate`. */
export function buildPeriod(kind: PeriodKind, endDate: LocalDate): Period {
  if (kind === 'year') {
    const firstMonth = addMonths(startOfMonth(parseLocalDate(endDate)), 1 - monthsInYear);
    return { kind, startDate: toLocalDate(firstMonth), endDate };
  }
  return { kind, ...buildTrailingRange(endDate, PERIOD_DAY_COUNTS[kind]) };
}

/** Returns the calendar month that contains `date`, ending no later than `today`. */
export function buildCalendarMonth(date: LocalDate, today: LocalDate): Period {
  const day = parseLocalDate(date);
  return {
    kind: 'month',
    startDate: toLocalDate(startOfMonth(day)),
    endDate: clampDate(toLocalDate(endOfMonth(day)), today),
  };
}

export function getPreviousPeriod({ kind, startDate }: Period): Period {
  return buildPeriod(kind, addLocalDays(startDate, -1));
}

export function getNextPeriod({ kind, endDate }: Period, today: LocalDate): Period {
  const nextEndDate =
    kind === 'year'
      ? toLocalDate(endOfMonth(addMonths(parseLocalDate(endDate), monthsInYear)))
      : addLocalDays(endDate, PERIOD_DAY_COUNTS[kind]);
  return buildPeriod(kind, clampDate(nextEndDate, today));
}
