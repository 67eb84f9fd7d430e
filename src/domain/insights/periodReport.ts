import type { LocalDate } from '../common/dates';
import type { MacroKey } from '../nutrition/nutrients';
import type { Profile } from '../profile/profile';

import type { DaySummary, Metric } from './daySummary';
import { buildMetricSeries, type MetricSeries } from './metricSeries';
import { buildMicronutrientReport, type MicronutrientReport } from './micronutrients';
import { calculateNutrientTotal } from './nutrientTotal';
import { extendRange, filterByRange, type DateRange, type Period } from './period';
import { buildWeightSeries, TREND_RADIUS_DAYS, type WeightSeries } from './weightTrend';

export interface MacroSeries extends MetricSeries {
  /** The share of the period's calories for which the macro is known. */
  coverageRatio: number;
}

export interface PeriodReport {
  calories: MetricSeries;
  macros: Record<MacroKey, MacroSeries>;
  water: MetricSeries;
  training: MetricSeries;
  sleep: MetricSeries;
  weight: WeightSeries;
  micronutrients: MicronutrientReport;
}

/** Returns the range of the days that buildPeriodReport requires. */
export function getReportRange(period: Period, today: LocalDate): DateRange {
  return extendRange(period, TREND_RADIUS_DAYS, today);
}

export function buildPeriodReport(
  days: readonly DaySummary[],
  period: Period,
  profile: Profile,
  today: LocalDate,
): PeriodReport {
  const periodDays = filterByRange(days, period);
  const foods = periodDays.flatMap(day => day.foods);

  function buildSeries(metric: Metric): MetricSeries {
    return buildMetricSeries(periodDays, metric, period.kind, today);
  }

  function buildMacroSeries(key: MacroKey): MacroSeries {
    return { ...buildSeries(key), coverageRatio: calculateNutrientTotal(foods, key).coverageRatio };
  }

  return {
    calories: buildSeries('kcal'),
    macros: {
      proteinG: buildMacroSeries('proteinG'),
      carbsG: buildMacroSeries('carbsG'),
      fatG: buildMacroSeries('fatG'),
    },
    water: buildSeries('waterMl'),
    training: buildSeries('trainingMinutes'),
    sleep: buildSeries('sleepMinutes'),
    weight: buildWeightSeries(days, period),
    micronutrients: buildMicronutrientReport(periodDays, profile, today),
  };
}
