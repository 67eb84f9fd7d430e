import { z } from 'zod';

import { countDaysBetween, localDateSchema, type LocalDate } from '../common/dates';

export const MILESTONES = [7, 30, 100] as const;
export type Milestone = (typeof MILESTONES)[number];

export const streakSchema = z.object({
  current: z.int().positive(),
  best: z.int().positive(),
  /** Null until the app has been in the foreground once. */
  lastOpenDate: localDateSchema.nullable(),
  /** The milestones that have been celebrated in the current run. */
  celebrated: z.array(z.int()),
});
export type Streak = z.infer<typeof streakSchema>;

export const INITIAL_STREAK: Streak = { current: 1, best: 1, lastOpenDate: null, celebrated: [] };

/** Returns the streak after the app is opened on `today`; `streak` itself when nothing changes. */
export function updateStreak(streak: Streak, today: LocalDate): Streak {
  if (streak.lastOpenDate === null) {
    return { ...streak, lastOpenDate: today };
  }
  const elapsedDayCount = countDaysBetween(streak.lastOpenDate, today);
  if (elapsedDayCount === 0) {
    return streak;
  }
  if (elapsedDayCount < 0) {
    // A clock that was wrongly set ahead has reset current to 1. Keeping its date would freeze the streak.
    return streak.current === 1 ? { ...streak, lastOpenDate: today } : streak;
  }
  const isConsecutive = elapsedDayCount === 1;
  const current = isConsecutive ? streak.current + 1 : 1;
  return {
    current,
    best: Math.max(streak.best, current),
    lastOpenDate: today,
    celebrated: isConsecutive ? streak.celebrated : [],
  };
}

/** Returns the milestone that equals `current`, unless this run has already celebrated it. */
export function findPendingMilestone({ current, celebrated }: Streak): Milestone | undefined {
  return MILESTONES.find(milestone => milestone === current && !celebrated.includes(milestone));
}

export function isMilestone(dayCount: number): dayCount is Milestone {
  return MILESTONES.some(milestone => milestone === dayCount);
}

export function findNextMilestone(dayCount: number): Milestone | undefined {
  return MILESTONES.find(milestone => milestone > dayCount);
}
