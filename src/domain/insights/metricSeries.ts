import { groupBy } from '../common/arrays';
import { getMonthKey, type LocalDate } from '../common/dates';
import { sumBy } from '../common/math';
import { RECOMMENDED_SLEEP_MINUTES } from '../diary/records';

import type { DaySummary, Metric } from './daySummary';
import type { PeriodKind } from './period';

export interface MetricValue {
  /** The mean of the logged days, or their total for training. Undefined is a gap. */
  value: number | undefined;
  /** The mean target of the same days, or of all days for a gap. Training has none. */
  target: number | undefined;
  loggedDayCount: number;
  /** True when `value` is the running total of today, the only logged day. */
  isUnfinished: boolean;
}

/** One day, or in a year the month that starts on `date`. */
export interface ChartPoint extends MetricValue {
  date: LocalDate;
}

export interface MetricSeries {
  metric: Metric;
  overall: MetricValue;
  points: ChartPoint[];
}

export function getMetricTarget(
  day: DaySummary,
  metric: Exclude<Metric, 'trainingMinutes'>,
): number {
  return metric === 'sleepMinutes' ? RECOMMENDED_SLEEP_MINUTES : day.targets[metric];
}

function aggregateDays(days: readonly DaySummary[], metric: Metric, today: LocalDate): MetricValue {
  const loggedDays = days.filter(day => day[metric] !== undefined);
  // Last night is over, and a workout of today can only add to a total.
  const includesToday = metric === 'sleepMinutes' || metric === 'trainingMinutes';
  const finishedDays = includesToday ? loggedDays : loggedDays.filter(day => day.date < today);
  const isUnfinished = finishedDays.length === 0 && loggedDays.length > 0;
  const countedDays = isUnfinished ? loggedDays : finishedDays;
  const loggedDayCount = countedDays.length;
  const total = loggedDayCount === 0 ? undefined : sumBy(countedDays, day => day[metric] ?? 0);
  if (metric === 'trainingMinutes') {
    return { value: total, target: undefined, loggedDayCount, isUnfinished };
  }
  const targetDays = loggedDayCount === 0 ? days : countedDays;
  return {
    value: total === undefined ? undefined : total / loggedDayCount,
    target: sumBy(targetDays, day => getMetricTarget(day, metric)) / targetDays.length,
    loggedDayCount,
    isUnfinished,
  };
}

/** Groups `items` by the date of their chart point. */
export function groupByChartDate<Item extends { date: LocalDate }>(
  items: readonly Item[],
  kind: PeriodKind,
): Map<LocalDate, Item[]> {
  return groupBy(items, ({ date }) => (kind === 'year' ? `${getMonthKey(date)}-01` : date));
}

export function buildMetricSeries(
  days: readonly DaySummary[],
  metric: Metric,
  kind: PeriodKind,
  today: LocalDate,
): MetricSeries {
  return {
    metric,
    overall: aggregateDays(days, metric, today),
    points: Array.from(groupByChartDate(days, kind), ([date, pointDays]) => ({
      date,
      ...aggregateDays(pointDays, metric, today),
    })),
  };
}
