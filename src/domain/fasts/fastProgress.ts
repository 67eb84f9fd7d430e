import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { toLocalDate, type LocalDate } from '../common/dates';

import type { Fast } from './fast';
import {
  findFastingRange,
  getDailyRange,
  getFastRange,
  isFastCompleted,
  listPlannedDates,
} from './fastSchedule';

/** Home shows a fast for this long before its start and after its end. */
const HOME_MARGIN_MS = 7 * millisecondsInDay;

type FastPhase =
  | { phase: 'scheduled' | 'paused'; nextDate: LocalDate }
  | { phase: 'fastDay' }
  | { phase: 'fastingHours'; endMs: number; remainingMinutes: number }
  | { phase: 'completed'; lastDate: LocalDate; totalMinutes: number };

/** Phase `paused` is the time between two fast days, or between two periods of fasting hours. */
export type FastProgress = FastPhase & {
  dayCount: number;
  /** The number of fast days that have started. */
  dayNumber: number;
  /** The elapsed share of the current fasting hours, or else `dayNumber / dayCount`. */
  ratio: number;
};

function countMinutes(startMs: number, endMs: number): number {
  return Math.max(0, Math.ceil((endMs - startMs) / millisecondsInMinute));
}

export function calculateFastProgress(fast: Fast, nowMs: number): FastProgress {
  const { startMs, endMs } = getFastRange(fast);
  const dates = listPlannedDates(fast);
  const dayNumber = dates.filter(
    date => getDailyRange(date, fast.hours).startMs <= Math.min(nowMs, endMs),
  ).length;
  const days = { dayCount: dates.length, dayNumber, ratio: dayNumber / Math.max(1, dates.length) };

  if (isFastCompleted(fast, nowMs)) {
    const lastDate = dates[dayNumber - 1] ?? fast.startDate;
    return { ...days, phase: 'completed', lastDate, totalMinutes: countMinutes(startMs, endMs) };
  }
  const fastingRange = findFastingRange(fast, nowMs);
  if (fastingRange) {
    return {
      ...days,
      phase: 'fastingHours',
      endMs: fastingRange.endMs,
      remainingMinutes: countMinutes(nowMs, fastingRange.endMs),
      ratio: (nowMs - fastingRange.startMs) / (fastingRange.endMs - fastingRange.startMs),
    };
  }
  if (!fast.hours && dates.includes(toLocalDate(new Date(nowMs)))) {
    return { ...days, phase: 'fastDay' };
  }
  const nextDate = dates[dayNumber] ?? fast.endDate;
  return { ...days, phase: dayNumber === 0 ? 'scheduled' : 'paused', nextDate };
}

export function isShownOnHome(fast: Fast, nowMs: number): boolean {
  if (fast.isDismissed) {
    return false;
  }
  const { startMs, endMs } = getFastRange(fast);
  return nowMs >= startMs - HOME_MARGIN_MS && nowMs < endMs + HOME_MARGIN_MS;
}
