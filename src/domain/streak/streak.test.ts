import fc from 'fast-check';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { addLocalDays, listDates } from '../common/dates';

import {
  findPendingMilestone,
  INITIAL_STREAK,
  streakSchema,
  updateStreak,
  type Streak,
} from './streak';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

function buildStreak(overrides: Partial<Streak>): Streak {
  return { ...INITIAL_STREAK, best: overrides.current ?? 1, ...overrides };
}

describe('updateStreak', () => {
  test('starts at 1 when the app has never been opened', () => {
    expect(updateStreak(INITIAL_STREAK, TODAY)).toMatchObject({ current: 1, lastOpenDate: TODAY });
  });

  test('changes nothing when lastOpenDate is today', () => {
    const streak = buildStreak({ current: 4, lastOpenDate: TODAY });

    expect(updateStreak(streak, TODAY)).toBe(streak);
  });

  test('adds 1 to current and best when lastOpenDate is yesterday', () => {
    const streak = buildStreak({ current: 4, lastOpenDate: YESTERDAY });

    expect(updateStreak(streak, TODAY)).toMatchObject({ current: 5, best: 5 });
  });

  test('resets everything except best when one day is missed', () => {
    const streak = buildStreak({ current: 12, lastOpenDate: YESTERDAY, celebrated: [7] });

    expect(updateStreak(streak, TOMORROW)).toEqual({
      current: 1,
      best: 12,
      lastOpenDate: TOMORROW,
      celebrated: [],
    });
  });

  test('changes nothing when today is before lastOpenDate', () => {
    const streak = buildStreak({ current: 4, lastOpenDate: TOMORROW });

    expect(updateStreak(streak, TODAY)).toBe(streak);
  });

  test('moves lastOpenDate back to today when current is 1', () => {
    const streak = buildStreak({ current: 1, lastOpenDate: '2030-01-01' });

    expect(updateStreak(streak, TODAY).lastOpenDate).toBe(TODAY);
  });

  test('never raises the streak on a backward clock change in any sequence of changes', () => {
    const dayOffsets = fc.array(
      fc.oneof(
        fc.integer({ min: -3, max: 3 }),
        fc.constant(1),
        fc.integer({ min: -400, max: 400 }),
      ),
      { maxLength: 40, size: 'max' },
    );
    fc.assert(
      fc.property(dayOffsets, offsets => {
        let date = TODAY;
        let streak = updateStreak(INITIAL_STREAK, date);
        for (const offset of offsets) {
          const maxCurrent = offset > 0 ? streak.current + 1 : streak.current;
          date = addLocalDays(date, offset);
          streak = streakSchema.parse(updateStreak(streak, date));
          expect(streak.current).toBeLessThanOrEqual(maxCurrent);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findPendingMilestone', () => {
  test('returns a milestone on days 7, 30 and 100 only', () => {
    let streak = INITIAL_STREAK;

    const milestones = listDates(TODAY, 120).flatMap(date => {
      streak = updateStreak(streak, date);
      return findPendingMilestone(streak) ?? [];
    });

    expect(milestones).toEqual([7, 30, 100]);
  });

  test('returns undefined when this run has celebrated the milestone', () => {
    expect(findPendingMilestone(buildStreak({ current: 7, celebrated: [7] }))).toBeUndefined();
  });

  test('returns day 7 again in a new run', () => {
    const endedRun = buildStreak({ current: 9, lastOpenDate: '2027-01-01', celebrated: [7] });

    expect(findPendingMilestone(listDates(TODAY, 7).reduce(updateStreak, endedRun))).toBe(7);
  });
});
