import { expect, test, type Page } from '@playwright/test';

import { NOW } from '../dev/sampleData/builders';

import { clickButton, clickControl, openPreview, reloadPreview } from './support/preview';

async function openPlan(page: Page) {
  await openPreview(page, { now: NOW, data: {}, options: { Network: 'Offline' } });
  await clickControl(page, 'tab', 'Plan');
}

test('an item of a week generated offline stays checked after a reload', async ({ page }) => {
  await openPlan(page);
  await clickButton(page, 'Generate week');
  await clickButton(page, 'Shopping list');
  await page.getByRole('checkbox').first().click();

  await reloadPreview(page);
  await clickControl(page, 'tab', 'Plan');
  await clickButton(page, 'Shopping list');

  await expect(page.getByRole('checkbox').first()).toBeChecked();
});

test('the grid header shows the dates of the selected week', async ({ page }) => {
  await openPlan(page);

  await clickButton(page, 'Next week');

  await expect(page.getByRole('button', { name: 'Wednesday, January 20' })).toBeInViewport();
});
