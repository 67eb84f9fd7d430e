import fc from 'fast-check';

import {
  buildEntry,
  buildItem,
  buildSleepEntry,
  buildTargets,
  buildWaterEntry,
  buildWorkout,
  TODAY,
} from '../../../dev/sampleData/builders';
import { COACH_PASSAGE_IDS } from '../../data/scripture/coachPassages';
import { removeDuplicates } from '../common/arrays';
import { listDates } from '../common/dates';
import { EMPTY_DIARY_DAY, sumSavedNutrients, type DiaryDay } from '../diary/diaryDay';
import { MEAL_SLOTS } from '../diary/mealSlot';
import { WORKOUT_INTENSITIES } from '../diary/records';

import { deriveCoaching } from './coaching';
import type { CoachingDay } from './coachingDay';

type DayOverrides = Partial<Omit<CoachingDay, 'today' | 'yesterday'>> & {
  today?: Partial<DiaryDay>;
  yesterday?: Partial<DiaryDay>;
};

const DATES = listDates(TODAY, 40);

function buildDay({ today, yesterday, ...overrides }: DayOverrides): CoachingDay {
  return {
    date: TODAY,
    hour: 13,
    today: { ...EMPTY_DIARY_DAY, water: [buildWaterEntry({ ml: 2000 })], ...today },
    yesterday: { ...EMPTY_DIARY_DAY, ...yesterday },
    targets: buildTargets(),
    yesterdayTargetKcal: 2100,
    streak: { current: 3, best: 3 },
    isFirstDay: false,
    isRestDay: false,
    hasFastExclusions: false,
    isFasting: false,
    ...overrides,
  };
}

function buildFoods(kcal: number, proteinG?: number, overrides = {}) {
  return [
    buildEntry({ items: [buildItem({ nutrients: { kcal, proteinG, micros: {} } })], ...overrides }),
  ];
}

/** Returns each situation that the day produces on any of DATES. */
function listSituationIds(overrides: DayOverrides) {
  return removeDuplicates(
    DATES.map(date => deriveCoaching(buildDay({ ...overrides, date })).situationId),
  ).sort();
}

const LUNCH = { foods: buildFoods(1240, 82) };
const HARD_WORKOUT = { workouts: [buildWorkout({ minutes: 45, intensity: 'high' })] };
const EASY_WORKOUT = { workouts: [buildWorkout({ minutes: 90, intensity: 'low' })] };
const SHORT_SLEEP = { sleep: [buildSleepEntry({ minutes: 300 })] };

const SITUATION_CASES: [string, DayOverrides, string[]][] = [
  [
    'a workout during fasting hours',
    { isFasting: true, today: HARD_WORKOUT },
    ['fastingAfterTraining'],
  ],
  [
    'fasting hours after little food',
    { isFasting: true, hour: 21, today: { foods: buildFoods(300, 5) } },
    ['fastingHours'],
  ],
  ['02:00', { hour: 2 }, ['lateNight']],
  ['900 kcal at 21:00', { hour: 21, today: { foods: buildFoods(900, 130) } }, ['lowIntake']],
  [
    '900 kcal at 21:00 against a target of 800',
    { hour: 21, targets: buildTargets({ kcal: 800 }), today: { foods: buildFoods(900, 60) } },
    ['lowIntake'],
  ],
  ['2,600 kcal', { today: { foods: buildFoods(2600, 130) } }, ['overTarget']],
  [
    '2,600 kcal and a workout',
    { today: { foods: buildFoods(2600, 130), ...HARD_WORKOUT } },
    ['overTargetAfterTraining'],
  ],
  [
    'a hard workout and 10 g of protein',
    { today: { foods: buildFoods(700, 10), ...HARD_WORKOUT } },
    ['hardTrainingLowProtein'],
  ],
  [
    'a hard workout and unknown protein',
    { today: { foods: buildFoods(700), ...HARD_WORKOUT } },
    ['afternoonProgress', 'trainingLogged'],
  ],
  [
    'a workout after short sleep',
    { today: { ...LUNCH, ...EASY_WORKOUT, ...SHORT_SLEEP } },
    ['trainingAfterShortSleep'],
  ],
  ['the rest day', { isRestDay: true }, ['restDay']],
  [
    'the rest day after a hard day',
    { isRestDay: true, yesterday: HARD_WORKOUT },
    ['restDayAfterHardDay'],
  ],
  ['the first day', { isFirstDay: true }, ['firstDay']],
  [
    'short sleep after a hard day',
    { hour: 8, today: SHORT_SLEEP, yesterday: HARD_WORKOUT },
    ['shortSleepAfterHardDay'],
  ],
  [
    'short sleep after an easy day',
    { hour: 8, today: SHORT_SLEEP, yesterday: EASY_WORKOUT },
    ['shortSleep'],
  ],
  ['a reset streak', { streak: { current: 1, best: 12 } }, ['streakRestart']],
  ['day 30', { streak: { current: 30, best: 30 } }, ['milestoneDay']],
  [
    'day 29',
    { streak: { current: 29, best: 29 }, today: LUNCH },
    ['afternoonProgress', 'milestoneEve'],
  ],
  [
    'the morning after 3,000 kcal',
    { hour: 8, yesterday: { foods: buildFoods(3000, 130) } },
    ['morningAfterOverTarget'],
  ],
  [
    'an afternoon with only an unreviewed photo',
    { today: { foods: buildFoods(600, 30, { status: 'analysed' }) } },
    ['nothingLogged'],
  ],
  ['an empty morning', { hour: 8 }, ['morningStart']],
  [
    'a morning after long but poor sleep',
    { hour: 8, today: { sleep: [buildSleepEntry({ quality: 'poor' })] } },
    ['morningStart'],
  ],
  [
    'a morning after good sleep',
    { hour: 8, today: { sleep: [buildSleepEntry()] } },
    ['morningStart', 'wellRested'],
  ],
  [
    'a morning after a hard day',
    { hour: 8, today: { sleep: [buildSleepEntry()] }, yesterday: HARD_WORKOUT },
    ['morningStart', 'recoveryMorning'],
  ],
  [
    'a morning with fast exclusions',
    { hour: 8, hasFastExclusions: true },
    ['fastDay', 'morningStart'],
  ],
  ['a logged breakfast', { hour: 9, today: { foods: buildFoods(400, 25) } }, ['morningProgress']],
  [
    'lunch with little protein',
    { today: { foods: buildFoods(1240, 30) } },
    ['afternoonProgress', 'lowProtein'],
  ],
  [
    'a protein shortfall that exceeds the remaining calories',
    { today: { foods: buildFoods(1900, 30) } },
    ['afternoonProgress'],
  ],
  [
    'lunch that meets the protein target',
    { today: { foods: buildFoods(1240, 130) } },
    ['afternoonProgress', 'proteinTargetMet'],
  ],
  [
    'an afternoon without water',
    { today: { ...LUNCH, water: [] } },
    ['afternoonProgress', 'lowWater'],
  ],
  [
    'a workout without water',
    { today: { ...LUNCH, ...EASY_WORKOUT, water: [] } },
    ['afternoonProgress', 'trainingLogged', 'trainingLowWater'],
  ],
  [
    '2,800 ml of water',
    { today: { ...LUNCH, water: [buildWaterEntry({ ml: 2800 })] } },
    ['afternoonProgress', 'waterGoalMet'],
  ],
  ['1,240 kcal before dinner', { hour: 18, today: LUNCH }, ['eveningProgress']],
  [
    '2,100 kcal before dinner',
    { hour: 18, today: { foods: buildFoods(2100, 120) } },
    ['targetMetEarly'],
  ],
  [
    '2,100 kcal after dinner',
    { hour: 18, today: { foods: buildFoods(2100, 120, { slot: 'dinner' }) } },
    ['onTarget'],
  ],
];

test.each(SITUATION_CASES)(
  'derives the expected situations for %s',
  (_description, overrides, expectedIds) => {
    expect(listSituationIds(overrides)).toEqual(expectedIds);
  },
);

test('can derive every situation that has wordings', () => {
  const derivedIds = SITUATION_CASES.flatMap(([, overrides]) => listSituationIds(overrides));

  expect(removeDuplicates(derivedIds).sort()).toEqual(Object.keys(COACH_PASSAGE_IDS).sort());
});

test('states the minutes trained and the remaining protein after a hard workout', () => {
  const day = buildDay({ today: { foods: buildFoods(700, 10.4), ...HARD_WORKOUT } });

  expect(deriveCoaching(day).figures).toEqual([
    { name: 'trainingMinutes', value: 45 },
    { name: 'remainingProteinG', value: 120 },
  ]);
});

describe('for any day', () => {
  const minutes = fc.integer({ min: 1, max: 600 });
  const diaryDay = fc.record({
    foods: fc.oneof(
      fc.constant([]),
      fc
        .tuple(
          fc.integer({ min: 1, max: 4000 }),
          fc.option(fc.nat(200), { nil: undefined }),
          fc.record({ slot: fc.constantFrom(...MEAL_SLOTS) }),
        )
        .map(values => buildFoods(...values)),
    ),
    water: fc.array(fc.record({ ml: fc.integer({ min: 1, max: 2000 }) }).map(buildWaterEntry), {
      maxLength: 3,
    }),
    workouts: fc.array(
      fc.record({ minutes, intensity: fc.constantFrom(...WORKOUT_INTENSITIES) }).map(buildWorkout),
      { maxLength: 1 },
    ),
    sleep: fc.array(fc.record({ minutes }).map(buildSleepEntry), { maxLength: 1 }),
  });
  const dayOverrides = fc.record({
    date: fc.constantFrom(...DATES),
    hour: fc.nat(23),
    today: diaryDay,
    yesterday: diaryDay,
    targets: fc
      .record({ kcal: fc.integer({ min: 800, max: 4000 }), proteinG: fc.nat(200) })
      .map(buildTargets),
    streak: fc.record({ current: fc.integer({ min: 1, max: 101 }), best: fc.constant(101) }),
    hasFastExclusions: fc.boolean(),
  });

  function assertForAnyDay(fixedOverrides: DayOverrides, assertDay: (day: CoachingDay) => void) {
    fc.assert(
      fc.property(dayOverrides, overrides =>
        assertDay(buildDay({ ...overrides, ...fixedOverrides })),
      ),
      { seed: 5, numRuns: 1000 },
    );
  }

  test('states only positive integers', () => {
    assertForAnyDay({}, day => {
      const values = deriveCoaching(day).figures.map(figure => figure.value);

      expect(values.filter(value => !Number.isInteger(value) || value <= 0)).toEqual([]);
    });
  });

  test('states no calorie, protein or water figure during fasting hours', () => {
    assertForAnyDay({ isFasting: true }, day => {
      const names = deriveCoaching(day).figures.map(figure => figure.name);

      expect(names.join()).not.toMatch(/kcal|protein|water/i);
    });
  });

  test('does not suggest training on the rest day', () => {
    assertForAnyDay({ isRestDay: true }, day => {
      expect(deriveCoaching(day).situationId).not.toBe('wellRested');
    });
  });

  test('reports onTarget only from 1,200 kcal and 95% of the target', () => {
    assertForAnyDay({ hour: 21 }, day => {
      fc.pre(sumSavedNutrients(day.today.foods).kcal < Math.max(1200, day.targets.kcal * 0.95));

      expect(deriveCoaching(day).situationId).not.toBe('onTarget');
    });
  });
});
