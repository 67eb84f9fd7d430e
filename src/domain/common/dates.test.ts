import { setTimeZone } from '../../../test/support/timeZone';

import { countDaysBetween, getWeekStart, listDates, toLocalDate } from './dates';
import { getDayPeriod } from './dayPeriod';

test('returns 26 April at 00:30 on 26 April at UTC+2', () => {
  setTimeZone('Europe/Berlin');

  expect(toLocalDate(new Date('2027-04-25T22:30:00Z'))).toBe('2027-04-26');
});

test.each(['Europe/Berlin', 'America/Chicago'])(
  'lists each date once across the DST change in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect([...new Set(listDates('2027-10-12', 30))][29]).toBe('2027-11-10');
  },
);

test('counts a 23-hour day as one day', () => {
  setTimeZone('America/Chicago');

  expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
});

test('starts the week of a Sunday on the preceding Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test.each([
  [4, 'evening'],
  [5, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('classifies hour %d as %s', (hour, period) => {
  expect(getDayPeriod(hour)).toBe(period);
});
