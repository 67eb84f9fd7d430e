import { roundToStep } from '../common/math';
import { RECOMMENDED_SLEEP_MINUTES } from '../diary/records';

import type { LoggedDay } from './completeDays';
import type { DaySummary, Metric } from './daySummary';
import { calculateMean } from './statistics';

export const COMPARISON_DAY_COUNT = 28;
export const MIN_GROUP_DAY_COUNT = 3;
export const COMPARISON_KINDS = ['training', 'shortSleep'] as const;
export type ComparisonKind = (typeof COMPARISON_KINDS)[number];

const COMPARED_METRICS: readonly Metric[] = ['kcal', 'proteinG', 'waterMl'];
const MIN_DIFFERENCE_KCAL = 50;
const ROUNDING_STEP_KCAL = 10;

export interface MetricComparison {
  metric: Metric;
  groupMean: number;
  otherMean: number;
}

/** The group is the training days, or the days after a short night. */
export interface DayComparison {
  groupDayCount: number;
  otherDayCount: number;
  /** Group minus other days; 0 when they differ by less than MIN_DIFFERENCE_KCAL. */
  differenceKcal: number;
  metrics: MetricComparison[];
}

/** Returns undefined for a day that belongs to neither side: an unlogged night can have any length. */
function isInGroup(day: DaySummary, kind: ComparisonKind): boolean | undefined {
  if (kind === 'training') {
    return day.trainingMinutes !== undefined;
  }
  return day.sleepMinutes === undefined ? undefined : day.sleepMinutes < RECOMMENDED_SLEEP_MINUTES;
}

function calculateGroupMean(days: readonly LoggedDay[], metric: Metric): number | undefined {
  const values = days.flatMap(day => day[metric] ?? []);
  return values.length < MIN_GROUP_DAY_COUNT ? undefined : calculateMean(values);
}

/** Returns undefined when either side has fewer than MIN_GROUP_DAY_COUNT of the `days`. */
export function compareDays(
  days: readonly LoggedDay[],
  kind: ComparisonKind,
): DayComparison | undefined {
  const groupDays = days.filter(day => isInGroup(day, kind) === true);
  const otherDays = days.filter(day => isInGroup(day, kind) === false);
  const metrics = COMPARED_METRICS.flatMap(metric => {
    const groupMean = calculateGroupMean(groupDays, metric);
    const otherMean = calculateGroupMean(otherDays, metric);
    return groupMean === undefined || otherMean === undefined
      ? []
      : { metric, groupMean, otherMean };
  });
  const calories = metrics.find(({ metric }) => metric === 'kcal');
  if (!calories) {
    return undefined;
  }
  const differenceKcal = roundToStep(calories.groupMean - calories.otherMean, ROUNDING_STEP_KCAL);
  return {
    groupDayCount: groupDays.length,
    otherDayCount: otherDays.length,
    differenceKcal: Math.abs(differenceKcal) < MIN_DIFFERENCE_KCAL ? 0 : differenceKcal,
    metrics,
  };
}
