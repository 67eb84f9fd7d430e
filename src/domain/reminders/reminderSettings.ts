import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import { removeDuplicates } from '../common/arrays';
import { weekdaySchema } from '../faith/restDay';

export const MEAL_REMINDER_KINDS = ['breakfast', 'lunch', 'dinner'] as const;
export const REMINDER_KINDS = [
  ...MEAL_REMINDER_KINDS,
  'water',
  'verse',
  'milestone',
  'plan',
] as const;
export const reminderKindSchema = z.enum(REMINDER_KINDS);
export type ReminderKind = z.infer<typeof reminderKindSchema>;
export type SingleTimeKind = Exclude<ReminderKind, 'water'>;

export const MAX_WATER_TIME_COUNT = 8;
const SUGGESTED_WATER_INTERVAL_MINUTES = 90;
const SUNDAY = 7;

/** Minutes after local midnight, on the wall clock. */
const minuteOfDaySchema = z.int().min(0).lt(minutesInDay);

export const reminderSettingsSchema = z.object({
  enabledKinds: z.array(reminderKindSchema),
  times: z.record(reminderKindSchema.exclude(['water']), minuteOfDaySchema),
  waterTimes: z.array(minuteOfDaySchema).min(1).max(MAX_WATER_TIME_COUNT),
  planWeekday: weekdaySchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export function toMinuteOfDay(hour: number, minute = 0): number {
  return hour * minutesInHour + minute;
}

export function splitMinuteOfDay(minuteOfDay: number): [hour: number, minute: number] {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour];
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabledKinds: [],
  times: {
    breakfast: toMinuteOfDay(8),
    lunch: toMinuteOfDay(12, 30),
    dinner: toMinuteOfDay(18, 30),
    verse: toMinuteOfDay(7),
    milestone: toMinuteOfDay(9),
    plan: toMinuteOfDay(16),
  },
  waterTimes: [toMinuteOfDay(10), toMinuteOfDay(14), toMinuteOfDay(17)],
  planWeekday: SUNDAY,
};

/** Returns at most MAX_WATER_TIME_COUNT distinct times in ascending order. */
export function normalizeWaterTimes(waterTimes: readonly number[]): number[] {
  return removeDuplicates(waterTimes)
    .slice(0, MAX_WATER_TIME_COUNT)
    .sort((first, second) => first - second);
}

export function suggestWaterTime(waterTimes: readonly number[]): number {
  return (Math.max(...waterTimes) + SUGGESTED_WATER_INTERVAL_MINUTES) % minutesInDay;
}
