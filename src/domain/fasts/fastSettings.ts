import { minutesInHour } from 'date-fns/constants';
import { nextFriday } from 'date-fns/nextFriday';

import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  parseLocalDate,
  toLocalDate,
} from '../common/dates';
import { FOOD_CATEGORIES, type FoodCategory } from '../food/foodCategory';

import type { Fast, FastingHours, FastKind } from './fast';
import { getUpcomingLent, isLentKind, type DateRange } from './lent';

export const MAX_INTENTION_LENGTH = 500;
export const MAX_ABSTINENCE_LENGTH = 40;
export const START_TIME_STEP_MINUTES = 30;
/** A fast that repeats daily leaves at least eight hours a day for eating. */
export const MAX_REPEATED_FASTING_HOURS = 16;
const MAX_DAY_COUNT = 50;
const MAX_FRIDAY_COUNT = 52;

export const HOURS_PRESET_NAMES = ['now', 'morning', 'daytime', 'fullDay'] as const;
type HoursPresetName = (typeof HOURS_PRESET_NAMES)[number];

/** The categories that the editor offers; `meat` includes `pork`. */
export const FAST_CATEGORIES = FOOD_CATEGORIES.filter(category => category !== 'pork');

/** The schedule and the food rules of a fast, as the editor presents them. */
export interface FastSettings extends Pick<
  Fast,
  'startDate' | 'skipsSundays' | 'exclusions' | 'hours'
> {
  /** The number of Fridays for `meatless_fridays`, and of calendar days otherwise. */
  dayCount: number;
}

const DEFAULT_EXCLUSIONS: Record<FastKind, FoodCategory[]> = {
  daniel: FAST_CATEGORIES,
  lent: ['meat', 'added_sugar', 'alcohol'],
  orthodox_lent: ['meat', 'fish', 'dairy', 'egg', 'alcohol'],
  meatless_fridays: ['meat'],
  timed: [],
  non_food: [],
};

const DEFAULT_DAY_COUNTS = {
  daniel: 21,
  meatless_fridays: MAX_FRIDAY_COUNT,
  timed: 1,
  non_food: 7,
};

function countRangeDays(kind: FastKind, { startDate, endDate }: DateRange): number {
  const stepDays = kind === 'meatless_fridays' ? DAYS_PER_WEEK : 1;
  return Math.floor(countDaysBetween(startDate, endDate) / stepDays) + 1;
}

export function getHoursPresets(now: Date): Record<HoursPresetName, FastingHours> {
  const minute = now.getHours() * minutesInHour + now.getMinutes();
  return {
    now: { startMinute: minute - (minute % START_TIME_STEP_MINUTES), durationHours: 6 },
    morning: { startMinute: 6 * minutesInHour, durationHours: 6 },
    daytime: { startMinute: 6 * minutesInHour, durationHours: 12 },
    fullDay: { startMinute: 19 * minutesInHour, durationHours: 24 },
  };
}

export function getDefaultSettings(kind: FastKind, now: Date): FastSettings {
  const today = toLocalDate(now);
  const rules = { exclusions: DEFAULT_EXCLUSIONS[kind], skipsSundays: kind === 'lent' };
  if (isLentKind(kind)) {
    const lent = getUpcomingLent(kind, today);
    return { ...rules, startDate: lent.startDate, dayCount: countRangeDays(kind, lent) };
  }
  const hours = kind === 'timed' ? getHoursPresets(now).now : undefined;
  return { ...rules, startDate: today, dayCount: DEFAULT_DAY_COUNTS[kind], hours };
}

export function getFastSettings(fast: Fast): FastSettings {
  const { startDate, skipsSundays, exclusions, hours } = fast;
  const dayCount = countRangeDays(fast.kind, fast);
  return { startDate, dayCount, skipsSundays, exclusions, hours };
}

export function getMaxDayCount(kind: FastKind, hours: FastingHours | undefined): number {
  if (hours && hours.durationHours > MAX_REPEATED_FASTING_HOURS) {
    return 1;
  }
  return kind === 'meatless_fridays' ? MAX_FRIDAY_COUNT : MAX_DAY_COUNT;
}

function calculateDateRange(kind: FastKind, settings: FastSettings): DateRange {
  const { startDate, hours } = settings;
  const lastDayIndex = Math.min(settings.dayCount, getMaxDayCount(kind, hours)) - 1;
  if (kind !== 'meatless_fridays') {
    return { startDate, endDate: addLocalDays(startDate, lastDayIndex) };
  }
  const firstFriday = toLocalDate(nextFriday(parseLocalDate(addLocalDays(startDate, -1))));
  return {
    startDate: firstFriday,
    endDate: addLocalDays(firstFriday, lastDayIndex * DAYS_PER_WEEK),
  };
}

export function buildFast(id: string, kind: FastKind, settings: FastSettings): Fast {
  const { skipsSundays, hours } = settings;
  return {
    id,
    kind,
    ...calculateDateRange(kind, settings),
    skipsSundays,
    exclusions: FOOD_CATEGORIES.filter(category => settings.exclusions.includes(category)),
    hours,
    isDismissed: false,
  };
}
