import { getDayPeriod, type DayPeriod } from '../common/dayPeriod';
import { clampNumber, sumBy } from '../common/math';
import { filterSavedEntries, sumSavedNutrients } from '../diary/diaryDay';
import { RECOMMENDED_SLEEP_MINUTES } from '../diary/records';
import type { Workout } from '../diary/records';
import { KCAL_PER_GRAM, MIN_SUGGESTED_KCAL } from '../targets/macroTargets';

import type { CoachingDay } from './coachingDay';
import type { CoachingFigures } from './coachingFigures';

const NIGHT_END_HOUR = 5;
/** From this hour the day's meals count as complete, even without a logged dinner. */
const DINNER_END_HOUR = 20;

/** Protein and water are expected to accumulate evenly between these hours. */
const INTAKE_HOURS = { start: 7, end: 21 };
const MIN_EXPECTED_RATIO = 0.2;
/** An amount is low below this share of what is expected by the current hour. */
const LOW_PACE_RATIO = 0.7;

const LOW_INTAKE_RATIO = 0.6;
const ON_TARGET_RATIO = { min: 0.95, max: 1.1 };
/** Protein is low when its share of its target trails that of calories by more than this. */
const MAX_PROTEIN_LAG_RATIO = 0.2;

/** One vigorous minute counts as two moderate minutes (WHO physical activity guidelines, 2020). */
const MODERATE_MINUTE_FACTORS: Record<Workout['intensity'], number> = {
  low: 0,
  medium: 1,
  high: 2,
};
const HARD_DAY_MODERATE_MINUTES = 60;

const SHORT_SLEEP_MINUTES = 360;

type EnergyStatus = 'unlogged' | 'low' | 'under' | 'met' | 'over';

/** The day's figures, classified against the thresholds above. */
export interface DayAssessment {
  period: DayPeriod | 'night';
  energy: EnergyStatus;
  isAfterDinner: boolean;
  wasOverTargetYesterday: boolean;
  isProteinBehindClock: boolean;
  isProteinBehindEnergy: boolean;
  isProteinMet: boolean;
  isWaterLow: boolean;
  isWaterMet: boolean;
  hasTrained: boolean;
  hasTrainedHard: boolean;
  wasHardDayYesterday: boolean;
  hasShortSleep: boolean;
  hasSleptWell: boolean;
}

/** An intake below MIN_SUGGESTED_KCAL is never over, whatever target the user typed. */
function isOverTarget(eatenKcal: number, targetKcal: number): boolean {
  return eatenKcal > Math.max(targetKcal * ON_TARGET_RATIO.max, MIN_SUGGESTED_KCAL);
}

function classifyEnergy(
  { eatenKcal, targetKcal }: CoachingFigures,
  isAfterDinner: boolean,
): EnergyStatus {
  if (isAfterDinner && eatenKcal < Math.max(targetKcal * LOW_INTAKE_RATIO, MIN_SUGGESTED_KCAL)) {
    return 'low';
  }
  if (isOverTarget(eatenKcal, targetKcal)) {
    return 'over';
  }
  return eatenKcal >= targetKcal * ON_TARGET_RATIO.min ? 'met' : 'under';
}

function isBehindClock(amount: number, target: number, hour: number): boolean {
  const elapsedRatio = (hour - INTAKE_HOURS.start) / (INTAKE_HOURS.end - INTAKE_HOURS.start);
  return amount < target * clampNumber(elapsedRatio, MIN_EXPECTED_RATIO, 1) * LOW_PACE_RATIO;
}

function isHardDay(workouts: readonly Workout[]): boolean {
  const moderateMinutes = sumBy(
    workouts,
    ({ minutes, intensity }) => minutes * MODERATE_MINUTE_FACTORS[intensity],
  );
  return moderateMinutes >= HARD_DAY_MODERATE_MINUTES;
}

export function assessDay(day: CoachingDay, figures: CoachingFigures): DayAssessment {
  const { hour, today, yesterday, targets } = day;
  const { eatenKcal, proteinG, waterMl, sleepMinutes } = figures;
  const entries = filterSavedEntries(today.foods);
  const period = hour < NIGHT_END_HOUR ? 'night' : getDayPeriod(hour);
  const hasDinner = entries.some(entry => entry.slot === 'dinner');
  const isAfterDinner = hour >= DINNER_END_HOUR || (period === 'evening' && hasDinner);
  // With an item of unknown protein the total is a lower bound, so no shortfall can be stated.
  const isProteinKnown = entries.every(entry =>
    entry.items.every(item => item.nutrients.proteinG !== undefined),
  );
  const minProteinRatio = eatenKcal / targets.kcal - MAX_PROTEIN_LAG_RATIO;
  const canReachProtein =
    figures.remainingProteinG * KCAL_PER_GRAM.proteinG <= figures.remainingKcal;
  return {
    period,
    energy: entries.length === 0 ? 'unlogged' : classifyEnergy(figures, isAfterDinner),
    isAfterDinner,
    wasOverTargetYesterday: isOverTarget(
      sumSavedNutrients(yesterday.foods).kcal,
      day.yesterdayTargetKcal,
    ),
    isProteinBehindClock: isProteinKnown && isBehindClock(proteinG, targets.proteinG, hour),
    isProteinBehindEnergy:
      isProteinKnown && canReachProtein && proteinG < targets.proteinG * minProteinRatio,
    isProteinMet: targets.proteinG > 0 && proteinG >= targets.proteinG,
    isWaterLow: isBehindClock(waterMl, targets.waterMl, hour) && hour < INTAKE_HOURS.end,
    isWaterMet: waterMl >= targets.waterMl,
    hasTrained: today.workouts.length > 0,
    hasTrainedHard: isHardDay(today.workouts),
    wasHardDayYesterday: isHardDay(yesterday.workouts),
    hasShortSleep: sleepMinutes > 0 && sleepMinutes < SHORT_SLEEP_MINUTES,
    hasSleptWell:
      sleepMinutes >= RECOMMENDED_SLEEP_MINUTES &&
      today.sleep.every(entry => entry.quality !== 'poor'),
  };
}
