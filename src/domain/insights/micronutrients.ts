import { AGE_GROUP_MIN_YEARS, REFERENCE_INTAKES } from '../../data/referenceIntakes';
import type { LocalDate } from '../common/dates';
import { calculateAgeYears } from '../profile/body';
import { SEXES, type Profile } from '../profile/profile';

import { filterCompleteDays } from './completeDays';
import type { DaySummary } from './daySummary';
import { calculateNutrientTotal, MIN_COVERAGE_RATIO } from './nutrientTotal';
import { calculateMean } from './statistics';

/** No nutrient is rated on fewer fully logged days. */
export const MIN_RATED_DAY_COUNT = 3;
const LOW_INTAKE_RATIO = 0.75;

export type ReferenceKey = keyof typeof REFERENCE_INTAKES;
export const INTAKE_STATUSES = ['low', 'overLimit', 'adequate', 'unrated'] as const;
export type IntakeStatus = (typeof INTAKE_STATUSES)[number];

type Demographics = Pick<Profile, 'birthYear' | 'sex'>;

export interface NutrientIntake {
  key: ReferenceKey;
  /** The daily mean of the known amounts; undefined when no food states the nutrient. */
  amount: number | undefined;
  referenceAmount: number;
  /** amount / referenceAmount. */
  ratio: number | undefined;
  coverageRatio: number;
  status: IntakeStatus;
}

export interface MicronutrientReport {
  /** The number of fully logged days behind the means. */
  dayCount: number;
  /** Lowest ratio first; unknown amounts last. */
  intakes: NutrientIntake[];
}

export function isUpperLimit(key: ReferenceKey): boolean {
  return key === 'sodiumMg';
}

/** Without `sex`, returns the midpoint of the female and the male amount. */
export function getReferenceAmount(
  key: ReferenceKey,
  { birthYear, sex }: Demographics,
  today: LocalDate,
): number {
  const ageYears = calculateAgeYears(birthYear, today);
  const groupIndex = AGE_GROUP_MIN_YEARS.slice(1).filter(minYears => ageYears >= minYears).length;
  const sexes = sex ? [sex] : SEXES;
  const amount = calculateMean(sexes.map(column => REFERENCE_INTAKES[key][column][groupIndex]));
  if (amount === undefined) {
    throw new RangeError(`REFERENCE_INTAKES.${key} has no amount at index ${groupIndex}`);
  }
  return amount;
}

function rateIntake(key: ReferenceKey, ratio: number, coverageRatio: number): IntakeStatus {
  if (isUpperLimit(key) && ratio > 1) {
    return 'overLimit';
  }
  if (coverageRatio < MIN_COVERAGE_RATIO) {
    return 'unrated';
  }
  // Assumes that the foods with an unknown amount have the same amount per kcal as the others.
  const extrapolatedRatio = ratio / coverageRatio;
  if (isUpperLimit(key)) {
    return extrapolatedRatio > 1 ? 'unrated' : 'adequate';
  }
  return extrapolatedRatio < LOW_INTAKE_RATIO ? 'low' : 'adequate';
}

/** Today, partly logged days and extended fasts are left out: they would make every nutrient low. */
export function buildMicronutrientReport(
  days: readonly DaySummary[],
  demographics: Demographics,
  today: LocalDate,
): MicronutrientReport {
  const completeDays = filterCompleteDays(
    days.filter(day => day.date < today && day.fastingLevel !== 'extended'),
  );
  const dayCount = completeDays.length;
  const foods = completeDays.flatMap(day => day.foods);
  const intakes = (Object.keys(REFERENCE_INTAKES) as ReferenceKey[]).map((key): NutrientIntake => {
    const { amount: totalAmount, coverageRatio } = calculateNutrientTotal(foods, key);
    const referenceAmount = getReferenceAmount(key, demographics, today);
    const amount = totalAmount === undefined ? undefined : totalAmount / dayCount;
    const ratio = amount === undefined ? undefined : amount / referenceAmount;
    const isRated = ratio !== undefined && dayCount >= MIN_RATED_DAY_COUNT;
    const status = isRated ? rateIntake(key, ratio, coverageRatio) : 'unrated';
    return { key, amount, referenceAmount, ratio, coverageRatio, status };
  });
  intakes.sort(
    (first, second) => (first.ratio ?? Number.MAX_VALUE) - (second.ratio ?? Number.MAX_VALUE),
  );
  return { dayCount, intakes };
}
