import fc from 'fast-check';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';

import { getDateToLog, getDateToPlan, parseReminderPayload } from './reminderPayload';

test('parseReminderPayload returns undefined for arbitrary JSON', () => {
  fc.assert(
    fc.property(fc.jsonValue(), payload => {
      expect(parseReminderPayload(payload)).toBeUndefined();
    }),
    { seed: 7 },
  );
});

test.each([
  ['the next Monday for a Sunday reminder', '2027-01-17', '2027-01-17', '2027-01-18'],
  ['the same day for a Monday reminder', '2027-01-18', '2027-01-18', '2027-01-18'],
  [
    'today for a Sunday reminder that is opened on Wednesday',
    '2027-01-17',
    '2027-01-20',
    '2027-01-20',
  ],
])('getDateToPlan returns %s', (_title, reminderDate, today, expected) => {
  expect(getDateToPlan(reminderDate, today)).toBe(expected);
});

test('getDateToLog keeps the date of a reminder that is opened after midnight', () => {
  expect(getDateToLog(YESTERDAY, TODAY)).toBe(YESTERDAY);
});

test('getDateToLog returns today for a future reminderDate', () => {
  expect(getDateToLog(TOMORROW, TODAY)).toBe(TODAY);
});
