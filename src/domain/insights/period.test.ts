import { TODAY } from '../../../dev/sampleData/builders';

import {
  buildCalendarMonth,
  buildPeriod,
  getNextPeriod,
  getPreviousPeriod,
  PERIOD_KINDS,
} from './period';

test.each([
  ['week', '2027-01-06'],
  ['month', '2026-12-14'],
  ['year', '2026-02-01'],
] as const)('starts the %s that ends on 2027-01-12 on %s', (kind, startDate) => {
  expect(buildPeriod(kind, TODAY).startDate).toBe(startDate);
});

test('ends the previous year on the day before the current one starts', () => {
  expect(getPreviousPeriod(buildPeriod('year', TODAY))).toMatchObject({
    startDate: '2025-02-01',
    endDate: '2026-01-31',
  });
});

test.each(PERIOD_KINDS)('returns to the current %s after previous and next', kind => {
  const period = buildPeriod(kind, TODAY);

  expect(getNextPeriod(getPreviousPeriod(period), TODAY)).toEqual(period);
});

test('includes 29 February in the year after one that ends on 28 February', () => {
  expect(getNextPeriod(buildPeriod('year', '2027-02-28'), '2029-02-10').endDate).toBe('2028-02-29');
});

test('includes all 31 days of a past calendar month', () => {
  expect(buildCalendarMonth('2026-12-15', TODAY)).toMatchObject({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});
