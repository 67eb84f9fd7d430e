import type { Page } from '@playwright/test';

import { TODAY } from '../../dev/sampleData/builders';
import { buildImportedRecipe, PASTED_RECIPE_PAGE } from '../../dev/sampleData/importedRecipe';
import { clickButton, mockFunction } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const LONG_TITLE = 'Grandmother’s slow-cooked Sunday peanut chicken with brown rice and carrots';
const BASE: Scene = {
  data: { slices: { analysis: { hasConsent: true } } },
  route: ['ImportRecipe', { date: TODAY }],
};
const WITH_RECIPE: Scene = {
  ...BASE,
  data: { slices: { recipes: { recipes: [buildImportedRecipe()] } } },
  stressData: {
    slices: { recipes: { recipes: [buildImportedRecipe({ title: LONG_TITLE, servings: 1 })] } },
  },
};
const SAVED: Scene = {
  ...WITH_RECIPE,
  route: ['ImportRecipe', { date: TODAY, recipeId: 'recipe-1' }],
};

function disconnectNetwork(page: Page) {
  return page.evaluate(() => window.previewDriver.services.network.setOnline(false));
}

async function searchUntil(page: Page, query: string, expectedText: string) {
  await page.getByLabel('Search recipes').fill(query);
  await page.getByText(expectedText).first().waitFor();
}

async function pasteText(page: Page, text = PASTED_RECIPE_PAGE) {
  await clickButton(page, 'Paste a recipe');
  await page.getByLabel('Recipe or ingredient list').fill(text);
  await clickButton(page, 'Continue');
}

async function requestAnalysis(page: Page) {
  await pasteText(page, PASTED_RECIPE_PAGE.replace('• Olive', '• 1 tbsp Nana’s zhoug\n• Olive'));
  await clickButton(page, 'Analyse');
}

async function estimateOnDevice(page: Page) {
  await requestAnalysis(page);
  await clickButton(page, 'Not now');
  await clickButton(page, 'Estimate on this phone');
}

defineScenes('recipeImport', {
  start: BASE,
  userRecipes: WITH_RECIPE,
  searchResults: { ...BASE, prepare: page => searchUntil(page, 'chicken', 'kcal each') },
  searchNoMatch: { ...BASE, prepare: page => searchUntil(page, 'xqzzy', 'No recipe by that name') },
  searchOffline: {
    ...BASE,
    async prepare(page) {
      await disconnectNetwork(page);
      await searchUntil(page, 'chicken', 'Needs connection');
    },
  },
  searchFailed: {
    ...BASE,
    async prepare(page) {
      await mockFunction(page, 'searchRecipes', { status: 500, json: {} });
      await searchUntil(page, 'chicken', 'The search did not finish');
    },
  },
  paste: { ...BASE, prepare: page => clickButton(page, 'Paste a recipe') },
  pasteTooManyLines: { ...BASE, prepare: page => pasteText(page, '2 eggs\n'.repeat(201)) },
  review: { ...BASE, prepare: page => pasteText(page) },
  reviewConsent: { ...BASE, data: {}, prepare: requestAnalysis },
  reviewOffline: {
    ...BASE,
    async prepare(page) {
      await disconnectNetwork(page);
      await pasteText(page, '2 x 400g tins chopped tomatoes\n1 onion');
      await clickButton(page, 'Estimate on this phone');
    },
  },
  reviewAnalysing: {
    ...BASE,
    async prepare(page) {
      await mockFunction(page, 'analyseMeal');
      await requestAnalysis(page);
    },
  },
  reviewFailed: {
    ...BASE,
    async prepare(page) {
      await mockFunction(page, 'analyseMeal', { status: 500, json: {} });
      await requestAnalysis(page);
      await page.getByText('The analysis did not finish').waitFor();
    },
  },
  result: {
    ...BASE,
    data: { profile: { allergies: ['peanut'] } },
    prepare: estimateOnDevice,
  },
  resultLeftOut: {
    ...BASE,
    data: {},
    async prepare(page) {
      await estimateOnDevice(page);
      await clickButton(page, /^Leave out/);
    },
  },
  saved: SAVED,
  logServings: { ...SAVED, prepare: page => clickButton(page, 'Log a serving') },
  details: { ...SAVED, prepare: page => clickButton(page, 'Edit name, servings and method') },
});
