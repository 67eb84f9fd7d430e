import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../common/dates';

/** The number of weeks that can be planned, including the current one. */
const MAX_PLAN_WEEK_COUNT = 26;

export function getLastPlanDate(today: LocalDate): LocalDate {
  return addLocalDays(getWeekStart(today), MAX_PLAN_WEEK_COUNT * DAYS_PER_WEEK - 1);
}

/** Returns the date nearest to `date` that can be planned. */
export function clampPlanDate(date: LocalDate, today: LocalDate): LocalDate {
  if (date < today) {
    return today;
  }
  const lastDate = getLastPlanDate(today);
  return date > lastDate ? lastDate : date;
}

/** Returns the dates of the week from `today` on. */
export function listPlannableDates(weekStart: LocalDate, today: LocalDate): LocalDate[] {
  return listDates(weekStart, DAYS_PER_WEEK).filter(date => date >= today);
}

/** The previous week is retained, because a change of time zone can make it current again. */
export function getFirstRetainedDate(today: LocalDate): LocalDate {
  return addLocalDays(getWeekStart(today), -DAYS_PER_WEEK);
}
