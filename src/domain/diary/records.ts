import { z } from 'zod';

import { localDateSchema } from '../common/dates';

export const WORKOUT_INTENSITIES = ['low', 'medium', 'high'] as const;
export const SLEEP_QUALITIES = ['poor', 'fair', 'good'] as const;

/** The American Academy of Sleep Medicine's minimum for adults. */
export const RECOMMENDED_SLEEP_MINUTES = 420;

const recordSchema = z.object({ id: z.string(), date: localDateSchema });

export const waterEntrySchema = recordSchema.extend({
  ml: z.int().positive(),
  source: z.enum(['quick', 'scan', 'custom']),
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;

export const workoutSchema = recordSchema.extend({
  type: z.string(),
  minutes: z.int().positive(),
  intensity: z.enum(WORKOUT_INTENSITIES),
  notes: z.string().optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** The night that ended on the morning of `date`. */
export const sleepEntrySchema = recordSchema.extend({
  minutes: z.int().positive(),
  quality: z.enum(SLEEP_QUALITIES),
});
export type SleepEntry = z.infer<typeof sleepEntrySchema>;

export const weightEntrySchema = recordSchema.extend({ weightKg: z.number().positive() });
export type WeightEntry = z.infer<typeof weightEntrySchema>;
