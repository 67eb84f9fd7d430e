import type { Page } from '@playwright/test';

import {
  buildEntry,
  buildItem,
  buildTargets,
  buildWorkout,
  TODAY,
} from '../../dev/sampleData/builders';
import { buildAthleteData } from '../../dev/sampleData/sampleProfiles';
import type { StoredData } from '../../dev/sampleData/storedData';
import { addLocalDays, countDaysBetween } from '../../src/domain/common/dates';
import { buildPeriod } from '../../src/domain/insights/period';
import { clickButton, clickControl } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

/** Shows every chart in the screenshot of each theme. */
const ALL_CHARTS_HEIGHT = 2150;
const WEEK = buildPeriod('week', TODAY);
const DAY_DATA = { diary: { ...buildAthleteData(TODAY, 1).diary, workouts: [buildWorkout()] } };
const WEEK_DATA = buildAthleteData(TODAY, 7);
const MONTH_DATA = buildAthleteData(TODAY, 45);
const YEAR_DATA = buildAthleteData(TODAY, 365);

/** Imperial units, unlogged days, a changed target, and a large entry without macros. */
function buildIrregularData(extraKcal: number): StoredData {
  const isLogged = ({ date }: { date: string }) => countDaysBetween(date, TODAY) % 5 !== 3;
  const { foods = [], weights = [], water = [], sleep = [] } = MONTH_DATA.diary ?? {};
  const extraItem = buildItem({ nutrients: { kcal: extraKcal, micros: {} } });
  return {
    profile: { units: 'imperial', coachId: 'bible', preferences: ['vegetarian'] },
    slices: {
      profile: {
        targetHistory: [
          { startDate: '2026-01-01', targets: buildTargets({ kcal: 2500, proteinG: 160 }) },
          { startDate: addLocalDays(TODAY, -2), targets: buildTargets() },
        ],
      },
    },
    diary: {
      ...MONTH_DATA.diary,
      foods: [
        ...foods.filter(isLogged).filter(entry => entry.slot !== 'dinner'),
        buildEntry({ date: addLocalDays(TODAY, -5), items: [extraItem] }),
      ],
      weights: weights.filter(isLogged),
      water: water.filter(isLogged),
      sleep: sleep.filter(isLogged),
    },
  };
}

const IRREGULAR_DATA = buildIrregularData(1400);
const STRESS_DATA = buildIrregularData(12_000);

function buildChartScene(data: StoredData, periodName: string): Scene {
  return {
    data,
    route: ['Insights'],
    async prepare(page) {
      await clickControl(page, 'radio', periodName);
      await page.getByText('Weekly review').waitFor();
      await page.setViewportSize({ ...page.viewportSize(), height: ALL_CHARTS_HEIGHT });
    },
  };
}

async function openYearWithReadFault(page: Page, fault: 'timeout' | 'error') {
  await page.getByText('Weekly review').waitFor();
  await page.evaluate(faultKind => {
    const { fileSystem } = window.previewDriver.services;
    const hasPath = fileSystem.hasPath.bind(fileSystem);
    fileSystem.hasPath = path => {
      if (!path.includes('diary')) {
        return hasPath(path);
      }
      return faultKind === 'error' ? Promise.reject(new Error('EIO')) : new Promise(() => {});
    };
  }, fault);
  await clickControl(page, 'radio', 'Year');
}

defineScenes('insights', {
  'days-0': buildChartScene({}, 'Week'),
  'days-1-week': buildChartScene(DAY_DATA, 'Week'),
  'days-1-year': buildChartScene(DAY_DATA, 'Year'),
  'days-7-week': { ...buildChartScene(WEEK_DATA, 'Week'), stressData: STRESS_DATA },
  'days-7-month': buildChartScene(WEEK_DATA, 'Month'),
  'days-365-month': buildChartScene(YEAR_DATA, 'Month'),
  'days-365-year': buildChartScene(YEAR_DATA, 'Year'),
  irregular: buildChartScene(IRREGULAR_DATA, 'Week'),
  'day-list': {
    data: IRREGULAR_DATA,
    route: ['Insights'],
    prepare: page => clickButton(page, 'Calories by day'),
  },
  loading: {
    data: {},
    route: ['Insights'],
    prepare: page => openYearWithReadFault(page, 'timeout'),
  },
  failed: { data: {}, route: ['Insights'], prepare: page => openYearWithReadFault(page, 'error') },
  nutrients: { data: IRREGULAR_DATA, stressData: STRESS_DATA, route: ['Micronutrients', WEEK] },
  'nutrients-empty': { data: {}, route: ['Micronutrients', WEEK] },
  expenditure: { data: MONTH_DATA, stressData: STRESS_DATA, route: ['Expenditure'] },
  'expenditure-applied': {
    data: { ...MONTH_DATA, targets: { kcal: 2600 } },
    route: ['Expenditure'],
    prepare: page => clickButton(page, /as my target/),
  },
  'expenditure-pending': { data: WEEK_DATA, route: ['Expenditure'] },
  'expenditure-implausible': { data: buildIrregularData(99_000), route: ['Expenditure'] },
  review: { data: MONTH_DATA, stressData: STRESS_DATA, route: ['WeeklyReview'] },
  'review-first-days': { data: buildAthleteData(TODAY, 3), route: ['WeeklyReview'] },
  'review-empty': { data: {}, route: ['WeeklyReview'] },
});
