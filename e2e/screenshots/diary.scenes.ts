import type { Page } from '@playwright/test';

import {
  buildEntry,
  buildItem,
  buildSleepEntry,
  buildWaterEntry,
  buildWeightEntry,
  buildWorkout,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../dev/sampleData/builders';
import { buildSampleFast } from '../../dev/sampleData/fasts';
import type { StoredData } from '../../dev/sampleData/storedData';
import { resolveTypedMeal } from '../../src/domain/ingredients/typedMeal';
import { swipeElement } from '../support/gestures';
import { clickButton, mockFunction, navigateTo } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

function resolveItems(mealText: string) {
  return resolveTypedMeal(mealText).flatMap(line => line.item ?? []);
}

const lunchItems = resolveItems('120 g chicken breast, 180 g white rice, 2 tbsp peanut butter');
const lunchEntry = buildEntry({ id: 'lunch', name: 'Chicken satay bowl', items: lunchItems });

const data = {
  profile: { allergies: ['peanut'] },
  diary: {
    foods: [
      buildEntry({
        slot: 'breakfast',
        name: 'Overnight oats',
        items: resolveItems('60 g oats, 1 cup milk'),
      }),
      buildEntry({ slot: 'breakfast', items: resolveItems('1 banana') }),
      lunchEntry,
      buildEntry({ slot: 'snack', source: 'photo', status: 'failed', items: [] }),
      buildEntry({
        date: YESTERDAY,
        slot: 'dinner',
        items: resolveItems('salmon, potato, broccoli'),
      }),
    ],
    water: [buildWaterEntry({ ml: 500 }), buildWaterEntry({ ml: 1000, source: 'scan' })],
    workouts: [buildWorkout({ type: 'Easy run', notes: 'Along the river' })],
    sleep: [buildSleepEntry()],
    weights: [buildWeightEntry({ weightKg: 69.4 })],
  },
  slices: { training: { recentWorkouts: [{ type: 'Easy run', minutes: 35, intensity: 'low' }] } },
} satisfies StoredData;

const LONG_NAME = 'Grandmother’s slow-roasted Sunday lamb with peanut sauce and all the trimmings';
const largeNutrients = { kcal: 12_480, proteinG: 1020, carbsG: 1430, fatG: 860, micros: {} };

const stressData: StoredData = {
  profile: { allergies: ['peanut'], units: 'imperial' },
  diary: {
    foods: [
      buildEntry({
        id: 'lunch',
        slot: 'breakfast',
        items: [buildItem({ name: LONG_NAME, grams: 4800, nutrients: largeNutrients })],
      }),
    ],
    water: [buildWaterEntry({ ml: 5000 })],
    workouts: [
      buildWorkout({ type: 'Sunrise hill sprints with the church running club', minutes: 725 }),
    ],
  },
};

const route: Scene['route'] = ['Tabs', { screen: 'Log' }];
const logTab = { data, route };

async function clickButtons(page: Page, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await clickButton(page, name);
  }
}

function buildButtonScene(...buttonNames: (string | RegExp)[]): Scene {
  return { ...logTab, prepare: page => clickButtons(page, buttonNames) };
}

/** Views a date whose month file fails to read, or never finishes reading. */
async function viewUnreadableMonth(page: Page, outcome: 'rejected' | 'pending') {
  await page.evaluate(isRejected => {
    const { fileSystem } = window.previewDriver.services;
    const { hasPath } = fileSystem;
    fileSystem.hasPath = path =>
      path.includes('2026-06')
        ? new Promise((_resolve, reject) => isRejected && reject(new Error('EIO')))
        : hasPath(path);
  }, outcome === 'rejected');
  await navigateTo(page, 'Tabs', { screen: 'Log', params: { date: '2026-06-10' } });
}

async function openPhotoEntry(page: Page) {
  const assessment = { benefits: [], sideEffects: [], goalFit: '', allergensDetected: [] };
  await mockFunction(page, 'analyseMeal', {
    json: { ...assessment, items: lunchItems, confidence: 0.72 },
  });
  await navigateTo(page, 'PhotoCapture', { date: TODAY });
  await clickButtons(page, ['Take a photo', 'Analyse', 'Save to lunch', /3 items/]);
  await page.getByText('Photo analysis').hover();
}

defineScenes('diary', {
  empty: { data: {}, route },
  filled: { ...logTab, stressData },
  training: { ...logTab, stressData, prepare: page => page.getByLabel('Log a workout').hover() },
  swiped: {
    ...logTab,
    prepare: page => swipeElement(page.getByRole('button', { name: /^Banana/ }), -160),
  },
  pastFast: {
    now: '2027-01-20T09:00:00',
    data: { ...data, slices: { fasts: { fasts: [buildSampleFast('daniel')] } } },
    route: ['Tabs', { screen: 'Log', params: { date: TODAY } }],
  },
  future: { data, route: ['Tabs', { screen: 'Log', params: { date: TOMORROW } }] },
  loading: { ...logTab, prepare: page => viewUnreadableMonth(page, 'pending') },
  failed: { ...logTab, prepare: page => viewUnreadableMonth(page, 'rejected') },
  calendar: buildButtonScene('January, choose a date'),
  copyMeal: buildButtonScene('Copy lunch'),
  copyAllergen: buildButtonScene('Copy lunch', 'Copy to Lunch · Today'),
  copyDay: buildButtonScene('Copy this day’s meals'),
  entry: { data, stressData, route: ['EntryDetail', { date: TODAY, entryId: 'lunch' }] },
  entryPhoto: {
    data: { slices: { analysis: { hasConsent: true } } },
    route,
    prepare: openPhotoEntry,
  },
  entryMissing: { data, route: ['EntryDetail', { date: TODAY, entryId: 'deleted' }] },
  nutrients: { data, stressData, route: ['DayNutrients', { date: TODAY }] },
  nutrientsEmpty: { data: {}, route: ['DayNutrients', { date: TODAY }] },
  waterCustom: buildButtonScene('Add a custom amount'),
  workout: buildButtonScene(/^Easy run/),
  workoutInvalid: buildButtonScene('Log a workout', 'Save workout'),
  sleep: buildButtonScene(/^Sleep/),
  weight: buildButtonScene(/^Weight/),
});
