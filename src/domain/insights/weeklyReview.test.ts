import { buildProfile, buildTargets, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import {
  buildDays,
  buildMeal,
  repeatDay,
  type DayValues,
} from '../../../test/support/insightsBuilders';
import { addLocalDays } from '../common/dates';

import type { DiarySource } from './daySummary';
import { buildPeriod } from './period';
import { buildWeeklyReview } from './weeklyReview';

const ON_TARGET_DAY = { kcal: 2100, proteinG: 130 };
const FOUR_DAY_FAST = buildSampleFast('daniel', {
  startDate: addLocalDays(YESTERDAY, -3),
  endDate: YESTERDAY,
});
const LOW_TARGET_HISTORY = [{ startDate: '2026-01-01', targets: buildTargets({ kcal: 900 }) }];

function reviewDays(
  days: DayValues[],
  source: Partial<DiarySource> = {},
  profile = buildProfile(),
) {
  const paddedDays = buildDays([...repeatDay(28 - days.length, {}), ...days], source);
  return buildWeeklyReview(paddedDays, buildPeriod('week', YESTERDAY), profile, TODAY);
}

test('has no review for a week without records', () => {
  expect(reviewDays([])).toBeUndefined();
});

test('reports the change of a figure from the previous week', () => {
  const { figures } = reviewDays([...repeatDay(7, { kcal: 2300 }), ...repeatDay(7, ON_TARGET_DAY)]);

  expect(figures).toContainEqual({ metric: 'kcal', value: 2100, change: -200 });
});

describe('strength', () => {
  test('is the habit that was kept on the most days', () => {
    const days = [...repeatDay(3, ON_TARGET_DAY), ...repeatDay(4, { trainingMinutes: 30 })];

    expect(reviewDays(days).strength).toEqual({ topic: 'training', dayCount: 4 });
  });

  test('is not the calories when a target of 900 kcal was met', () => {
    const review = reviewDays(repeatDay(7, { kcal: 900 }), { targetHistory: LOW_TARGET_HISTORY });

    expect(review.strength.topic).toBe('logging');
  });
});

describe('suggestion', () => {
  test.each([
    ['lowIntake', { kcal: 1600 }, 500],
    ['highIntake', { kcal: 2500 }, 400],
    ['sleep', { sleepMinutes: 360 }, 60],
    ['protein', { proteinG: 90 }, 40],
    ['water', { waterMl: 2000 }, 800],
  ])('is %s for days with %j', (topic, values, amount) => {
    expect(reviewDays(repeatDay(7, { ...ON_TARGET_DAY, ...values })).suggestion).toMatchObject({
      topic,
      amount,
    });
  });

  test('is none when protein is unknown', () => {
    expect(reviewDays(repeatDay(7, { kcal: 2100 })).suggestion.topic).toBe('none');
  });

  test('is logging when four days are unlogged', () => {
    expect(reviewDays([...repeatDay(3, ON_TARGET_DAY), ...repeatDay(4, {})]).suggestion).toEqual({
      topic: 'logging',
      dayCount: 4,
    });
  });

  test('is insufficientData when the first record is two days old', () => {
    expect(reviewDays(repeatDay(2, ON_TARGET_DAY)).suggestion.topic).toBe('insufficientData');
  });

  test('is lowIntake when three daily meals total under half of the target', () => {
    const foods = (['breakfast', 'lunch', 'dinner'] as const).map(slot =>
      buildMeal({ kcal: 300 }, { slot }),
    );

    expect(reviewDays(repeatDay(7, { foods })).suggestion.topic).toBe('lowIntake');
  });

  test.each([
    ['a low intake', { kcal: 1200, proteinG: 30 }],
    ['no entries', {}],
  ])('is none for %s on fasting days', (_condition, fastingDay) => {
    const days = [...repeatDay(3, ON_TARGET_DAY), ...repeatDay(4, fastingDay)];

    expect(reviewDays(days, { fasts: [FOUR_DAY_FAST] }).suggestion.topic).toBe('none');
  });

  test('is not highIntake for a minor', () => {
    const review = reviewDays(repeatDay(7, { kcal: 2600 }), {}, buildProfile({ birthYear: 2011 }));

    expect(review.suggestion.topic).toBe('none');
  });

  test.each([900, 1150])('is lowTarget for %d kcal a day with a target of 900 kcal', kcal => {
    const review = reviewDays(repeatDay(7, { kcal }), { targetHistory: LOW_TARGET_HISTORY });

    expect(review.suggestion.topic).toBe('lowTarget');
  });
});

describe('comparisons', () => {
  const TRAINING_DAY = { kcal: 2400, trainingMinutes: 40 };

  test('compares three training days with three other days', () => {
    const { training } = reviewDays([
      ...repeatDay(3, TRAINING_DAY),
      ...repeatDay(3, ON_TARGET_DAY),
    ]).comparisons;

    expect(training.differenceKcal).toBe(300);
  });

  test('has no comparison with two training days', () => {
    const { training } = reviewDays([
      ...repeatDay(2, TRAINING_DAY),
      ...repeatDay(5, ON_TARGET_DAY),
    ]).comparisons;

    expect(training).toBeUndefined();
  });

  test('assigns a day without a sleep entry to neither side', () => {
    const { shortSleep } = reviewDays([
      ...repeatDay(3, { kcal: 2300, sleepMinutes: 330 }),
      ...repeatDay(3, { kcal: 2100, sleepMinutes: 480 }),
      { kcal: 4000 },
    ]).comparisons;

    expect(shortSleep).toMatchObject({ groupDayCount: 3, otherDayCount: 3, differenceKcal: 200 });
  });
});
