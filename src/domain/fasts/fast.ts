import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { countDaysBetween, localDateSchema, timestampSchema } from '../common/dates';
import { foodCategorySchema } from '../food/foodCategory';

export const FAST_KINDS = [
  'daniel',
  'lent',
  'orthodox_lent',
  'meatless_fridays',
  'timed',
  'non_food',
] as const;
export type FastKind = (typeof FAST_KINDS)[number];

export const MAX_FASTING_HOURS = 24;
const MAX_SPAN_DAYS = 366;

const fastingHoursSchema = z.object({
  /** Minutes after local midnight. */
  startMinute: z.int().min(0).lt(minutesInDay),
  durationHours: z.int().positive().max(MAX_FASTING_HOURS),
});
export type FastingHours = z.infer<typeof fastingHoursSchema>;

export const fastSchema = z
  .object({
    id: z.string(),
    kind: z.enum(FAST_KINDS),
    startDate: localDateSchema,
    /** The last planned day, inclusive. */
    endDate: localDateSchema,
    skipsSundays: z.boolean(),
    /** The food categories that are excluded on each day of the fast. */
    exclusions: z.array(foodCategorySchema),
    /** The daily period without food; present for kind `timed` only. */
    hours: fastingHoursSchema.optional(),
    /** What the user abstains from; present for kind `non_food` only. */
    abstinence: z.string().optional(),
    intention: z.string().optional(),
    /** Set when the user ends the fast before its planned end. */
    endedAt: timestampSchema.optional(),
    /** True once the user has closed the completed state, which removes the fast from Home. */
    isDismissed: z.boolean(),
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && countDaysBetween(startDate, endDate) < MAX_SPAN_DAYS,
    `endDate must be 0 to ${MAX_SPAN_DAYS - 1} days after startDate`,
  );
export type Fast = z.infer<typeof fastSchema>;
