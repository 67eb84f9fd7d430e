import type { Page } from '@playwright/test';

import { buildEntry, buildItem, TODAY } from '../../dev/sampleData/builders';
import type { StoredData } from '../../dev/sampleData/storedData';
import { API_ERROR_STATUSES, type ApiErrorCode } from '../../src/domain/api/apiError';
import { clickButton, mockFunction } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const CONSENT = { analysis: { hasConsent: true } };
const DATA: StoredData = { profile: { allergies: ['peanut'] }, slices: CONSENT };
const CAPTURE: Scene = { data: DATA, route: ['PhotoCapture', { date: TODAY }] };
const RESULT_ROUTE: Scene['route'] = ['AnalysisResult', { date: TODAY, entryId: 'photo' }];

const LARGE_ITEM = buildItem({
  name: 'Slow-braised short ribs with peanut and sesame glaze',
  grams: 2450,
  nutrients: { kcal: 11_840, proteinG: 612, carbsG: 1080, fatG: 590, sodiumMg: 12_400, micros: {} },
  nutrientSource: 'model',
  edited: true,
});

async function submitPhoto(page: Page, expectedText: string | RegExp) {
  await clickButton(page, 'Take a photo');
  await clickButton(page, /^(Analyse|Save photo for later)$/);
  await page.getByText(expectedText).last().waitFor();
}

async function requestSecondEstimate(page: Page) {
  await submitPhoto(page, 'Re-analyse');
  await clickButton(page, 'Re-analyse');
  await page.getByRole('heading', { name: 'Compare estimates' }).waitFor();
}

function buildErrorScene(code: ApiErrorCode, expectedText: string): Scene {
  return {
    ...CAPTURE,
    async prepare(page) {
      const json = { code, message: code, retryAfterSeconds: 600 };
      await mockFunction(page, 'analyseMeal', { status: API_ERROR_STATUSES[code], json });
      await submitPhoto(page, expectedText);
    },
  };
}

defineScenes('photo', {
  consent: { ...CAPTURE, data: {} },
  source: CAPTURE,
  cameraDenied: {
    ...CAPTURE,
    options: { Camera: 'Denied' },
    prepare: page => clickButton(page, 'Take a photo'),
  },
  libraryDenied: {
    ...CAPTURE,
    options: { 'Photo library': 'Denied', Network: 'Offline' },
    prepare: page => clickButton(page, 'Choose from library'),
  },
  crop: { ...CAPTURE, prepare: page => clickButton(page, 'Take a photo') },
  analysing: {
    ...CAPTURE,
    async prepare(page) {
      await mockFunction(page, 'analyseMeal');
      await submitPhoto(page, 'Looking at your plate');
    },
  },
  result: { ...CAPTURE, prepare: page => submitPhoto(page, 'Re-analyse') },
  comparison: { ...CAPTURE, prepare: requestSecondEstimate },
  secondEstimate: {
    ...CAPTURE,
    data: { profile: { coachId: 'bible', goals: ['gain_muscle'] }, slices: CONSENT },
    async prepare(page) {
      await requestSecondEstimate(page);
      await clickButton(page, 'Use estimate 2');
    },
  },
  largeResult: {
    route: RESULT_ROUTE,
    data: {
      diary: {
        foods: [
          buildEntry({
            id: 'photo',
            source: 'photo',
            status: 'analysed',
            slot: 'breakfast',
            confidence: 0.31,
            photoNote: 'The whole tray for the church lunch, cooked in plenty of butter',
            items: [LARGE_ITEM],
          }),
        ],
      },
    },
  },
  lowTarget: {
    route: RESULT_ROUTE,
    data: {
      targets: { kcal: 900 },
      diary: {
        foods: [
          buildEntry({ items: [buildItem({ nutrients: { kcal: 800, micros: {} } })] }),
          buildEntry({ id: 'photo', source: 'photo', status: 'analysed', confidence: 0.85 }),
        ],
      },
    },
  },
  offline: {
    ...CAPTURE,
    options: { Network: 'Offline' },
    prepare: page => submitPhoto(page, 'Photo saved'),
  },
  failed: buildErrorScene('model_timeout', 'Analysis took too long'),
  dailyLimit: {
    ...CAPTURE,
    data: { slices: { ...CONSENT, entitlement: { dailyPhotoCount: 3, countDate: TODAY } } },
  },
  rateLimit: {
    ...buildErrorScene('rate_limited', 'A short pause'),
    data: {
      slices: { ...CONSENT, entitlement: { premium: true, expiresAt: '2099-01-01T00:00:00.000Z' } },
    },
  },
  queue: {
    ...CAPTURE,
    data: {
      ...DATA,
      diary: { foods: [buildEntry({ source: 'photo', status: 'failed', items: [] })] },
    },
    async prepare(page) {
      await submitPhoto(page, 'Re-analyse');
      await clickButton(page, 'Close');
      await page.getByText('Your photos').scrollIntoViewIfNeeded();
    },
  },
  consentSheet: {
    route: RESULT_ROUTE,
    data: {
      diary: {
        foods: [buildEntry({ id: 'photo', source: 'photo', status: 'pending', items: [] })],
      },
    },
    prepare: page => clickButton(page, 'Allow analysis'),
  },
  missing: { data: {}, route: RESULT_ROUTE },
});
