import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../common/dates';
import type { MealSlot } from '../diary/mealSlot';
import { isMilestone, type Streak } from '../streak/streak';

import {
  MEAL_REMINDER_KINDS,
  splitMinuteOfDay,
  type ReminderKind,
  type ReminderSettings,
} from './reminderSettings';

/** The lower of the limits on pending triggers: 50 on Android and 64 on iOS. */
export const MAX_SCHEDULED_COUNT = 50;
const MAX_SCHEDULED_DAY_COUNT = 30;
/** The current week and the two that follow it. */
const PLAN_WEEK_OFFSETS = [0, 1, 2];

export interface Reminder {
  kind: ReminderKind;
  date: LocalDate;
  timestampMs: number;
}

interface ScheduleInput {
  settings: ReminderSettings;
  nowMs: number;
  /** The slots that have an entry on the date of `nowMs`. */
  loggedSlots: readonly MealSlot[];
  /** Whether the water goal is reached on the date of `nowMs`. */
  isWaterGoalReached: boolean;
  streak: Streak;
  isFastingAt: (instantMs: number) => boolean;
}

/** A time that a DST change skips moves forward by the gap; a repeated time is its first instant. */
function buildReminder(kind: ReminderKind, date: LocalDate, minuteOfDay: number): Reminder {
  return {
    kind,
    date,
    timestampMs: parseLocalDate(date).setHours(...splitMinuteOfDay(minuteOfDay)),
  };
}

function listDailyReminders(input: ScheduleInput, date: LocalDate, isToday: boolean): Reminder[] {
  const { enabledKinds, times, waterTimes } = input.settings;
  const loggedSlots = isToday ? input.loggedSlots : [];
  const mealReminders = MEAL_REMINDER_KINDS.filter(
    slot => enabledKinds.includes(slot) && !loggedSlots.includes(slot),
  )
    .map(slot => buildReminder(slot, date, times[slot]))
    .filter(({ timestampMs }) => !input.isFastingAt(timestampMs));
  const waterReminders =
    isToday && input.isWaterGoalReached
      ? []
      : waterTimes.map(minuteOfDay => buildReminder('water', date, minuteOfDay));
  return [...mealReminders, ...waterReminders, buildReminder('verse', date, times.verse)];
}

function listPlanReminders({ times, planWeekday }: ReminderSettings, today: LocalDate): Reminder[] {
  const firstDate = addLocalDays(getWeekStart(today), planWeekday - 1);
  return PLAN_WEEK_OFFSETS.map(weekOffset =>
    buildReminder('plan', addLocalDays(firstDate, weekOffset * DAYS_PER_WEEK), times.plan),
  );
}

/** Only a milestone on the day after lastOpenDate is certain; a later one depends on further opens. */
function listMilestoneReminders({ settings, streak }: ScheduleInput): Reminder[] {
  return streak.lastOpenDate !== null && isMilestone(streak.current + 1)
    ? [buildReminder('milestone', addLocalDays(streak.lastOpenDate, 1), settings.times.milestone)]
    : [];
}

function compareByTime(first: Reminder, second: Reminder): number {
  return first.timestampMs - second.timestampMs;
}

/**
 * Returns at most MAX_SCHEDULED_COUNT enabled reminders after `nowMs`, earliest first. The limit
 * removes the latest daily reminders, never a plan or milestone reminder.
 */
export function calculateReminderSchedule(input: ScheduleInput): Reminder[] {
  const { settings, nowMs } = input;
  const today = toLocalDate(new Date(nowMs));

  function isUpcoming({ kind, timestampMs }: Reminder): boolean {
    return settings.enabledKinds.includes(kind) && timestampMs > nowMs;
  }

  const reminders = [
    ...listMilestoneReminders(input),
    ...listPlanReminders(settings, today),
  ].filter(isUpcoming);
  for (
    let dayOffset = 0;
    dayOffset < MAX_SCHEDULED_DAY_COUNT && reminders.length < MAX_SCHEDULED_COUNT;
    dayOffset += 1
  ) {
    const dailyReminders = listDailyReminders(
      input,
      addLocalDays(today, dayOffset),
      dayOffset === 0,
    );
    reminders.push(...dailyReminders.filter(isUpcoming).sort(compareByTime));
  }
  return reminders.slice(0, MAX_SCHEDULED_COUNT).sort(compareByTime);
}
