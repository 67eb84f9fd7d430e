import { buildProfile, buildTargets, TODAY } from '../../dev/sampleData/builders';
import { roundToDecimals } from '../../src/domain/common/math';
import { createRandomGenerator } from '../../src/domain/common/random';
import { estimateExpenditure } from '../../src/domain/insights/expenditure';
import { calculateMedian } from '../../src/domain/insights/statistics';
import { estimateMaintenanceKcal } from '../../src/domain/targets/suggestedTargets';

import { buildDays } from './insightsBuilders';

const DAY_COUNT = 28;
const WEIGHT_DEVIATION_KG = 0.5;
/** An unlogged day has neither food nor weight. */
const UNLOGGED_PROBABILITY = 0.15;
const EXPENDITURE_DEVIATION_RATIO = 0.12;
const DAILY_EXPENDITURE_DEVIATION_RATIO = 0.05;
const DAILY_INTAKE_DEVIATION_RATIO = 0.15;

function simulateUser(seed: number) {
  const getRandom = createRandomGenerator(seed);
  const sampleUniform = (min: number, max: number) => min + getRandom() * (max - min);
  // The Box-Muller transform.
  const sampleNormal = (mean: number, deviation: number) =>
    mean +
    deviation * Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());

  const profile = buildProfile({
    sex: getRandom() < 0.5 ? 'female' : 'male',
    birthYear: Math.round(sampleUniform(1960, 2005)),
    weightKg: sampleUniform(55, 105),
    heightCm: sampleUniform(155, 190),
    activity: (['sedentary', 'light', 'moderate', 'active'] as const)[seed % 4],
  });
  const formulaKcal = estimateMaintenanceKcal(profile, TODAY);
  const trueKcal = formulaKcal * sampleNormal(1, EXPENDITURE_DEVIATION_RATIO);
  const meanIntakeKcal = formulaKcal * sampleUniform(0.8, 1.15);
  // The estimator assumes 7,700 kcal a kilogram for every user.
  const kcalPerKg = sampleUniform(6500, 8500);

  let weightKg = profile.weightKg;
  const dayValues = Array.from({ length: DAY_COUNT }, () => {
    const readingKg = roundToDecimals(sampleNormal(weightKg, WEIGHT_DEVIATION_KG), 1);
    const kcal = meanIntakeKcal * sampleNormal(1, DAILY_INTAKE_DEVIATION_RATIO);
    weightKg += (kcal - trueKcal * sampleNormal(1, DAILY_EXPENDITURE_DEVIATION_RATIO)) / kcalPerKg;
    return getRandom() < UNLOGGED_PROBABILITY ? {} : { kcal, weightKg: readingKg };
  });
  const targets = buildTargets({ kcal: Math.round(formulaKcal) });
  const days = buildDays(dayValues, { targetHistory: [{ startDate: TODAY, targets }] });
  const result = estimateExpenditure(days, profile, TODAY);
  return {
    errorKcal: result.status === 'ready' ? Math.abs(result.kcal - trueKcal) : Infinity,
    marginKcal: result.status === 'ready' ? result.marginKcal : 0,
    formulaErrorKcal: Math.abs(formulaKcal - trueKcal),
  };
}

/** Simulates `userCount` users with consecutive seeds. A missing estimate is an infinite error. */
export function runExpenditureSimulation(firstSeed: number, userCount: number) {
  const users = Array.from({ length: userCount }, (_, index) => simulateUser(firstSeed + index));
  return {
    medianErrorKcal: calculateMedian(users.map(user => user.errorKcal)),
    medianFormulaErrorKcal: calculateMedian(users.map(user => user.formulaErrorKcal)),
    medianMarginKcal: calculateMedian(users.map(user => user.marginKcal)),
    coverageRatio: users.filter(user => user.errorKcal <= user.marginKcal).length / userCount,
  };
}
