import type { LocalDate } from '../common/dates';

import type { DaySummary } from './daySummary';
import { filterByRange, type DateRange } from './period';
import { calculateMedian, fitLine } from './statistics';

/** Readings closer than this to a day determine its trend. */
export const TREND_RADIUS_DAYS = 14;
/** In days². Keeps the trend of a few close readings near their mean. */
const TREND_RIDGE_PENALTY = 25;
/** The tricube weight of a reading, by its distance in days. */
const TREND_WEIGHTS = Array.from(
  { length: TREND_RADIUS_DAYS },
  (_, distanceDays) => (1 - (distanceDays / TREND_RADIUS_DAYS) ** 3) ** 3,
);
const OUTLIER_RADIUS_DAYS = 15;
const OUTLIER_NEIGHBOUR_COUNT = 2;
const MIN_OUTLIER_SAMPLE_COUNT = 3;
/** A reading this far from the median of its neighbours is taken as a typing error. */
const OUTLIER_RATIO = 0.04;

export interface WeightReading {
  dayIndex: number;
  weightKg: number;
}

export interface WeightPoint {
  date: LocalDate;
  weightKg: number | undefined;
  /** Defined on each day with a reading that is not an outlier. */
  trendKg: number | undefined;
}

export interface WeightSeries {
  points: WeightPoint[];
  readingCount: number;
  /** The last reading when the range has only outliers; undefined without readings. */
  latestTrendKg: number | undefined;
  /** From the first trend value of the range to the last; undefined with fewer than two. */
  changeKg: number | undefined;
}

function isOutlier(reading: WeightReading, index: number, readings: WeightReading[]): boolean {
  const sample = readings
    .slice(Math.max(0, index - OUTLIER_NEIGHBOUR_COUNT), index + OUTLIER_NEIGHBOUR_COUNT + 1)
    .filter(other => Math.abs(other.dayIndex - reading.dayIndex) < OUTLIER_RADIUS_DAYS);
  const medianKg = calculateMedian(sample.map(other => other.weightKg)) ?? reading.weightKg;
  return (
    sample.length >= MIN_OUTLIER_SAMPLE_COUNT &&
    Math.abs(reading.weightKg - medianKg) > medianKg * OUTLIER_RATIO
  );
}

/** Returns the weights of the consecutive `days`, without outliers. */
export function listWeightReadings(days: readonly DaySummary[]): WeightReading[] {
  return days
    .flatMap(({ weightKg }, dayIndex) => (weightKg === undefined ? [] : { dayIndex, weightKg }))
    .filter((reading, index, readings) => !isOutlier(reading, index, readings));
}

/** Local linear regression with tricube weights (LOESS; Cleveland, 1979). */
function smoothReading(reading: WeightReading, index: number, readings: WeightReading[]): number {
  const points = readings
    .slice(Math.max(0, index - TREND_RADIUS_DAYS), index + TREND_RADIUS_DAYS)
    .map(other => {
      const x = other.dayIndex - reading.dayIndex;
      return { x, y: other.weightKg, weight: TREND_WEIGHTS[Math.abs(x)] ?? 0 };
    });
  return fitLine(points, TREND_RIDGE_PENALTY).intercept;
}

/** `days` are consecutive and extend TREND_RADIUS_DAYS beyond `range`, but not beyond today. */
export function buildWeightSeries(days: readonly DaySummary[], range: DateRange): WeightSeries {
  const trendByDayIndex = new Map(
    listWeightReadings(days).map((reading, index, readings) => [
      reading.dayIndex,
      smoothReading(reading, index, readings),
    ]),
  );
  const points = filterByRange(
    days.map(({ date, weightKg }, index) => ({
      date,
      weightKg,
      trendKg: trendByDayIndex.get(index),
    })),
    range,
  );
  const [firstTrendKg, ...laterTrendsKg] = points.flatMap(point => point.trendKg ?? []);
  const lastTrendKg = laterTrendsKg.pop();
  const weightsKg = points.flatMap(point => point.weightKg ?? []);
  return {
    points,
    readingCount: weightsKg.length,
    latestTrendKg: lastTrendKg ?? firstTrendKg ?? weightsKg[weightsKg.length - 1],
    changeKg:
      firstTrendKg === undefined || lastTrendKg === undefined
        ? undefined
        : lastTrendKg - firstTrendKg,
  };
}
