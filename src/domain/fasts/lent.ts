import { gregorianEaster, orthodoxEaster } from 'date-easter';

import { addLocalDays, parseLocalDate, type LocalDate } from '../common/dates';

import type { FastKind } from './fast';

type LentKind = Extract<FastKind, 'lent' | 'orthodox_lent'>;

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

/** Lent starts on Ash Wednesday, and Orthodox Great Lent on Clean Monday. */
const LENT_RULES = {
  lent: { calculateEaster: gregorianEaster, daysBeforeEaster: 46 },
  orthodox_lent: { calculateEaster: orthodoxEaster, daysBeforeEaster: 48 },
};

export function isLentKind(kind: FastKind): kind is LentKind {
  return kind in LENT_RULES;
}

function calculateLent(kind: LentKind, year: number): DateRange {
  const { calculateEaster, daysBeforeEaster } = LENT_RULES[kind];
  const easterDate = calculateEaster(year).toString();
  return {
    startDate: addLocalDays(easterDate, -daysBeforeEaster),
    endDate: addLocalDays(easterDate, -1),
  };
}

/** Returns the rest of the Lent that includes `today`, or else the next Lent, to Holy Saturday. */
export function getUpcomingLent(kind: LentKind, today: LocalDate): DateRange {
  const year = parseLocalDate(today).getFullYear();
  const lent = calculateLent(kind, year);
  if (today > lent.endDate) {
    return calculateLent(kind, year + 1);
  }
  return today > lent.startDate ? { ...lent, startDate: today } : lent;
}
