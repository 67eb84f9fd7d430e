import { sumBy } from '../common/math';
import { sumSavedNutrients, sumWaterMl } from '../diary/diaryDay';

import type { CoachingDay } from './coachingDay';

/** The unit in which a message states each number. The keys are the strings' placeholders. */
export const FIGURE_UNITS = {
  eatenKcal: 'kcal',
  targetKcal: 'kcal',
  remainingKcal: 'kcal',
  excessKcal: 'kcal',
  proteinG: 'grams',
  targetProteinG: 'grams',
  remainingProteinG: 'grams',
  waterMl: 'ml',
  remainingWaterMl: 'ml',
  trainingMinutes: 'minutes',
  yesterdayTrainingMinutes: 'minutes',
  sleepMinutes: 'hoursAndMinutes',
  streakDayCount: 'count',
} as const;

export type FigureName = keyof typeof FIGURE_UNITS;
export type CoachingFigures = Record<FigureName, number>;

function sumMinutes(records: readonly { minutes: number }[]): number {
  return sumBy(records, record => record.minutes);
}

/** Returns non-negative integers. Totals are rounded first, so each difference adds up as shown. */
export function calculateFigures({
  today,
  yesterday,
  targets,
  streak,
}: CoachingDay): CoachingFigures {
  const nutrients = sumSavedNutrients(today.foods);
  const eatenKcal = Math.round(nutrients.kcal);
  const proteinG = Math.round(nutrients.proteinG ?? 0);
  const waterMl = sumWaterMl(today.water);
  return {
    eatenKcal,
    targetKcal: targets.kcal,
    remainingKcal: Math.max(targets.kcal - eatenKcal, 0),
    excessKcal: Math.max(eatenKcal - targets.kcal, 0),
    proteinG,
    targetProteinG: targets.proteinG,
    remainingProteinG: Math.max(targets.proteinG - proteinG, 0),
    waterMl,
    remainingWaterMl: Math.max(targets.waterMl - waterMl, 0),
    trainingMinutes: sumMinutes(today.workouts),
    yesterdayTrainingMinutes: sumMinutes(yesterday.workouts),
    sleepMinutes: sumMinutes(today.sleep),
    streakDayCount: streak.current,
  };
}
