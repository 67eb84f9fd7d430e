import type { LocalDate } from '../common/dates';
import { clampNumber, roundToStep } from '../common/math';
import { calculateAgeYears, canRestrictEnergy, type BodyMeasurements } from '../profile/body';
import type { ActivityLevel, Goal, Profile } from '../profile/profile';

import {
  KCAL_PER_GRAM,
  KCAL_TARGET_RANGE,
  MIN_SUGGESTED_KCAL,
  type MacroTargets,
} from './macroTargets';
import { calculateWaterGoalMl } from './waterGoal';

const SEX_CONSTANT_KCAL = { male: 5, female: -161, unspecified: -78 };
const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};
const PROTEIN_G_PER_KG: Record<Goal, number> = {
  maintain: 1.2,
  performance: 1.6,
  lose_fat: 1.8,
  gain_muscle: 1.8,
};
const DEFICIT_FACTOR = 0.85;
const SURPLUS_FACTOR = 1.1;
const MAX_PROTEIN_ENERGY_RATIO = 0.35;
const FAT_ENERGY_RATIO = 0.3;
const ROUNDING_STEP_KCAL = 10;

export type TargetInput = BodyMeasurements & Pick<Profile, 'activity' | 'goals'>;
export type EnergyTargets = Pick<MacroTargets, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

/** Resting energy expenditure (Mifflin-St Jeor, 1990) multiplied by the activity factor. */
export function estimateMaintenanceKcal(input: TargetInput, today: LocalDate): number {
  const restingKcal =
    10 * input.weightKg +
    6.25 * input.heightCm -
    5 * calculateAgeYears(input.birthYear, today) +
    SEX_CONSTANT_KCAL[input.sex ?? 'unspecified'];
  return restingKcal * ACTIVITY_FACTORS[input.activity];
}

/** Returns the ratio of the calorie target to maintenance calories for the goals in `input`. */
function getGoalEnergyFactor(input: TargetInput, today: LocalDate): number {
  const isLosingFat = input.goals.includes('lose_fat');
  const isGainingMuscle = input.goals.includes('gain_muscle');
  if (isLosingFat && !isGainingMuscle) {
    return canRestrictEnergy(input, today) ? DEFICIT_FACTOR : 1;
  }
  return isGainingMuscle && !isLosingFat ? SURPLUS_FACTOR : 1;
}

/** Derives the calorie and macro targets for the goals in `input` from `maintenanceKcal`. */
export function calculateEnergyTargets(
  input: TargetInput,
  maintenanceKcal: number,
  today: LocalDate,
): EnergyTargets {
  const kcal = clampNumber(
    roundToStep(maintenanceKcal * getGoalEnergyFactor(input, today), ROUNDING_STEP_KCAL),
    MIN_SUGGESTED_KCAL,
    KCAL_TARGET_RANGE.max,
  );
  const proteinGPerKg = Math.max(
    PROTEIN_G_PER_KG.maintain,
    ...input.goals.map(goal => PROTEIN_G_PER_KG[goal]),
  );
  const proteinG = Math.min(
    Math.round(input.weightKg * proteinGPerKg),
    Math.floor((kcal * MAX_PROTEIN_ENERGY_RATIO) / KCAL_PER_GRAM.proteinG),
  );
  const fatG = Math.round((kcal * FAT_ENERGY_RATIO) / KCAL_PER_GRAM.fatG);
  const remainingKcal = kcal - proteinG * KCAL_PER_GRAM.proteinG - fatG * KCAL_PER_GRAM.fatG;
  return { kcal, proteinG, carbsG: Math.round(remainingKcal / KCAL_PER_GRAM.carbsG), fatG };
}

export function suggestTargets(input: TargetInput, today: LocalDate): MacroTargets {
  return {
    ...calculateEnergyTargets(input, estimateMaintenanceKcal(input, today), today),
    waterMl: calculateWaterGoalMl(input),
    waterOverride: false,
  };
}
