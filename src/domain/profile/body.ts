import { parseLocalDate, type LocalDate } from '../common/dates';

import type { Profile } from './profile';

const DEFAULT_AGE_YEARS = 35;
const ADULT_AGE_YEARS = 18;
const UNDERWEIGHT_BMI = 18.5;
const CM_PER_METRE = 100;

export type BodyMeasurements = Pick<Profile, 'weightKg' | 'heightCm' | 'birthYear' | 'sex'>;

/** Returns the age reached during the year of `today`, or DEFAULT_AGE_YEARS without `birthYear`. */
export function calculateAgeYears(birthYear: number | undefined, today: LocalDate): number {
  return birthYear === undefined
    ? DEFAULT_AGE_YEARS
    : parseLocalDate(today).getFullYear() - birthYear;
}

/** The birthday is not stored, so a user who turns 18 during this year can still be 17. */
function isMinor({ birthYear }: BodyMeasurements, today: LocalDate): boolean {
  return calculateAgeYears(birthYear, today) <= ADULT_AGE_YEARS;
}

function isUnderweight({ weightKg, heightCm }: BodyMeasurements): boolean {
  return weightKg / (heightCm / CM_PER_METRE) ** 2 < UNDERWEIGHT_BMI;
}

/** Returns whether the app may suggest a calorie deficit or a timed fast. */
export function canRestrictEnergy(body: BodyMeasurements, today: LocalDate): boolean {
  return !isMinor(body, today) && !isUnderweight(body);
}
