import { TODAY } from '../../../dev/sampleData/builders';
import {
  buildDays,
  buildMeal,
  repeatDay,
  type DayValues,
} from '../../../test/support/insightsBuilders';

import { buildMicronutrientReport, getReferenceAmount, type ReferenceKey } from './micronutrients';

const LOW_IRON_DAY = { kcal: 2000, micros: { ironMg: 9 } };

function findIntake(key: ReferenceKey, days: DayValues[], endDate?: string) {
  const report = buildMicronutrientReport(
    buildDays(days, { endDate }),
    { sex: 'female', birthYear: 1992 },
    TODAY,
  );
  return report.intakes.find(intake => intake.key === key);
}

function buildPartlyKnownDays(knownKcal: number, ironMg: number) {
  const foods = [
    buildMeal({ kcal: knownKcal, micros: { ironMg } }),
    buildMeal({ kcal: 2000 - knownKcal }),
  ];
  return repeatDay(3, { foods });
}

test.each([
  ['ironMg', 'female', 50, 18],
  ['ironMg', 'female', 51, 8],
  ['ironMg', 'male', 16, 11],
  ['calciumMg', 'male', 70, 1000],
  ['calciumMg', 'male', 71, 1200],
  ['sodiumMg', 'female', 13, 1800],
] as const)('has the %s reference of a %s aged %i at %d', (key, sex, ageYears, expected) => {
  expect(getReferenceAmount(key, { sex, birthYear: 2027 - ageYears }, TODAY)).toBe(expected);
});

test('uses age 35 and the midpoint of both sexes when the profile has neither', () => {
  expect(getReferenceAmount('ironMg', {}, TODAY)).toBe(13);
});

test('rates half the reference intake as low when it is known for all calories', () => {
  expect(findIntake('ironMg', repeatDay(3, LOW_IRON_DAY))).toMatchObject({
    ratio: 0.5,
    status: 'low',
  });
});

test('does not rate a nutrient that is known for half of the calories', () => {
  expect(findIntake('ironMg', buildPartlyKnownDays(1000, 1))).toMatchObject({
    coverageRatio: 0.5,
    status: 'unrated',
  });
});

test('does not rate a nutrient as low when the unknown foods can explain the shortfall', () => {
  expect(findIntake('ironMg', buildPartlyKnownDays(1500, 12)).status).toBe('adequate');
});

test('does not rate a nutrient on two days', () => {
  expect(findIntake('ironMg', repeatDay(2, LOW_IRON_DAY)).status).toBe('unrated');
});

test('reports a nutrient that no food states as unknown', () => {
  expect(findIntake('zincMg', repeatDay(3, LOW_IRON_DAY)).amount).toBeUndefined();
});

test('excludes a partly logged day from the mean', () => {
  expect(findIntake('ironMg', [LOW_IRON_DAY, { kcal: 300, micros: { ironMg: 1 } }]).amount).toBe(9);
});

test('excludes today from the mean', () => {
  expect(
    findIntake('ironMg', [LOW_IRON_DAY, { kcal: 1900, micros: { ironMg: 1 } }], TODAY).amount,
  ).toBe(9);
});

test.each([
  [900, 'adequate'],
  [3000, 'overLimit'],
])('rates %i mg of sodium as %s', (sodiumMg, expected) => {
  expect(findIntake('sodiumMg', repeatDay(3, { kcal: 2000, sodiumMg })).status).toBe(expected);
});
