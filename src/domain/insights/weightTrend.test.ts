import { YESTERDAY } from '../../../dev/sampleData/builders';
import { buildDays } from '../../../test/support/insightsBuilders';

import { buildPeriod } from './period';
import { buildWeightSeries } from './weightTrend';

function buildWeekSeries(weightsKg: (number | undefined)[]) {
  const days = buildDays(weightsKg.map(weightKg => ({ weightKg })));
  return buildWeightSeries(days, buildPeriod('week', YESTERDAY));
}

test('has no trend without a reading', () => {
  expect(buildWeekSeries([undefined]).latestTrendKg).toBeUndefined();
});

test('equals a single reading and reports no change', () => {
  expect(buildWeekSeries([70])).toMatchObject({ latestTrendKg: 70, changeKg: undefined });
});

test('stays within 0.2 kg of the mean of readings that alternate by 2 kg', () => {
  const weightsKg = Array.from({ length: 21 }, (_, index) => (index % 2 === 0 ? 69 : 71));

  expect(Math.abs(buildWeekSeries(weightsKg).latestTrendKg - 70)).toBeLessThan(0.2);
});

test('follows a loss of 0.1 kg a day with a lag under 0.15 kg', () => {
  const weightsKg = Array.from({ length: 21 }, (_, index) => 80 - index / 10);

  expect(Math.abs(buildWeekSeries(weightsKg).latestTrendKg - 78)).toBeLessThan(0.15);
});

test('excludes a mistyped reading from the trend', () => {
  expect(buildWeekSeries([70, 70, 70, 170, 70]).latestTrendKg).toBeCloseTo(70);
});

test('has a gap for a day without a reading', () => {
  const { points } = buildWeekSeries([70, undefined, 71]);

  expect(points.map(point => point.weightKg)).toEqual([70, undefined, 71]);
});
