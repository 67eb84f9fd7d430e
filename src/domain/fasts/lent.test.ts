import { getUpcomingLent } from './lent';

test('Western Lent 2027 runs from 10 February to Holy Saturday', () => {
  expect(getUpcomingLent('lent', '2027-01-12')).toEqual({
    startDate: '2027-02-10',
    endDate: '2027-03-27',
  });
});

test('Orthodox Lent 2027 runs from 15 March to Holy Saturday', () => {
  expect(getUpcomingLent('orthodox_lent', '2027-01-12')).toEqual({
    startDate: '2027-03-15',
    endDate: '2027-05-01',
  });
});

test('starts today when Lent has already begun', () => {
  expect(getUpcomingLent('lent', '2027-03-01').startDate).toBe('2027-03-01');
});

test('returns the Lent of the next year from Easter Day on', () => {
  expect(getUpcomingLent('lent', '2027-03-28').startDate).toBe('2028-03-01');
});
