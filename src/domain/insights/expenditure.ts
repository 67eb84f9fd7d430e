import { DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { roundToStep, sumBy } from '../common/math';
import { canRestrictEnergy } from '../profile/body';
import {
  calculateEnergyTargets,
  estimateMaintenanceKcal,
  type EnergyTargets,
  type TargetInput,
} from '../targets/suggestedTargets';

import { filterCompleteDays, type LoggedDay } from './completeDays';
import type { DaySummary } from './daySummary';
import { buildTrailingRange, type DateRange } from './period';
import { fitLine } from './statistics';
import { listWeightReadings, type WeightReading } from './weightTrend';

export const EXPENDITURE_DAY_COUNT = 28;
export const MIN_DATA_COUNTS = { completeDays: 14, weightReadings: 4, weightSpanDays: 14 };
export type DataCounts = typeof MIN_DATA_COUNTS;

/** The energy equivalent of a change in body weight (Wishnofsky, 1958). */
const KCAL_PER_KG = 7700;
/** A slow shift in water weight leaves no residual, so a reading's noise has this lower bound. */
const MIN_WEIGHT_DEVIATION_KG = 0.5;
/** The assumed standard deviation of true expenditure around the formula, as a share of it. */
const FORMULA_DEVIATION_RATIO = 0.15;
/** An energy balance outside these multiples of the formula indicates an error in the log. */
const PLAUSIBLE_FORMULA_RATIO = { min: 0.5, max: 2 };
const Z_SCORE_90_PERCENT = 1.645;
const ROUNDING_STEP_KCAL = 10;
const MIN_TARGET_CHANGE_KCAL = 50;

interface Estimate {
  mean: number;
  variance: number;
}

export interface ExpenditureEstimate {
  status: 'ready';
  counts: DataCounts;
  kcal: number;
  /** Half the width of the 90% interval around `kcal`. */
  marginKcal: number;
  intakeKcal: number;
  weeklyChangeKg: number;
  formulaKcal: number;
  partialDayCount: number;
}

export type ExpenditureResult =
  | ExpenditureEstimate
  | { status: 'insufficientData'; counts: DataCounts; partialDayCount: number }
  | { status: 'implausible' };

/** Returns the finished days of the estimate and today, whose weight reflects yesterday's intake. */
export function getExpenditureRange(today: LocalDate): DateRange {
  return buildTrailingRange(today, EXPENDITURE_DAY_COUNT + 1);
}

function estimateIntakeKcal(days: readonly LoggedDay[]): Estimate {
  const mean = sumBy(days, day => day.kcal) / days.length;
  const sampleVariance = sumBy(days, day => (day.kcal - mean) ** 2) / (days.length - 1);
  return { mean, variance: sampleVariance / days.length };
}

function estimateDailyChangeKg(readings: readonly WeightReading[]): Estimate {
  const points = readings.map(({ dayIndex, weightKg }) => ({
    x: dayIndex,
    y: weightKg,
    weight: 1,
  }));
  const { slope, intercept, xSumOfSquares } = fitLine(points);
  const residualSumOfSquares = sumBy(points, ({ x, y }) => (y - intercept - slope * x) ** 2);
  const noiseVariance = Math.max(
    residualSumOfSquares / (points.length - 2),
    MIN_WEIGHT_DEVIATION_KG ** 2,
  );
  return { mean: slope, variance: noiseVariance / xSumOfSquares };
}

/** Inverse-variance weighting of two independent estimates. */
function combineEstimates(first: Estimate, second: Estimate): Estimate {
  const variance = 1 / (1 / first.variance + 1 / second.variance);
  return {
    mean: variance * (first.mean / first.variance + second.mean / second.variance),
    variance,
  };
}

function countData(days: readonly LoggedDay[], readings: readonly WeightReading[]): DataCounts {
  const dayIndexes = readings.map(reading => reading.dayIndex);
  return {
    completeDays: days.length,
    weightReadings: readings.length,
    weightSpanDays:
      readings.length === 0 ? 0 : Math.max(...dayIndexes) - Math.min(...dayIndexes) + 1,
  };
}

function hasSufficientData(counts: DataCounts): boolean {
  return (
    counts.completeDays >= MIN_DATA_COUNTS.completeDays &&
    counts.weightReadings >= MIN_DATA_COUNTS.weightReadings &&
    counts.weightSpanDays >= MIN_DATA_COUNTS.weightSpanDays
  );
}

/**
 * Estimates daily expenditure as intake minus the energy of the weight change, combined with the
 * formula. `days` cover getExpenditureRange(today).
 */
export function estimateExpenditure(
  days: readonly DaySummary[],
  profile: TargetInput,
  today: LocalDate,
): ExpenditureResult {
  const loggedDays = days.filter(day => day.date < today && day.kcal !== undefined);
  const completeDays = filterCompleteDays(loggedDays);
  const partialDayCount = loggedDays.length - completeDays.length;
  const readings = listWeightReadings(days);
  const counts = countData(completeDays, readings);
  if (!hasSufficientData(counts)) {
    return { status: 'insufficientData', counts, partialDayCount };
  }

  const intake = estimateIntakeKcal(completeDays);
  const dailyChange = estimateDailyChangeKg(readings);
  const balance = {
    mean: intake.mean - dailyChange.mean * KCAL_PER_KG,
    variance: intake.variance + dailyChange.variance * KCAL_PER_KG ** 2,
  };
  const formulaKcal = estimateMaintenanceKcal(profile, today);
  const formulaRatio = balance.mean / formulaKcal;
  if (formulaRatio < PLAUSIBLE_FORMULA_RATIO.min || formulaRatio > PLAUSIBLE_FORMULA_RATIO.max) {
    return { status: 'implausible' };
  }

  const formula = { mean: formulaKcal, variance: (formulaKcal * FORMULA_DEVIATION_RATIO) ** 2 };
  const { mean, variance } = combineEstimates(balance, formula);
  return {
    status: 'ready',
    counts,
    kcal: roundToStep(mean, ROUNDING_STEP_KCAL),
    marginKcal: roundToStep(Z_SCORE_90_PERCENT * Math.sqrt(variance), ROUNDING_STEP_KCAL),
    intakeKcal: intake.mean,
    weeklyChangeKg: dailyChange.mean * DAYS_PER_WEEK,
    formulaKcal: roundToStep(formulaKcal, ROUNDING_STEP_KCAL),
    partialDayCount,
  };
}

/** Returns undefined when the result is within MIN_TARGET_CHANGE_KCAL of `currentTargetKcal`. */
export function proposeTargets(
  expenditureKcal: number,
  currentTargetKcal: number,
  profile: TargetInput,
  today: LocalDate,
): EnergyTargets | undefined {
  // Under-reported intake lowers the estimate, which would amount to a deficit.
  const maintenanceKcal = canRestrictEnergy(profile, today)
    ? expenditureKcal
    : Math.max(expenditureKcal, estimateMaintenanceKcal(profile, today));
  const targets = calculateEnergyTargets(profile, maintenanceKcal, today);
  return Math.abs(targets.kcal - currentTargetKcal) < MIN_TARGET_CHANGE_KCAL ? undefined : targets;
}
