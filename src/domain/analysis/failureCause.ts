import { z } from 'zod';

/** The reason that a photo entry has status `failed`. */
export const failureCauseSchema = z.enum([
  'timeout',
  'unavailable',
  'invalid_output',
  'no_food',
  'unreadable_photo',
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;
