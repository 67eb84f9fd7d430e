import type { z } from 'zod';

import type { IllustrationName } from '../../data/illustrationNames';
import { workoutSchema } from '../diary/records';

export const MAX_WORKOUT_TYPE_LENGTH = 60;
export const MAX_WORKOUT_NOTES_LENGTH = 1000;
export const WORKOUT_RANGE_MINUTES = { min: 1, max: 1440 };
export const COMMON_WORKOUT_TYPES = [
  'running',
  'walking',
  'strength',
  'cycling',
  'swimming',
  'football',
  'basketball',
  'stretching',
] as const;

const MAX_RECENT_WORKOUT_COUNT = 6;
const MAX_SUGGESTION_COUNT = 8;

/** The first matching pattern selects the illustration. */
const ILLUSTRATION_PATTERNS: readonly [RegExp, IllustrationName][] = [
  [/\b(run|jog|sprint|treadmill|parkrun|marathon)/i, 'running-shoe'],
  [/\bhik/i, 'hiking-boot'],
  [/\bwalk/i, 'person-walking'],
  [/\b(strength|weight|lift|gym|crossfit)/i, 'person-lifting-weights'],
  [/\b(cycl|bik|bicycle|spin)/i, 'bicycle'],
  [/\bswim/i, 'person-swimming'],
  [/\b(football|soccer|futsal)/i, 'soccer-ball'],
  [/\b(basketball|netball)/i, 'basketball'],
  [/\b(tennis|padel|pickleball|squash|badminton)/i, 'tennis'],
  [/\b(stretch|yoga|pilates|mobility|danc)/i, 'person-cartwheeling'],
];

export const recentWorkoutSchema = workoutSchema.pick({
  type: true,
  minutes: true,
  intensity: true,
});
export type RecentWorkout = z.infer<typeof recentWorkoutSchema>;

/** A recent type carries its last duration and intensity; a common type has neither. */
export type WorkoutSuggestion = RecentWorkout | Pick<RecentWorkout, 'type'>;

export function isSameWorkoutType(firstType: string, secondType: string): boolean {
  return firstType.trim().toLowerCase() === secondType.trim().toLowerCase();
}

/** Returns `recentWorkouts` with `workout` first and with one element for each type. */
export function addRecentWorkout(
  recentWorkouts: readonly RecentWorkout[],
  { type, minutes, intensity }: RecentWorkout,
): RecentWorkout[] {
  const otherWorkouts = recentWorkouts.filter(recent => !isSameWorkoutType(recent.type, type));
  return [{ type, minutes, intensity }, ...otherWorkouts].slice(0, MAX_RECENT_WORKOUT_COUNT);
}

/** Lists `recentWorkouts`, then those of `commonTypes` that are not among them. */
export function listWorkoutSuggestions(
  recentWorkouts: readonly RecentWorkout[],
  commonTypes: readonly string[],
): WorkoutSuggestion[] {
  const unusedTypes = commonTypes.filter(
    type => !recentWorkouts.some(recent => isSameWorkoutType(recent.type, type)),
  );
  return [...recentWorkouts, ...unusedTypes.map(type => ({ type }))].slice(0, MAX_SUGGESTION_COUNT);
}

export function getWorkoutIllustration(type: string): IllustrationName {
  return ILLUSTRATION_PATTERNS.find(([pattern]) => pattern.test(type))?.[1] ?? 'flexed-biceps';
}
