import { sumBy } from '../common/math';
import { MIN_SUGGESTED_KCAL } from '../targets/macroTargets';

import type { LoggedDay } from './completeDays';
import type { DaySummary, Metric } from './daySummary';
import { getMetricTarget } from './metricSeries';

/** No finding rests on fewer days. */
const MIN_FINDING_DAY_COUNT = 3;
/** A value within this share of its target counts as on target. */
const TARGET_TOLERANCE_RATIO = 0.1;
/** The least mean deviation from the target, as a share of it, that becomes a suggestion. */
const MIN_DEVIATION_RATIOS = { kcal: 0.12, proteinG: 0.15, waterMl: 0.15, sleepMinutes: 0.05 };

/** In order of priority. `sign` is -1 for a shortfall and 1 for an excess. */
const DEVIATION_RULES = [
  { topic: 'lowIntake', metric: 'kcal', sign: -1 },
  { topic: 'sleep', metric: 'sleepMinutes', sign: -1 },
  { topic: 'highIntake', metric: 'kcal', sign: 1 },
  { topic: 'protein', metric: 'proteinG', sign: -1 },
  { topic: 'water', metric: 'waterMl', sign: -1 },
] as const;
type DeviationRule = (typeof DEVIATION_RULES)[number];

export interface Strength {
  topic: 'calories' | 'protein' | 'training' | 'sleep' | 'water' | 'logging';
  dayCount: number;
}

export type Suggestion =
  /** `amount` is the mean daily distance from the target, in the unit of `metric`. */
  | { topic: DeviationRule['topic']; metric: Metric; amount: number }
  /** A day's calorie target was under `amount`. */
  | { topic: 'lowTarget'; metric: 'kcal'; amount: number }
  /** `dayCount` days are unlogged or partly logged. */
  | { topic: 'logging'; dayCount: number }
  | { topic: 'insufficientData' | 'none' };

interface WeekDays {
  /** The days of the week, without those before the user's first record. */
  all: readonly DaySummary[];
  /** The fully logged days without a fast. Food is assessed on these alone. */
  assessed: readonly LoggedDay[];
}

export function hasRecords(day: DaySummary): boolean {
  const values = [day.kcal, day.waterMl, day.trainingMinutes, day.sleepMinutes, day.weightKg];
  return values.some(value => value !== undefined);
}

/** An intake under MIN_SUGGESTED_KCAL is never praised, whatever the target. */
function isOnCalorieTarget({ kcal, targets }: LoggedDay): boolean {
  return (
    kcal >= MIN_SUGGESTED_KCAL &&
    Math.abs(kcal - targets.kcal) <= targets.kcal * TARGET_TOLERANCE_RATIO
  );
}

function countDaysAtTarget(days: readonly DaySummary[], metric: DeviationRule['metric']): number {
  return days.filter(day => (day[metric] ?? -Infinity) >= getMetricTarget(day, metric)).length;
}

function findDeviation(week: WeekDays, rule: DeviationRule): Suggestion | undefined {
  const { topic, metric, sign } = rule;
  const isFoodMetric = metric === 'kcal' || metric === 'proteinG';
  const days = (isFoodMetric ? week.assessed : week.all).filter(day => day[metric] !== undefined);
  const targetTotal = sumBy(days, day => getMetricTarget(day, metric));
  const deviation = sign * (sumBy(days, day => day[metric] ?? 0) - targetTotal);
  return days.length >= MIN_FINDING_DAY_COUNT &&
    deviation > targetTotal * MIN_DEVIATION_RATIOS[metric]
    ? { topic, metric, amount: deviation / days.length }
    : undefined;
}

/** A target under MIN_SUGGESTED_KCAL takes precedence. Eating less requires `canRestrictEnergy`. */
export function findSuggestion(week: WeekDays, canRestrictEnergy: boolean): Suggestion {
  if (week.assessed.some(day => day.targets.kcal < MIN_SUGGESTED_KCAL)) {
    return { topic: 'lowTarget', metric: 'kcal', amount: MIN_SUGGESTED_KCAL };
  }
  const [deviation] = DEVIATION_RULES.filter(
    rule => rule.topic !== 'highIntake' || canRestrictEnergy,
  ).flatMap(rule => findDeviation(week, rule) ?? []);
  if (deviation) {
    return deviation;
  }
  const nonFastingDayCount = week.all.filter(day => day.fastingLevel === undefined).length;
  const dayCount = nonFastingDayCount - week.assessed.length;
  if (dayCount >= MIN_FINDING_DAY_COUNT) {
    return { topic: 'logging', dayCount };
  }
  return { topic: week.assessed.length < MIN_FINDING_DAY_COUNT ? 'insufficientData' : 'none' };
}

/**
 * Returns the habit that was kept on the most days, other than the subject of `suggestion`, or
 * undefined for a week without records.
 */
export function findStrength(week: WeekDays, suggestion: Suggestion): Strength | undefined {
  const recordedDayCount = week.all.filter(hasRecords).length;
  if (recordedDayCount === 0) {
    return undefined;
  }
  const isAboutCalories = 'metric' in suggestion && suggestion.metric === 'kcal';
  const excludedTopic = isAboutCalories ? 'calories' : suggestion.topic;
  const candidates: Strength[] = [
    { topic: 'calories', dayCount: week.assessed.filter(isOnCalorieTarget).length },
    { topic: 'protein', dayCount: countDaysAtTarget(week.assessed, 'proteinG') },
    { topic: 'training', dayCount: week.all.filter(day => day.trainingMinutes).length },
    { topic: 'sleep', dayCount: countDaysAtTarget(week.all, 'sleepMinutes') },
    { topic: 'water', dayCount: countDaysAtTarget(week.all, 'waterMl') },
  ];
  const [best] = candidates
    .filter(({ topic, dayCount }) => topic !== excludedTopic && dayCount >= MIN_FINDING_DAY_COUNT)
    .sort((first, second) => second.dayCount - first.dayCount);
  return best ?? { topic: 'logging', dayCount: recordedDayCount };
}
