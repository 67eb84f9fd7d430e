import type { Page } from '@playwright/test';

import { buildItem, buildWaterEntry, TODAY, YESTERDAY } from '../../dev/sampleData/builders';
import { SAMPLE_RECORDS, UNKNOWN_BARCODE } from '../../dev/sampleData/sampleProducts';
import { buildCustomFood } from '../../src/domain/food/customFood';
import { scanCode } from '../support/barcode';
import { clickButton, mockFunction } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const { peanutButter, readyMeal, sparseLabel, tonicWater, waterJug, waterMultipack } =
  SAMPLE_RECORDS;

const scanner: Scene = { data: {}, route: ['BarcodeScanner', { date: TODAY }] };

async function scanAndWait(page: Page, code: string, expectedText: string | RegExp) {
  await scanCode(page, code);
  await page.getByText(expectedText).last().waitFor();
}

function buildScanScene(code: string, expectedText: string | RegExp, overrides?: Scene): Scene {
  return { ...scanner, prepare: page => scanAndWait(page, code, expectedText), ...overrides };
}

function buildMockedScene(
  expectedText: string,
  response?: { status: number; json: object },
): Scene {
  return {
    ...scanner,
    async prepare(page) {
      await mockFunction(page, 'lookupBarcode', response);
      await scanAndWait(page, peanutButter.code, expectedText);
    },
  };
}

const ownFood = buildCustomFood(
  'flapjack',
  buildItem({ name: 'Market flapjack', nutrientSource: 'user', illustration: 'cookie' }),
  UNKNOWN_BARCODE,
);

defineScenes('barcode', {
  viewfinder: scanner,
  viewfinderOffline: {
    data: {},
    options: { Network: 'Offline' },
    route: ['BarcodeScanner', { date: YESTERDAY }],
    prepare: page => clickButton(page, 'Turn the torch on'),
  },
  typedCodeError: {
    ...scanner,
    async prepare(page) {
      await clickButton(page, 'Type the barcode');
      await page.getByRole('textbox').fill('36000 29145');
      await clickButton(page, 'Look up');
    },
  },
  cameraDenied: { ...scanner, options: { Camera: 'Denied' } },
  cameraMissing: { ...scanner, options: { 'Scanner camera': 'Missing' } },
  loading: buildMockedScene('Looking up'),
  serverFailure: buildMockedScene('We could not look that up', { status: 503, json: {} }),
  rateLimited: buildMockedScene('That was a lot of scans', { status: 429, json: {} }),
  needsConnection: buildScanScene(peanutButter.code, 'Needs connection', {
    options: { Network: 'Offline' },
  }),
  notFound: buildScanScene(UNKNOWN_BARCODE, 'Product not found'),
  manualEntryOffline: {
    ...scanner,
    options: { Network: 'Offline' },
    async prepare(page) {
      await scanCode(page, peanutButter.code);
      await clickButton(page, 'Manual entry');
    },
  },
  correction: {
    ...scanner,
    async prepare(page) {
      await scanCode(page, peanutButter.code);
      await clickButton(page, /Does not match your packet/);
    },
  },
  product: buildScanScene(peanutButter.code, 'Ingredients'),
  productWithAllergens: buildScanScene(readyMeal.code, 'Ingredients', {
    data: { profile: { allergies: ['shellfish', 'mustard'], units: 'imperial' } },
  }),
  drink: buildScanScene(tonicWater.code, 'Ingredients'),
  sparseProduct: buildScanScene(sparseLabel.code, 'Ingredients'),
  ownFood: buildScanScene(UNKNOWN_BARCODE, 'From your foods', {
    data: { slices: { foodLibrary: { customFoods: [ownFood] } } },
  }),
  waterLogged: buildScanScene(waterMultipack.code, 'Water logged', {
    data: { diary: { water: [buildWaterEntry({ ml: 1000 })] } },
    stressData: { diary: { water: [buildWaterEntry({ ml: 11_000 })] } },
  }),
  waterAmountChanged: {
    ...scanner,
    data: { profile: { units: 'imperial' } },
    async prepare(page) {
      await scanCode(page, waterMultipack.code);
      await clickButton(page, 'Change amount');
      await page.getByRole('textbox').fill('12');
      await clickButton(page, 'Save');
    },
  },
  largeContainer: buildScanScene(waterJug.code, 'How much do you pour?'),
});
