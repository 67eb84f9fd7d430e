import fc from 'fast-check';

import { buildProfile, TODAY } from '../../../dev/sampleData/builders';
import { runExpenditureSimulation } from '../../../test/support/expenditureSimulation';
import { buildDays, repeatDay, type DayValues } from '../../../test/support/insightsBuilders';
import { suggestTargets } from '../targets/suggestedTargets';

import { estimateExpenditure, proposeTargets, type ExpenditureEstimate } from './expenditure';

const STABLE_DAY = { kcal: 2000, weightKg: 70 };

function estimateDays(days: DayValues[], today: DayValues = {}) {
  const summaries = buildDays([...days, today], { endDate: TODAY });
  return estimateExpenditure(summaries, buildProfile(), TODAY) as ExpenditureEstimate;
}

describe('on 200 simulated users', () => {
  const result = runExpenditureSimulation(1, 200);

  test('has a median error of at most 100 kcal', () => {
    expect(result.medianErrorKcal).toBeLessThanOrEqual(100);
  });

  test('has a median error over 150 kcal for the formula alone', () => {
    expect(result.medianFormulaErrorKcal).toBeGreaterThan(150);
  });

  test('contains the true expenditure in at least 85% of the 90% intervals', () => {
    expect(result.coverageRatio).toBeGreaterThanOrEqual(0.85);
  });
});

describe('estimateExpenditure', () => {
  test('is within 50 kcal of the intake when the weight is stable', () => {
    expect(estimateDays(repeatDay(28, STABLE_DAY)).kcal).toBeCloseTo(2000, -2);
  });

  test('adds 550 kcal to the intake for a loss of 0.5 kg a week', () => {
    const days = Array.from({ length: 28 }, (_, index) => ({
      kcal: 2000,
      weightKg: 72 - index / 14,
    }));

    expect(estimateDays(days).kcal).toBeCloseTo(2550, -2);
  });

  test('has a wider margin with weekly than with daily weights', () => {
    const weeklyDays = Array.from({ length: 28 }, (_, index) =>
      index % 7 === 0 ? STABLE_DAY : { kcal: 2000 },
    );

    expect(estimateDays(weeklyDays).marginKcal).toBeGreaterThan(
      2 * estimateDays(repeatDay(28, STABLE_DAY)).marginKcal,
    );
  });

  test('excludes partly logged days from the intake', () => {
    const days = [...repeatDay(24, STABLE_DAY), ...repeatDay(4, { kcal: 400 })];

    expect(estimateDays(days)).toMatchObject({ intakeKcal: 2000, partialDayCount: 4 });
  });

  test('excludes today from the intake', () => {
    expect(estimateDays(repeatDay(28, STABLE_DAY), { kcal: 1300 }).intakeKcal).toBe(2000);
  });

  test('ignores a mistyped weight', () => {
    expect(estimateDays(repeatDay(28, STABLE_DAY), { weightKg: 77 }).weeklyChangeKg).toBeCloseTo(0);
  });

  test.each([
    [
      '13 fully logged days',
      [{ weightKg: 70 }, ...repeatDay(13, STABLE_DAY)],
      { completeDays: 13 },
    ],
    ['no weight', repeatDay(28, { kcal: 2000 }), { weightReadings: 0 }],
    [
      'weights on five adjacent days',
      [...repeatDay(23, { kcal: 2000 }), ...repeatDay(5, STABLE_DAY)],
      { weightSpanDays: 5 },
    ],
  ])('reports insufficient data with %s', (_condition, days, counts) => {
    expect(estimateDays(days)).toMatchObject({ status: 'insufficientData', counts });
  });

  test('reports an implausible log for a gain of 2 kg a week on 2,000 kcal', () => {
    const days = Array.from({ length: 28 }, (_, index) => ({
      kcal: 2000,
      weightKg: 70 + (2 * index) / 7,
    }));

    expect(estimateDays(days).status).toBe('implausible');
  });

  test('returns a finite, positive estimate or none for arbitrary records', () => {
    const dayArbitrary = fc.record({
      kcal: fc.option(fc.integer({ min: 0, max: 6000 }), { nil: undefined }),
      weightKg: fc.option(fc.integer({ min: 66, max: 74 }), { nil: undefined }),
    });

    fc.assert(
      fc.property(fc.array(dayArbitrary, { minLength: 28, maxLength: 28 }), days => {
        const { status, kcal, marginKcal } = estimateDays(days);
        return status !== 'ready' || (marginKcal > 0 && kcal > marginKcal && Number.isFinite(kcal));
      }),
      { seed: 1 },
    );
  });
});

describe('proposeTargets', () => {
  test('proposes 15% under the expenditure for lose_fat', () => {
    expect(proposeTargets(2600, 2000, buildProfile({ goals: ['lose_fat'] }), TODAY).kcal).toBe(
      2210,
    );
  });

  test('never proposes under 1,200 kcal', () => {
    expect(proposeTargets(1250, 2000, buildProfile({ goals: ['lose_fat'] }), TODAY).kcal).toBe(
      1200,
    );
  });

  test.each([
    ['a minor', { birthYear: 2011 }],
    ['an underweight user', { weightKg: 50 }],
  ])('never proposes less than the formula to %s', (_condition, overrides) => {
    const profile = buildProfile({ goals: ['lose_fat'], ...overrides });

    expect(proposeTargets(1600, 1500, profile, TODAY).kcal).toBe(
      suggestTargets(profile, TODAY).kcal,
    );
  });

  test('proposes nothing when the current target is within 50 kcal', () => {
    expect(proposeTargets(2130, 2100, buildProfile(), TODAY)).toBeUndefined();
  });
});
