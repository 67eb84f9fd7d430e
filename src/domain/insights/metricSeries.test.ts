import { buildProfile, buildTargets, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import {
  buildDays,
  buildMeal,
  repeatDay,
  type DayValues,
} from '../../../test/support/insightsBuilders';
import { setTimeZone } from '../../../test/support/timeZone';

import type { Metric } from './daySummary';
import { buildMetricSeries } from './metricSeries';
import { buildPeriod } from './period';
import { buildPeriodReport } from './periodReport';

/** The last of `days` is today. */
function buildSeries(metric: Metric, days: DayValues[]) {
  return buildMetricSeries(buildDays(days, { endDate: TODAY }), metric, 'week', TODAY);
}

test.each(['Europe/Berlin', 'America/Chicago'])(
  'has 30 chart points for the 30 days ending 2027-11-10 in %s',
  timeZone => {
    setTimeZone(timeZone);
    const endDate = '2027-11-10';
    const days = buildDays(repeatDay(44, { kcal: 2000 }), { endDate });

    const report = buildPeriodReport(days, buildPeriod('month', endDate), buildProfile(), endDate);

    const expectedDates = Array.from({ length: 30 }, (_, index) =>
      new Date(Date.UTC(2027, 9, 12 + index)).toISOString().slice(0, 10),
    );
    expect(report.calories.points.map(point => point.date)).toEqual(expectedDates);
  },
);

test('has a gap for an unlogged day', () => {
  const { points } = buildSeries('kcal', [{ kcal: 2000 }, {}, { kcal: 1800 }]);

  expect(points.map(point => point.value)).toEqual([2000, undefined, 1800]);
});

test('excludes unlogged days from the average', () => {
  const { overall } = buildSeries('kcal', [{ kcal: 2000 }, {}, { kcal: 1800 }, {}]);

  expect(overall).toMatchObject({ value: 1900, loggedDayCount: 2 });
});

test.each(['kcal', 'waterMl'] as const)('excludes today from the average of %s', metric => {
  expect(buildSeries(metric, [{ [metric]: 2000 }, { [metric]: 300 }]).overall.value).toBe(2000);
});

test('reports the running total as unfinished when only today is logged', () => {
  expect(buildSeries('kcal', [{}, { kcal: 300 }]).overall).toMatchObject({
    value: 300,
    isUnfinished: true,
  });
});

test('includes last night in the average of sleep', () => {
  expect(
    buildSeries('sleepMinutes', [{ sleepMinutes: 400 }, { sleepMinutes: 500 }]).overall.value,
  ).toBe(450);
});

test('sums the training minutes of the period, including today', () => {
  const days = [{ trainingMinutes: 30 }, {}, { trainingMinutes: 45 }];

  expect(buildSeries('trainingMinutes', days).overall.value).toBe(75);
});

test('has a gap for a day with only an unreviewed photo', () => {
  const entry = { ...buildMeal({ kcal: 600 }), status: 'analysed' as const };

  expect(buildSeries('kcal', [{ foods: [entry] }]).overall.value).toBeUndefined();
});

test('has a gap for a macro that is unknown for most of the calories of a day', () => {
  const foods = [buildMeal({ kcal: 400, proteinG: 20 }), buildMeal({ kcal: 1600 })];

  const { points } = buildSeries('proteinG', [{ foods }, { kcal: 2000, proteinG: 0 }]);

  expect(points.map(point => point.value)).toEqual([undefined, 0]);
});

test('measures the coverage of a macro by item, not by entry', () => {
  const items = [buildMeal({ kcal: 500, fatG: 20 }), buildMeal({ kcal: 1500 })].flatMap(
    entry => entry.items,
  );
  const days = buildDays([{ foods: [buildMeal({}, { items })] }]);

  const report = buildPeriodReport(days, buildPeriod('week', TODAY), buildProfile(), TODAY);

  expect(report.macros.fatG.coverageRatio).toBe(0.25);
});

test('gives each day the target that it had', () => {
  const targetHistory = [
    { startDate: '2026-01-01', targets: buildTargets({ kcal: 2400 }) },
    { startDate: YESTERDAY, targets: buildTargets({ kcal: 1900 }) },
  ];
  const days = buildDays(repeatDay(2, { kcal: 2000 }), { targetHistory });

  const { points } = buildMetricSeries(days, 'kcal', 'week', TODAY);

  expect(points.map(point => point.target)).toEqual([2400, 1900]);
});

test('averages the logged days of each month in a year', () => {
  const days = buildDays([{ kcal: 1800 }, { kcal: 2000 }, {}, { kcal: 2400 }], {
    endDate: '2027-01-02',
  });

  expect(buildMetricSeries(days, 'kcal', 'year', TODAY).points).toMatchObject([
    { date: '2026-12-01', value: 1900 },
    { date: '2027-01-01', value: 2400 },
  ]);
});
