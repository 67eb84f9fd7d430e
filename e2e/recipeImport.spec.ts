import { expect, test } from '@playwright/test';

import { PASTED_RECIPE_PAGE } from '../dev/sampleData/importedRecipe';

import { clickButton, clickControl, openPreview, reloadPreview } from './support/preview';

test('keeps a serving of a pasted and analysed recipe in the diary after a reload', async ({
  page,
}) => {
  await openPreview(page, { data: {} });
  await clickButton(page, 'Log food');
  await clickButton(page, 'Import recipe');
  await clickButton(page, 'Paste a recipe');
  await page.getByLabel('Recipe or ingredient list').fill(PASTED_RECIPE_PAGE);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Analyse');
  await clickButton(page, 'Agree and continue');
  await clickButton(page, 'Log a serving');
  await clickButton(page, /^Add (to|as) /);
  await page.getByText('Peanut chicken rice added').last().waitFor();

  await reloadPreview(page);
  await clickControl(page, 'tab', 'Log');

  await expect(page.getByText('Peanut chicken rice').last()).toBeVisible();
});
