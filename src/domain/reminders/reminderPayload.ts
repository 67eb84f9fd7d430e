import { z } from 'zod';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  localDateSchema,
  type LocalDate,
} from '../common/dates';
import { convertToMl, unitSystemSchema, type UnitSystem } from '../common/units';

import { reminderKindSchema } from './reminderSettings';

/** One glass in each system's volume unit (ml or US fl oz). */
const GLASS_AMOUNTS: Record<UnitSystem, number> = { metric: 250, imperial: 8 };

const reminderPayloadSchema = z.object({
  kind: reminderKindSchema,
  date: localDateSchema,
  /** The unit system of the notification's text. */
  units: unitSystemSchema,
});
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;

/** Returns undefined for an unknown `payload`, such as one that another app version scheduled. */
export function parseReminderPayload(payload: unknown): ReminderPayload | undefined {
  return reminderPayloadSchema.safeParse(payload).data;
}

/** Returns the volume that the action of a water reminder logs. */
export function getGlassMl(units: UnitSystem): number {
  return Math.round(convertToMl(GLASS_AMOUNTS[units], units));
}

/** Returns the first Monday from `reminderDate`, inclusive, or `today` when that Monday has passed. */
export function getDateToPlan(reminderDate: LocalDate, today: LocalDate): LocalDate {
  const weekStart = getWeekStart(addLocalDays(reminderDate, DAYS_PER_WEEK - 1));
  return weekStart > today ? weekStart : today;
}

/** Returns `reminderDate`, or `today` when a clock or time zone change has made it a future date. */
export function getDateToLog(reminderDate: LocalDate, today: LocalDate): LocalDate {
  return reminderDate < today ? reminderDate : today;
}
