import fc from 'fast-check';

import { buildSampleFast } from '../../../dev/sampleData/fasts';

import { FAST_KINDS, fastSchema, type Fast } from './fast';
import { calculateFastProgress, isShownOnHome } from './fastProgress';
import { listPlannedDates } from './fastSchedule';
import { buildFast, getDefaultSettings, getFastSettings } from './fastSettings';

const daniel = buildSampleFast('daniel');
const lent = buildSampleFast('lent');
const overnight = buildSampleFast('timed', {
  endDate: '2027-01-13',
  hours: { startMinute: 20 * 60, durationHours: 16 },
});

function calculateProgressAt(fast: Fast, localTime: string) {
  return calculateFastProgress(fast, Date.parse(localTime));
}

test('Western Lent has 40 days without its Sundays', () => {
  expect(listPlannedDates(lent)).toHaveLength(40);
});

test.each([
  ['2027-01-12T09:00', '2027-01-15'],
  ['2027-01-15T09:00', '2027-01-15'],
])('meatless Fridays created at %s start on %s', (createdAt, expected) => {
  expect(buildSampleFast('meatless_fridays', { createdAt }).startDate).toBe(expected);
});

test('limits a timed fast of more than 16 hours to one day', () => {
  const settings = {
    ...getFastSettings(overnight),
    dayCount: 3,
    hours: { startMinute: 0, durationHours: 24 },
  };

  expect(listPlannedDates(buildFast('id', 'timed', settings))).toHaveLength(1);
});

test.each([
  ['2027-01-11T23:59', { phase: 'scheduled', dayNumber: 0 }],
  ['2027-01-12T00:00', { phase: 'fastDay', dayNumber: 1 }],
  ['2027-02-01T23:59', { phase: 'fastDay', dayNumber: 21 }],
  ['2027-02-02T00:00', { phase: 'completed', dayNumber: 21 }],
])('a Daniel Fast from 12 January at %s has progress %j', (localTime, expected) => {
  expect(calculateProgressAt(daniel, localTime)).toMatchObject(expected);
});

test.each([
  ['2027-01-12T19:59', { phase: 'scheduled' }],
  ['2027-01-13T04:00', { phase: 'fastingHours', remainingMinutes: 480, ratio: 0.5 }],
  ['2027-01-13T12:00', { phase: 'paused', nextDate: '2027-01-13' }],
  ['2027-01-14T11:59', { phase: 'fastingHours', remainingMinutes: 1 }],
  ['2027-01-14T12:00', { phase: 'completed' }],
])('a two-night timed fast at %s has progress %j', (localTime, expected) => {
  expect(calculateProgressAt(overnight, localTime)).toMatchObject(expected);
});

test('Lent pauses on a Sunday until Monday', () => {
  expect(calculateProgressAt(lent, '2027-02-14T12:00')).toMatchObject({
    phase: 'paused',
    dayNumber: 4,
    nextDate: '2027-02-15',
  });
});

test('an ended fast counts the days up to its end', () => {
  const ended = { ...daniel, endedAt: new Date('2027-01-14T10:00').toISOString() };

  expect(calculateProgressAt(ended, '2027-01-20T10:00')).toMatchObject({
    phase: 'completed',
    dayNumber: 3,
  });
});

test.each([
  ['2027-01-12T12:00', false],
  ['2027-02-05T12:00', true],
  ['2027-03-29T12:00', true],
  ['2027-04-10T12:00', false],
])('at %s, isShownOnHome for Lent is %s', (localTime, expected) => {
  expect(isShownOnHome(lent, Date.parse(localTime))).toBe(expected);
});

test('rejects a stored fast that spans more than a year', () => {
  expect(fastSchema.safeParse({ ...daniel, endDate: '9999-01-01' }).success).toBe(false);
});

describe('a default fast of any kind, created at any time', () => {
  const creations = fc
    .record({
      kind: fc.constantFrom(...FAST_KINDS),
      now: fc.date({ min: new Date(2020, 0), max: new Date(2080, 0), noInvalidDate: true }),
    })
    .map(({ kind, now }) => ({ now, fast: buildFast('id', kind, getDefaultSettings(kind, now)) }));
  const parameters = { seed: 20270112, numRuns: 300 };

  test('satisfies the schema', () => {
    fc.assert(
      fc.property(creations, ({ fast }) => {
        expect(fastSchema.parse(fast)).toEqual(fast);
      }),
      parameters,
    );
  });

  test('is not completed', () => {
    fc.assert(
      fc.property(creations, ({ fast, now }) => {
        expect(calculateFastProgress(fast, now.getTime()).phase).not.toBe('completed');
      }),
      parameters,
    );
  });

  test('is unchanged when its settings are saved again', () => {
    fc.assert(
      fc.property(creations, ({ fast }) => {
        expect(buildFast(fast.id, fast.kind, getFastSettings(fast))).toEqual(fast);
      }),
      parameters,
    );
  });
});
