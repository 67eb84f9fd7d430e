import { format } from 'date-fns/format';
import fc from 'fast-check';

import { NOW, TODAY, TOMORROW } from '../../../dev/sampleData/builders';
import { setTimeZone } from '../../../test/support/timeZone';
import { INITIAL_STREAK } from '../streak/streak';

import { calculateReminderSchedule, MAX_SCHEDULED_COUNT } from './reminderSchedule';
import {
  DEFAULT_REMINDER_SETTINGS,
  normalizeWaterTimes,
  REMINDER_KINDS,
  toMinuteOfDay,
} from './reminderSettings';

function calculateSchedule(enabledKinds, { now = NOW, settings = {}, ...overrides } = {}) {
  return calculateReminderSchedule({
    settings: { ...DEFAULT_REMINDER_SETTINGS, enabledKinds, ...settings },
    nowMs: new Date(now).getTime(),
    loggedSlots: [],
    isWaterGoalReached: false,
    streak: INITIAL_STREAK,
    isFastingAt: () => false,
    ...overrides,
  });
}

function listLocalTimes(reminders, count?: number) {
  return reminders.slice(0, count).map(({ timestampMs }) => format(timestampMs, 'MM-dd HH:mm'));
}

function listUtcTimes(reminders, count: number) {
  return reminders.slice(0, count).map(({ timestampMs }) => new Date(timestampMs).toISOString());
}

test('returns no reminder when none is enabled', () => {
  expect(calculateSchedule([])).toEqual([]);
});

test('starts with the first time after now', () => {
  const schedule = calculateSchedule(['lunch', 'dinner']);

  expect(listLocalTimes(schedule, 3)).toEqual(['01-12 18:30', '01-13 12:30', '01-13 18:30']);
});

test('skips a logged slot today only', () => {
  const schedule = calculateSchedule(['dinner'], { loggedSlots: ['dinner'] });

  expect(schedule[0].date).toBe(TOMORROW);
});

test('skips water today only when the goal is reached', () => {
  const schedule = calculateSchedule(['water'], { isWaterGoalReached: true });

  expect(schedule[0].date).toBe(TOMORROW);
});

test('pauses meals, but not water or the verse, during fasting hours', () => {
  const schedule = calculateSchedule(['lunch', 'water', 'verse'], { isFastingAt: () => true });

  expect(new Set(schedule.map(({ kind }) => kind))).toEqual(new Set(['water', 'verse']));
});

test.each([
  [1, ['01-18 16:00', '01-25 16:00']],
  [2, ['01-12 16:00', '01-19 16:00', '01-26 16:00']],
  [7, ['01-17 16:00', '01-24 16:00', '01-31 16:00']],
])('schedules the plan reminder weekly on weekday %i', (planWeekday, expected) => {
  const schedule = calculateSchedule(['plan'], { settings: { planWeekday } });

  expect(listLocalTimes(schedule)).toEqual(expected);
});

test.each([
  [5, TODAY, []],
  [6, TODAY, ['01-13 09:00']],
  [7, TODAY, []],
  [29, TODAY, ['01-13 09:00']],
  [99, TODAY, ['01-13 09:00']],
  [6, '2027-01-09', []],
])(
  'with a streak of %i last opened on %s, schedules the milestone at %j',
  (current, lastOpenDate, expected) => {
    const streak = { ...INITIAL_STREAK, current, lastOpenDate };

    expect(listLocalTimes(calculateSchedule(['milestone'], { streak }))).toEqual(expected);
  },
);

test('keeps the plan reminders when daily reminders reach the limit', () => {
  const waterTimes = [8, 9, 10, 11, 14, 15, 16, 17].map(hour => toMinuteOfDay(hour));

  const schedule = calculateSchedule(REMINDER_KINDS, { settings: { waterTimes } });

  expect(schedule).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(schedule.filter(({ kind }) => kind === 'plan')).toHaveLength(3);
});

describe('in America/New_York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  function calculateWaterSchedule(now: string, hour: number) {
    return calculateSchedule(['water'], {
      now,
      settings: { waterTimes: [toMinuteOfDay(hour, 30)] },
    });
  }

  test('keeps the wall-clock time when DST starts', () => {
    expect(listUtcTimes(calculateWaterSchedule('2027-03-13T00:00', 8), 2)).toEqual([
      '2027-03-13T13:30:00.000Z',
      '2027-03-14T12:30:00.000Z',
    ]);
  });

  test('moves a time that DST skips forward by one hour', () => {
    expect(listLocalTimes(calculateWaterSchedule('2027-03-14T00:00', 2), 2)).toEqual([
      '03-14 03:30',
      '03-15 02:30',
    ]);
  });

  test('schedules a time that DST repeats once', () => {
    expect(listUtcTimes(calculateWaterSchedule('2027-11-07T00:00', 1), 2)).toEqual([
      '2027-11-07T05:30:00.000Z',
      '2027-11-08T06:30:00.000Z',
    ]);
  });
});

test('returns distinct future reminders in order and within the limit, for any settings and zone', () => {
  const inputs = fc.record({
    timeZone: fc.constantFrom('UTC', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'),
    now: fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true }),
    enabledKinds: fc.subarray([...REMINDER_KINDS]),
    waterTimes: fc.array(fc.nat(1439), { minLength: 1 }).map(normalizeWaterTimes),
  });
  fc.assert(
    fc.property(inputs, ({ timeZone, now, enabledKinds, waterTimes }) => {
      setTimeZone(timeZone);
      const schedule = calculateSchedule(enabledKinds, { now, settings: { waterTimes } });
      const timestamps = schedule.map(({ timestampMs }) => timestampMs);

      expect(schedule.length).toBeLessThanOrEqual(MAX_SCHEDULED_COUNT);
      expect(Math.min(...timestamps)).toBeGreaterThan(now.getTime());
      expect(timestamps).toEqual([...timestamps].sort((first, second) => first - second));
      expect(new Set(schedule.map(reminder => JSON.stringify(reminder))).size).toBe(
        schedule.length,
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
