import {
  buildEntry,
  buildItem,
  buildSleepEntry,
  buildWorkout,
  TODAY,
  YESTERDAY,
} from '../../dev/sampleData/builders';
import { clickButton } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const LONG_NAME = 'Maximiliana Featherstonehaugh';
/** The date of the longest daily passage, Isaiah 58:6–7. */
const LONG_PASSAGE_DATE = '2027-05-22';

function buildLunch(kcal: number, proteinG: number) {
  return buildEntry({
    items: [buildItem({ nutrients: { kcal, proteinG, carbsG: 138, fatG: 40, micros: {} } })],
  });
}

function buildMilestoneScene(milestone: number): Scene {
  const slices = {
    streak: { current: milestone - 1, best: milestone - 1, lastOpenDate: YESTERDAY },
  };
  return {
    data: { profile: { nickname: 'Ruth' }, slices },
    stressData: { profile: { nickname: LONG_NAME }, slices },
    prepare: page => page.getByRole('button', { name: 'Keep going' }).waitFor(),
  };
}

defineScenes('coach', {
  picker: { data: { profile: { coachId: 'bible' } }, route: ['CoachPicker'] },
  messageScripture: {
    data: {
      profile: { coachId: 'bible' },
      diary: { foods: [buildLunch(900, 20)], workouts: [buildWorkout({ minutes: 75 })] },
    },
  },
  messageShortSleep: {
    now: `${TODAY}T07:30:00`,
    data: {
      profile: { coachId: 'stay_hard' },
      diary: {
        sleep: [buildSleepEntry({ minutes: 310 })],
        workouts: [buildWorkout({ date: YESTERDAY, intensity: 'high' })],
      },
    },
  },
  milestone7: buildMilestoneScene(7),
  milestone30: buildMilestoneScene(30),
  milestone100: buildMilestoneScene(100),
  milestoneAnimated: { ...buildMilestoneScene(7), stressData: undefined, isAnimated: true },
  dailyVerse: { data: {}, route: ['DailyVerse'] },
  dailyVerseSaved: {
    now: `${LONG_PASSAGE_DATE}T08:00:00`,
    data: {},
    route: ['DailyVerse'],
    prepare: page => clickButton(page, /^Save Isaiah/),
  },
  savedVersesEmpty: { data: {}, route: ['SavedVerses'] },
  savedVerses: {
    data: {
      slices: { faith: { savedPassageIds: ['luke_10_41-42', 'proverbs_14_4', 'john_6_11'] } },
    },
    route: ['SavedVerses'],
  },
  restDayOff: { data: {}, route: ['RestDay'] },
  restDay: { data: { slices: { faith: { restWeekday: 7 } } }, route: ['RestDay'] },
});
